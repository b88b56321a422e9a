// What reading a package needs from Node, for the API and mapmaker. The app never imports this.
import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';
import type { Sha256 } from './mapPackage/parts';
import type { RandomAccess } from './mapPackage/zipDirectory';

export const sha256: Sha256 = async (bytes) => createHash('sha256').update(bytes).digest('hex');

export async function openFile(path: string): Promise<RandomAccess & { close(): Promise<void> }> {
    const file = await open(path);
    return {
        sizeBytes: (await file.stat()).size,
        async read(position, length) {
            const { buffer, bytesRead } = await file.read(
                Buffer.alloc(length),
                0,
                length,
                position,
            );
            return buffer.subarray(0, bytesRead);
        },
        close: () => file.close(),
    };
}
