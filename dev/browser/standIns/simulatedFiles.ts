import type { Files } from '../../../app/src/ports/Files';
import { browserFiles } from '../../../desktop/src/device/browserFiles';
import { simulation } from '../simulation';
import { fetchOverLink } from './download';

const TOTAL_BYTES = 64_000_000_000;
const USED_KEY = 'used-bytes';

/** The browser's files, on a disk of the panel's size and behind a link of its speed. */
export async function simulatedFiles(): Promise<Files> {
    const files = await browserFiles();
    const usedBeforeBytes = Number(localStorage.getItem(USED_KEY));
    const usedBytes = () => usedBeforeBytes + files.addedBytes();
    addEventListener('pagehide', () => localStorage.setItem(USED_KEY, String(usedBytes())));
    const freeBytes = () => Math.max(0, simulation.get().freeBytes - usedBytes());
    const write: Files['write'] = async (path, bytes) => {
        if (bytes.length > freeBytes()) throw new Error('No space left on device');
        await files.write(path, bytes);
    };
    return {
        ...files,
        write,
        download: async (request) => write(request.toPath, await fetchOverLink(request)),
        space: async () => ({ freeBytes: freeBytes(), totalBytes: TOTAL_BYTES }),
    };
}
