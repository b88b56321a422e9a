import { type GpsPoint, newFixFilter, type Tally, tallySegments } from '@hachure/core';
import { z, type ZodType } from 'zod';
import type { Sql } from './Database';
import { Document } from './Document';

const point = z.object({
    t: z.number(),
    lat: z.number(),
    lon: z.number(),
    ele: z.number().nullable(),
    acc_m: z.number(),
    speed_ms: z.number().nullable(),
});
const tally: ZodType<Tally> = z.object({
    distanceM: z.number(),
    timeMs: z.number(),
    movingMs: z.number(),
    maxSpeedMPerS: z.number(),
    climb: z.object({ ascentM: z.number().nullable(), referenceM: z.number().nullable() }),
    last: point.nullable(),
});

/** What every release has stored. The rest can be worked out again from the points. */
const outline = z.object({ state: z.enum(['recording', 'paused']), started_at_ms: z.number() });
const recording = outline.extend({
    /** When the last usable fix arrived, by the device's clock. */
    last_fix_at_ms: z.number(),
    /** The newest segment's number, which is 0 until there is a point. */
    segment: z.int(),
    tally,
    filter: z.object({
        fromMs: z.number(),
        kept: point.nullable(),
        held: z.array(point).readonly(),
        latest: point.nullable(),
        suspects: z.array(point).readonly(),
    }),
    /** Where the walk stood before a long silence, until the user says whether it ended there. */
    interruption: z
        .object({ at_ms: z.number(), length_ms: z.number(), segment: z.int(), tally })
        .nullable(),
});
const stored = z.union([recording, outline]);

/** The walk in progress. It joins the other records, and so can sync, only once it is saved. */
export type Recording = z.infer<typeof recording>;
export type PointRow = GpsPoint & { segment: number };

/** A recording after some change, and the points that the change adds. */
export interface RecordingStep {
    recording: Recording;
    rows: PointRow[];
}

const PAGE_POINTS = 2000;

const recordingDocument = (sql: Sql) => new Document(sql, 'recording', stored);

/** The name of a track that reached the time limit, until the user has been told. */
export const cappedTrackDocument = (sql: Sql) => new Document(sql, 'capped_track', z.string());

/** If its document is older or damaged, the recording is rebuilt from its points. */
export async function readRecording(sql: Sql): Promise<Recording | null> {
    const document = await recordingDocument(sql).read();
    if (document && 'filter' in document) return document as Recording;
    const rows = await readPoints(sql);
    const [first, last] = [rows[0], rows.at(-1)];
    const known = document ?? (first && { state: 'paused' as const, started_at_ms: first.t });
    if (!known) return null;
    const last_fix_at_ms = last?.t ?? known.started_at_ms;
    return {
        ...known,
        last_fix_at_ms,
        segment: last?.segment ?? 0,
        tally: tallySegments(segmentsOf(rows)),
        filter: newFixFilter(last_fix_at_ms),
        interruption: null,
    };
}

/** Call it inside a transaction. */
export async function writeSteps(sql: Sql, steps: RecordingStep[]): Promise<void> {
    for (const { segment, t, lat, lon, ele, acc_m, speed_ms } of steps.flatMap(({ rows }) => rows))
        await sql.run(
            'INSERT INTO recording_points VALUES (NULL, ?, ?, ?, ?, ?, ?, ?)',
            ...[segment, t, lat, lon, ele, acc_m, speed_ms],
        );
    await recordingDocument(sql).write(steps.at(-1)!.recording);
}

/** Puts a recording back to an earlier state, and deletes the segments since. */
export async function rewindRecording(sql: Sql, earlier: Recording): Promise<void> {
    await sql.run('DELETE FROM recording_points WHERE segment > ?', earlier.segment);
    await recordingDocument(sql).write(earlier);
}

export async function clearRecording(sql: Sql): Promise<void> {
    await sql.run('DELETE FROM recording_points');
    await recordingDocument(sql).write(null);
}

/** Reads a page at a time, since a day's recording would otherwise hold up the screen. */
export async function readPoints(sql: Sql): Promise<PointRow[]> {
    const rows: PointRow[] = [];
    for (let after: number | undefined = 0; after !== undefined;) {
        const page: (PointRow & { serial: number })[] = await sql.all(
            'SELECT * FROM recording_points WHERE serial > ? ORDER BY serial LIMIT ?',
            after,
            PAGE_POINTS,
        );
        rows.push(...page);
        after = page[PAGE_POINTS - 1]?.serial;
    }
    return rows;
}

export function segmentsOf(rows: PointRow[]): GpsPoint[][] {
    const segments = new Map<number, GpsPoint[]>();
    for (const { segment, t, lat, lon, ele, acc_m, speed_ms } of rows) {
        if (!segments.has(segment)) segments.set(segment, []);
        segments.get(segment)!.push({ t, lat, lon, ele, acc_m, speed_ms });
    }
    return [...segments.values()];
}
