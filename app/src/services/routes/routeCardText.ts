import {
    type CardLeg,
    type CardStop,
    estimateTimeS,
    type HazardReport,
    hazardTotals,
    RESTS_SHARE,
    type RouteFigures,
    type Travel,
} from '@hachure/core';
import { format } from 'date-fns/format';
import type { Settings } from '../../reducer/settings.reducer';
import { formatDuration } from '../format/quantities';
import { bestReference } from '../format/references';
import { dotted } from '../format/text';
import { UNITS } from '../format/units';

export const QUARTER_HOUR_MS = 15 * 60_000;
/** An hour in hand before anyone need worry. */
const IN_HAND_S = 3600;

export interface RouteCard {
    name: string;
    travel: Travel;
    legs: CardLeg[];
    figures: RouteFigures;
    hazards: HazardReport;
}

export function nextQuarterHourMs(timeMs: number): number {
    return Math.ceil(timeMs / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
}

export const HAZARD_CAUTION =
    'Map data misses many crags, scrambles and river crossings. Unmarked ground can be dangerous too.';

export function lacksAscent({ ascent_m, ascent_partial }: RouteFigures): boolean {
    return ascent_m === null || ascent_partial;
}

function movingTimeS({ figures, travel }: RouteCard, { pace_kmh }: Settings): number {
    return estimateTimeS(figures, pace_kmh, travel);
}

/** How long after starting to say that one will be back. */
export function timeAllowedMs(card: RouteCard, settings: Settings): number {
    return nextQuarterHourMs((movingTimeS(card, settings) * (1 + RESTS_SHARE) + IN_HAND_S) * 1000);
}

export function describeLeg(leg: CardLeg, travel: Travel, settings: Settings): string {
    const { distance, height } = UNITS[settings.units];
    const bearing = leg.bearing_deg !== null && String(Math.round(leg.bearing_deg) % 360);
    return dotted(
        bearing && `${bearing.padStart(3, '0')}°`,
        distance(leg.distance_m),
        leg.ascent_m !== null && `${height(leg.ascent_m)} up`,
        formatDuration(estimateTimeS(leg, settings.pace_kmh, travel)),
    );
}

export const CARD_NOTE =
    'Bearings are from true north, straight to the next stop. Times leave out rests.';

/** The card as a message to leave with someone. */
export function routeCardText(
    card: RouteCard,
    times: { startMs: number; backMs: number },
    settings: Settings,
): string {
    const { distance, height } = UNITS[settings.units];
    const { distance_m, ascent_m, ascent_partial } = card.figures;
    const { stretches, unchecked_m } = card.hazards;
    const moment = (timeMs: number) => format(timeMs, "HH:mm 'on' EEEE d MMMM");
    const stopLine = (stop: CardStop, number: number) =>
        `${number}. ${[stop.name, bestReference(settings, stop).text].filter(Boolean).join(', ')}`;
    return [
        `Route card: ${card.name}`,
        `Starting: ${moment(times.startMs)}`,
        `Due back: ${moment(times.backMs)}`,
        dotted(
            distance(distance_m),
            ascent_m !== null && `${ascent_partial ? 'at least ' : ''}${height(ascent_m)} up`,
            `${formatDuration(movingTimeS(card, settings))} ${card.travel === 'cycle' ? 'cycling' : 'walking'}`,
        ),
        ...(lacksAscent(card.figures)
            ? ['Not all of the climb is known, so it may take much longer.']
            : []),
        ...hazardTotals(stretches).map(({ title }) => `Hazard. ${title}`),
        ...(unchecked_m > 0 ? [`${distance(unchecked_m)} was not checked for hazards.`] : []),
        '',
        stopLine(card.legs[0]!.from, 1),
        ...card.legs.flatMap((leg, index) => [
            `    ${describeLeg(leg, card.travel, settings)}`,
            stopLine(leg.to, index + 2),
        ]),
        '',
        CARD_NOTE,
        HAZARD_CAUTION,
        'If I am overdue and you cannot reach me, call 112. In Britain, ask for the police and then mountain rescue.',
    ].join('\n');
}
