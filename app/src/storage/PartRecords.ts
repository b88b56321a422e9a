import type { Clock } from '../ports/Clock';
import type { Sql } from './Database';

export interface PartRecord {
    id: string;
    /** Null while its files are being moved into place, and once they are found to be damaged. */
    sha256: string | null;
    /** As in the manifest: its files with their zip headers. */
    length_bytes: number;
    /** Every file of this part that may be on the disk, so that none is ever orphaned. */
    names: string[];
}

type Row = Omit<PartRecord, 'names'> & { names: string };

/** Phones give us no fsync. By this age the system has flushed a file of its own accord. */
export const FLUSHED_AFTER_MS = 120_000;

/** Which parts of each map are on the disk, and which a flat battery could still truncate. */
export class PartRecords {
    private readonly launchedAtMs: number;

    constructor(
        private readonly sql: Sql,
        private readonly clock: Clock,
    ) {
        this.launchedAtMs = clock.nowMs();
    }

    of(productId: string): Promise<PartRecord[]> {
        return this.select('product_id = ?', productId);
    }

    maybeUnflushed(productId: string): Promise<PartRecord[]> {
        return this.select('product_id = ? AND unsettled_since_ms NOT NULL', productId);
    }

    async maybeUnflushedProducts(): Promise<string[]> {
        const rows = await this.sql.all<{ product_id: string }>(
            'SELECT product_id FROM map_parts WHERE unsettled_since_ms IS NOT NULL',
        );
        return [...new Set(rows.map((row) => row.product_id))];
    }

    async installedBytes(productId: string): Promise<number> {
        const [sum] = await this.sql.all<{ bytes: number }>(
            'SELECT total(length_bytes) AS bytes FROM map_parts WHERE product_id = ? AND sha256 NOT NULL',
            productId,
        );
        return sum!.bytes;
    }

    async save(productId: string, { id, sha256, length_bytes, names }: PartRecord): Promise<void> {
        const values = [productId, id, sha256, length_bytes, this.clock.nowMs(), names.join('\n')];
        await this.sql.run('REPLACE INTO map_parts VALUES (?, ?, ?, ?, ?, ?)', ...values);
    }

    async delete(productId: string, partId: string): Promise<void> {
        await this.sql.run(
            'DELETE FROM map_parts WHERE product_id = ? AND id = ?',
            productId,
            partId,
        );
    }

    /** A part that has been read back is flushed if it is old enough, or else counts as this run's. */
    async markReadBack(productId: string, partId: string): Promise<void> {
        const nowMs = this.clock.nowMs();
        await this.sql.run(
            `UPDATE map_parts SET unsettled_since_ms = iif(unsettled_since_ms <= ?, NULL, ?)
            WHERE product_id = ? AND id = ? AND unsettled_since_ms NOT NULL`,
            nowMs - FLUSHED_AFTER_MS,
            nowMs,
            productId,
            partId,
        );
    }

    /** Only this run's parts: the power may have failed since an earlier run wrote its own. */
    async markFlushed(): Promise<void> {
        await this.sql.run(
            'UPDATE map_parts SET unsettled_since_ms = NULL WHERE unsettled_since_ms BETWEEN ? AND ?',
            this.launchedAtMs,
            this.clock.nowMs() - FLUSHED_AFTER_MS,
        );
    }

    private async select(condition: string, productId: string): Promise<PartRecord[]> {
        const rows = await this.sql.all<Row>(
            `SELECT id, sha256, length_bytes, names FROM map_parts WHERE ${condition}`,
            productId,
        );
        return rows.map((row) => ({ ...row, names: row.names.split('\n') }));
    }
}
