import { type Download, TransferError } from '../../../app/src/ports/Files';
import { fetchBytes } from '../../../desktop/src/device/fetchBytes';
import { simulation } from '../simulation';

const PACKET_BYTES = 64_000;
let linkFreeAtMs = 0;

/** All downloads share one link of the panel's speed. */
async function crossLink(bytes: number): Promise<void> {
    const { connection, linkBytesPerS } = simulation.get();
    if (connection === 'offline') throw new TransferError('No connection');
    if (linkBytesPerS === 0) return;
    linkFreeAtMs = Math.max(linkFreeAtMs, performance.now()) + (bytes / linkBytesPerS) * 1000;
    await new Promise((resume) => setTimeout(resume, linkFreeAtMs - performance.now()));
}

export async function fetchOverLink(request: Download): Promise<Uint8Array> {
    const { signal, onProgress } = request;
    await crossLink(0);
    const bytes = await fetchBytes({ ...request, onProgress: () => undefined });
    for (let sentBytes = 0; sentBytes < bytes.length; sentBytes += PACKET_BYTES) {
        await crossLink(Math.min(PACKET_BYTES, bytes.length - sentBytes));
        if (signal.aborted) throw new TransferError('Cancelled');
        onProgress(Math.min(bytes.length, sentBytes + PACKET_BYTES));
    }
    return bytes;
}
