import { type Bbox, centreOf } from '../geo/outline';
import type { Position } from '../geo/position';
import { inGreatBritain } from './greatBritain';
import { fromNationalGrid, GRID_EXTENT, projectNationalGrid } from './nationalGrid';
import type { GridPoint } from './squares';
import { fromUtm, projectUtm, UTM_NORTH_DEG, UTM_SOUTH_DEG } from './utm';

/** One flat grid, and the part of a view that it serves. */
export interface GridInView {
    name: string;
    view: Bbox;
    /** The middle of `view`. */
    centre: GridPoint;
    /** `toPosition` takes nothing beyond these. */
    limits: [southWest: GridPoint, northEast: GridPoint];
    /** Lines stop at these meridians, where another grid takes over. */
    meridians: [westDeg: number, eastDeg: number];
    toPosition(point: GridPoint): Position;
}

/** Zones meet on multiples of 6°, and of 3° round Norway. */
const ZONE_EDGE_DEG = 3;
const UTM_LIMITS: GridInView['limits'] = [
    { easting: 0, northing: -8_880_000 },
    { easting: 1_000_000, northing: 9_320_000 },
];

/** The grid of the view's centre, as in the readout, and the next UTM zone too where one shows. */
export function gridsInView(view: Bbox): GridInView[] {
    const [west, , east] = view;
    const centre = centreOf(view);
    if (inGreatBritain(centre)) return [nationalGrid(view)];
    if (centre.lat < UTM_SOUTH_DEG || centre.lat > UTM_NORTH_DEG) return [];

    const edge = Math.round(centre.lon / ZONE_EDGE_DEG) * ZONE_EDGE_DEG;
    const zoneAt = (lon: number) => projectUtm({ lat: centre.lat, lon }).zone;
    return west < edge && edge < east && zoneAt(edge - 1) !== zoneAt(edge + 1)
        ? [utmZone(view, [-Infinity, edge]), utmZone(view, [edge, Infinity])]
        : [utmZone(view, [-Infinity, Infinity])];
}

function nationalGrid(view: Bbox): GridInView {
    return {
        name: 'osgb',
        view,
        centre: projectNationalGrid(centreOf(view)),
        limits: [{ easting: 0, northing: 0 }, GRID_EXTENT],
        meridians: [-Infinity, Infinity],
        toPosition: fromNationalGrid,
    };
}

function utmZone([west, south, east, north]: Bbox, meridians: GridInView['meridians']): GridInView {
    const view: Bbox = [Math.max(west, meridians[0]), south, Math.min(east, meridians[1]), north];
    const { zone, ...centre } = projectUtm(centreOf(view));
    const toPosition = (point: GridPoint) => {
        const { lat, lon } = fromUtm(zone, point);
        // A line that crosses 180° must not go back round the world.
        return { lat, lon: lon - 360 * Math.round((lon - west) / 360) };
    };
    return { name: `utm${zone}`, view, centre, limits: UTM_LIMITS, meridians, toPosition };
}
