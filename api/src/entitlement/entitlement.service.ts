import { type Entitlement, type Entitlements, type MapProduct, type Product } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hash } from 'node:crypto';
import { Raw, Repository } from 'typeorm';
import { ApiException } from '../http/ApiException';
import { CatalogueService } from '../map/catalogue.service';
import { toEntitlement } from './interfaces/entitlement.dto';
import { EntitlementEntity } from './interfaces/entitlement.entity';

/** Where several entitlements give the same sheet, the first in this order is reported. */
const REAL_THEN_OLDEST = { test: 'ASC', granted_at: 'ASC', product_id: 'ASC' } as const;

/**
 * Says who owns what. `LedgerService` records the products that an account holds, and its sheets
 * are derived from those here, so that losing one product leaves whatever another gives.
 */
@Injectable()
export class EntitlementService {
    constructor(
        @InjectRepository(EntitlementEntity)
        private readonly entitlements: Repository<EntitlementEntity>,
        private readonly catalogue: CatalogueService,
    ) {}

    async list(user_id: string): Promise<Entitlements> {
        const held = await this.heldBy(user_id);
        const heldIds = held.map(({ product_id }) => product_id);
        const collections = await this.catalogue.listCollections(heldIds);
        const sheets = await this.catalogue.list([
            ...heldIds,
            ...collections.flatMap(({ sheet_ids }) => sheet_ids),
        ]);
        const unlisted = new Map(sheets.map((sheet) => [sheet.id, sheet]));

        const list: Entitlements = { entitlements: [], collections: [] };
        for (const row of held) {
            const collection = collections.find(({ id }) => id === row.product_id);
            if (collection) list.collections.push(toEntitlement(row, collection));
            for (const id of collection?.sheet_ids ?? [row.product_id]) {
                const sheet = unlisted.get(id);
                if (sheet) list.entitlements.push(toEntitlement(row, sheet));
                unlisted.delete(id);
            }
        }
        return list;
    }

    /** Changes whenever `list` may have, and costs far less for an account with a whole country. */
    async etagOf(user_id: string): Promise<string> {
        const basis = [await this.catalogue.revision(), await this.heldBy(user_id)];
        return `W/"${hash('sha256', JSON.stringify(basis), 'base64url')}"`;
    }

    async find<Owned extends Product>(
        user_id: string,
        product: Owned,
    ): Promise<Entitlement<Owned> | null> {
        const itsCollections = Raw(
            (column) =>
                `${column} IN (SELECT collection_id FROM collection_sheets WHERE sheet_id = :id)`,
            { id: product.id },
        );
        const row = await this.entitlements.findOne({
            where: [product.id, itsCollections].map((product_id) => ({ user_id, product_id })),
            order: REAL_THEN_OLDEST,
        });
        return row && toEntitlement(row, product);
    }

    async require<Owned extends Product>(
        user_id: string,
        product: Owned,
    ): Promise<Entitlement<Owned>> {
        const entitlement = await this.find(user_id, product);
        if (!entitlement) throw new ApiException('not_owned', 'This map is not on your account');
        return entitlement;
    }

    async requireSheet(user_id: string, id: string): Promise<MapProduct> {
        return (await this.require(user_id, await this.catalogue.find(id))).product;
    }

    private heldBy(user_id: string): Promise<EntitlementEntity[]> {
        return this.entitlements.find({ where: { user_id }, order: REAL_THEN_OLDEST });
    }
}
