import type { Position } from '@hachure/core';
import { BASIC_MAP } from '../../reducer/map.reducer';
import type { State } from '../../store/store';
import { BASIC_IDS } from '../maps/basicLayers';
import { covers } from '../maps/covers';

/** The closest zooms at which the basic map still looks sharp. */
const ATLAS_ZOOM = 10.7;
const WORLD_ZOOM = 4.7;

/** `wantedZoom`, or less if the best map that is shown at a place would be a blur that close. */
export function suitableZoom({ installs, map }: State, at: Position, wantedZoom: number): number {
    const atlas = installs.tileSources[BASIC_IDS.atlas];
    const sheets = Object.values(installs.tileSources).filter(
        (source) =>
            source.scale !== null && map.saved.chosenLayer !== BASIC_MAP && covers(source, at),
    );
    const basicZoom = !atlas || covers(atlas, at) ? ATLAS_ZOOM : WORLD_ZOOM;
    return Math.min(wantedZoom, Math.max(basicZoom, ...sheets.map(({ max_zoom }) => max_zoom)));
}
