// Between a file's plan and the screen: a row for each thing in it, and the records that a choice adds.
import { type ImportPlan, runStepsAsync } from '@hachure/core';
import type { ImportRow } from '../../reducer/import.reducer';
import { sketchSteps } from '../../storage/sketch';
import { formatCount } from '../format/quantities';
import type { Units } from '../format/units';
import { yieldToUi } from '../../concurrency/yieldToUi';
import type { Duplicates } from './Duplicates';
import { routeNotes } from './importReport';
import type { NewItem } from './writeEdit';
import { routeAlong } from './routeAlong';

type Row = Omit<ImportRow, 'id' | 'choice'>;

const WAYPOINTS_NAMED = 6;

function alreadyHave(kind: string, name: string, savedName: string | null): string | null {
    if (savedName === null) return null;
    return `You already have this ${kind}${savedName === name ? '' : `, as “${savedName}”`}`;
}

function waypointsRow(waypoints: ImportPlan['waypoints'], areNew: boolean): Row {
    const names = waypoints
        .slice(0, WAYPOINTS_NAMED)
        .map(({ name }) => name)
        .join(', ');
    return {
        name: formatCount(waypoints.length, 'waypoint'),
        kinds: ['waypoint'],
        waypointCount: waypoints.length,
        sketch: null,
        notes: [waypoints.length > WAYPOINTS_NAMED ? `${names}…` : names],
        duplicate: areNew
            ? null
            : `You already have ${waypoints.length > 1 ? 'these waypoints' : 'this waypoint'}`,
    };
}

/** Its routes, then its tracks, then one row for its waypoints, less those that the user has. */
export async function rowsOf(plan: ImportPlan, duplicates: Duplicates, units: Units) {
    const rows: Row[] = [];
    for (const route of plan.routes) {
        const { name, distance_m, ascent_m, asTrack } = route;
        rows.push({
            name,
            kinds: asTrack ? ['route', 'track'] : ['route'],
            figures: { distance_m, ascent_m, started_at: asTrack?.started_at },
            sketch: await runStepsAsync(sketchSteps([route.points]), yieldToUi),
            notes: routeNotes(route, units.distance),
            duplicate: alreadyHave('route', name, await duplicates.ofRoute(route)),
        });
    }
    for (const track of plan.tracks) {
        const { name, distance_m, ascent_m, started_at } = track;
        rows.push({
            name,
            kinds: distance_m > 0 ? ['track', 'route'] : ['track'],
            figures: { distance_m, ascent_m, started_at },
            sketch: await runStepsAsync(sketchSteps(track.segments), yieldToUi),
            notes: [],
            duplicate: alreadyHave('track', name, await duplicates.ofTrack(track, name)),
        });
    }
    const fresh = await duplicates.newWaypoints(plan.waypoints);
    const waypoints = fresh.length > 0 ? fresh : plan.waypoints;
    if (waypoints.length > 0) rows.push(waypointsRow(waypoints, fresh.length > 0));
    const knownCount = plan.waypoints.length - waypoints.length;
    if (knownCount > 0)
        rows.at(-1)!.notes.push(
            `You already have its other ${formatCount(knownCount, 'waypoint')}.`,
        );
    return { rows, waypoints };
}

/** `choices` are those of the plan's rows, in order. */
export async function chosenItems(
    plan: ImportPlan,
    choices: ImportRow['choice'][],
): Promise<NewItem[]> {
    const items: NewItem[] = [];
    let row = 0;
    for (const { simplifiedFrom, pieceCount, widestJoinM, asTrack, ...route } of plan.routes) {
        const choice = choices[row++];
        if (choice === 'route') items.push({ kind: choice, record: route });
        if (choice === 'track')
            items.push({ kind: choice, record: { ...asTrack!, name: route.name } });
    }
    for (const track of plan.tracks) {
        const choice = choices[row++];
        if (choice === 'track') items.push({ kind: choice, record: track });
        if (choice === 'route') items.push(await routeAlong(track, track.name));
    }
    if (choices[row]) for (const record of plan.waypoints) items.push({ kind: 'waypoint', record });
    return items;
}
