import type { Part } from '@hachure/core';
import type { Clock } from '../ports/Clock';
import type { Sql } from './Database';

export interface PartRecord {
    id: string;
    /** Null while its files are being moved into place. */
    sha256: string | null;
    /** Every file of this part that may be on the disk, so that none is ever orphaned. */
    names: string[];
    /** Too fresh to be sure that it would outlive a flat battery. */
    maybeUnflushed: boolean;
}

/** Phones give us no fsync. By this age the system has flushed a file of its own accord. */
const FLUSHED_AFTER_MS = 120_000;

/** Which parts of each map are on the disk. */
export class PartRecords {
    constructor(
        private readonly sql: Sql,
        private readonly clock: Clock,
    ) {}

    async of(productId: string): Promise<PartRecord[]> {
        const rows = await this.sql.all<{
            id: string;
            sha256: string | null;
            names: string;
            unsettled_since_ms: number | null;
        }>(
            'SELECT id, sha256, names, unsettled_since_ms FROM map_parts WHERE product_id = ?',
            productId,
        );
        return rows.map(({ id, sha256, names, unsettled_since_ms }) => ({
            id,
            sha256,
            names: names.split('\n'),
            maybeUnflushed: unsettled_since_ms !== null,
        }));
    }

    async installedBytes(productId: string): Promise<number> {
        const [sum] = await this.sql.all<{ bytes: number }>(
            'SELECT total(length_bytes) AS bytes FROM map_parts WHERE product_id = ? AND sha256 NOT NULL',
            productId,
        );
        return sum!.bytes;
    }

    async save(
        productId: string,
        part: Pick<Part, 'id' | 'length_bytes'>,
        { sha256, names }: Pick<PartRecord, 'sha256' | 'names'>,
    ) {
        const values = [
            productId,
            part.id,
            sha256,
            part.length_bytes,
            this.clock.nowMs(),
            names.join('\n'),
        ];
        await this.sql.run('REPLACE INTO map_parts VALUES (?, ?, ?, ?, ?, ?)', ...values);
    }

    async delete(productId: string, partId: string): Promise<void> {
        await this.sql.run(
            'DELETE FROM map_parts WHERE product_id = ? AND id = ?',
            productId,
            partId,
        );
    }

    async maybeUnflushedProducts(): Promise<string[]> {
        const rows = await this.sql.all<{ product_id: string }>(
            'SELECT product_id FROM map_parts WHERE unsettled_since_ms IS NOT NULL',
        );
        return [...new Set(rows.map((row) => row.product_id))];
    }

    /** Call once an earlier run's unflushed parts have been read back. It repeats until `signal` aborts. */
    async markFlushed(signal: AbortSignal): Promise<void> {
        if (signal.aborted) return;
        const update =
            'UPDATE map_parts SET unsettled_since_ms = NULL WHERE unsettled_since_ms <= ?';
        // A failure only means that the next launch checks more than it need have.
        await this.sql.run(update, this.clock.nowMs() - FLUSHED_AFTER_MS).catch(() => undefined);
        this.clock.after(FLUSHED_AFTER_MS / 2, () => void this.markFlushed(signal));
    }
}
