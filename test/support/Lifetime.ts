import { setMaxListeners } from 'node:events';

const never = () => new Promise<never>(() => undefined);

/** One run of the app's process. Once it is killed, no call that it guards starts or returns. */
export class Lifetime {
    /** The process dies as it makes this many more calls. */
    callsLeft = Infinity;
    private readonly death = new AbortController();
    private readonly inFlight = new Set<Promise<unknown>>();
    readonly signal = this.death.signal;

    constructor() {
        setMaxListeners(0, this.signal);
    }

    guard<Port extends object>(port: Port): Port {
        return new Proxy(port, {
            get: (target, name) => {
                const member: unknown = Reflect.get(target, name);
                if (typeof member !== 'function' || /^urlOf|Url$/.test(String(name))) return member;
                return (...values: unknown[]) => this.call(() => member.apply(target, values));
            },
        });
    }

    /** Resolves once the system has finished the calls that were already on their way. */
    async kill(): Promise<void> {
        this.death.abort();
        await Promise.race([
            Promise.allSettled(this.inFlight),
            new Promise((resume) => setTimeout(resume, 1000).unref()),
        ]);
    }

    private async call(begin: () => Promise<unknown>): Promise<unknown> {
        if (--this.callsLeft <= 0) this.death.abort();
        if (this.signal.aborted) return never();
        const call = begin();
        this.inFlight.add(call);
        await Promise.allSettled([call]);
        this.inFlight.delete(call);
        return this.signal.aborted ? never() : call;
    }
}
