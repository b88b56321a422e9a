import {
    type Bbox,
    bboxOf,
    type Outline,
    outlineOf,
    type Position,
    type RecordKind,
    type Route,
    simplifyTo,
    type SyncItem,
    type Track,
    type Waypoint,
} from '@hachure/core';
import type { Sql } from './Database';

/** `local` is kept off the account. */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** Enough of a line to draw its thumbnail, without reading the line. */
export interface Sketch {
    bbox: Bbox;
    lines: Outline[];
}

/** Where a record stands with its owner's account. */
export interface SyncMetadata {
    /** Null for a guest. */
    user_id: string | null;
    sync_state: SyncState;
    /** The server's copy that this one began from. */
    server_version: string | null;
}

type RecordFields =
    | ({ kind: 'route' } & Omit<Route, 'points'>)
    | ({ kind: 'track' } & Omit<Track, 'segments'>)
    | ({ kind: 'waypoint' } & Waypoint);

/** A route, track or waypoint without its points, which are kept apart so that lists stay quick. */
export type Summary<Kind extends RecordKind = RecordKind> = Extract<RecordFields, { kind: Kind }> &
    SyncMetadata & {
        key: number;
        /** Counts writes, so that an upload can tell whether it has been overtaken. */
        edits: number;
        /** Why the server would not take it. */
        refusal: string | null;
        sketch: Sketch | null;
    };

const SKETCH_POINTS = 48;

function linesOf(item: SyncItem) {
    if (item.kind === 'waypoint') return [];
    return item.kind === 'route' ? [item.record.points] : item.record.segments;
}

/** A record's lines, sharing about this many points between them. */
export function simplifiedLines(item: SyncItem, maxPoints: number): Position[][] {
    const lines: Position[][] = linesOf(item).filter((line) => line.length > 0);
    const count = lines.reduce((sum, line) => sum + line.length, 0);
    return lines.map((line) => simplifyTo(line, Math.ceil((maxPoints * line.length) / count)));
}

export function sketchOf(item: SyncItem): Sketch | null {
    const lines = simplifiedLines(item, SKETCH_POINTS).map(outlineOf);
    return lines.length > 0 ? { bbox: bboxOf(lines.flat()), lines } : null;
}

export async function findSummaries<Kind extends RecordKind>(
    sql: Sql,
    condition: string,
    ...values: (string | number | null)[]
) {
    const rows = await sql.all<{ brief: string }>(
        `SELECT key, kind, user_id, sync_state, server_version, edits, refusal, brief FROM records WHERE ${condition}`,
        ...values,
    );
    return rows.map(
        ({ brief, ...columns }) => Object.assign(JSON.parse(brief), columns) as Summary<Kind>,
    );
}

export async function readItem(sql: Sql, summary: Summary): Promise<SyncItem> {
    const { kind, key, user_id, sync_state, server_version, edits, refusal, sketch, ...record } =
        summary;
    const [stored] = await sql.all<{ json: string }>(
        'SELECT json FROM record_lines WHERE key = ?',
        key,
    );
    const lines = JSON.parse(stored!.json) as unknown[];
    const points = { route: { points: lines[0] }, track: { segments: lines }, waypoint: {} };
    return { kind, record: { ...record, ...points[kind] } } as SyncItem;
}

/** Adds a record, or replaces its owner's copy. Call it inside a transaction. */
export async function writeItem(
    sql: Sql,
    item: SyncItem,
    { user_id, sync_state, server_version }: SyncMetadata,
): Promise<number> {
    const { points, segments, ...brief } = item.record as SyncItem['record'] &
        Partial<Route & Track>;
    const [row] = await sql.all<{ key: number }>(
        `INSERT INTO records (id, user_id, kind, deleted, dated_ms, sync_state, server_version, brief)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT DO UPDATE SET kind = excluded.kind, deleted = excluded.deleted,
            dated_ms = excluded.dated_ms, sync_state = excluded.sync_state, brief = excluded.brief,
            server_version = excluded.server_version, refusal = NULL, edits = edits + 1
        RETURNING key`,
        ...[
            brief.id,
            user_id,
            item.kind,
            Number(brief.deleted),
            Date.parse(brief.started_at ?? brief.updated_at),
        ],
        ...[sync_state, server_version, JSON.stringify({ ...brief, sketch: sketchOf(item) })],
    );
    await sql.run(
        'REPLACE INTO record_lines VALUES (?, ?)',
        row!.key,
        JSON.stringify(linesOf(item)),
    );
    return row!.key;
}

export async function eraseRecord(sql: Sql, { key }: Summary): Promise<void> {
    await sql.run('DELETE FROM records WHERE key = ?', key);
}
