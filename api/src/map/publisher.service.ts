import { type MapProduct, type Price, type SheetManifest, sheetOf } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { hash } from 'node:crypto';
import { DataSource } from 'typeorm';
import { advisoryLock } from '../database/advisoryLock';
import { GazetteerService } from '../place/gazetteer.service';
import { priceColumns, priceOf, ProductEntity } from './interfaces/product.entity';
import { PackageStorage } from './package.storage';

export class AlreadyPublished extends Error {}

function contentsHashOf({ parts }: SheetManifest): string {
    return hash('sha256', parts.map(({ sha256 }) => sha256).join());
}

@Injectable()
export class PublisherService {
    constructor(
        private readonly database: DataSource,
        private readonly packages: PackageStorage,
        private readonly gazetteer: GazetteerService,
    ) {}

    /**
     * Publishes a sheet, its next edition, or the current one again if its files are lost. An
     * existing sheet keeps its price and stays on or off sale, unless told otherwise.
     */
    publish(
        zipPath: string,
        newPrice?: Price,
        { collectionsOnly = false } = {},
    ): Promise<MapProduct> {
        return this.packages.stage(zipPath, (opened, moveIntoPlace) =>
            this.database.transaction(async (manager) => {
                const { manifest } = opened;
                const { id, version } = manifest;
                await advisoryLock(manager, `publish ${id}`);
                const current = await manager.findOneBy(ProductEntity, { id });
                if (current) await this.checkReplaces(current, manifest);
                const price = newPrice ?? (current && priceOf(current));
                if (!price) throw new Error(`${id} is new, so it needs a price.`);

                const sheet = sheetOf(manifest);
                const for_sale = !collectionsOnly && (current?.for_sale ?? true);
                await manager.save(ProductEntity, {
                    id,
                    version,
                    sheet,
                    contents_sha256: contentsHashOf(manifest),
                    ...priceColumns(price),
                    for_sale,
                });
                await this.gazetteer.loadSheet(manager, opened);
                await moveIntoPlace();
                // The edition being replaced stays, since a response may be part of the way through it.
                if (current?.version)
                    await this.packages.discardBefore({ id, version: current.version });
                return { ...sheet, price, for_sale };
            }),
        );
    }

    private async checkReplaces(current: ProductEntity, manifest: SheetManifest): Promise<void> {
        const { id, version, sheet, contents_sha256 } = current;
        if (version === null) throw new Error(`${id} is already the id of a collection.`);
        if (manifest.version > version) return;

        const isSameEdition =
            manifest.version === version &&
            (contents_sha256
                ? contents_sha256 === contentsHashOf(manifest)
                : sheet?.size_bytes === manifest.size_bytes);
        if (isSameEdition && !(await this.packages.isSound(sheetOf(manifest)))) return;
        const differs =
            manifest.version === version && !isSameEdition ? ' with other contents' : '';
        throw new (isSameEdition ? AlreadyPublished : Error)(
            `${id} is already at edition ${version}, and this package is edition ` +
                `${manifest.version}${differs}. A new edition needs a higher number.`,
        );
    }
}
