import type { Place, Position, Waypoint } from '@hachure/core';
import type { Settings } from '../../reducer/settings.reducer';
import { bestReference, GRID_NAMES } from '../../services/format/references';
import { dotted, foldText } from '../../services/format/text';
import type { IconName } from '../Common/Icon';
import { KINDS } from './kinds';

export interface SearchResult {
    id: string;
    name: string;
    detail: string;
    icon: IconName;
    at: Position;
    zoom: number;
    isWaypoint?: boolean;
}

const CLOSE_ZOOM = 14.5;

export function fromReference(at: Position, settings: Settings): SearchResult {
    const { grid, text } = bestReference({ ...settings, grid_figures: 10 }, at);
    return {
        id: 'reference',
        name: text,
        detail: GRID_NAMES[grid],
        icon: 'grid',
        at,
        zoom: CLOSE_ZOOM,
    };
}

export function fromWaypoints(
    waypoints: Waypoint[],
    text: string,
    settings: Settings,
): SearchResult[] {
    const words = foldText(text).split(' ');
    return waypoints
        .filter(
            ({ name, deleted }) => !deleted && words.every((word) => foldText(name).includes(word)),
        )
        .map(({ id, name, lat, lon }) => {
            const at = { lat, lon };
            return {
                id,
                name,
                at,
                detail: dotted('Waypoint', bestReference(settings, at).text),
                icon: 'flag-variant',
                zoom: CLOSE_ZOOM,
                isWaypoint: true,
            };
        });
}

export function fromPlace({ name, kind, county, lat, lon }: Place, index: number): SearchResult {
    const { label, icon, zoom } = KINDS[kind];
    return {
        id: `place ${index}`,
        name,
        detail: dotted(label, county),
        icon,
        at: { lat, lon },
        zoom,
    };
}
