import {
    bboxContains,
    bboxesMeet,
    bboxOf,
    type Landmark,
    type Outline,
    type SourceGap,
} from '@hachure/core';
import { polygonContains } from 'd3-polygon';
import { toPixel, toWorld } from '../geometry/frame';
import { boxAround, boxesMeet, boxOf, grown, type Point } from '../geometry/plane';
import { outlinePixels } from '../package/coverage';
import type { Sources } from '../sources/Sources';
import { resample } from '../terrain/resample';
import { withSurroundings } from './importance';
import { landmarksOf } from './landmarks';

/** What the sources hold for a sheet, or why it cannot be drawn. */
export type SourceReport =
    { problem: string } | { landmarks: Landmark[]; lacks: SourceGap[]; seaFromTerrain: boolean };

const CHECK_ZOOM = 11;
/** Piers and skerries may lie off the terrain, or below sea level. More than this share may not. */
const STRAY_SHARE = 0.02;
const BOUNDS_TOLERANCE_DEG = 0.002;

export async function checkSources(
    { vectors, terrain }: Sources,
    outline: Outline,
): Promise<SourceReport> {
    const bounds = grown(vectors.bounds ?? bboxOf(outline), BOUNDS_TOLERANCE_DEG);
    if (!outline.every(([lon, lat]) => bboxContains(bounds, { lon, lat }))) {
        const how = bboxesMeet(bounds, bboxOf(outline)) ? 'partly outside' : 'outside';
        return {
            problem: `it lies ${how} the vector tiles, which cover ${vectors.bounds!.join(', ')}`,
        };
    }

    const edge = outline.map(toWorld);
    const isOnSheet = (at: Point) => polygonContains(edge, at);
    const features = vectors.featuresIn(withSurroundings(boxOf(edge)));
    const land = [
        ...features.ways
            .filter(
                ({ kind, structure }) => !structure && !['ferry', 'border', 'river'].includes(kind),
            )
            .map(({ line }) => line[0]!),
        ...features.areas
            .filter(({ kind }) => kind === 'building')
            .map(({ rings }) => rings[0]![0]!),
        ...features.spots.filter(({ kind }) => kind === 'summit').map(({ at }) => at),
    ].filter(isOnSheet);
    if (land.length === 0) return { problem: 'the vector tiles show no land there' };

    const frame = { zoom: CHECK_ZOOM, box: boxOf(outlinePixels(outline, CHECK_ZOOM)) };
    const heights = await resample(terrain, frame, 2, 0);
    const heightsM = land.map((at) =>
        boxesMeet(boxAround(terrain.cellAt(at), 2), [0, 0, terrain.width, terrain.height])
            ? heights.at(toPixel(at, CHECK_ZOOM))
            : NaN,
    );
    const isCommon = (test: (heightM: number) => boolean) =>
        heightsM.filter(test).length > land.length * STRAY_SHARE;
    if (isCommon(Number.isNaN)) return { problem: 'the terrain does not cover it' };

    const hasCrags = features.ways.some(({ kind }) => kind === 'cliff');
    const gaps: SourceGap[] = hasCrags
        ? ['rights_of_way', 'walls']
        : ['rights_of_way', 'crags', 'walls'];
    return {
        landmarks: landmarksOf(features, isOnSheet),
        lacks: vectors.hasWalkingDetail ? [] : gaps,
        // Without a coastline, ground below sea level is taken for sea, unless people live on it.
        seaFromTerrain: !vectors.hasSea && !isCommon((heightM) => heightM <= 0),
    };
}
