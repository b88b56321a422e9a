import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';

const IN_MEMORY_MAX_BYTES = 1_500_000;
const READ_BYTES = 1 << 18;

/** Read or destroy the stream, to free the bytes. */
export interface Spooled {
    sizeBytes: number;
    stream: Readable;
}

/** Unlinked at once, so that a crash leaves nobody's walk on the disk. */
async function openTemporaryFile(): Promise<FileHandle> {
    const path = join(tmpdir(), `hachure-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    await unlink(path);
    return file;
}

/** Holds a body while it waits for its turn or for a slow client: on disk, unless it is small. */
export async function spool(chunks: AsyncIterable<Buffer> | Buffer[]): Promise<Spooled> {
    const inMemory: Buffer[] = [];
    let sizeBytes = 0;
    let file: FileHandle | undefined;
    try {
        for await (const chunk of chunks) {
            inMemory.push(chunk);
            sizeBytes += chunk.length;
            if (sizeBytes <= IN_MEMORY_MAX_BYTES) continue;
            file ??= await openTemporaryFile();
            await writeFile(file, inMemory.splice(0));
        }
    } catch (error) {
        await file?.close();
        throw error;
    }
    const fromDisk = file?.createReadStream({ start: 0, highWaterMark: READ_BYTES });
    return { sizeBytes, stream: fromDisk ?? Readable.from(inMemory) };
}
