import type { Catalogue, MapProduct } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { CatalogueService } from './catalogue.service';

interface OnSale {
    /** The sheets on sale, by themselves or in collections. */
    sheets: MapProduct[];
    /** The catalogue, ready to send. */
    etag: string;
    json: Buffer;
    gzipped: Buffer;
}

/** What is on sale. It runs to megabytes, so it is read and packed once for each change. */
@Injectable()
export class ShopService {
    private cache?: { revision: string; onSale: Promise<OnSale> };

    constructor(private readonly catalogue: CatalogueService) {}

    async onSale(): Promise<OnSale> {
        const revision = await this.catalogue.revision();
        if (this.cache?.revision !== revision) {
            this.cache = { revision, onSale: this.read() };
            this.cache.onSale.catch(() => (this.cache = undefined));
        }
        return this.cache.onSale;
    }

    private async read(): Promise<OnSale> {
        const collections = (await this.catalogue.listCollections()).filter(
            ({ for_sale }) => for_sale,
        );
        const collected = new Set(collections.flatMap(({ sheet_ids }) => sheet_ids));
        const sheets = (await this.catalogue.list()).filter(
            ({ id, for_sale }) => for_sale || collected.has(id),
        );
        const catalogue: Catalogue = {
            products: sheets.filter(({ for_sale }) => for_sale),
            collections,
            collection_only: sheets.filter(({ for_sale }) => !for_sale),
        };
        const json = Buffer.from(JSON.stringify(catalogue));
        const etag = `W/"${hash('sha256', json, 'base64url')}"`;
        return { sheets, etag, json, gzipped: await promisify(gzip)(json) };
    }
}
