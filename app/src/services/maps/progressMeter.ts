import type { Clock } from '../../ports/Clock';
import type { Progress } from '../../reducer/installs.reducer';

const REPORT_EVERY_MS = 250;
/** The speed is taken over about the last ten seconds. */
const SAMPLES_KEPT = 40;
const SAMPLES_FOR_ESTIMATE = 3;

/** Turns a stream of byte counts into a few reports a second, with the time left. */
export function progressMeter(clock: Clock, report: (progress: Progress) => void) {
    const samples: { atMs: number; doneBytes: number }[] = [];
    return (doneBytes: number, totalBytes: number): void => {
        const atMs = clock.nowMs();
        if (atMs - (samples.at(-1)?.atMs ?? -Infinity) < REPORT_EVERY_MS) return;
        if (samples.push({ atMs, doneBytes }) > SAMPLES_KEPT) samples.shift();
        const first = samples[0]!;
        const bytesPerS = ((doneBytes - first.doneBytes) / (atMs - first.atMs)) * 1000;
        const known = samples.length >= SAMPLES_FOR_ESTIMATE && bytesPerS > 0;
        report({
            doneBytes,
            totalBytes,
            leftS: known ? (totalBytes - doneBytes) / bytesPerS : null,
        });
    };
}
