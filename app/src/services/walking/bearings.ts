import { bearingDeg, distanceM, type Position } from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { GLUE } from '../format/quantities';
import { dotted } from '../format/text';
import { UNITS } from '../format/units';

/** Slower than this, the GPS's direction of travel is noise. */
const COURSE_FROM_M_PER_S = 0.5;
const POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const WORDS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

const wrapDeg = (deg: number) => ((deg % 360) + 360) % 360;

/** The turn from one bearing to another, the short way: from -180 to 180. */
export const turnDeg = (fromDeg: number, toDeg: number) => wrapDeg(toDeg - fromDeg + 180) - 180;

export const formatBearing = (deg: number) =>
    `${String(wrapDeg(Math.round(deg))).padStart(3, '0')}°`;

export const compassPoint = (deg: number) => POINTS[Math.round(wrapDeg(deg) / 45) % POINTS.length]!;

/** "north-east". */
export const compassWords = (deg: number) =>
    [...compassPoint(deg)].map((letter) => WORDS[letter]).join('-');

/** From true north, for the map: by the compass, or failing that by the walker's movement. */
export function selectTrueHeadingDeg({
    position: { heading, fix, stale },
}: Pick<State, 'position'>): number | null {
    if (heading) return heading.trueDeg ?? heading.magneticDeg;
    return fix && !stale && (fix.speed_ms ?? 0) > COURSE_FROM_M_PER_S ? fix.course_deg : null;
}

/** The north that bearings are given from. It is the chosen one whenever the device can tell it. */
export const selectNorth = createSelector(
    [(state: State) => state.position, (state: State) => state.settings.true_north],
    (position, wantsTrue) => {
        const { heading } = position;
        const magnetic = heading !== null && (!wantsTrue || heading.trueDeg === null);
        const declinationDeg =
            magnetic && heading.trueDeg !== null ? heading.trueDeg - heading.magneticDeg : 0;
        return {
            name: magnetic ? 'magnetic' : 'true',
            headingDeg: magnetic ? heading.magneticDeg : selectTrueHeadingDeg({ position }),
            bearingDeg: (from: Position, to: Position) =>
                wrapDeg(bearingDeg(from, to) - declinationDeg),
        };
    },
);

/** "720 m away · 156° magnetic". */
export function describeWay(state: State, from: Position, to: Position, away = 'away'): string {
    const north = selectNorth(state);
    return dotted(
        `${UNITS[state.settings.units].distance(distanceM(from, to))} ${away}`,
        `${formatBearing(north.bearingDeg(from, to))}${GLUE}${north.name}`,
    );
}
