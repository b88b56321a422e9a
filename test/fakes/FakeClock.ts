import type { Clock } from '../../app/src/ports/Clock';

/** Tells the real time plus `offsetMs`, and runs a timer only when told to. */
export class FakeClock implements Clock {
    offsetMs = 0;
    private readonly timers = new Set<{ delayMs: number; action: () => void }>();

    nowMs = () => Date.now() + this.offsetMs;

    after = (delayMs: number, action: () => void) => {
        const timer = { delayMs, action };
        this.timers.add(timer);
        return () => void this.timers.delete(timer);
    };

    runTimers(upToMs: number): void {
        for (const timer of [...this.timers]) {
            if (timer.delayMs <= upToMs && this.timers.delete(timer)) timer.action();
        }
    }

    advance(byMs: number): void {
        this.offsetMs += byMs;
        this.runTimers(byMs);
    }

    dropTimers(): void {
        this.timers.clear();
    }
}
