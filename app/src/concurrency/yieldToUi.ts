import type { RandomAccess } from '@hachure/core';

/** One frame. */
const SLICE_MS = 16;
let sliceBeganMs = 0;
let pause: Promise<void> | undefined;
let endPause: (() => void) | undefined;
let uiVisible = true;

/** Android runs no timers for a hidden app, which has no screen to yield to either. */
export function setUiVisible(visible: boolean): void {
    uiVisible = visible;
    endPause?.();
}

/**
 * Awaited between the steps of long work. Many native calls block despite their promises, so
 * without this the screen would get no turn until the work was done.
 */
export async function yieldToUi(): Promise<void> {
    while (uiVisible && performance.now() - sliceBeganMs > SLICE_MS) {
        await (pause ??= new Promise((resume) => {
            endPause = () => {
                clearTimeout(timer);
                pause = endPause = undefined;
                sliceBeganMs = performance.now();
                resume();
            };
            const timer = setTimeout(endPause, 0);
        }));
    }
}

/** The same file, giving the screen its turn between reads. */
export function withYields(file: RandomAccess): RandomAccess {
    return {
        sizeBytes: file.sizeBytes,
        read: (offsetBytes, lengthBytes) =>
            yieldToUi().then(() => file.read(offsetBytes, lengthBytes)),
    };
}
