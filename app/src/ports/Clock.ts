export type Cancel = () => void;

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
