// eslint-disable-next-line @typescript-eslint/triple-slash-reference
/// <reference path="./vt-pbf.d.ts" />
import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { gunzipSync, gzipSync } from 'node:zlib';
import { PbfReader } from 'pbf';
import { fromGeojsonVt } from 'vt-pbf';
import { joined } from '../src/geometry/lines';
import { distance, type Line, type Point } from '../src/geometry/plane';
import { addTo } from '../src/groups';

/** A tenth of a pixel, in tile units. */
const TOLERANCE = 1.6;

function douglasPeucker(line: Line): Line {
    const [[ax, ay], [bx, by]] = [line[0]!, line.at(-1)!];
    const length = distance([ax, ay], [bx, by]);
    const strays = line.map(([x, y]) =>
        length
            ? Math.abs((x - ax) * (by - ay) - (y - ay) * (bx - ax)) / length
            : distance([x, y], [ax, ay]),
    );
    const worst = strays.indexOf(Math.max(...strays));
    if (strays[worst]! <= TOLERANCE) return [line[0]!, line.at(-1)!];
    return [
        ...douglasPeucker(line.slice(0, worst + 1)),
        ...douglasPeucker(line.slice(worst)).slice(1),
    ];
}

function featuresOf(layer: VectorTileLayer | undefined) {
    return Array.from({ length: layer?.length ?? 0 }, (_, index) => {
        const feature = layer!.feature(index);
        const geometry = feature
            .loadGeometry()
            .map((line) => line.map(({ x, y }): Point => [x, y]));
        return { type: feature.type, tags: feature.properties, geometry };
    });
}

/** Lines with the same tags are merged and then simplified, which removes many a junction's point. */
function simplifiedLayer(layer: VectorTileLayer | undefined) {
    const byTags = new Map<string, Line[]>();
    for (const { type, tags, geometry } of featuresOf(layer)) {
        if (type === 2) for (const line of geometry) addTo(byTags, JSON.stringify(tags), line);
    }
    const features = [...byTags].flatMap(([tags, lines]) =>
        joined(lines, 0).map((line) => ({
            type: 2,
            tags: JSON.parse(tags),
            geometry: [douglasPeucker(line)],
        })),
    );
    return { features };
}

/** A vector tile's ways and ground cover, as Planetiler would have written them. */
export function simplifiedTile(gzipped: Buffer): Buffer {
    const { layers } = new VectorTile(new PbfReader(gunzipSync(gzipped)));
    return gzipSync(
        fromGeojsonVt({
            transportation: simplifiedLayer(layers.transportation),
            transportation_name: simplifiedLayer(layers.transportation_name),
            landcover: { features: featuresOf(layers.landcover) },
        }),
    );
}
