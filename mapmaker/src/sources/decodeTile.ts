import type { Tile } from '@hachure/core';
import { VectorTile, type VectorTileFeature, type VectorTileLayer } from '@mapbox/vector-tile';
import { polyline as clipLine } from 'lineclip';
import { unzipSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import type { Box, Line, Point } from '../geometry/plane';
import type { Features } from './features';
import { markGlacierPaths, markPathsAlong } from './hazards';
import { areaKind, namesOf, spotKind, type Tags, wayKind } from './schema';
import { wayProperties } from './wayProperties';

const LINE = 2;
const POLYGON = 3;

function featuresOf(layer: VectorTileLayer | undefined): VectorTileFeature[] {
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => layer!.feature(index));
}

export function decodeTile(gzipped: Buffer, { z, x, y }: Tile): Features {
    const { layers } = new VectorTile(new PbfReader(unzipSync(gzipped)));
    const across = 2 ** z;
    const box: Box = [x / across, y / across, (x + 1) / across, (y + 1) / across];
    const isOwn = ([px, py]: Point) => px >= box[0] && px < box[2] && py >= box[1] && py < box[3];
    const linesOf = (feature: VectorTileFeature): Line[] =>
        feature
            .loadGeometry()
            .map((line) =>
                line.map((point) => [
                    (x + point.x / feature.extent) / across,
                    (y + point.y / feature.extent) / across,
                ]),
            );

    // A road's name and number, and from tilemaker its subclass, are on its twin in another layer.
    const twins = new Map(
        featuresOf(layers.transportation_name).map((twin) => [twin.bbox().join(), twin.properties]),
    );

    const found: Features = { areas: [], ways: [], spots: [] };
    for (const [layer, contents] of Object.entries(layers)) {
        for (const feature of featuresOf(contents)) {
            const twin = layer === 'transportation' && twins.get(feature.bbox().join());
            const tags: Tags = { ...twin, ...feature.properties };
            if (feature.type === POLYGON) {
                const kind = areaKind(layer, tags);
                if (kind) found.areas.push({ kind, rings: linesOf(feature) });
                continue;
            }
            // Tiles overlap. Lines and points are cut back to their own, or they would show twice.
            const way = feature.type === LINE && wayKind(layer, tags);
            const spot = spotKind(layer, tags);
            if (way) {
                const properties = wayProperties(way, tags);
                for (const line of linesOf(feature).flatMap((whole) => clipLine(whole, box))) {
                    found.ways.push({ ...properties, line });
                }
            } else if (spot) {
                // Planetiler names a lake along its centre line.
                const points = linesOf(feature).flat();
                const at = points[points.length >> 1]!;
                const heightM = Math.round(Number(tags.ele)) || undefined;
                if (isOwn(at)) found.spots.push({ kind: spot, at, ...namesOf(tags), heightM });
            }
        }
    }
    // Planetiler merges and simplifies the two layers apart, so a scramble's name may have no twin.
    for (const feature of featuresOf(layers.transportation_name)) {
        const named =
            feature.properties.class === 'path' && wayProperties('path', feature.properties);
        if (!named || !named.hazard) continue;
        for (const line of linesOf(feature))
            found.ways = markPathsAlong(found.ways, { ...named, line });
    }
    return { ...found, ways: markGlacierPaths(found) };
}
