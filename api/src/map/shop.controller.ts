import { Controller, Get, Param, Query, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { ApiException } from '../http/ApiException';
import { answerIfUnchanged } from '../http/etag';
import { Answers, Refuses } from '../http/openApi';
import { sendFile } from '../http/sendFile';
import { CatalogueService } from './catalogue.service';
import {
    catalogueComponent,
    EditionQuery,
    ProductParams,
    TileParams,
} from './interfaces/product.dto';
import { type StoredFile, PackageStorage } from './package.storage';
import { ShopService } from './shop.service';
import { ShopTilesService } from './shopTiles.service';

const ANY_ORIGIN = { 'Cross-Origin-Resource-Policy': 'cross-origin' };

/** What anybody may see, signed in or not. */
@Controller('maps')
export class ShopController {
    constructor(
        private readonly catalogue: CatalogueService,
        private readonly packages: PackageStorage,
        private readonly shop: ShopService,
        private readonly tiles: ShopTilesService,
    ) {}

    @Get()
    @Answers('All that is on sale; 304 if If-None-Match is still its ETag', catalogueComponent)
    async list(@Req() request: Request, @Res() response: Response): Promise<void> {
        const { etag, json, gzipped } = await this.shop.onSale();
        response.set('Cache-Control', 'public, no-cache').vary('Accept-Encoding');
        if (answerIfUnchanged(response, etag)) return;
        if (!request.acceptsEncodings('gzip')) response.type('json').send(json);
        else response.type('json').set('Content-Encoding', 'gzip').send(gzipped);
    }

    @Get('tiles/:scale/:z/:x/:y')
    @Answers(
        "The shop's map: every sheet from afar, and a small part of each in full",
        'image/webp',
    )
    @Refuses('not_found', 'map_unavailable')
    async tile(@Param() { scale, ...tile }: TileParams, @Res() response: Response): Promise<void> {
        const image = await this.tiles.draw(scale, tile);
        if (!image) throw new ApiException('not_found', 'The shop does not show this tile.');
        response.set({ ...ANY_ORIGIN, 'Cache-Control': 'public, max-age=3600' });
        response.type('webp').send(image);
    }

    @Get(':id/preview')
    @Answers('A piece of the sheet at full detail', 'image/jpeg')
    @Refuses('not_found', 'map_unavailable')
    preview(
        @Param() { id }: ProductParams,
        @Query() query: EditionQuery,
        @Res() response: Response,
    ) {
        return this.sendPicture(response, 'preview.jpg', id, query.version);
    }

    @Get(':id/thumbnail')
    @Answers('A small picture of the sheet', 'image/jpeg')
    @Refuses('not_found', 'map_unavailable')
    thumbnail(
        @Param() { id }: ProductParams,
        @Query() query: EditionQuery,
        @Res() response: Response,
    ) {
        return this.sendPicture(response, 'thumbnail.jpg', id, query.version);
    }

    /** Any edition may be asked for, since a cached catalogue names old ones. The current one comes. */
    private async sendPicture(response: Response, file: StoredFile, id: string, version?: number) {
        const product = await this.catalogue.find(id);
        const caching = version === product.version ? 'max-age=31536000, immutable' : 'no-cache';
        response.set(ANY_ORIGIN);
        await sendFile(response, await this.packages.require(product, file), `public, ${caching}`);
    }
}
