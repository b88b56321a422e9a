import type { Context } from './Context';

/** Runs until `signal` aborts, when it must let go of every listener and timer. */
export type StartService = (signal: AbortSignal) => unknown;

/**
 * Loads the stored state once, and then runs services that can each fail, or be stopped, alone.
 * Every call may be repeated: Android rebuilds the screen while the process lives on, and a
 * background launch may be followed by the user's.
 */
export class Startup<Name extends string> {
    private loading?: Promise<unknown>;
    private readonly running = new Map<Name, { stop: AbortController; begun: Promise<unknown> }>();
    /** Services that threw. Their listeners stay until the next `start` restarts them. */
    private readonly failed = new Set<Name>();

    constructor(
        private readonly context: Pick<Context, 'reportFailure'>,
        private readonly loadState: () => Promise<unknown>,
        private readonly services: Record<Name, StartService>,
    ) {}

    /** Adds no listener, so after a failure it can simply be tried again. */
    load(): Promise<unknown> {
        return (this.loading ??= this.loadState().catch((error) => {
            this.loading = undefined;
            throw error;
        }));
    }

    /** Resolves as soon as the map can be shown, having waited on neither network nor tiles. */
    async start(names = Object.keys(this.services) as Name[]): Promise<void> {
        await this.load();
        this.stop(names.filter((name) => this.failed.delete(name)));
        for (const name of names.filter((each) => !this.running.has(each))) {
            const stop = new AbortController();
            const begun = (async () => this.services[name](stop.signal))();
            this.running.set(name, { stop, begun });
            begun.catch(() => this.failed.add(name));
            this.context.reportFailure(begun);
        }
    }

    stop(names = [...this.running.keys()]): void {
        for (const name of names) {
            this.running.get(name)?.stop.abort();
            this.running.delete(name);
        }
    }

    /** Resolves once each running service has done its first work, such as unpacking or checking. */
    async settled(): Promise<void> {
        await this.load();
        await Promise.allSettled([...this.running.values()].map(({ begun }) => begun));
    }
}
