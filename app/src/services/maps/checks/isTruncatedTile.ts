import type { PackageFile } from '@hachure/core';

const SHORTEST_IMAGE_BYTES = 20;
/** "RIFF", with which a WebP begins. The length of the rest follows. */
const WEBP_START = 0x52494646;
/** The last two bytes of a JPEG, and of a PNG. */
const ENDINGS = [0xffd9, 0x6082];

export function isTruncatedTile({ name, bytes }: PackageFile): boolean {
    if (!name.startsWith('tiles/')) return false;
    if (bytes.length < SHORTEST_IMAGE_BYTES) return true;
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    return view.getUint32(0) === WEBP_START
        ? view.getUint32(4, true) !== bytes.length - 8
        : !ENDINGS.includes(view.getUint16(bytes.length - 2));
}
