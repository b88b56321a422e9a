import { type Route, runStepsAsync, type SyncItem, type Track } from '@hachure/core';
import type { SqlValue } from '../ports/Sqlite';
import { yieldToUi } from '../concurrency/yieldToUi';
import type { Sql } from './Database';
import { linesOf, readLines, writeLines } from './recordLines';
import { sketchSteps } from './sketch';
import { type Summary, SUMMARY_JSON, type SyncMetadata } from './summaries';

export type RecordRef = Pick<Summary, 'id' | 'kind'>;

/** A transaction that lists the records it writes, so that only their queries are run again. */
export interface RecordTransaction extends Sql {
    changed: RecordRef[];
}

/** The record that a summary describes, with these lines for its points. */
export function itemOf(summary: Summary, lines: unknown[][]): SyncItem {
    const { kind, key, user_id, sync_state, server_version, edits, ...fields } = summary;
    const { refusal, sketch, damaged, ...record } = fields;
    const points = {
        route: lines[0] ? { points: lines[0] } : { points: [], stops: undefined },
        track: { segments: lines },
        waypoint: {},
    };
    return { kind, record: { ...record, ...points[kind] } } as SyncItem;
}

/** Null if its summary or its points are damaged. A deletion is always readable. */
export async function readItem(sql: Sql, summary: Summary): Promise<SyncItem | null> {
    if (summary.deleted) return itemOf(summary, []);
    if (summary.damaged) return null;
    const lines = summary.kind === 'waypoint' ? [] : await readLines(sql, summary.key);
    const lostPoints = summary.sketch && !lines?.some((line) => line.length > 0);
    return lines && !lostPoints ? itemOf(summary, lines) : null;
}

/** Adds a record, or replaces its owner's copy. */
export async function writeItem(
    sql: RecordTransaction,
    item: SyncItem,
    { user_id, sync_state, server_version }: SyncMetadata,
): Promise<void> {
    const { points, segments, ...fields } = item.record as SyncItem['record'] &
        Partial<Route & Track>;
    const datedMs = Date.parse(fields.started_at ?? fields.updated_at);
    const lines = linesOf(item);
    const sketch = await runStepsAsync(sketchSteps(lines), yieldToUi);
    const [row] = await sql.all<{ key: number }>(
        `INSERT INTO records (id, user_id, kind, deleted, dated_ms, sync_state, server_version, brief)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT DO UPDATE SET kind = excluded.kind, deleted = excluded.deleted,
            dated_ms = excluded.dated_ms, sync_state = excluded.sync_state, brief = excluded.brief,
            server_version = excluded.server_version, refusal = NULL, edits = edits + 1
        RETURNING key`,
        ...[fields.id, user_id, item.kind, Number(fields.deleted), datedMs],
        ...[sync_state, server_version, JSON.stringify({ ...fields, sketch })],
    );
    await writeLines(sql, row!.key, lines);
    sql.changed.push({ id: fields.id, kind: item.kind });
}

/** For storage's own use: `condition` is SQL. */
export async function updateRecords(
    sql: RecordTransaction,
    columns: Partial<SyncMetadata & Pick<Summary, 'id' | 'refusal'>>,
    condition: string,
    ...values: SqlValue[]
): Promise<void> {
    const assignments = Object.keys(columns).map((column) => `${column} = ?`);
    // Any update computes the generated columns again, which would throw on a damaged summary.
    const rows = await sql.all<RecordRef>(
        `UPDATE records SET ${assignments.join(', ')}, brief = ${SUMMARY_JSON}
        WHERE ${condition} RETURNING id, kind`,
        ...Object.values(columns),
        ...values,
    );
    sql.changed.push(...rows);
}

/** Removes a record with its points, outbox entry and conflict copy, leaving no tombstone. */
export async function eraseRecord(sql: RecordTransaction, { key, id, kind }: Summary) {
    await sql.run('DELETE FROM records WHERE key = ?', key);
    sql.changed.push({ id, kind });
}
