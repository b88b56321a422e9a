import { Inflate, strFromU8 } from 'fflate';
import { PackageError } from './PackageError';
import type { PackageFile } from './parts';
import {
    LOCAL_SIGNATURE,
    type RandomAccess,
    readExactly,
    viewOf,
    type ZipEntry,
} from './zipDirectory';

export const ZIP_HEADER_BYTES = 30;
const STORED = 0;
const DEFLATED = 8;
/** Deflate expands a thousandfold at most, so a lying entry is caught within 16 MB. */
const INFLATE_STEP_BYTES = 16_384;

function headerBytes(view: DataView, at: number): number {
    if (at + ZIP_HEADER_BYTES > view.byteLength || view.getUint32(at, true) !== LOCAL_SIGNATURE) {
        throw new PackageError('corrupt', 'an entry has no header');
    }
    return ZIP_HEADER_BYTES + view.getUint16(at + 26, true) + view.getUint16(at + 28, true);
}

function inflate(packed: Uint8Array, { name, sizeBytes }: ZipEntry): Uint8Array {
    const bytes = new Uint8Array(sizeBytes);
    let filledBytes = 0;
    const inflater = new Inflate((chunk) => {
        if (filledBytes + chunk.length > sizeBytes) throw new PackageError('oversized', name);
        bytes.set(chunk, filledBytes);
        filledBytes += chunk.length;
    });
    try {
        for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
            const end = at + INFLATE_STEP_BYTES;
            inflater.push(packed.subarray(at, end), end >= packed.length);
        }
    } catch (error) {
        throw error instanceof PackageError ? error : new PackageError('corrupt', name);
    }
    return bytes.subarray(0, filledBytes);
}

/** An entry's bytes as they lie in the zip. */
export async function readPackedEntry(zip: RandomAccess, entry: ZipEntry) {
    if (entry.encrypted || (entry.method !== STORED && entry.method !== DEFLATED)) {
        throw new PackageError('unsupported_zip', entry.name);
    }
    const packedMaxBytes = entry.method === STORED ? entry.sizeBytes : entry.sizeBytes * 1.2 + 100;
    if (entry.packedBytes > packedMaxBytes) throw new PackageError('oversized', entry.name);
    const header = viewOf(await readExactly(zip, entry.offsetBytes, ZIP_HEADER_BYTES));
    const start = entry.offsetBytes + headerBytes(header, 0);
    const packed = await readExactly(zip, start, entry.packedBytes);
    return { packed, isDeflated: entry.method === DEFLATED };
}

/** The caller bounds `entry.sizeBytes`; this never holds much more than that. */
export async function readZipEntry(zip: RandomAccess, entry: ZipEntry): Promise<Uint8Array> {
    const { packed, isDeflated } = await readPackedEntry(zip, entry);
    return isDeflated ? inflate(packed, entry) : packed;
}

/** Splits a part's byte range, as the API serves it, into its files, without copying them. */
export function splitPart(range: Uint8Array): PackageFile[] {
    const view = viewOf(range);
    const files: PackageFile[] = [];
    for (let at = 0; at < range.length;) {
        const start = at + headerBytes(view, at);
        const end = start + view.getUint32(at + 18, true);
        const nameStart = at + ZIP_HEADER_BYTES;
        const name = range.subarray(nameStart, nameStart + view.getUint16(at + 26, true));
        files.push({ name: strFromU8(name, true), bytes: range.subarray(start, end) });
        at = end;
    }
    return files;
}
