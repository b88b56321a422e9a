import { ApiError } from '../../../ports/Api';
import type { Device } from '../../../ports/Device';
import { type Download, DownloadStatusError, TransferError } from '../../../ports/Files';
import { isDiskFull } from '../../../storage/diskErrors';
import { Stopped } from '../Installer';
import type { ByteRange } from './KeptRanges';

const STALL_MS = 20_000;
const CODES: Record<number, ApiError['code']> = {
    401: 'signed_out',
    403: 'not_owned',
    409: 'stale_edition',
};

/** One native download of a byte range. It either arrives whole or throws. */
export async function downloadRange(
    { clock, files }: Device,
    { offset_bytes, length_bytes }: ByteRange,
    { url, headers, toPath, signal, onProgress }: Download,
): Promise<void> {
    if (signal.aborted) throw new Stopped();
    const transfer = new AbortController();
    const abort = () => transfer.abort();
    let cancelStall = clock.after(STALL_MS, abort);
    signal.addEventListener('abort', abort);
    try {
        await files.download({
            url,
            headers: {
                ...headers,
                Range: `bytes=${offset_bytes}-${offset_bytes + length_bytes - 1}`,
            },
            toPath,
            signal: transfer.signal,
            onProgress(receivedBytes) {
                onProgress(receivedBytes);
                cancelStall();
                cancelStall = clock.after(STALL_MS, abort);
                // Some proxies ignore Range, and would send the whole package.
                if (receivedBytes > length_bytes) abort();
            },
        });
    } catch (error) {
        if (error instanceof DownloadStatusError)
            throw new ApiError(CODES[error.status] ?? 'server_error', error.message);
        throw error instanceof TransferError && !isDiskFull(error)
            ? new ApiError('unreachable')
            : error;
    } finally {
        cancelStall();
        signal.removeEventListener('abort', abort);
    }
    // A campsite's Wi-Fi answers with its own log-in page.
    if ((await files.sizeBytes(toPath)) !== length_bytes) throw new ApiError('unreachable');
}
