import type { Entitlement } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { ApiException } from '../http/ApiException';
import { CatalogueService } from '../map/catalogue.service';
import { toEntitlement } from './interfaces/entitlement.dto';
import { EntitlementEntity, type EntitlementKey } from './interfaces/entitlement.entity';

/** Says who owns what. `LedgerService` changes it. */
@Injectable()
export class EntitlementService {
    constructor(
        @InjectRepository(EntitlementEntity)
        private readonly entitlements: Repository<EntitlementEntity>,
        private readonly catalogue: CatalogueService,
    ) {}

    async list(where: EntitlementKey | Pick<EntitlementKey, 'user_id'>): Promise<Entitlement[]> {
        const found = await this.entitlements.find({
            where,
            relations: { product: true },
            order: { granted_at: 'ASC', product_id: 'ASC' },
        });
        return found.map(toEntitlement);
    }

    async require(key: EntitlementKey): Promise<Entitlement> {
        const [entitlement] = await this.list(key);
        if (entitlement) return entitlement;
        // Throws not_found for an unknown id.
        await this.catalogue.find(key.product_id);
        throw new ApiException('not_owned', 'This map is not on your account');
    }
}
