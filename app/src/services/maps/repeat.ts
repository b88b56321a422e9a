import { type Clock, onAbort } from '../../ports/Clock';

/** Runs `action` at intervals until `signal` aborts. */
export function repeat(clock: Clock, everyMs: number, action: () => void, signal: AbortSignal) {
    let cancel = clock.after(everyMs, function tick() {
        action();
        cancel = clock.after(everyMs, tick);
    });
    onAbort(signal, () => cancel());
}
