import { onAbort } from '../../../ports/Clock';
import { watch } from '../../../store/store';
import type { Context } from '../../Context';

/** Waiting without a timer keeps the processor busy, so it is cut to this. */
const HIDDEN_WAIT_MAX_MS = 500;

/** Ends early if `signal` aborts. */
export async function waitToRetry(
    { device, store }: Context,
    delayMs: number,
    signal: AbortSignal,
) {
    const { clock, network } = device;
    if (signal.aborted) return;
    if (!store.getState().device.inForeground) {
        // Android runs no timers for a hidden app, but native calls still return.
        const untilMs = clock.nowMs() + Math.min(delayMs, HIDDEN_WAIT_MAX_MS);
        while (clock.nowMs() < untilMs && !signal.aborted) await network.current();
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
