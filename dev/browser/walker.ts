import {
    bearingDeg,
    distanceM,
    parseReference,
    positionBetween,
    RADIANS_PER_DEG,
    type RoutePoint,
} from '@hachure/core';
import { offsetBy } from '../../test/support/gpsWalk';
import { simulation } from './simulation';

/** From Wasdale Head by Brown Tongue and Lingmell Col, with heights in metres. */
const UP_SCAFELL_PIKE = Object.entries({
    'NY 1866 0863': 78,
    'NY 1866 0830': 74,
    'NY 1880 0780': 150,
    'NY 1905 0740': 215,
    'NY 1955 0742': 305,
    'NY 2020 0726': 505,
    'NY 2062 0745': 610,
    'NY 2102 0768': 735,
    'NY 2128 0755': 830,
    'NY 2154 0721': 978,
}).map(([reference, ele]) => ({ ...parseReference(reference)!, ele }));
const STRAY_M = 150;

let timer: ReturnType<typeof setInterval> | undefined;
let speedMPerS = 1.3;
/** The points still to be reached, and any detour that comes before them. */
let ahead: RoutePoint[] = [];
let detour: RoutePoint[] | null = null;

export function standStill(): void {
    clearInterval(timer);
}

function step(): void {
    const points = detour ?? ahead;
    let { position, heightM, headingDeg } = simulation.get();
    for (let leftM = speedMPerS; leftM > 0 && points[0];) {
        const [to] = points;
        const legM = distanceM(position, to);
        const share = Math.min(1, leftM / legM);
        if (legM > 0) headingDeg = Math.round(bearingDeg(position, to)) % 360;
        position = positionBetween(position, to, share);
        heightM += ((to.ele ?? heightM) - heightM) * share;
        leftM -= legM;
        if (share === 1) points.shift();
    }
    simulation.set({ position, heightM, headingDeg });
    if (points.length === 0) standStill();
}

function walkOn(): void {
    standStill();
    timer = setInterval(step, 1000);
}

export function walkAlong(points: RoutePoint[], metresPerS: number): void {
    const { lat, lon, ele } = points[0]!;
    [ahead, detour, speedMPerS] = [points.slice(1), null, metresPerS];
    simulation.set({ position: { lat, lon }, heightM: ele ?? simulation.get().heightM });
    walkOn();
}

export function walkUpScafellPike(metresPerS: number): void {
    walkAlong(UP_SCAFELL_PIKE, metresPerS);
}

/** Turns right, and stops 150 m from the line. */
export function stray(): void {
    if (detour) return;
    const { position, heightM, headingDeg } = simulation.get();
    const rightRad = (headingDeg + 90) * RADIANS_PER_DEG;
    const far = offsetBy(STRAY_M * Math.sin(rightRad), STRAY_M * Math.cos(rightRad), position);
    ahead.unshift({ ...position, ele: heightM });
    detour = [{ ...far, ele: null }];
    walkOn();
}

export function returnToLine(): void {
    detour = null;
    walkOn();
}
