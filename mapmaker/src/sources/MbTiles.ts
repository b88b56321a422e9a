import type { Bbox, Tile } from '@hachure/core';
import Database from 'better-sqlite3';
import { accessSync } from 'node:fs';

/** An MBTiles file, addressed like XYZ tiles: its own rows count from the south. */
export class MbTiles {
    readonly format: string | undefined;
    readonly bounds: Bbox | undefined;
    /** The vector layers that the file declares. */
    readonly layers: string[];
    readonly minZoom: number;
    readonly maxZoom: number;
    private readonly db: Database.Database;
    private readonly select: Database.Statement<number[], Buffer>;

    constructor(readonly path: string) {
        accessSync(path);
        this.db = new Database(path, { readonly: true });
        const query = <Value>(sql: string) => this.db.prepare<unknown[], Value>(sql).pluck();
        const metadata = query<string>('SELECT value FROM metadata WHERE name = ?');
        this.format = metadata.get('format');
        this.bounds = metadata.get('bounds')?.split(',').map(Number) as Bbox | undefined;
        const json: { vector_layers?: { id: string }[] } = JSON.parse(metadata.get('json') || '{}');
        this.layers = json.vector_layers?.map(({ id }) => id) ?? [];
        this.minZoom = query<number>('SELECT min(zoom_level) FROM tiles').get() ?? NaN;
        this.maxZoom = query<number>('SELECT max(zoom_level) FROM tiles').get() ?? NaN;
        if (Number.isNaN(this.maxZoom)) throw new Error('it holds no tiles');
        this.select = query(
            'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
        );
    }

    read({ z, x, y }: Tile): Buffer | undefined {
        return this.select.get(z, x, 2 ** z - 1 - y);
    }

    /** Tiles of the deepest zoom, from the west. */
    westernmost(count: number): Tile[] {
        return this.db
            .prepare<number[], Tile>(
                `SELECT zoom_level AS z, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y
                 FROM tiles WHERE zoom_level = ? ORDER BY tile_column, tile_row LIMIT ?`,
            )
            .all(this.maxZoom, count);
    }
}
