import { type Download, DownloadStatusError, TransferError } from '../../../app/src/ports/Files';
import { simulation } from '../simulation';

const PACKET_BYTES = 64_000;
let linkFreeAtMs = 0;

const cutOff = (error: Error) => Promise.reject(new TransferError(error.message));

/** All downloads share one link of the panel's speed. */
async function crossLink(bytes: number): Promise<void> {
    const { connection, linkBytesPerS } = simulation.get();
    if (connection === 'offline') throw new TransferError('No connection');
    if (linkBytesPerS === 0) return;
    linkFreeAtMs = Math.max(linkFreeAtMs, performance.now()) + (bytes / linkBytesPerS) * 1000;
    await new Promise((resume) => setTimeout(resume, linkFreeAtMs - performance.now()));
}

export async function fetchOverLink({
    url,
    headers,
    signal,
    onProgress,
}: Download): Promise<Uint8Array> {
    await crossLink(0);
    const response = await fetch(url, { headers, signal, cache: 'no-store' }).catch(cutOff);
    if (!response.ok) throw new DownloadStatusError(response.status);
    const bytes = new Uint8Array(await response.arrayBuffer().catch(cutOff));
    for (let sentBytes = 0; sentBytes < bytes.length; sentBytes += PACKET_BYTES) {
        await crossLink(Math.min(PACKET_BYTES, bytes.length - sentBytes));
        if (signal.aborted) throw new TransferError('Cancelled');
        onProgress(Math.min(bytes.length, sentBytes + PACKET_BYTES));
    }
    return bytes;
}
