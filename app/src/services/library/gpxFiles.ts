import {
    GPX_MAX_BYTES,
    GpxError,
    type ImportPlan,
    planImport,
    readGpxInSlices,
} from '@hachure/core';
import { yieldToUi } from '../yieldToUi';
import type { Services } from '../createServices';
import { formatCount, formatList, formatWhole } from '../format/quantities';

function describe(plan: ImportPlan): string {
    const kinds = { route: plan.routes, track: plan.tracks, waypoint: plan.waypoints };
    const added = Object.entries(kinds).flatMap(([kind, records]) => {
        if (records.length === 1) return [`the ${kind} “${records[0]!.name}”`];
        return records.length > 1 ? [formatCount(records.length, kind)] : [];
    });
    return [
        `Added ${formatList(added)}.`,
        ...plan.routes.map(
            ({ name, points, simplifiedFrom }) =>
                simplifiedFrom &&
                `“${name}” was simplified from ${formatWhole(simplifiedFrom)} points to ${formatWhole(points.length)}.`,
        ),
        plan.hadRepeats &&
            'The file gave the same walk more than once, so it was added once, as a route.',
        plan.untimedTracks && 'A track with no times is a plan, so it is under Routes.',
        plan.emptyLines &&
            `Left out ${formatCount(plan.emptyLines, 'line')} with fewer than two points.`,
        plan.unreadableValues &&
            `Left out ${formatCount(plan.unreadableValues, 'unreadable value')} among the heights and times.`,
    ]
        .filter(Boolean)
        .join(' ');
}

/** Adds all of a picked GPX file or none of it, and says what it added. Null if none is picked. */
export async function importGpx({ device, library }: Pick<Services, 'device' | 'library'>) {
    const file = await device.pickFile();
    if (!file) return null;
    try {
        if (file.sizeBytes > GPX_MAX_BYTES) throw new GpxError('too_big');
        const plan = planImport(
            await readGpxInSlices(await file.read(0, file.sizeBytes), yieldToUi),
            file.name,
        );
        await library.add([
            ...plan.routes.map(
                ({ simplifiedFrom, ...route }) =>
                    ({ kind: 'route', record: { ...route, origin: 'phone' } }) as const,
            ),
            ...plan.tracks.map((record) => ({ kind: 'track', record }) as const),
            ...plan.waypoints.map((record) => ({ kind: 'waypoint', record }) as const),
        ]);
        return {
            report: describe(plan),
            onlyTracks: plan.routes.length === 0 && plan.tracks.length > 0,
        };
    } finally {
        await file.close();
    }
}
