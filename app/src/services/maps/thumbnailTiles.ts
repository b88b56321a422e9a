import {
    type Bbox,
    cameraToFit,
    type Position,
    TILE_PT,
    tileFile,
    tilesIn,
    toTilePoint,
    viewBbox,
} from '@hachure/core';
import type { TileSource } from '../../reducer/installs.reducer';
import { tileFolder } from './folders';
import { stackLayers } from './layerStack';

const MARGIN_PT = 8;
const CLOSEST_ZOOM = 13;
/** Tiles are taken from this much deeper and shrunk, so that their lettering is mere texture. */
const SHRINK_ZOOMS = 2;
const LAYERS_MAX = 4;

/** The few tiles that make a small picture of some ground. A map view for each row would crawl. */
export function thumbnailTiles(
    tileSources: Record<string, TileSource>,
    bbox: Bbox,
    sidePt: number,
) {
    const size = { width: sidePt, height: sidePt };
    const camera = cameraToFit(bbox, size, MARGIN_PT, CLOSEST_ZOOM);
    const view = {
        centre: camera.centre,
        zoom: camera.zoom + SHRINK_ZOOMS,
        bbox: viewBbox(camera, size),
    };
    const { basic, sheets } = stackLayers({
        tileSources,
        view,
        chosenLayer: null,
        rootUri: '',
        mapboxToken: null,
    });
    const middle = toTilePoint(camera.centre, camera.zoom);
    const [originX, originY] = [middle.x * TILE_PT - sidePt / 2, middle.y * TILE_PT - sidePt / 2];

    const tiles = [...basic.slice(-2), ...sheets.slice(-LAYERS_MAX)].flatMap((source) => {
        const z = Math.min(source.max_zoom, Math.floor(view.zoom));
        const tilePt = TILE_PT * 2 ** (camera.zoom - z);
        return tilesIn(view.bbox, z).map((tile) => ({
            path: `${tileFolder(source.id, source.sharedFolder)}/${tileFile(tile)}`,
            revision: source.revision,
            // Half a point over, or rounding leaves a hairline between tiles.
            frame: {
                left: tile.x * tilePt - originX,
                top: tile.y * tilePt - originY,
                width: tilePt + 0.5,
                height: tilePt + 0.5,
            },
        }));
    });
    function place(at: Position): string {
        const { x, y } = toTilePoint(at, camera.zoom);
        return `${(x * TILE_PT - originX).toFixed(1)} ${(y * TILE_PT - originY).toFixed(1)}`;
    }
    return { tiles, place };
}
