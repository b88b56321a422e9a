import type { Entitlements } from '@hachure/core';
import { Controller, Get, Param, Query, Res } from '@nestjs/common';
import type { Response } from 'express';
import { UserEntity } from '../account/interfaces/user.entity';
import { Answers, Refuses } from '../http/openApi';
import { ApiException } from '../http/ApiException';
import { sendFile } from '../http/sendFile';
import { EditionQuery, manifestSchema, ProductParams } from '../map/interfaces/product.dto';
import { PackageStorage } from '../map/package.storage';
import { Caller, SignedIn } from '../session/session.guard';
import { EntitlementService } from './entitlement.service';
import { entitlementsSchema } from './interfaces/entitlement.dto';

/** What only a map's owners may have. */
@Controller('maps')
@SignedIn()
export class EntitlementController {
    constructor(
        private readonly entitlements: EntitlementService,
        private readonly packages: PackageStorage,
    ) {}

    @Get('entitlements')
    @Answers('The maps on this account, withdrawn ones included', entitlementsSchema)
    async list(@Caller() user: UserEntity): Promise<Entitlements> {
        return { entitlements: await this.entitlements.list({ user_id: user.id }) };
    }

    @Get(':id/manifest')
    @Answers("The current edition's parts, with their byte ranges and hashes", manifestSchema)
    @Refuses('not_owned', 'not_found')
    async manifest(
        @Caller() user: UserEntity,
        @Param() { id }: ProductParams,
        @Res() response: Response,
    ): Promise<void> {
        const { product } = await this.entitlements.require({ user_id: user.id, product_id: id });
        await sendFile(response, this.packages.pathOf(product, 'manifest.json'), 'no-store');
    }

    @Get(':id/download')
    @Answers('The package, or with 206 the bytes that Range asks for', 'application/zip')
    @Refuses('not_owned', 'not_found', 'stale_edition', 'bad_range')
    async download(
        @Caller() user: UserEntity,
        @Param() { id }: ProductParams,
        @Query() { version }: EditionQuery,
        @Res() response: Response,
    ): Promise<void> {
        const { product } = await this.entitlements.require({ user_id: user.id, product_id: id });
        if (version !== undefined && version !== product.version) {
            throw new ApiException(
                'stale_edition',
                `This map is now at edition ${product.version}.`,
            );
        }
        await sendFile(
            response,
            this.packages.pathOf(product, 'package.zip'),
            'no-store, no-transform',
        );
    }
}
