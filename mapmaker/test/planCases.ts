// Plans legs straight from the sources, and prints each one's length and warnings as JSON. It is a
// program of its own because building a graph is ten times slower in Jest's sandbox.
import {
    GroundHeights,
    hazardsAlong,
    hazardTotals,
    lineDistanceM,
    pathLeg,
    PathNetwork,
    PATHS_ZOOM,
    type SheetFiles,
} from '@hachure/core';
import { runEnrichTask } from '../src/enrich/tasks';
import { cornersOf } from '../src/geometry/plane';
import { MbTiles } from '../src/sources/MbTiles';
import { openSources, type Sources } from '../src/sources/Sources';
import { simplifiedTile } from './simplifiedTiles';

/** All that the sources cover as one sheet, whose files are made only when they are read. */
function wholeSheet(sources: Sources): SheetFiles {
    const bbox = sources.vectors.bounds!;
    return {
        bbox,
        outline: cornersOf(bbox),
        async read(name) {
            const [kind, x, y] = name.split('/') as ['heights' | 'paths', string, string];
            const tiles = [{ z: PATHS_ZOOM, x: Number(x), y: Number(y) }];
            return (await runEnrichTask(sources, { kind, tiles }))[0]!.bytes;
        },
    };
}

function simplifyTilesAsRead(): void {
    const { read } = MbTiles.prototype;
    MbTiles.prototype.read = function (tile) {
        const bytes = read.call(this, tile);
        return bytes?.length ? simplifiedTile(bytes) : bytes;
    };
}

async function main(): Promise<void> {
    const { sources, simplified, legs } = JSON.parse(process.argv[2]!);
    if (simplified) simplifyTilesAsRead();
    const sheets = [wholeSheet(await openSources(sources))];
    const ground = { paths: new PathNetwork(sheets), heights: new GroundHeights(sheets) };
    const results = [];
    for (const leg of legs) {
        const found = await pathLeg(ground, { ...leg, travel: 'walk' });
        const points = typeof found === 'string' ? [leg.from, leg.to] : found.points;
        const { stretches } = await hazardsAlong(ground, points);
        results.push({
            length_m: typeof found === 'string' ? 'none' : lineDistanceM(points),
            warnings: hazardTotals(stretches).map(({ title }) => title),
        });
    }
    console.log(JSON.stringify(results));
}

void main();
