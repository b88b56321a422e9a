import type { Manifest, Sheet } from '@hachure/core';
import type { Mount } from '../../reducer/installs.reducer';

export function mountOf(map: Sheet | Manifest, filling: boolean): Omit<Mount, 'revision'> {
    const { id, bbox, outline, min_zoom, max_zoom, tile_size_px, attribution } = map;
    const scale = 'scale' in map ? map.scale : null;
    return { id, bbox, outline, min_zoom, max_zoom, tile_size_px, attribution, scale, filling };
}
