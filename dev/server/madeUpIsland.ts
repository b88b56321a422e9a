// An invented island in the Irish Sea, with one of everything that a sheet can carry. Places are in
// metres east and north of the middle of square SC99.
import type { Position } from '@hachure/core';
import {
    between,
    boxAround,
    clamp,
    distance,
    type Line,
    multiples,
    type Point,
} from '../../mapmaker/src/geometry/plane';
import { gridNamed } from '../../mapmaker/src/grid/Grid';
import { type Feature, writeMadeUpGround } from '../../mapmaker/test/madeUpGround';
import { cachedPackage, runMapmaker } from './cachedPackage';

export const ISLAND_SHEET = { id: 'gb.25k.sc99', name: 'Made-up Island' };

const MIDDLE: Point = [295_000, 495_000];
const SITES = {
    village: [-1900, -900],
    hamlet: [1500, -1600],
    farm: [-200, -1900],
    tarn: [-650, 150],
    pass: [-100, 1000],
    summit: [600, 400],
    knott: [-750, 1400],
    shoulder: [600, -600],
    crag: [1250, 500],
    bay: [-2000, 900],
} satisfies Record<string, Point>;

const onGrid = ([x, y]: Point): Point => [MIDDLE[0] + x, MIDDLE[1] + y];

export function islandPosition(site: keyof typeof SITES | Point): Position {
    const [lon, lat] = gridNamed('national').toLonLat(
        onGrid(Array.isArray(site) ? site : SITES[site]),
    );
    return { lat, lon };
}

function heightM(at: Point): number {
    const [x, y] = at;
    const angle = Math.atan2(y, x);
    const inlandM = 2900 + 260 * Math.sin(3 * angle) + 130 * Math.cos(7 * angle) - Math.hypot(x, y);
    const hill = (top: Point, riseM: number, spreadM: number) =>
        riseM * Math.exp(-((distance(at, top) / spreadM) ** 2));
    const fellsM =
        hill(SITES.summit, 560, 1000) + hill(SITES.knott, 330, 560) - hill([1500, 550], 150, 260);
    const knollsM = 14 * Math.sin(x / 170) * Math.cos(y / 230);
    return clamp(inlandM / 700, -0.02, 1) * (50 + fellsM + knollsM);
}

/** A line that wanders from each site to the next, and passes through all of them exactly. */
function winding(...sites: Point[]): Line {
    return sites.flatMap((from, index) => {
        const to = sites[index + 1];
        if (!to) return [from];
        return multiples(1, 0, 39).map((step): Point => {
            const [x, y] = between(from, to, step / 40);
            const swing =
                0.05 * Math.sin((step * Math.PI) / 20) + 0.02 * Math.sin((step * Math.PI) / 5);
            return [x + (to[1] - from[1]) * swing, y - (to[0] - from[0]) * swing];
        });
    });
}

function blob([x, y]: Point, radiusM: number): Line {
    return multiples(1, 0, 24).map((step) => {
        const angle = (step * Math.PI) / 12;
        const reachM = radiusM * (1 + 0.2 * Math.sin(3 * angle));
        return [x + reachM * Math.sin(angle), y + 0.7 * reachM * Math.cos(angle)];
    });
}

function features(): Feature[] {
    const { village, hamlet, farm, tarn, pass, summit, knott, shoulder, crag, bay } = SITES;
    const way = (tags: object, ...sites: Point[]): Feature => [
        'transportation',
        2,
        tags,
        winding(...sites),
    ];
    const peak = (name: string, at: Point, kind = 'peak'): Feature => [
        'mountain_peak',
        1,
        { class: kind, name, ele: Math.round(heightM(at)) },
        [at],
    ];
    const footpath = { class: 'path', designation: 'public_footpath' };
    const water: Point = [-900, 330];
    return [
        ['place', 1, { class: 'village', name: 'Makebelieve' }, [village]],
        ['place', 1, { class: 'hamlet', name: 'Nowhere End' }, [hamlet]],
        ['place', 1, { class: 'farm', name: 'Figment Farm' }, [farm]],
        ['place', 1, { class: 'locality', name: 'Unreal Crag' }, [crag]],
        peak('Fiction Pike', summit),
        peak('Sample Knott', knott),
        peak('Pretend Hause', pass, 'saddle'),
        ['poi', 1, { class: 'parking' }, [[-1750, -1080]]],
        ['water', 3, { class: 'lake' }, blob(water, 150)],
        ['water_name', 1, { class: 'lake', name: 'Mirage Tarn' }, [water]],
        ['waterway', 2, { class: 'stream', name: 'Fable Beck' }, winding(water, [-2750, 50])],
        ['landcover', 3, { class: 'wood' }, blob([-700, -1250], 380)],
        ['barrier', 2, { class: 'cliff' }, winding([1330, 200], [1300, 850])],
        ['barrier', 2, { class: 'wall' }, winding([-1500, 700], [-1000, -700], [1300, -1100])],
        ...[village, hamlet, farm].map(([x, y]): Feature => [
            'building',
            3,
            {},
            blob([x - 40, y - 50], 18),
        ]),
        way({ class: 'minor', name: 'Shore Road' }, village, farm, hamlet),
        way(footpath, village, tarn, pass, summit, shoulder, village),
        way(footpath, shoulder, hamlet),
        way(footpath, pass, knott),
        way({ class: 'path', sac_scale: 'alpine_hiking', name: 'Phantom Edge' }, tarn, summit),
        way(
            { class: 'path', subclass: 'bridleway', designation: 'public_bridleway' },
            village,
            bay,
        ),
        way({ class: 'track', access: 'private' }, farm, shoulder),
    ];
}

export function writeIslandSources(folder: string) {
    return writeMadeUpGround(
        folder,
        boxAround(MIDDLE, 12_000),
        (eastingM, northingM) => heightM([eastingM - MIDDLE[0], northingM - MIDDLE[1]]),
        features().map(([layer, type, tags, line]) => [layer, type, tags, line.map(onGrid)]),
    );
}

/** The path of the island's package, with names, heights and paths. Drawing it takes seconds, once. */
export function islandPackage(): Promise<string> {
    return cachedPackage(`${ISLAND_SHEET.id}.zip`, [__filename], (out) => {
        const options = {
            ...writeIslandSources(out),
            out,
            sheet: 'SC99',
            name: ISLAND_SHEET.name,
            'max-zoom': '14',
            'terrain-credit': 'This island is made up',
        };
        const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
        return runMapmaker('draw', ...flags);
    });
}
