import { PackageError, type Part, totalBytes } from '@hachure/core';
import type { Files } from '../../../ports/Files';
import { mapFolder } from '../folders';

/** Counted from the start of its part. */
export interface ByteRange {
    offset_bytes: number;
    length_bytes: number;
}

const folderOf = (productId: string) => `${mapFolder(productId)}/ranges`;

/**
 * The downloaded ranges of a sheet's unfinished parts. Each is a file, named by its part's hash
 * and its offset, so it needs no record and serves any edition that has the same part.
 */
export class KeptRanges {
    private readonly byHash = new Map<string, ByteRange[]>();

    private constructor(
        private readonly files: Files,
        private readonly folder: string,
    ) {}

    static async open(files: Files, productId: string): Promise<KeptRanges> {
        const kept = new KeptRanges(files, folderOf(productId));
        for (const name of await files.list(kept.folder)) {
            const [sha256 = '', offset] = name.split('.');
            const length_bytes = await files.sizeBytes(`${kept.folder}/${name}`);
            if (length_bytes) kept.note(sha256, { offset_bytes: Number(offset), length_bytes });
        }
        return kept;
    }

    static removeAll(files: Files, productId: string): Promise<void> {
        return files.remove(folderOf(productId));
    }

    totalBytes(): number {
        return totalBytes([...this.byHash.values()].flat());
    }

    of(part: Part): ByteRange[] {
        return this.byHash.get(part.sha256) ?? [];
    }

    missingFrom(part: Part): ByteRange[] {
        const gaps: ByteRange[] = [];
        let offset_bytes = 0;
        for (const next of [
            ...this.of(part),
            { offset_bytes: part.length_bytes, length_bytes: 0 },
        ]) {
            if (next.offset_bytes > offset_bytes)
                gaps.push({ offset_bytes, length_bytes: next.offset_bytes - offset_bytes });
            offset_bytes = next.offset_bytes + next.length_bytes;
        }
        return gaps;
    }

    async add(part: Part, range: ByteRange, fromPath: string): Promise<void> {
        await this.files.makeFolder(this.folder);
        await this.files.replace(fromPath, this.pathOf(part, range));
        this.note(part.sha256, range);
    }

    /** The bytes of a part whose ranges have all arrived. */
    async join(part: Part): Promise<Uint8Array> {
        let joined: Uint8Array | undefined;
        for (const range of this.of(part)) {
            const bytes = await this.files.read(this.pathOf(part, range));
            if (!bytes || range.offset_bytes + bytes.length > part.length_bytes)
                throw new PackageError('corrupt', part.id);
            if (bytes.length === part.length_bytes) return bytes;
            (joined ??= new Uint8Array(part.length_bytes)).set(bytes, range.offset_bytes);
        }
        return joined!;
    }

    async remove(part: Part): Promise<void> {
        const paths = this.of(part).map((range) => this.pathOf(part, range));
        this.byHash.delete(part.sha256);
        await Promise.all(paths.map((path) => this.files.remove(path)));
    }

    private note(sha256: string, range: ByteRange): void {
        const ranges = [...(this.byHash.get(sha256) ?? []), range];
        this.byHash.set(
            sha256,
            ranges.sort((a, b) => a.offset_bytes - b.offset_bytes),
        );
    }

    private pathOf(part: Part, range: ByteRange): string {
        return `${this.folder}/${part.sha256}.${range.offset_bytes}`;
    }
}
