import {
    type FoundPlace,
    NAME_MATCHES,
    NameIndex,
    type Position,
    type Reference,
    searchKey,
    type Waypoint,
} from '@hachure/core';
import type { Settings } from '../../reducer/settings.reducer';
import { bestReference, GRID_NAMES } from '../../services/format/references';
import { dotted } from '../../services/format/text';
import type { Units } from '../../services/format/units';
import type { IconName } from '../Common/Icon';
import { KINDS } from './kinds';

export interface SearchResult {
    id: string;
    name: string;
    detail: string;
    icon: IconName;
    at: Position;
    zoom: number;
    match: FoundPlace['match'];
    waypointId?: string;
}

const CLOSE_ZOOM = 14.5;

export function fromReference({ at, text, grid }: Reference, settings: Settings): SearchResult {
    const own = bestReference(settings, at);
    return {
        id: text,
        name: text,
        detail: own.grid === grid ? GRID_NAMES[grid] : own.text,
        icon: 'grid',
        at,
        zoom: CLOSE_ZOOM,
        match: 'whole',
    };
}

/** The waypoints that match the text, or all of them if it is empty. */
export function fromWaypoints(
    waypoints: Waypoint[],
    text: string,
    settings: Settings,
): SearchResult[] {
    const index = new NameIndex(waypoints.map(({ name }) => [name]));
    const wholeRows = index.rowsMatching(searchKey(text), 'whole');
    const rows = new Set([
        ...NAME_MATCHES.flatMap((match) => index.rowsMatching(searchKey(text), match)),
        // A waypoint may be named in any script, or by an emoji, and so have no search key.
        ...[...waypoints.keys()].filter((row) =>
            waypoints[row]!.name.toLowerCase().includes(text.toLowerCase()),
        ),
    ]);
    return Array.from(rows, (row) => {
        const { id, name, lat, lon } = waypoints[row]!;
        return {
            id,
            name,
            at: { lat, lon },
            // Worked out only for the rows that are drawn, as there may be thousands.
            get detail() {
                return dotted('Waypoint', bestReference(settings, { lat, lon }).text);
            },
            icon: 'flag-variant',
            zoom: CLOSE_ZOOM,
            match: wholeRows.includes(row) ? 'whole' : 'words',
            waypointId: id,
        };
    });
}

export function fromPlace(
    { name, kind, county, lat, lon, height_m, match }: FoundPlace,
    units: Units,
): SearchResult {
    const { label, icon, zoom } = KINDS[kind];
    return {
        id: `${kind} ${name} ${lat}`,
        name,
        detail: dotted(
            match === 'guess' && 'A guess',
            label,
            height_m !== null && `${units.height(height_m)} high`,
            county,
        ),
        icon: match === 'guess' ? 'help' : icon,
        at: { lat, lon },
        zoom,
        match,
    };
}
