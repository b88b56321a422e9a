import { type Frame, toPixels, toWorld, worldPx } from '../geometry/frame';
import { rounded } from '../geometry/lines';
import { boxAround, boxesMeet, cornersOf, grown, type Line } from '../geometry/plane';
import type { Area, AreaKind, Features, Way, WayKind } from '../sources/features';
import type { Atlas } from './sources/Atlas';
import { linesIn, ringsIn, type Shape, spanOf } from './sources/shapes';

export const NATIONAL_ZOOM = 7;
/** The national tiles do not rank rivers, and further out than this they are a blue mesh. */
const ALL_RIVERS_ZOOM = 8;
const SMALL_LAKES_ZOOM = 5;
const BUILT_UP_ZOOM = 6;
/** Half the widest line. */
const OVERHANG_PX = 4;
/** In world units. Natural Earth's glaciers leave out its ice shelves. */
const ANTARCTICA = cornersOf([0, 0.72, 1, 1]);
/** A point in it. The national tiles have only a sliver, cut off at the border. */
const LAKE_GENEVA = boxAround(toWorld([6.55, 46.45]), 0);

function smoothRings(frame: Frame, shapes: Shape[], smallestPx: number): Line[] {
    const large = shapes.filter((shape) => spanOf(shape) * worldPx(frame.zoom) >= smallestPx);
    return linesIn(frame, large).map((ring) => rounded(rounded(ring)));
}

/** What is known of the whole world, coarsely. In pixels. */
export function worldFeatures(atlas: Atlas, frame: Frame): Features {
    const { zoom } = frame;
    const area = (kind: AreaKind, rings: Line[]): Area => ({ kind, rings });
    const ways = (kind: WayKind, shapes: Shape[]) =>
        linesIn(frame, shapes).map((line): Way => ({ kind, line }));
    const roads = (type: string) => atlas.roads.filter(({ tags }) => tags.type === type);
    const rivers = atlas.rivers.filter(({ tags }) => Number(tags.min_zoom) <= zoom + 0.5);
    return {
        areas: [
            area('town', zoom < BUILT_UP_ZOOM ? [] : smoothRings(frame, atlas.builtUp, 10)),
            area('glacier', ringsIn(frame, atlas.ice, 5)),
            area('glacier', [toPixels(ANTARCTICA, zoom)]),
            area(
                'lake',
                smoothRings(frame, zoom < SMALL_LAKES_ZOOM ? atlas.greatLakes : atlas.lakes, 7),
            ),
        ],
        ways: [
            ...ways('river', rivers),
            ...ways('border', atlas.borders),
            ...ways('railway', atlas.railways),
            ...ways('secondary', roads('Road')),
            ...ways('primary', roads('Secondary Highway')),
            ...ways('motorway', roads('Major Highway')),
        ],
        spots: [],
    };
}

/** Britain, Ireland and France in detail, with what their tiles lack taken from `world`. */
export function nationalFeatures(atlas: Atlas, frame: Frame, world: Features): Features {
    const national = atlas.nationalTiles.featuresIn({
        ...frame,
        box: grown(frame.box, OVERHANG_PX),
    });
    const lakeGeneva = atlas.lakes.filter(({ box }) => boxesMeet(box, LAKE_GENEVA));
    const isFromWorld = ({ kind }: Way) =>
        kind === 'border' || (kind === 'river' && frame.zoom < ALL_RIVERS_ZOOM);
    return {
        ...national,
        areas: [...national.areas, { kind: 'lake', rings: smoothRings(frame, lakeGeneva, 0) }],
        ways: [
            ...national.ways.filter((way) => !isFromWorld(way)),
            ...world.ways.filter(isFromWorld),
        ],
    };
}
