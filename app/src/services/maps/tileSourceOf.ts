import { type Bbox, bboxesMeet, type Manifest, type Sheet } from '@hachure/core';
import type { TileSource } from '../../reducer/installs.reducer';

/** iOS asks for tiles up to two zooms deeper than the one that it shows. */
const IOS_EXTRA_ZOOMS = 2;

export function tileSourceOf(
    map: Sheet | Manifest,
    incomplete: boolean,
): Omit<TileSource, 'revision'> {
    const { id, bbox, outline, min_zoom, max_zoom, tile_size_px, attribution } = map;
    const scale = 'scale' in map ? map.scale : null;
    return { id, bbox, outline, min_zoom, max_zoom, tile_size_px, attribution, scale, incomplete };
}

/** Whether it has tiles for a zoom, or deepest tiles that a map view can enlarge that far. */
export function drawsAt(source: TileSource, zoom: number): boolean {
    const closestZoom = source.max_zoom + Math.log2(source.tile_size_px) - IOS_EXTRA_ZOOMS;
    return zoom >= source.min_zoom && zoom <= closestZoom;
}

/** Whether a map view at `viewZoom` may load tiles of `tileZoom`. */
export function mayRequest(tileZoom: number, viewZoom: number): boolean {
    return tileZoom <= Math.ceil(viewZoom) + IOS_EXTRA_ZOOMS;
}

/** False while a view could load a tile that has yet to be read back. */
export function isCheckedIn({ unchecked = [] }: TileSource, view: { zoom: number; bbox: Bbox }) {
    return !unchecked.some(
        ({ zoom, bbox }) => mayRequest(zoom, view.zoom) && bboxesMeet(bbox, view.bbox),
    );
}
