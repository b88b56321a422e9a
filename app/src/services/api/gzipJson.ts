import { Gzip, strToU8 } from 'fflate';
import { yieldToUi } from '../../concurrency/yieldToUi';

/** About a frame's work with no JIT. */
const SLICE_BYTES = 32_768;

/** Works in slices, since a day's track takes seconds. */
export async function gzipJson(value: object): Promise<ArrayBuffer> {
    const json = strToU8(JSON.stringify(value));
    const chunks: Uint8Array[] = [];
    const gzip = new Gzip({ level: 1 }, (chunk) => chunks.push(chunk));
    for (let start = 0; start < json.length; start += SLICE_BYTES) {
        await yieldToUi();
        gzip.push(json.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= json.length);
    }
    const gzipped = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
    let offset = 0;
    for (const chunk of chunks) {
        gzipped.set(chunk, offset);
        offset += chunk.length;
    }
    return gzipped.buffer;
}
