import { strFromU8 } from 'fflate';
import { PackageError } from './PackageError';

/**
 * A file read a piece at a time. fflate lists a zip only from memory or as a stream, where it can
 * cut entries short, and a package can be gigabytes: so the directory is read here.
 */
export interface RandomAccess {
    sizeBytes: number;
    read(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
}

export interface ZipEntry {
    name: string;
    method: number;
    encrypted: boolean;
    sizeBytes: number;
    packedBytes: number;
    offsetBytes: number;
}

export const LOCAL_SIGNATURE = 0x04034b50;
const ENTRY_SIGNATURE = 0x02014b50;
const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_FIELD = 1;
const IN_ZIP64_FIELD = 0xffffffff;

const END_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_BYTES = 56;
const ENTRY_BYTES = 46;
const COMMENT_MAX_BYTES = 0xffff;
/** More than the longest entry, and little enough to list without a visible pause. */
const WINDOW_BYTES = 200_000;

export function viewOf(bytes: Uint8Array): DataView {
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function readExactly(zip: RandomAccess, offsetBytes: number, lengthBytes: number) {
    if (offsetBytes + lengthBytes > zip.sizeBytes) {
        throw new PackageError('corrupt', 'the zip points past its own end');
    }
    return zip.read(offsetBytes, lengthBytes);
}

function uint64(view: DataView, at: number): number {
    return view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
}

async function findDirectory(zip: RandomAccess): Promise<{ start: number; lengthBytes: number }> {
    const tailBytes = Math.min(zip.sizeBytes, ZIP64_LOCATOR_BYTES + END_BYTES + COMMENT_MAX_BYTES);
    const tail = viewOf(await zip.read(zip.sizeBytes - tailBytes, tailBytes));
    for (let at = tailBytes - END_BYTES; at >= 0; at--) {
        if (tail.getUint32(at, true) !== END_SIGNATURE) continue;
        const locator = at - ZIP64_LOCATOR_BYTES;
        if (locator < 0 || tail.getUint32(locator, true) !== ZIP64_LOCATOR_SIGNATURE) {
            return {
                start: tail.getUint32(at + 16, true),
                lengthBytes: tail.getUint32(at + 12, true),
            };
        }
        const end = viewOf(await readExactly(zip, uint64(tail, locator + 8), ZIP64_END_BYTES));
        return { start: uint64(end, 48), lengthBytes: uint64(end, 40) };
    }
    const startsAsZip =
        zip.sizeBytes >= 4 && viewOf(await zip.read(0, 4)).getUint32(0, true) === LOCAL_SIGNATURE;
    throw new PackageError(startsAsZip ? 'cut_short' : 'not_zip');
}

/** Replaces the figures that did not fit in 32 bits with those of the entry's zip64 field. */
function widen(entry: ZipEntry, fields: DataView): void {
    for (let at = 0; at + 4 <= fields.byteLength; at += 4 + fields.getUint16(at + 2, true)) {
        if (fields.getUint16(at, true) !== ZIP64_FIELD) continue;
        let next = at + 4;
        for (const figure of ['sizeBytes', 'packedBytes', 'offsetBytes'] as const) {
            if (entry[figure] !== IN_ZIP64_FIELD || next + 8 > fields.byteLength) continue;
            entry[figure] = uint64(fields, next);
            next += 8;
        }
    }
}

/** Adds the entries that lie whole in this window, and returns the bytes they take. */
function listWindow(window: Uint8Array, entries: ZipEntry[]): number {
    const view = viewOf(window);
    let at = 0;
    while (at + ENTRY_BYTES <= window.length && view.getUint32(at, true) === ENTRY_SIGNATURE) {
        const nameEnd = at + ENTRY_BYTES + view.getUint16(at + 28, true);
        const fieldsEnd = nameEnd + view.getUint16(at + 30, true);
        const end = fieldsEnd + view.getUint16(at + 32, true);
        if (end > window.length) break;
        const entry = {
            name: strFromU8(window.subarray(at + ENTRY_BYTES, nameEnd), true),
            encrypted: (view.getUint16(at + 8, true) & 1) === 1,
            method: view.getUint16(at + 10, true),
            packedBytes: view.getUint32(at + 20, true),
            sizeBytes: view.getUint32(at + 24, true),
            offsetBytes: view.getUint32(at + 42, true),
        };
        if (fieldsEnd > nameEnd) widen(entry, viewOf(window.subarray(nameEnd, fieldsEnd)));
        entries.push(entry);
        at = end;
    }
    return at;
}

export async function readZipDirectory(zip: RandomAccess): Promise<ZipEntry[]> {
    const { start, lengthBytes } = await findDirectory(zip);
    const entries: ZipEntry[] = [];
    for (let doneBytes = 0; doneBytes < lengthBytes;) {
        const windowBytes = Math.min(WINDOW_BYTES, lengthBytes - doneBytes);
        const listedBytes = listWindow(
            await readExactly(zip, start + doneBytes, windowBytes),
            entries,
        );
        if (listedBytes === 0) throw new PackageError('corrupt', 'the zip directory is unreadable');
        doneBytes += listedBytes;
    }
    return entries;
}
