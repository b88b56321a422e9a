// What the user of the app may see: their account's records, and the guest's.
import type { Bbox, RecordKind } from '@hachure/core';
import type { Sql } from './Database';
import { selectSummaries, type Summary, SUMMARY_JSON } from './summaries';

type UserId = string | null;

export interface Totals {
    distance_m: number;
    moving_s: number;
    tracks: number;
    ascent_m: number;
}

/** Signed out, the comparison is NULL, and a closed account's `local` records show too. */
const OWNED = `(user_id IS NULL OR ifnull(user_id = ?, sync_state = 'local'))`;
/** A deleted record shows while it is in conflict, so that the user can choose a version. */
const VISIBLE = `${OWNED} AND (NOT deleted OR sync_state = 'conflict')`;

export async function findVisible(sql: Sql, userId: UserId, id: string): Promise<Summary | null> {
    const [summary] = await selectSummaries(sql, `${VISIBLE} AND id = ?`, userId, id);
    return summary ?? null;
}

export function findNewest<Kind extends RecordKind>(
    sql: Sql,
    userId: UserId,
    kind: Kind,
    count = -1,
) {
    const condition = `${VISIBLE} AND kind = ? ORDER BY dated_ms DESC LIMIT ?`;
    return selectSummaries<Kind>(sql, condition, userId, kind, count);
}

export function findRoutesNear(sql: Sql, userId: UserId, [west, south, east, north]: Bbox) {
    const edge = (index: number) => `${SUMMARY_JSON} ->> '$.sketch.bbox[${index}]'`;
    const meets = `${edge(0)} <= ? AND ${edge(1)} <= ? AND ${edge(2)} >= ? AND ${edge(3)} >= ?`;
    const condition = `${VISIBLE} AND kind = 'route' AND ${meets} ORDER BY dated_ms DESC LIMIT 50`;
    return selectSummaries<'route'>(sql, condition, userId, east, north, west, south);
}

/** The totals of the tracks that began in each span. It reads only the index of records by date. */
export function trackTotals(sql: Sql, userId: UserId, spans: { start: Date; end: Date }[]) {
    return sql.all<Totals>(
        `SELECT total(distance_m) AS distance_m, total(moving_s) AS moving_s,
            count(dated_ms) AS tracks, total(ascent_m) AS ascent_m
        FROM json_each(?) AS span
        LEFT JOIN records ON kind = 'track' AND NOT deleted AND ${OWNED}
            AND dated_ms >= span.value ->> 0 AND dated_ms < span.value ->> 1
        GROUP BY span.rowid ORDER BY span.rowid`,
        JSON.stringify(spans.map(({ start, end }) => [+start, +end])),
        userId,
    );
}

export function findRoutesOfLength(sql: Sql, userId: UserId, fromM: number, toM: number) {
    const condition = `${VISIBLE} AND kind = 'route' AND distance_m BETWEEN ? AND ?`;
    return selectSummaries<'route'>(sql, condition, userId, fromM, toM);
}

export function findTracksStarted(sql: Sql, userId: UserId, fromMs: number, toMs: number) {
    const condition = `${VISIBLE} AND kind = 'track' AND dated_ms BETWEEN ? AND ?`;
    return selectSummaries<'track'>(sql, condition, userId, fromMs, toMs);
}

/** Every record of a kind, newest first, with only what searching and sorting need. */
export function listRecords(sql: Sql, userId: UserId, kind: RecordKind) {
    return sql.all<{ id: string; name: string; distance_m: number }>(
        `SELECT id, ifnull(CAST(${SUMMARY_JSON} ->> 'name' AS TEXT), '') AS name, distance_m FROM records
        WHERE ${VISIBLE} AND kind = ? ORDER BY dated_ms DESC`,
        userId,
        kind,
    );
}

/** In the order of `ids`. */
export async function findByIds<Kind extends RecordKind>(sql: Sql, userId: UserId, ids: string[]) {
    const condition = `${VISIBLE} AND id IN (SELECT value FROM json_each(?))`;
    const found = await selectSummaries<Kind>(sql, condition, userId, JSON.stringify(ids));
    const byId = new Map(found.map((summary: Summary) => [summary.id, summary as Summary<Kind>]));
    return ids.flatMap((id) => byId.get(id) ?? []);
}
