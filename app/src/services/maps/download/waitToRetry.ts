import { onAbort } from '../../../ports/Clock';
import { watch } from '../../../store/store';
import type { Context } from '../../Context';

/** Ends early if `signal` aborts. */
export async function waitToRetry(
    { device, store }: Context,
    delayMs: number,
    signal: AbortSignal,
) {
    const { clock, network } = device;
    if (signal.aborted) return;
    // A hidden tab keeps its timers, and its calls return at once, so the loop would freeze it.
    if (!store.getState().device.inForeground && !device.desktop) {
        // Android runs no timers for a hidden app, but native calls still return.
        const untilMs = clock.nowMs() + delayMs;
        const isHidden = () => !store.getState().device.inForeground;
        while (clock.nowMs() < untilMs && isHidden() && !signal.aborted) await network.current();
        return;
    }
    const waiting = new AbortController();
    const end = () => waiting.abort();
    signal.addEventListener('abort', end);
    onAbort(waiting.signal, clock.after(delayMs, end));
    watch(store, (state) => state.device.inForeground, end, waiting.signal);
    await new Promise<void>((resume) => onAbort(waiting.signal, resume));
    signal.removeEventListener('abort', end);
}
