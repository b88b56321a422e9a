import type { Clock } from '../ports/Clock';
import type { KeyValues } from '../ports/Device';
import type { Log } from '../ports/Log';
import { createMutex } from '../concurrency/mutex';

const KEY = 'log';
export const LOG_MAX_CHARS = 40_000;
const MESSAGE_MAX_CHARS = 400;
const STACK_FRAMES = 6;

/**
 * Errors quote their input. Positions, references, tiles and sheets all hold a digit, addresses an
 * @ or a slash, and tokens are long, so every such word goes, along with quoted text.
 */
function redact(message: string): string {
    return message
        .slice(0, MESSAGE_MAX_CHARS * 2)
        .replace(/"[^"]*("|$)|“[^”]*(”|$)/g, '"…"')
        .replace(/\S+/g, (word) => (/[\d@/]|.{32}/.test(word) ? '…' : word))
        .replace(/\s+/g, ' ')
        .slice(0, MESSAGE_MAX_CHARS);
}

/** Each call's name and place in the bundle, without the bundle's address. */
function framesOf(stack = ''): string[] {
    return [...stack.matchAll(/^ +at ([\w$.<> ]+) \(.*:(\d+:\d+)\)$/gm)]
        .slice(0, STACK_FRAMES)
        .map(([, name, place]) => `    at ${name} ${place}`);
}

/** The newest errors. They are kept beside the settings, so that they outlast a damaged database. */
export class DeviceLog implements Log {
    private readonly mutex = createMutex();
    /** Waits here while the disk is full. */
    private unsaved = '';
    private lastEntry = '';

    constructor(
        private readonly preferences: KeyValues,
        private readonly clock: Clock,
    ) {}

    error(event: string, error: unknown): void {
        const frames = error instanceof Error ? framesOf(error.stack) : [];
        const entry = [`${event}: ${redact(String(error))}`, ...frames].join('\n');
        // An error at every fix would soon push out the one that explains it.
        if (entry === this.lastEntry) return;
        this.lastEntry = entry;
        const time = new Date(this.clock.nowMs()).toISOString();
        this.mutex(async () => {
            this.unsaved = newest(`${this.unsaved}${time} ${entry}\n`);
            await this.preferences.setItem(KEY, await this.contents());
            this.unsaved = '';
        }).catch(() => undefined);
    }

    read(): Promise<string> {
        return this.mutex(() => this.contents());
    }

    private async contents(): Promise<string> {
        return newest(((await this.preferences.getItem(KEY)) ?? '') + this.unsaved);
    }
}

/** As many whole entries from the end as fit. Only an entry's first line is not indented. */
function newest(text: string): string {
    return text.length <= LOG_MAX_CHARS
        ? text
        : text.slice(-LOG_MAX_CHARS).replace(/^.*\n( .*\n)*/, '');
}
