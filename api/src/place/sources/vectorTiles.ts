import {
    fromTilePoint,
    nameKindOf,
    namesOf,
    type Place,
    placeOf,
    spotKind,
    type Tile,
} from '@hachure/core';
import { VectorTile } from '@mapbox/vector-tile';
import Database from 'better-sqlite3';
import { basename } from 'node:path';
import { unzipSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { type Entry, placeEntries } from '../interfaces/entry';

const NAMED_LAYERS = ['place', 'mountain_peak', 'water_name', 'poi'];
// MBTiles counts its rows from the south. Shallower zooms only repeat the deepest one's names.
const DEEPEST_TILES = `
    SELECT zoom_level AS z, tile_column AS x, (1 << zoom_level) - 1 - tile_row AS y, tile_data AS bytes
    FROM tiles WHERE zoom_level = (SELECT max(zoom_level) FROM tiles) AND length(tile_data) > 0`;

function* placesIn({ z, x, y, bytes }: Tile & { bytes: Buffer }): Generator<Place> {
    const { layers } = new VectorTile(new PbfReader(unzipSync(bytes)));
    for (const layer of NAMED_LAYERS.flatMap((name) => layers[name] ?? [])) {
        for (let index = 0; index < layer.length; index++) {
            const feature = layer.feature(index);
            const kind = spotKind(layer.name, feature.properties);
            const { name, otherNames = [] } = namesOf(feature.properties);
            if (!kind || !name) continue;
            const points = feature.loadGeometry().flat();
            const at = points[points.length >> 1]!.div(feature.extent);
            // Tiles overlap, and a point in the overlap is its own tile's to give.
            if (Math.floor(at.x) !== 0 || Math.floor(at.y) !== 0) continue;
            yield placeOf({
                name,
                other_names: otherNames,
                kind: nameKindOf(kind),
                ...fromTilePoint({ x: x + at.x, y: y + at.y }, z),
                height_m: Math.round(Number(feature.properties.ele)) || null,
            });
        }
    }
}

/** The named points of OpenMapTiles vector tiles. A file of the same name and bounds replaces them. */
export function* readVectorTiles(paths: string[]): Generator<Entry> {
    for (const path of paths) {
        let file: Database.Database | undefined;
        try {
            file = new Database(path, { readonly: true });
            const bounds = file
                .prepare("SELECT value FROM metadata WHERE name = 'bounds'")
                .pluck()
                .get();
            const source = `vectors ${basename(path)} ${bounds}`;
            for (const tile of file.prepare<[], Tile & { bytes: Buffer }>(DEEPEST_TILES).iterate())
                for (const place of placesIn(tile)) yield* placeEntries(source, place);
        } catch (error) {
            throw new Error(
                `Cannot import ${path} as vector MBTiles: ${(error as Error).message}.`,
            );
        } finally {
            file?.close();
        }
    }
}
