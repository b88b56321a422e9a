import {
    distanceM,
    type NameKind,
    nameKindOf,
    NAMES_FILE,
    type Outline,
    type PackageFile,
    type SheetName,
    writeNames,
} from '@hachure/core';
import { polygonContains } from 'd3-polygon';
import { toLonLat, toPixel, toWorld } from '../geometry/frame';
import { boxOf, distance, type Point } from '../geometry/plane';
import { addTo } from '../groups';
import { outlinePixels } from '../package/coverage';
import { isPath, type Named, type Way } from '../sources/features';
import type { Sources } from '../sources/Sources';
import { resample } from '../terrain/resample';
import { edgeKindOf } from './access';

/** Tiles repeat a name on each piece of a lake or a river. This far apart, they are different things. */
const NAMESAKE_M = 2000;
/** Heights are sampled every 2 pixels of this zoom: about 25 m. */
const HEIGHTS_ZOOM = 11;

interface Mention extends Named {
    kind: NameKind | undefined;
    at: Point;
    /** Null for a line, which has no one height. */
    heightM?: number | null;
}

function kindOfWay(way: Way): NameKind | undefined {
    if (['river', 'stream', 'ditch'].includes(way.kind)) return 'river';
    if (way.kind === 'cliff') return 'crag';
    return isPath(way) ? 'path' : edgeKindOf(way) && 'road';
}

function mentionsOf(way: Way): Mention[] {
    const middle = { at: way.line[way.line.length >> 1]!, heightM: null };
    return [
        { ...middle, kind: kindOfWay(way), name: way.name, otherNames: way.otherNames },
        { ...middle, kind: 'path', name: way.trail },
    ];
}

function positionOf({ at }: Mention) {
    const [lon, lat] = toLonLat(at);
    return { lon, lat };
}

/** Splits mentions of one name into the separate things that bear it. */
function clustersOf(mentions: Mention[]): Mention[][] {
    const loose = new Map(mentions.map((mention) => [mention, positionOf(mention)]));
    return mentions.flatMap((first) => {
        if (!loose.delete(first)) return [];
        const cluster = [first];
        for (const member of cluster) {
            const at = positionOf(member);
            for (const [other, position] of loose) {
                if (distanceM(at, position) < NAMESAKE_M && loose.delete(other))
                    cluster.push(other);
            }
        }
        return [cluster];
    });
}

function mostCentral(cluster: Mention[]): Mention {
    const [left, top, right, bottom] = boxOf(cluster.map(({ at }) => at));
    const offCentre = ({ at }: Mention) => distance(at, [(left + right) / 2, (top + bottom) / 2]);
    return cluster.reduce((best, other) => (offCentre(other) < offCentre(best) ? other : best));
}

/** The file of every named thing within an outline, each once. */
export async function namesFor(
    { vectors, terrain }: Sources,
    outline: Outline,
): Promise<PackageFile> {
    const edge = outline.map(toWorld);
    const { spots, ways } = vectors.featuresIn(boxOf(edge));
    const mentions: Mention[] = [
        ...spots.map((spot) => ({ ...spot, kind: nameKindOf(spot.kind) })),
        ...ways.flatMap(mentionsOf),
    ];
    const byName = new Map<string, Mention[]>();
    for (const mention of mentions) {
        const { name, kind, at } = mention;
        if (name && kind && polygonContains(edge, at)) addTo(byName, `${kind} ${name}`, mention);
    }

    const frame = { zoom: HEIGHTS_ZOOM, box: boxOf(outlinePixels(outline, HEIGHTS_ZOOM)) };
    const heights = await resample(terrain, frame, 2, 0);
    const names = [...byName.values()].flatMap(clustersOf).map((cluster): SheetName => {
        const mention = mostCentral(cluster);
        const { heightM = heights.at(toPixel(mention.at, HEIGHTS_ZOOM)) } = mention;
        return {
            name: mention.name!,
            other_names: [...new Set(cluster.flatMap(({ otherNames = [] }) => otherNames))],
            kind: mention.kind!,
            ...positionOf(mention),
            height_m: heightM === null || Number.isNaN(heightM) ? null : Math.round(heightM),
        };
    });
    return { name: NAMES_FILE, bytes: writeNames(names) };
}
