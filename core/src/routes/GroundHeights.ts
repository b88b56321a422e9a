import { bboxesMeet } from '../geo/outline';
import { distanceM, type Position } from '../geo/position';
import { tileBbox, toTilePoint } from '../geo/tiles';
import { heightAtM, HEIGHTS_ZOOM, heightsFile, slopeAtDeg } from '../mapPackage/heights';
import { type Pause, sheetCovers, type SheetFiles } from '../mapPackage/SheetFiles';
import type { RoutePoint } from '../records';
import { lineDistanceM, pointsAlong } from '../tracks/lines';
import { LONG_STEP_M } from './figures';

const STEP_M = 25;
const SAMPLES_MAX = 4000;
const TILES_KEPT = 48;
/** Points this close together describe the ground between them well enough. */
export const DENSE_HEIGHTS_M = 50;
/** A point's height that is this near the map's is taken to have come from a map. */
const SAME_HEIGHT_M = 5;

/** The heights that any number of sheets carry, in either package format. */
export class GroundHeights {
    private readonly tiles = new Map<string, { sheet: SheetFiles; file: Uint8Array | null }[]>();

    constructor(private readonly sheets: SheetFiles[]) {}

    at(position: Position): Promise<number | null> {
        return this.lookUp(position, heightAtM);
    }

    slopeDeg(position: Position): Promise<number | null> {
        return this.lookUp(position, slopeAtDeg);
    }

    /**
     * A line with as many heights as can be had. Its points keep their own, and the ground is
     * sampled wherever they have none, or are far apart. Null where neither knows.
     */
    async along(points: RoutePoint[], pause?: Pause): Promise<RoutePoint[]> {
        if (this.sheets.length === 0) return points;
        const stepM = Math.max(STEP_M, lineDistanceM(points) / SAMPLES_MAX);
        const line: RoutePoint[] = [];
        let lastOwn = points.find(({ ele }) => ele !== null);
        for (const [index, to] of points.entries()) {
            const from = points[index - 1] ?? to;
            const isDense = from.ele !== null && distanceM(from, to) <= DENSE_HEIGHTS_M + 1;
            if (to.ele === null || (!isDense && (await this.hidesGround(from, to)))) {
                // A GPS can be tens of metres out all day, which must not show as a step.
                const shiftM = (lastOwn && (await this.aboveGroundM(lastOwn))) ?? 0;
                const samples = pointsAlong([from, to], stepM).slice(1);
                for (const { lat, lon } of to.ele === null ? samples : samples.slice(0, -1)) {
                    const groundM = await this.at({ lat, lon });
                    const ele = groundM === null ? null : groundM + shiftM;
                    if (line.push({ lat, lon, ele }) % 100 === 0) await pause?.();
                }
                await pause?.();
            }
            if (to.ele !== null) line.push((lastOwn = to));
        }
        return line;
    }

    /** Whether the map knows more about a leg than its two ends tell. */
    private async hidesGround(from: RoutePoint, to: RoutePoint): Promise<boolean> {
        const isFromMap = async (point: RoutePoint) =>
            Math.abs((await this.aboveGroundM(point)) ?? Infinity) <= SAME_HEIGHT_M;
        if (from.ele === null || distanceM(from, to) > LONG_STEP_M) return true;
        return (await isFromMap(from)) && (await isFromMap(to));
    }

    private async aboveGroundM(point: RoutePoint): Promise<number | null> {
        const groundM = await this.at(point);
        return point.ele === null || groundM === null ? null : point.ele - groundM;
    }

    private async lookUp(position: Position, valueAt: typeof heightAtM): Promise<number | null> {
        const { x, y } = toTilePoint(position, HEIGHTS_ZOOM);
        const copies = this.tiles.get(heightsFile({ x, y })) ?? (await this.read(x, y));
        for (const { sheet, file } of copies) {
            const value = file && sheetCovers(sheet, position) ? valueAt(file, position) : null;
            if (value !== null) return value;
        }
        return null;
    }

    private async read(x: number, y: number) {
        const name = heightsFile({ x, y });
        const bbox = tileBbox({ z: HEIGHTS_ZOOM, x: Math.floor(x), y: Math.floor(y) });
        const copies = await Promise.all(
            this.sheets
                .filter((sheet) => bboxesMeet(sheet.bbox, bbox))
                .map(async (sheet) => ({ sheet, file: await sheet.read(name) })),
        );
        if (this.tiles.size >= TILES_KEPT) this.tiles.clear();
        this.tiles.set(name, copies);
        return copies;
    }
}
