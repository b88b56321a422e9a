import {
    bboxOf,
    type Landmark,
    type Manifest,
    type SourceGap,
    type Tile,
    tileFile,
} from '@hachure/core';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { enrichTasks } from '../enrich/tasks';
import type { LonLat } from '../geometry/frame';
import { multiples } from '../geometry/plane';
import { codeOf, outlineOf, productIdOf } from '../grid/extent';
import { gridNamed } from '../grid/Grid';
import { intoBlocks, tilesUnder } from '../package/coverage';
import { inOrder } from '../package/inOrder';
import { intoParts, writePackage } from '../package/writePackage';
import type { Sheet } from './SheetRenderer';
import { nameFrom } from './landmarks';
import type { RenderPool } from './renderPool';
import { ZOOMS } from './style/look';

export interface SheetOptions extends Sheet {
    landmarks: Landmark[];
    lacks: SourceGap[];
    /** The folder that the package goes in. */
    out: string;
    edition: number;
    attribution: string;
    /** Whether it carries names, paths and, unless `heights` is false, heights. */
    enrich: boolean;
    heights: boolean;
    id?: string;
    name?: string;
    maxZoom?: number;
    previewAt?: LonLat;
}

export type OnProgress = (done: number, total: number) => void;

export function drawSheet(
    renderPool: RenderPool,
    options: SheetOptions,
    onProgress?: OnProgress,
): Promise<Manifest> {
    const { extent, scale, landmarks } = options;
    const { country } = gridNamed(extent.grid);
    const code = codeOf(extent);
    const id = options.id ?? productIdOf(extent, scale);
    const outline = outlineOf(extent);
    const [minZoom, deepestZoom] = ZOOMS[scale];
    const maxZoom = options.maxZoom ?? deepestZoom;
    const focus = options.previewAt ?? (landmarks[0] && [landmarks[0].lon, landmarks[0].lat]);

    const tiles = multiples(1, minZoom, maxZoom).flatMap((zoom) => tilesUnder(outline, zoom));
    let drawn = 0;
    const draw = async (block: Tile[]) => {
        const files = await renderPool.tiles(options, block);
        onProgress?.((drawn += block.length), tiles.length);
        return files;
    };
    const drawPart = async (part: Tile[]) => (await Promise.all(intoBlocks(part).map(draw))).flat();
    const tasks = enrichTasks(outline).filter(({ kind }) => options.heights || kind !== 'heights');
    const jobs = [
        () => renderPool.previews(options, Math.min(maxZoom, deepestZoom - 1), focus),
        ...(options.enrich ? tasks : []).map((task) => () => renderPool.enrich(task)),
        ...intoParts(tiles, tileFile).map((part) => () => drawPart(part)),
    ];

    return writePackage(
        join(options.out, `${id}.zip`),
        {
            kind: 'sheet',
            id,
            name: options.name ?? nameFrom(landmarks) ?? code,
            code,
            country,
            scale,
            version: options.edition,
            bbox: bboxOf(outline),
            outline,
            min_zoom: minZoom,
            max_zoom: maxZoom,
            tile_size_px: 512,
            attribution: options.attribution,
            landmarks,
            lacks: options.lacks,
        },
        inOrder(jobs, 2 * availableParallelism()),
    );
}
