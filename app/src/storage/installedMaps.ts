import type { Sheet } from '@hachure/core';
import type { Sql } from './Database';

export type MapProblem =
    'connection' | 'server' | 'no_space' | 'not_owned' | 'newer_format' | 'import_stopped';

export interface InstalledMap {
    product_id: string;
    /** The last edition that was installed in full; 0 during the first install. */
    version: number;
    path: string;
    state: 'queued' | 'downloading' | 'installed' | 'failed' | 'outdated';
    /** Held on the device, in verified parts. */
    bytes_done: number;
    source: 'cloud' | 'sideload';
    /** What is drawn. During an update it is still the old edition. */
    sheet: Sheet;
    /** The edition that is wanted, and its size. */
    wanted_version: number;
    size_bytes: number;
    queued_at_ms: number;
    paused: boolean;
    mobile_data_agreed: boolean;
    /** Files have gone missing or bad since it was installed. */
    damaged: boolean;
    problem: MapProblem | null;
}

export async function loadInstalledMaps(sql: Sql): Promise<InstalledMap[]> {
    // As one value, because each row and column that crosses from native code delays the launch.
    const [all] = await sql.all<{ json: string }>(
        `SELECT json_group_array(json_insert(details, '$.product_id', product_id, '$.version', version,
            '$.path', path, '$.state', state, '$.bytes_done', bytes_done, '$.source', source)) AS json
        FROM installed_maps`,
    );
    return JSON.parse(all!.json) as InstalledMap[];
}

export async function saveInstalledMap(sql: Sql, map: InstalledMap): Promise<void> {
    const { product_id, version, path, state, bytes_done, source, ...details } = map;
    const values = [product_id, version, path, state, bytes_done, source, JSON.stringify(details)];
    await sql.run('REPLACE INTO installed_maps VALUES (?, ?, ?, ?, ?, ?, ?)', ...values);
}

export async function deleteInstalledMap(sql: Sql, productId: string): Promise<void> {
    await sql.run('DELETE FROM map_parts WHERE product_id = ?', productId);
    await sql.run('DELETE FROM installed_maps WHERE product_id = ?', productId);
}
