import {
    type GpxContents,
    type ImportPlan,
    type LeftOut,
    NOTHING_LEFT_OUT,
    type PlannedRoute,
    type RecordKind,
} from '@hachure/core';
import { formatCount, formatList, formatWhole } from '../format/quantities';

/** A shorter join is no more than the space between two of a route's own points. */
const NOTED_JOIN_M = 100;

const SENTENCES: Record<keyof LeftOut, (count: number) => string> = {
    strayPoints: (count) => `${formatCount(count, 'point')} with a position that cannot be right.`,
    unreadableValues: (count) =>
        count === 1
            ? '1 height or time that cannot be right.'
            : `${formatWhole(count)} heights or times that cannot be right.`,
    repeatedPoints: (count) => `${formatCount(count, 'point')} that the file repeats.`,
    plannerClicks: (count) =>
        `${formatCount(count, 'unnamed waypoint')} that a planner left along the route.`,
    pointNames: (count) =>
        `The ${count === 1 ? 'label' : 'labels'} of ${formatCount(count, 'route point')}.`,
    routeCopies: (count) => `The second copy of ${formatCount(count, 'route')}.`,
    emptyLines: (count) => `${formatCount(count, 'line')} with fewer than two points.`,
};

/** Adds up what is left out of each file in an import. */
export class ImportReport {
    private readonly counts = { ...NOTHING_LEFT_OUT };
    private readonly remarks = new Set<string>();
    private readonly refusedByReason = new Map<string, string[]>();

    addFile({ hasNotes, hasSensorData, hasWaypointReadings }: GpxContents, plan: ImportPlan): void {
        for (const key of Object.keys(this.counts) as (keyof LeftOut)[])
            this.counts[key] += plan[key];
        if (hasNotes) this.remarks.add('Descriptions and comments.');
        if (hasWaypointReadings && plan.waypoints.length > 0)
            this.remarks.add('Waypoints’ heights and times.');
        if (hasSensorData) this.remarks.add('Heart rate and other sensors’ readings.');
    }

    addRefusal(fileName: string, reason: string): void {
        this.refusedByReason.set(reason, [...(this.refusedByReason.get(reason) ?? []), fileName]);
    }

    sentences(): string[] {
        const counted = (Object.keys(SENTENCES) as (keyof LeftOut)[]).filter(
            (key) => this.counts[key] > 0,
        );
        const refused = [...this.refusedByReason].map(
            ([reason, [first, ...more]]) =>
                `${first}${more.length > 0 ? ` and ${formatCount(more.length, 'more file')}` : ''}. ${reason}`,
        );
        return [
            ...refused,
            ...counted.map((key) => SENTENCES[key](this.counts[key])),
            ...this.remarks,
        ];
    }
}

/** How a route differs from what its file says. */
export function routeNotes(
    { asTrack, points, simplifiedFrom, pieceCount, widestJoinM = 0 }: PlannedRoute,
    distance: (metres: number) => string,
): string[] {
    return [
        asTrack && 'Its times look made up, so it is taken as a plan.',
        pieceCount && `It was joined from ${formatCount(pieceCount, 'piece')}.`,
        widestJoinM > NOTED_JOIN_M && `Straight legs cross gaps of up to ${distance(widestJoinM)}.`,
        simplifiedFrom &&
            `It was simplified from ${formatWhole(simplifiedFrom)} points to ${formatWhole(points.length)}.`,
    ].filter((note) => typeof note === 'string');
}

export function describeAdded(added: { kind: RecordKind; name: string }[]): string {
    const phrases = ['route', 'track', 'waypoint'].flatMap((noun) => {
        const ofKind = added.filter(({ kind }) => kind === noun);
        if (ofKind.length === 1) return [`the ${noun} “${ofKind[0]!.name}”`];
        return ofKind.length > 1 ? [formatCount(ofKind.length, noun)] : [];
    });
    return `Added ${formatList(phrases)}.`;
}
