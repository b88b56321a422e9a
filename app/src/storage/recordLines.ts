// A record's points are one JSON text, `[[{…},{…}],[{…}]]`, which for a day's walk is 9 MB. It is
// parsed and written a run of points at a time. Points hold only numbers, so it is safe to cut.
import {
    POINTS_PER_STEP,
    type RoutePoint,
    runStepsAsync,
    type Steps,
    type SyncItem,
} from '@hachure/core';
import { yieldToUi } from '../concurrency/yieldToUi';
import type { Sql } from './Database';
import { lineSchema } from './recordSchemas';

const CHARS_PER_STEP = 100_000;

/** A route's one line, or a track's segments. */
export function linesOf(item: SyncItem): RoutePoint[][] {
    if (item.kind === 'waypoint') return [];
    return item.kind === 'route' ? [item.record.points] : item.record.segments;
}

function* parseLines(json: string): Steps<RoutePoint[][]> {
    if (json === '[]') return [];
    if (!json.startsWith('[[') || !json.endsWith(']]'))
        throw new SyntaxError('Not a list of lines');
    const lines: RoutePoint[][] = [];
    for (const text of json.slice(2, -2).split('],[')) {
        const line: RoutePoint[] = [];
        for (let start = 0; start < text.length;) {
            const end = text.indexOf('},', start + CHARS_PER_STEP) + 1 || text.length;
            const points = lineSchema.safeParse(JSON.parse(`[${text.slice(start, end)}]`)).data;
            if (!points) throw new SyntaxError('Not a list of points');
            line.push(...points);
            start = end + 1;
            if (json.length > CHARS_PER_STEP) yield;
        }
        lines.push(line);
    }
    return lines;
}

function* stringifyLines(lines: RoutePoint[][]): Steps<string> {
    let json = '';
    for (const line of lines) {
        json += json ? ',[' : '[';
        for (let start = 0; start < line.length; start += POINTS_PER_STEP) {
            const run = JSON.stringify(line.slice(start, start + POINTS_PER_STEP));
            json += (start > 0 ? ',' : '') + run.slice(1, -1);
            if (json.length > CHARS_PER_STEP) yield;
        }
        json += ']';
    }
    return `[${json}]`;
}

/** Null if they are missing or damaged. */
export async function readLines(sql: Sql, key: number): Promise<RoutePoint[][] | null> {
    const [row] = await sql.all<{ json: string }>(
        'SELECT json FROM record_lines WHERE key = ?',
        key,
    );
    try {
        return await runStepsAsync(parseLines(row?.json ?? ''), yieldToUi);
    } catch (error) {
        if (!(error instanceof SyntaxError)) throw error;
        sql.log.error('Reading stored points', error);
        return null;
    }
}

export async function writeLines(sql: Sql, key: number, lines: RoutePoint[][]): Promise<void> {
    const json = await runStepsAsync(stringifyLines(lines), yieldToUi);
    await sql.run('REPLACE INTO record_lines VALUES (?, ?)', key, json);
}
