import {
    bboxOf,
    type Manifest,
    type PackageFile,
    type Tile,
    tileFile,
    tilesIn,
} from '@hachure/core';
import { join } from 'node:path';
import { Pen } from '../drawing/Pen';
import { TILE_PX } from '../geometry/frame';
import { cornersOf, grown, multiples } from '../geometry/plane';
import { type Label, paintLabels } from '../lettering/label';
import { LabelLayout } from '../lettering/LabelLayout';
import { frameFor, intoBlocks, tilesUnder } from '../package/coverage';
import { encodeTile, tileFrom } from '../package/tileImages';
import { intoParts, writePackage } from '../package/writePackage';
import type { OnProgress } from '../sheet/drawSheet';
import type { BasicLayer, TileStyle } from './layers';
import { letterAtlas } from './names';
import { paintGround } from './paintGround';
import { placesFiles } from './places';
import { posterise } from './posterise';
import type { Atlas } from './sources/Atlas';

const ATTRIBUTION =
    '© OpenStreetMap contributors, © OpenMapTiles, © EuroGeographics, Natural Earth, GeoNames, ' +
    'NASA SRTM, Scripps SRTM30_PLUS, The Database of British and Irish Hills, Office for ' +
    'National Statistics, Parcs nationaux de France. Contains OS data © Crown copyright and ' +
    'database right 2013 and 2021';

/** Zoomed out this far, one screen shows the neighbouring countries too. */
const OVERVIEW_ZOOM = 6;

/** The lettering of one zoom, kept within its tiles so that no name is cut where they end. */
function labelsOn(tiles: Tile[], atlas: Atlas): Label[] {
    const { z } = tiles[0]!;
    const drawn = new Set(tiles.map(tileFile));
    const layout = new LabelLayout((box) =>
        cornersOf(grown(box, 4)).every(([x, y]) =>
            drawn.has(tileFile({ z, x: Math.floor(x / TILE_PX), y: Math.floor(y / TILE_PX) })),
        ),
    );
    letterAtlas(layout, atlas, z);
    return layout.labels;
}

async function drawBlock(
    atlas: Atlas,
    { ground, webp }: TileStyle,
    block: Tile[],
    labels: Label[],
): Promise<PackageFile[]> {
    const pen = new Pen(frameFor(block));
    if (ground) await paintGround(pen, atlas, ground === 'soft');
    paintLabels(pen, labels);
    const picture = pen.picture();
    if (!ground) posterise(picture);
    return Promise.all(
        block.map(async (tile) => ({
            name: tileFile(tile),
            bytes: await encodeTile(tileFrom(picture, pen.frame, tile), { effort: 6, ...webp }),
        })),
    );
}

export function drawLayer(
    atlas: Atlas,
    layer: BasicLayer,
    { out, edition }: { out: string; edition: number },
    onProgress?: OnProgress,
): Promise<Manifest> {
    const { id, name, outline, zooms } = layer;
    const tilesByZoom = multiples(1, ...zooms).map((zoom) =>
        zoom <= OVERVIEW_ZOOM
            ? tilesIn(grown(bboxOf(outline), 1), zoom)
            : tilesUnder(outline, zoom),
    );
    async function* contents() {
        let drawn = 0;
        for (const tiles of tilesByZoom) {
            const style = layer.tileStyle(tiles[0]!.z);
            const labels = style.isLettered ? labelsOn(tiles, atlas) : [];
            for (const part of intoParts(tiles, tileFile)) {
                const blocks = intoBlocks(part).map((block) =>
                    drawBlock(atlas, style, block, labels),
                );
                yield (await Promise.all(blocks)).flat();
                onProgress?.((drawn += part.length), tilesByZoom.flat().length);
            }
        }
        if (layer.hasPlaces)
            yield* intoParts(placesFiles(atlas.towns, outline), (file) => file.name);
    }
    return writePackage(
        join(out, layer.file),
        {
            kind: 'basic',
            id,
            name,
            version: edition,
            bbox: bboxOf(outline),
            outline,
            min_zoom: zooms[0],
            max_zoom: zooms[1],
            tile_size_px: TILE_PX,
            attribution: ATTRIBUTION,
        },
        contents(),
    );
}
