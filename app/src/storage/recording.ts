import type { Tally, TrackPoint } from '@hachure/core';
import type { Sql } from './Database';
import { Document } from './Document';

/** The walk in progress. It joins the other records, and so can sync, only once it is saved. */
export interface Recording {
    state: 'recording' | 'paused';
    started_at_ms: number;
    /** When it was last started, paused or resumed. */
    changed_at_ms: number;
    /** Time spent recording up to then. */
    elapsed_ms: number;
    interval_s: number;
    segment: number;
    tally: Tally;
}

type PointRow = TrackPoint & { serial: number; segment: number };
const PAGE_POINTS = 2000;

export const recordingDocument = (sql: Sql) => new Document<Recording>(sql, 'recording');

export async function appendPoint(
    sql: Sql,
    segment: number,
    { t, lat, lon, ele, acc_m, speed_ms }: TrackPoint,
) {
    await sql.run(
        'INSERT INTO recording_points VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)',
        ...[segment, t, lat, lon, ele, acc_m, speed_ms],
    );
}

/** Reads a page at a time, since a day's recording would otherwise hold up the screen. */
export async function readSegments(sql: Sql): Promise<TrackPoint[][]> {
    const segments = new Map<number, TrackPoint[]>();
    for (let after: number | undefined = 0; after !== undefined;) {
        const rows: PointRow[] = await sql.all(
            'SELECT * FROM recording_points WHERE serial > ? ORDER BY serial LIMIT ?',
            after,
            PAGE_POINTS,
        );
        for (const { serial, segment, ...point } of rows) {
            if (!segments.get(segment)?.push(point)) segments.set(segment, [point]);
        }
        after = rows[PAGE_POINTS - 1]?.serial;
    }
    return [...segments.values()];
}

export async function clearRecording(sql: Sql): Promise<void> {
    await sql.run('DELETE FROM recording_points');
    await recordingDocument(sql).write(null);
}
