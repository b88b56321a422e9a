import { type MapProduct, type Price, sheetOf } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { advisoryLock } from '../database/advisoryLock';
import { GazetteerService } from '../place/gazetteer.service';
import { landmarksOf, landmarkSource } from '../place/sources/landmarks';
import { toProduct } from './interfaces/product.dto';
import { ProductEntity } from './interfaces/product.entity';
import { PackageStorage } from './package.storage';

@Injectable()
export class PublisherService {
    constructor(
        private readonly database: DataSource,
        private readonly packages: PackageStorage,
        private readonly gazetteer: GazetteerService,
    ) {}

    /** Publishes a sheet or its next edition, which keeps the price unless one is given. */
    publish(zipPath: string, newPrice?: Price): Promise<MapProduct> {
        return this.packages.stage(zipPath, (manifest, moveIntoPlace) =>
            this.database.transaction(async (manager) => {
                const { id, version } = manifest;
                await advisoryLock(manager, `publish ${id}`);
                const current = await manager.findOneBy(ProductEntity, { id });
                if (current && current.version >= version) {
                    throw new Error(
                        `${id} is already at edition ${current.version}, and this package is ` +
                            `edition ${version}. A new edition needs a higher number.`,
                    );
                }
                const price = newPrice ?? (current && toProduct(current).price);
                if (!price) throw new Error(`${id} is new, so it needs a price.`);

                const product = await manager.save(ProductEntity, {
                    id,
                    version,
                    sheet: sheetOf(manifest),
                    price_minor: price.amount_minor,
                    currency: price.currency,
                    for_sale: current?.for_sale ?? true,
                });
                await this.gazetteer.clear(manager, landmarkSource(manifest));
                await this.gazetteer.loadWithin(manager, landmarksOf(manifest));
                await moveIntoPlace();
                // The edition being replaced stays, for downloads that have already begun.
                if (current) await this.packages.discardBefore(current);
                return toProduct(product);
            }),
        );
    }
}
