// Which summits and lakes matter most, for lettering and for a sheet's landmarks.
import { worldM } from '../geometry/frame';
import {
    areaOf,
    between,
    type Line,
    type Point,
    type Box,
    boxAround,
    boxesMeet,
    boxOf,
    distance,
    grown,
    ringsContain,
} from '../geometry/plane';
import type { Features, Spot, SpotKind } from '../sources/features';
import { shapesOf } from '../sources/areas';

/** How far to look for a higher summit. */
const ISOLATION_LIMIT_M = 2500;
const AMENITY_REACH_M = 600;
const AMENITIES: SpotKind[] = ['pub', 'campsite', 'hostel', 'parking', 'station', 'church'];
const SETTLEMENTS: SpotKind[] = ['city', 'town', 'village', 'suburb', 'hamlet'];

export interface Settlement extends Spot {
    amenityKinds: number;
}

export interface Summit extends Spot {
    /** The distance to a higher summit, which tells a mountain from a knoll on its shoulder. */
    isolationM: number;
}

export interface NamedArea extends Spot {
    areaM2: number;
}

/** Widens a box, in world units, to the ground that must be read to judge what is in it. */
export function withSurroundings(box: Box): Box {
    return grown(box, ISOLATION_LIMIT_M / worldM([box[0], box[1]]));
}

/** Best first. Features are in world units. */
export function summitsOf({ spots }: Features): Summit[] {
    const all = spots.filter(({ kind }) => kind === 'summit');
    const score = ({ name, heightM = 1, isolationM }: Summit) =>
        heightM * isolationM ** 0.25 * (name ? 1 : 0.3);
    return all
        .map((summit) => {
            const distancesM = all
                .filter(({ heightM = 0 }) => heightM > (summit.heightM ?? 0))
                .map(({ at }) => distance(at, summit.at) * worldM(at));
            return { ...summit, isolationM: Math.min(ISOLATION_LIMIT_M, ...distancesM) };
        })
        .sort((a, b) => score(b) - score(a));
}

/** Those with most for a walker nearby come first, which tells a valley's base from a few houses. */
export function settlementsOf({ spots }: Features): Settlement[] {
    const amenities = spots.filter(({ kind }) => AMENITIES.includes(kind));
    return spots
        .filter(({ kind }) => SETTLEMENTS.includes(kind))
        .map((spot) => {
            const reach = AMENITY_REACH_M / worldM(spot.at);
            const near = amenities.filter(({ at }) => distance(at, spot.at) < reach);
            return { ...spot, amenityKinds: new Set(near.map(({ kind }) => kind)).size };
        })
        .sort((a, b) => b.amenityKinds - a.amenityKinds);
}

interface Piece {
    rings: Line[];
    box: Box;
    area: number;
}

/** Where a tile's edge cut a shape, the middle of the cut lies within the next tile's piece. */
function overlap(a: Piece, b: Piece): boolean {
    const isCutInside = (from: Point, to: Point) =>
        (from[0] === to[0] || from[1] === to[1]) && ringsContain(b.rings, between(from, to));
    return (
        boxesMeet(a.box, b.box) &&
        a.rings.some((ring) => ring.slice(1).some((to, index) => isCutInside(ring[index]!, to)))
    );
}

/**
 * Named lakes or glaciers, largest first. A name is only a point, and its shape comes cut up by
 * tile, so the size is that of the piece under the point and of the pieces that overlap that one.
 */
export function namedAreasOf(features: Features, kind: 'lake' | 'glacier'): NamedArea[] {
    const pieces = shapesOf(features, kind)
        .map((rings): Piece => ({ rings, box: boxOf(rings.flat()), area: areaOf(rings) }))
        .sort((a, b) => a.area - b.area);
    return features.spots
        .filter((spot) => spot.kind === kind && spot.name)
        .map((spot) => {
            // The middle of a bent lake can be on dry land.
            const near = pieces.filter(({ box }) => boxesMeet(box, boxAround(spot.at, 0)));
            const own = near.find(({ rings }) => ringsContain(rings, spot.at)) ?? near[0];
            const whole = own ? pieces.filter((piece) => piece === own || overlap(own, piece)) : [];
            const area = whole.reduce((sum, piece) => sum + piece.area, 0);
            return { ...spot, areaM2: area * worldM(spot.at) ** 2 };
        })
        .sort((a, b) => b.areaM2 - a.areaM2);
}
