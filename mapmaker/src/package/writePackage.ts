import {
    type BasicManifest,
    byName,
    hashPart,
    type Manifest,
    MANIFEST_FILE,
    PACKAGE_FORMAT,
    type PackageFile,
    parseManifest,
    type Part,
    partOf,
    type SheetManifest,
    totalBytes,
    ZIP_HEADER_BYTES,
} from '@hachure/core';
import { sha256 } from '@hachure/core/node';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { addTo } from '../groups';

type Computed = 'format' | 'parts' | 'size_bytes';
export type PackageDescription = Omit<SheetManifest, Computed> | Omit<BasicManifest, Computed>;

// Phones read stored entries a hundred times faster. The fixed date keeps the bytes repeatable.
const ENTRY = { compress: false, mtime: new Date(2000, 0, 1), forceDosTimestamp: true };

/** Groups things, by the file name that each will have, into the parts of a package. */
export function intoParts<Item>(items: Item[], nameOf: (item: Item) => string): Item[][] {
    const parts = new Map<string | null, Item[]>();
    for (const item of items) addTo(parts, partOf(nameOf(item)), item);
    return [...parts.values()];
}

async function describePart(files: PackageFile[], offsetBytes: number): Promise<Part> {
    const id = partOf(files[0]!.name);
    const stray = files.find(({ name }) => id === null || partOf(name) !== id);
    if (stray || id === null) throw new Error(`${stray?.name} does not belong in part ${id}`);
    return {
        id,
        offset_bytes: offsetBytes,
        length_bytes: files.reduce(
            (sum, file) => sum + ZIP_HEADER_BYTES + file.name.length + file.bytes.length,
            0,
        ),
        sha256: await hashPart(files, sha256),
    };
}

/** Writes a package a part at a time. The file appears at `path` whole, or not at all. */
export async function writePackage(
    path: string,
    description: PackageDescription,
    contents: AsyncIterable<PackageFile[]> | Iterable<PackageFile[]>,
): Promise<Manifest> {
    const unfinished = `${path}.unfinished`;
    const zip = new ZipFile();
    const stop = new AbortController();
    const written = pipeline(zip.outputStream, createWriteStream(unfinished), {
        signal: stop.signal,
    });
    const settled = written.catch(() => undefined);
    let sentBytes = 0;
    zip.outputStream.on('data', (chunk: Buffer) => (sentBytes += chunk.length));

    try {
        const parts: Part[] = [];
        for await (const files of contents) {
            if (files.length === 0) continue;
            const part = await describePart(files, totalBytes(parts));
            parts.push(part);
            for (const { name, bytes } of [...files].sort(byName)) {
                zip.addBuffer(
                    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
                    name,
                    ENTRY,
                );
            }
            // yazl queues without limit, so wait for the disk to keep memory flat.
            while (sentBytes < part.offset_bytes + part.length_bytes) {
                await Promise.race([once(zip.outputStream, 'data').then(() => undefined), written]);
            }
        }
        const manifest = parseManifest({
            format: PACKAGE_FORMAT,
            ...description,
            size_bytes: totalBytes(parts),
            parts,
        });
        zip.addBuffer(Buffer.from(JSON.stringify(manifest)), MANIFEST_FILE, ENTRY);
        zip.end();
        await written;
        await rename(unfinished, path);
        return manifest;
    } catch (error) {
        stop.abort();
        await settled;
        await rm(unfinished, { force: true });
        throw error;
    }
}
