import { type Bbox, type Outline, sheetSchema } from '@hachure/core';
import { z } from 'zod';
import type { Sql } from './Database';
import { parseStored } from './parseStored';

const isListOf = (type: 'number' | 'string') => (value: unknown) =>
    Array.isArray(value) && value.every((item) => typeof item === type);
const isNumbers = isListOf('number');

/** Checking each corner and landmark with a schema of its own would add half to the load's time. */
const storedSheet = sheetSchema.extend({
    bbox: z.custom<Bbox>(isNumbers),
    outline: z.custom<Outline>((corners) => Array.isArray(corners) && corners.every(isNumbers)),
    landmarks: z.custom<string[]>(isListOf('string')),
});

export const installedMapSchema = z.object({
    product_id: z.string(),
    /** The last edition that was installed in full; 0 during the first install. */
    version: z.number(),
    path: z.string(),
    state: z.enum(['queued', 'downloading', 'installed', 'failed', 'outdated', 'deleting']),
    /** Held on the device, in verified parts and in ranges of unfinished ones. */
    bytes_done: z.number(),
    source: z.enum(['cloud', 'sideload']),
    /** What is drawn. During an update it is still the old edition. */
    sheet: storedSheet,
    /** Its record was lost, so `sheet` and `version` are guesses from the files. */
    inferred: z.boolean().optional(),
    /** Where its tiles are, if not in its own folder. */
    shared_folder: z.string().nullish(),
    /** Its tiles are part of the way into, or out of, the shared folder. */
    moving_tiles: z.enum(['in', 'out']).nullish(),
    /** The edition that is wanted, and its size. */
    wanted_version: z.number(),
    size_bytes: z.number(),
    queued_at_ms: z.number(),
    paused: z.boolean(),
    mobile_data_agreed: z.boolean(),
    /** Files have gone missing or bad since it was installed. */
    damaged: z.boolean(),
    problem: z
        .enum([
            'connection',
            'server',
            'unavailable',
            'corrupt',
            'no_space',
            'mobile_data_spent',
            'not_owned',
            'newer_format',
            'import_stopped',
            'unknown',
        ])
        .nullable(),
});

export type InstalledMap = z.infer<typeof installedMapSchema>;
export type MapProblem = NonNullable<InstalledMap['problem']>;

/** A damaged row is left out. */
export async function loadInstalledMaps(sql: Sql): Promise<InstalledMap[]> {
    // As one value, because each row and column that crosses from native code delays the launch.
    const [all] = await sql.all<{ lines: string | null }>(
        `SELECT group_concat(json_insert(details, '$.product_id', product_id, '$.version', version,
            '$.path', path, '$.state', state, '$.bytes_done', bytes_done, '$.source', source), char(10)) AS lines
        FROM installed_maps WHERE json_valid(details)`,
    );
    const lines = all!.lines?.split('\n') ?? [];
    return lines.flatMap((json) => parseStored(sql.log, installedMapSchema, json) ?? []);
}

/** One statement, so that thousands are saved quickly, and all or none. */
export async function saveInstalledMaps(sql: Sql, maps: InstalledMap[]): Promise<void> {
    const rows = maps.map(
        ({ product_id, version, path, state, bytes_done, source, ...details }) => [
            product_id,
            version,
            path,
            state,
            bytes_done,
            source,
            details,
        ],
    );
    await sql.run(
        `REPLACE INTO installed_maps SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3,
            value ->> 4, value ->> 5, value -> 6 FROM json_each(?)`,
        JSON.stringify(rows),
    );
}

export async function deleteInstalledMaps(sql: Sql, productIds: string[]): Promise<void> {
    for (const table of ['map_parts', 'mobile_allowances', 'installed_maps'])
        await sql.run(
            `DELETE FROM ${table} WHERE product_id IN (SELECT value FROM json_each(?))`,
            JSON.stringify(productIds),
        );
}
