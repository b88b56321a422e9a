import type { Collection, Sheet } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { advisoryLock } from '../database/advisoryLock';
import { outlinesAround } from './areas';
import { CatalogueService } from './catalogue.service';
import { priceColumns, ProductEntity } from './interfaces/product.entity';

/** Makes and extends collections. None ever loses a sheet, since its owners have paid for each. */
@Injectable()
export class CollectionService {
    constructor(
        private readonly database: DataSource,
        private readonly catalogue: CatalogueService,
    ) {}

    create({ id, name, price }: Pick<Collection, 'id' | 'name' | 'price'>, sheets: Sheet[]) {
        return this.save(id, sheets, async (manager) => {
            if (await manager.existsBy(ProductEntity, { id })) {
                throw new Error(`There is already a product ${id}.`);
            }
            const collection = { name, outlines: outlinesAround(sheets) };
            return { collection, ...priceColumns(price), for_sale: true };
        });
    }

    /** Harmless to repeat. */
    addSheets(id: string, sheets: Sheet[]) {
        return this.save(id, sheets, async () => {
            const { name, sheet_ids } = await this.find(id);
            const all = await this.catalogue.list([...sheet_ids, ...sheets.map(({ id }) => id)]);
            return { collection: { name, outlines: outlinesAround(all) } };
        });
    }

    async find(id: string): Promise<Collection> {
        const [collection] = await this.catalogue.listCollections([id]);
        if (!collection) throw new Error(`There is no collection ${id}.`);
        return collection;
    }

    private async save(
        id: string,
        added: Sheet[],
        columns: (manager: EntityManager) => Promise<Partial<ProductEntity>>,
    ): Promise<Collection> {
        await this.database.transaction(async (manager) => {
            await advisoryLock(manager, `publish ${id}`);
            await manager.save(ProductEntity, { id, ...(await columns(manager)) });
            await manager.query(
                'INSERT INTO collection_sheets SELECT $1, unnest($2::text[]) ON CONFLICT DO NOTHING',
                [id, added.map((sheet) => sheet.id)],
            );
        });
        return this.find(id);
    }
}
