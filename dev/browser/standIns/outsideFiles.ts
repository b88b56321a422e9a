import { Asset } from 'expo-asset';
import { BUNDLED } from '../../../app/assets/bundled';
import type { Device } from '../../../app/src/ports/Device';
import type { OpenFile } from '../../../app/src/ports/Files';

function opened(name: string, sizeBytes: number, read: OpenFile['read']): OpenFile {
    return { name, sizeBytes, read, close: async () => undefined };
}

export const openBundled: Device['openBundled'] = async (name) => {
    const response = await fetch(Asset.fromModule(BUNDLED[name]).uri);
    // Held in memory, since a blob takes a round trip for each of thousands of reads.
    const bytes = new Uint8Array(await response.arrayBuffer());
    return opened(name, bytes.length, async (start, length) =>
        bytes.subarray(start, start + length),
    );
};

export const pickFile: Device['pickFile'] = () =>
    new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.onchange = input.oncancel = () => {
            const file = input.files?.[0];
            if (!file) return resolve(null);
            resolve(
                opened(
                    file.name,
                    file.size,
                    async (start, length) =>
                        new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
                ),
            );
        };
        input.click();
    });

export const shareGpx: Device['shareGpx'] = async (download, xml) => {
    Object.assign(document.createElement('a'), {
        download,
        href: URL.createObjectURL(new Blob([xml])),
    }).click();
};
