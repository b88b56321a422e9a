import type { RoutePoint, SyncItem } from '@hachure/core';
import { z } from 'zod';
import type { Sql } from './Database';
import { parseStored } from './parseStored';
import { lineSchema } from './recordSchemas';

const linesSchema = z.array(lineSchema);

/** A route's one line, or a track's segments. */
export function linesOf(item: SyncItem): RoutePoint[][] {
    if (item.kind === 'waypoint') return [];
    return item.kind === 'route' ? [item.record.points] : item.record.segments;
}

/** Null if they are missing or damaged. */
export async function readLines(sql: Sql, key: number): Promise<RoutePoint[][] | null> {
    const [row] = await sql.all<{ json: string }>(
        'SELECT json FROM record_lines WHERE key = ?',
        key,
    );
    return row ? parseStored(sql.log, linesSchema, row.json) : null;
}

export async function writeLines(sql: Sql, key: number, item: SyncItem): Promise<void> {
    await sql.run('REPLACE INTO record_lines VALUES (?, ?)', key, JSON.stringify(linesOf(item)));
}
