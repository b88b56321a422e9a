import { Controller, Get, Param, Query, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { Answers, Refuses } from '../http/openApi';
import { sendFile } from '../http/sendFile';
import { CatalogueService } from './catalogue.service';
import { catalogueSchema, EditionQuery, ProductParams } from './interfaces/product.dto';
import { type StoredFile, PackageStorage } from './package.storage';

/** What anybody may see, signed in or not. */
@Controller('maps')
export class ShopController {
    constructor(
        private readonly catalogue: CatalogueService,
        private readonly packages: PackageStorage,
    ) {}

    @Get()
    @Answers('Every sheet on sale; 304 if If-None-Match is still its ETag', catalogueSchema)
    async list(@Req() request: Request, @Res() response: Response): Promise<void> {
        const { etag, json, gzipped } = await this.catalogue.packed();
        response.set({ ETag: etag, 'Cache-Control': 'public, no-cache' }).vary('Accept-Encoding');
        // Express would ignore the tag from a browser's script, which also sends "no-cache".
        if (request.get('If-None-Match')?.includes(etag)) response.status(304).end();
        else if (!request.acceptsEncodings('gzip')) response.type('json').send(json);
        else response.type('json').set('Content-Encoding', 'gzip').send(gzipped);
    }

    @Get(':id/preview')
    @Answers('A piece of the sheet at full detail', 'image/jpeg')
    @Refuses('not_found')
    preview(
        @Param() { id }: ProductParams,
        @Query() query: EditionQuery,
        @Res() response: Response,
    ) {
        return this.sendPicture(response, 'preview.jpg', id, query.version);
    }

    @Get(':id/thumbnail')
    @Answers('A small picture of the sheet', 'image/jpeg')
    @Refuses('not_found')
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
        response.set('Cross-Origin-Resource-Policy', 'cross-origin');
        await sendFile(response, this.packages.pathOf(product, file), `public, ${caching}`);
    }
}
