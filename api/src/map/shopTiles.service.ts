import { bboxesMeet, isShopTile, type Sheet, type Tile, tileBbox, tileFile } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { PackageStorage } from './package.storage';
import { ShopService } from './shop.service';

const CACHE_BYTES = 32_000_000;
/** Bounds the work for a tile so far out that it would show nothing of the sheets anyway. */
const SHEETS_A_TILE_MAX = 64;
const TILE_PX = 512;
const WEBP = { quality: 85, effort: 2, smartSubsample: true };

/** The tiles that anybody may see, with neighbouring sheets joined, so the shop needs one layer. */
@Injectable()
export class ShopTilesService {
    /** Leaves the rest of Node's thread pool to downloads. */
    private readonly oneAtATime = pLimit(1);
    private readonly cache = new LRUCache<string, Buffer, { sheets: Sheet[]; tile: Tile }>({
        maxSize: CACHE_BYTES,
        ignoreFetchAbort: true,
        sizeCalculation: (image) => image.length,
        fetchMethod: (_key, _stale, { context: { sheets, tile } }) =>
            this.oneAtATime(() => this.join(sheets, tile)),
    });

    constructor(
        private readonly shop: ShopService,
        private readonly packages: PackageStorage,
    ) {}

    /** A WebP image, or null where no sheet on sale shows anything. */
    async draw(scale: number, tile: Tile): Promise<Buffer | null> {
        const bbox = tileBbox(tile);
        const sheets = (await this.shop.onSale()).sheets.filter(
            (sheet) =>
                sheet.scale === scale && bboxesMeet(sheet.bbox, bbox) && isShopTile(sheet, tile),
        );
        if (sheets.length === 0 || sheets.length > SHEETS_A_TILE_MAX) return null;
        const key = [tileFile(tile), ...sheets.map(({ id, version }) => `${id}/${version}`)].join();
        return this.cache.forceFetch(key, { context: { sheets, tile } });
    }

    private async join(sheets: Sheet[], tile: Tile): Promise<Buffer> {
        const layers = [];
        for (const sheet of sheets) {
            const image = await this.packages.readPacked(sheet, tileFile(tile));
            if (!image) continue;
            const fits = sheet.tile_size_px === TILE_PX;
            layers.push({
                input: fits
                    ? Buffer.from(image)
                    : await sharp(image).resize(TILE_PX).png().toBuffer(),
            });
        }
        return sharp({
            create: { width: TILE_PX, height: TILE_PX, channels: 4, background: 'transparent' },
        })
            .composite(layers)
            .webp(WEBP)
            .toBuffer();
    }
}
