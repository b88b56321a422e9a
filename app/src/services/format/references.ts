import { type Position, toLatLon, toNationalGrid, toUtm } from '@hachure/core';
import type { Settings } from '../../reducer/settings.reducer';

export const NO_VALUE = '—';
export const GRID_NAMES = { osgb: 'National Grid', latlon: 'Latitude, longitude', utm: 'UTM' };

type GridSettings = Pick<Settings, 'grid' | 'grid_figures'>;

/** Null where the grid does not reach. */
export function referenceIn({ grid, grid_figures }: GridSettings, at: Position): string | null {
    if (grid === 'latlon') return toLatLon(at);
    return grid === 'utm' ? toUtm(at) : toNationalGrid(at, grid_figures);
}

/** The reference in the chosen grid, or failing that in the next that reaches the place. */
export function bestReference(
    settings: GridSettings,
    at: Position,
): { grid: Settings['grid']; text: string } {
    for (const grid of [settings.grid, 'utm'] as const) {
        const text = referenceIn({ ...settings, grid }, at);
        if (text) return { grid, text };
    }
    return { grid: 'latlon', text: toLatLon(at) };
}
