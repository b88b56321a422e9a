import type { RandomAccess } from '@hachure/core';

/** One frame. */
const SLICE_MS = 16;
let sliceBeganMs = 0;
let pause: Promise<void> | undefined;

/**
 * Awaited between the steps of long work. Many native calls block despite their promises, so
 * without this the screen would get no turn until the work was done.
 */
export async function yieldToUi(): Promise<void> {
    while (performance.now() - sliceBeganMs > SLICE_MS) {
        await (pause ??= new Promise((resume) => {
            setTimeout(() => {
                pause = undefined;
                sliceBeganMs = performance.now();
                resume();
            }, 0);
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
