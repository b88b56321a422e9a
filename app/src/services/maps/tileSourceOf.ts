import type { Manifest, Sheet } from '@hachure/core';
import type { TileSource } from '../../reducer/installs.reducer';

export function tileSourceOf(
    map: Sheet | Manifest,
    incomplete: boolean,
): Omit<TileSource, 'revision'> {
    const { id, bbox, outline, min_zoom, max_zoom, tile_size_px, attribution } = map;
    const scale = 'scale' in map ? map.scale : null;
    return { id, bbox, outline, min_zoom, max_zoom, tile_size_px, attribution, scale, incomplete };
}
