import type { RecordKind, Route, Track, Waypoint } from '@hachure/core';
import type { SqlValue } from '../ports/Sqlite';
import type { Sql } from './Database';
import { parseStored } from './parseStored';
import { SUMMARY_SCHEMAS } from './recordSchemas';
import type { Sketch } from './sketch';

/** `local` is kept off the account. */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface SyncMetadata {
    /** Null for a guest. */
    user_id: string | null;
    sync_state: SyncState;
    /** The version of the server's copy that this one was last pulled from or pushed as. */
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
        /** Counts writes, so that a push can tell whether the record was edited meanwhile. */
        edits: number;
        /** Why the last push left it pending. */
        refusal: string | null;
        sketch: Sketch | null;
        /** Its JSON is unreadable, so its name, figures and position here are placeholders. */
        damaged?: true;
    };

export function isOnServer({ server_version, sync_state }: SyncMetadata): boolean {
    return server_version !== null || sync_state === 'conflict';
}

type Row = Pick<Summary, 'key' | 'id' | 'kind' | 'edits' | 'refusal'> &
    SyncMetadata & { brief: string; deleted: number; dated_ms: number };

/** The summary's JSON, for use in SQL, whose JSON functions throw on malformed text. */
export const SUMMARY_JSON = `iif(json_valid(brief), brief, '{}')`;

/** Enough to list a record whose summary is unreadable, and to sync its deletion. */
function placeholderFor({ id, kind, deleted, dated_ms }: Row) {
    const date = new Date(dated_ms).toISOString();
    const figures = { distance_m: 0, ascent_m: null };
    const fields = {
        route: { ...figures, origin: 'phone' },
        track: { ...figures, started_at: date, ended_at: null, moving_s: 0, max_speed_ms: 0 },
        waypoint: { lat: 0, lon: 0 },
    };
    const named = { id, name: `Damaged ${kind}`, updated_at: date, deleted: deleted === 1 };
    return { ...named, ...fields[kind], sketch: null, damaged: true };
}

/** For storage's own use: `condition` is SQL. */
export async function selectSummaries<Kind extends RecordKind>(
    sql: Sql,
    condition: string,
    ...values: SqlValue[]
): Promise<Summary<Kind>[]> {
    const rows = await sql.all<Row>(
        `SELECT key, id, kind, deleted, dated_ms, user_id, sync_state, server_version, edits,
            refusal, brief FROM records WHERE ${condition}`,
        ...values,
    );
    return rows.map((row) => {
        const { key, id, kind, user_id, sync_state, server_version, edits, refusal } = row;
        const fields =
            parseStored<object>(sql.log, SUMMARY_SCHEMAS[kind], row.brief) ?? placeholderFor(row);
        return Object.assign(fields, {
            key,
            id,
            kind,
            user_id,
            sync_state,
            server_version,
            edits,
            refusal,
        }) as Summary<Kind>;
    });
}
