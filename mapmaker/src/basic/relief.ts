import { type Frame, fromPixel, worldM, worldPx } from '../geometry/frame';
import { grown } from '../geometry/plane';
import { atZoom } from '../sheet/style/look';
import { HeightGrid } from '../terrain/HeightGrid';
import { type Raster, resample } from '../terrain/resample';
import type { Atlas } from './sources/Atlas';

const STEP_PX = 2;
/** From these zooms, a pixel is small enough to show what the finer terrain adds. */
const REGIONAL_ZOOM = 5;
const BRITISH_ZOOM = 8;
/** The world's relief comes as JPEG, whose noise would show in the shading. */
const WORLD_BLUR_M = 1500;

export interface Relief {
    /** From the finest source that each place has. */
    heights: HeightGrid;
    /** The world's relief alone, which also has the sea's depths. */
    depths: HeightGrid;
    /** Only the ground that is surveyed finely enough for contours. */
    surveyed?: HeightGrid;
}

/** Resampling carries a raster's edge on for ever. This makes unknown what lies beyond it. */
function cropToRaster(grid: HeightGrid, zoom: number, raster: Raster): void {
    const cellAt = (column: number, row: number) =>
        raster.cellAt(fromPixel(grid.pointOf(column, row), zoom));
    const outside = (length: number, cellOf: (post: number) => number, cells: number) =>
        Array.from({ length }, (_, post) => cellOf(post) < 0 || cellOf(post) > cells);
    // The raster is in degrees, so its columns and rows run the same way as the grid's.
    const columns = outside(grid.columns, (column) => cellAt(column, 0)[0], raster.width);
    const rows = outside(grid.rows, (row) => cellAt(0, row)[1], raster.height);
    for (const index of grid.values.keys()) {
        if (columns[index % grid.columns] || rows[Math.floor(index / grid.columns)])
            grid.values[index] = NaN;
    }
}

export async function reliefUnder(atlas: Atlas, { zoom, box }: Frame): Promise<Relief> {
    const pixelM = worldM([0, 0.35]) / worldPx(zoom);
    const sample = (raster: Raster, leastBlurM: number) =>
        resample(raster, { zoom, box: grown(box, 8) }, STEP_PX, Math.max(leastBlurM, pixelM * 1.3));

    const depths = await sample(atZoom(atlas.worldRelief, zoom)!, WORLD_BLUR_M);
    const heights = new HeightGrid(zoom, depths.box, STEP_PX);
    const overlay = ({ values }: HeightGrid) =>
        values.forEach((heightM, index) => {
            if (!Number.isNaN(heightM)) heights.values[index] = heightM;
        });
    overlay(depths);
    if (zoom < REGIONAL_ZOOM) return { heights, depths };

    const regional = await sample(atlas.regionalTerrain, atlas.regionalTerrain.cellM / 3);
    cropToRaster(regional, zoom, atlas.regionalTerrain);
    overlay(regional);
    if (zoom < BRITISH_ZOOM) return { heights, depths };

    const surveyed = await sample(atlas.britishTerrain, 0);
    overlay(surveyed);
    return { heights, depths, surveyed };
}
