export type Cancel = () => void;

/** Cancels when the signal aborts, or now if it already has. */
export function onAbort(signal: AbortSignal, cancel: Cancel): void {
    if (signal.aborted) cancel();
    else signal.addEventListener('abort', () => cancel());
}

export interface Clock {
    nowMs(): number;
    after(delayMs: number, action: () => void): Cancel;
}

export const systemClock: Clock = {
    nowMs: () => Date.now(),
    after(delayMs, action) {
        const timer = setTimeout(action, delayMs);
        return () => clearTimeout(timer);
    },
};
