import {
    heightAtM,
    HEIGHTS_ZOOM,
    heightsFile,
    lineDistanceM,
    pointsAlong,
    type Position,
    type RoutePoint,
    toTilePoint,
} from '@hachure/core';
import { yieldToUi } from '../yieldToUi';
import type { Context } from '../Context';
import { covers } from '../maps/covers';
import { mapFolder } from '../maps/folders';
import { selectCompleteSheets, sheetsNear } from './coverage';

const STEP_M = 25;
const SAMPLES_MAX = 4000;
/** A planned route keeps its own heights through a few edits, but not through a redrawing. */
const OWN_HEIGHTS_SHARE = 0.9;
const FILES_KEPT = 48;

function hasOwnHeights(points: RoutePoint[]): boolean {
    const withHeights = points.filter(({ ele }) => ele !== null);
    const enough = (part: number, whole: number) => part >= whole * OWN_HEIGHTS_SHARE;
    return (
        enough(withHeights.length, points.length) &&
        enough(lineDistanceM(withHeights), lineDistanceM(points))
    );
}

/** Heights along a route. */
export class Terrain {
    private readonly files = new Map<string, Uint8Array | null>();

    constructor(private readonly context: Context) {}

    /** By its own points, or else by installed maps. Null unless one of them has it all. */
    async heightsAlong(points: RoutePoint[]): Promise<RoutePoint[] | null> {
        if (points.every(({ ele }) => ele !== null)) return points;
        return (await this.sample(points)) ?? (hasOwnHeights(points) ? points : null);
    }

    private async sample(points: Position[]): Promise<RoutePoint[] | null> {
        const { store, device } = this.context;
        const sheets = sheetsNear(
            points,
            selectCompleteSheets(store.getState()).filter((sheet) => sheet.has_heights),
        );
        if (sheets.length === 0) return null;
        const samples: RoutePoint[] = [];
        for (const at of pointsAlong(
            points,
            Math.max(STEP_M, lineDistanceM(points) / SAMPLES_MAX),
        )) {
            let ele: number | null = null;
            for (const sheet of sheets) {
                if (ele !== null || !covers(sheet, at)) continue;
                const path = `${mapFolder(sheet.id)}/${heightsFile(toTilePoint(at, HEIGHTS_ZOOM))}`;
                const key = `${sheet.version}/${path}`;
                const file = this.files.get(key) ?? (await device.files.read(path));
                if (this.files.set(key, file).size > FILES_KEPT) this.files.clear();
                ele = file && heightAtM(file, at);
            }
            if (ele === null) return null;
            if (samples.push({ lat: at.lat, lon: at.lon, ele }) % 200 === 0) await yieldToUi();
        }
        return samples;
    }
}
