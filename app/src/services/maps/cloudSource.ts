import { PackageError, type Part, type SheetManifest, splitPart } from '@hachure/core';
import { ApiError } from '../../ports/Api';
import type { Device } from '../../ports/Device';
import { DownloadStatusError } from '../../ports/Files';
import type { Session } from '../account/Session';
import { bearer } from '../api/httpApi';
import { type PartRequest, type PartSource, Stopped } from './Installer';

const STALL_MS = 30_000;
const CODES: Record<number, ApiError['code']> = {
    401: 'signed_out',
    403: 'not_owned',
    409: 'stale_edition',
};

/** A sheet's parts from the server, each as one native download of a byte range. */
export function cloudSource(
    { api, clock, files }: Device,
    session: Session,
    manifest: SheetManifest,
) {
    async function downloadRange(token: string, part: Part, toPath: string, request: PartRequest) {
        if (request.signal.aborted) throw new Stopped();
        const transfer = new AbortController();
        const abort = () => transfer.abort();
        let cancelStall = clock.after(STALL_MS, abort);
        request.signal.addEventListener('abort', abort);
        try {
            await files.download({
                url: api.urlOf(manifest, 'download'),
                headers: {
                    ...bearer(token),
                    Range: `bytes=${part.offset_bytes}-${part.offset_bytes + part.length_bytes - 1}`,
                },
                toPath,
                signal: transfer.signal,
                onProgress(receivedBytes) {
                    // Some proxies ignore Range, and would send the whole package.
                    if (receivedBytes > part.length_bytes) return abort();
                    cancelStall();
                    cancelStall = clock.after(STALL_MS, abort);
                    request.onProgress(receivedBytes);
                },
            });
        } catch (error) {
            if (!(error instanceof DownloadStatusError)) throw new ApiError('unreachable');
            throw new ApiError(CODES[error.status] ?? 'server_error', error.message);
        } finally {
            cancelStall();
            request.signal.removeEventListener('abort', abort);
        }
    }

    return {
        manifest,
        async readPart(part, request) {
            const path = `${request.scratchFolder}/range`;
            await session.call('unasked', (token) => downloadRange(token, part, path, request));
            const range = await files.read(path);
            await files.remove(path);
            if (range?.length !== part.length_bytes) throw new PackageError('corrupt', part.id);
            return splitPart(range);
        },
    } satisfies PartSource;
}
