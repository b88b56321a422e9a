import { type PackageFile, type Scale, type Tile, tileFile } from '@hachure/core';
import { LRUCache } from 'lru-cache';
import { Pen, type Picture } from '../drawing/Pen';
import { type EnrichTask, runEnrichTask } from '../enrich/tasks';
import type { Frame, LonLat } from '../geometry/frame';
import { boxesMeet, boxOf, cornersOf, grown } from '../geometry/plane';
import { type Extent, outlineOf, squaresIn } from '../grid/extent';
import { gridNamed } from '../grid/Grid';
import { type Label, paintLabels } from '../lettering/label';
import { frameFor, outlinePixels, shareInside } from '../package/coverage';
import { PAGE_PX, previewFiles, previewFrame, THUMBNAIL_CROP_PX } from '../package/previews';
import { encodeTile, tileFrom, toSharp, trimmed } from '../package/tileImages';
import type { Sources } from '../sources/Sources';
import { ringsBelow } from '../terrain/contours';
import { resample } from '../terrain/resample';
import { letteringSideM, letterSquare } from './names/letterSquare';
import { paintGrid } from './paint/grid';
import { paintScene } from './paint/scene';
import { featuresToDraw } from './featuresToDraw';
import { atZoom, type Look } from './style/look';
import { terrainStyle } from './style/terrain';
import { type SourceReport, checkSources } from './checkSources';

export interface Sheet {
    extent: Extent;
    scale: Scale;
    seaFromTerrain: boolean;
}

/** The finer contours of the shallower zooms need more, to keep their colour. */
const WEBP_QUALITY = { 0: 66, 15: 46 };
/** Things this far outside a frame can still reach into it. */
const OVERHANG_PX = 40;
/** SRTM's sea is exactly 0 m, and Terrain 50's a little lower. */
const SEA_LEVEL_M = 0.05;

/** Does the separate jobs that make up a sheet. Each worker thread has one. */
export class SheetRenderer {
    private readonly lettered = new LRUCache<string, Promise<Label[]>>({ max: 4 });

    constructor(private readonly sources: Sources) {}

    checkSources(extent: Extent): Promise<SourceReport> {
        return checkSources(this.sources, outlineOf(extent));
    }

    async tiles(sheet: Sheet, block: Tile[]): Promise<PackageFile[]> {
        const outline = outlineOf(sheet.extent);
        const frame = frameFor(block, outline);
        const picture = await this.picture(sheet, frame);
        return Promise.all(
            block.map(async (tile) => ({
                name: tileFile(tile),
                bytes: await encodeTile(trimmed(tileFrom(picture, frame, tile), tile, outline), {
                    quality: atZoom(WEBP_QUALITY, tile.z),
                }),
            })),
        );
    }

    enrich(task: EnrichTask): Promise<PackageFile[]> {
        return runEnrichTask(this.sources, task);
    }

    async previews(sheet: Sheet, zoom: number, focus?: LonLat): Promise<PackageFile[]> {
        const outline = outlineOf(sheet.extent);
        const page = previewFrame(outline, zoom, PAGE_PX, focus);
        const thumbnail = previewFrame(outline, zoom - 1, THUMBNAIL_CROP_PX, focus);
        const isWhole = ({ bounds }: Label) => shareInside(cornersOf(page.box), bounds) === 1;
        return previewFiles(
            toSharp(await this.picture(sheet, page, isWhole)),
            toSharp(await this.picture(sheet, thumbnail, () => false)),
        );
    }

    async picture(sheet: Sheet, frame: Frame, shows = (_label: Label) => true): Promise<Picture> {
        const grid = gridNamed(sheet.extent.grid);
        const look: Look = { country: grid.country, scale: sheet.scale, zoom: frame.zoom };
        const reach = { ...frame, box: grown(frame.box, OVERHANG_PX) };
        const { stepPx, blurM } = terrainStyle(look);
        const heights = await resample(this.sources.terrain, reach, stepPx, blurM);
        const labels = await this.labelsIn(sheet.extent, frame, look);
        const features = await featuresToDraw(this.sources, reach);
        if (sheet.seaFromTerrain) {
            features.areas.push({ kind: 'sea', rings: ringsBelow(heights, SEA_LEVEL_M) });
        }

        const pen = new Pen(frame);
        paintScene({ ...features, pen, look, heights });
        paintGrid(pen, grid);
        paintLabels(pen, labels.filter(shows));
        return pen.picture();
    }

    private async labelsIn(extent: Extent, frame: Frame, look: Look): Promise<Label[]> {
        const labels = squaresIn(extent, letteringSideM(look))
            .filter((square) =>
                boxesMeet(boxOf(outlinePixels(outlineOf(square), look.zoom)), frame.box),
            )
            .map((square) => {
                const key = JSON.stringify([square, look]);
                if (!this.lettered.has(key))
                    this.lettered.set(key, letterSquare(this.sources, square, look));
                return this.lettered.get(key)!;
            });
        return (await Promise.all(labels)).flat();
    }
}
