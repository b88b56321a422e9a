import { Asset } from 'expo-asset';
import { BUNDLED } from '../../../app/assets/bundled';
import type { Device } from '../../../app/src/ports/Device';
import type { OpenFile } from '../../../app/src/ports/Files';
import { UserError } from '../../../app/src/services/errors';

function opened(name: string, sizeBytes: number, read: OpenFile['read']): OpenFile {
    return { name, sizeBytes, read, close: async () => undefined };
}

export const openBundled: Device['openBundled'] = async (name) => {
    const response = await fetch(Asset.fromModule(BUNDLED[name]).uri).catch(() => null);
    if (!response?.ok)
        throw new UserError(
            'No basic map',
            'The basic map could not be fetched. Reload when you are connected.',
        );
    // Held in memory, since a blob takes a round trip for each of thousands of reads.
    const bytes = new Uint8Array(await response.arrayBuffer());
    return opened(name, bytes.length, async (start, length) =>
        bytes.subarray(start, start + length),
    );
};

function openBlob(file: File): OpenFile {
    return opened(
        file.name,
        file.size,
        async (start, length) =>
            new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    );
}

export const pickFile: Device['pickFile'] = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = input.oncancel = () =>
            resolve(input.files?.[0] ? openBlob(input.files[0]) : null);
        input.click();
    });

/** Files that are dropped anywhere on the page. */
export const watchOpenedFiles: Device['watchOpenedFiles'] = (listener) => {
    const listening = new AbortController();
    function onDrag(event: DragEvent) {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        if (event.type === 'drop')
            listener(Promise.resolve([...event.dataTransfer.files].map(openBlob)));
    }
    for (const type of ['dragover', 'drop'] as const)
        window.addEventListener(type, onDrag, { signal: listening.signal });
    return () => listening.abort();
};

export function saveToDisk(download: string, pieces: BlobPart[]): void {
    const href = URL.createObjectURL(new Blob(pieces));
    Object.assign(document.createElement('a'), { download, href }).click();
}

export const shareFile: Device['shareFile'] = async (fileName, fill) => {
    const pieces: BlobPart[] = [];
    await fill((bytes) => pieces.push(bytes.slice()));
    saveToDisk(fileName, pieces);
};
