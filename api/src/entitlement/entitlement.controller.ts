import { isCollection, type Offer } from '@hachure/core';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { UserEntity } from '../account/interfaces/user.entity';
import { ApiException } from '../http/ApiException';
import { answerIfUnchanged } from '../http/etag';
import { Answers, Refuses } from '../http/openApi';
import { sendFile } from '../http/sendFile';
import { CatalogueService } from '../map/catalogue.service';
import { EditionQuery, manifestComponent, ProductParams } from '../map/interfaces/product.dto';
import { PackageStorage } from '../map/package.storage';
import { Caller, SignedIn } from '../session/session.guard';
import { EntitlementService } from './entitlement.service';
import { entitlementsComponent, offerComponent } from './interfaces/entitlement.dto';

/** What an account owns, and what only a map's owners may have. */
@Controller('maps')
@SignedIn()
export class EntitlementController {
    constructor(
        private readonly entitlements: EntitlementService,
        private readonly catalogue: CatalogueService,
        private readonly packages: PackageStorage,
    ) {}

    @Get('entitlements')
    @Answers(
        "The account's sheets and collections; 304 if If-None-Match is still its ETag",
        entitlementsComponent,
    )
    async list(@Caller() user: UserEntity, @Res() response: Response): Promise<void> {
        if (answerIfUnchanged(response, await this.entitlements.etagOf(user.id))) return;
        response.json(await this.entitlements.list(user.id));
    }

    @Get(':id/offer')
    @Answers('Whether a product is on sale, and whether this account has it', offerComponent)
    @Refuses('not_found', 'map_unavailable')
    async offer(@Caller() user: UserEntity, @Param() { id }: ProductParams): Promise<Offer> {
        const product = await this.catalogue.findProduct(id);
        if (!isCollection(product))
            for (const file of ['package.zip', 'manifest.json'] as const)
                await this.packages.require(product, file);
        return {
            for_sale: product.for_sale,
            owned: !!(await this.entitlements.find(user.id, product)),
        };
    }

    @Get(':id/manifest')
    @Answers("The current edition's parts, with their byte ranges and hashes", manifestComponent)
    @Refuses('not_owned', 'not_found', 'map_unavailable')
    async manifest(
        @Caller() user: UserEntity,
        @Param() { id }: ProductParams,
        @Res() response: Response,
    ): Promise<void> {
        const sheet = await this.entitlements.requireSheet(user.id, id);
        await sendFile(response, await this.packages.require(sheet, 'manifest.json'), 'no-store');
    }

    @Get(':id/download')
    @Answers('The package, or with 206 the bytes that Range asks for', 'application/zip')
    @Refuses('not_owned', 'not_found', 'stale_edition', 'bad_range', 'map_unavailable')
    async download(
        @Caller() user: UserEntity,
        @Param() { id }: ProductParams,
        @Query() { version }: EditionQuery,
        @Res() response: Response,
    ): Promise<void> {
        const sheet = await this.entitlements.requireSheet(user.id, id);
        if (version !== undefined && version !== sheet.version) {
            throw new ApiException('stale_edition', `This map is now at edition ${sheet.version}.`);
        }
        const path = await this.packages.require(sheet, 'package.zip');
        await sendFile(response, path, 'no-store, no-transform');
    }
}
