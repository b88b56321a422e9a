import type { Catalogue, MapProduct, Price } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Repository } from 'typeorm';
import { ApiException } from '../http/ApiException';
import { toProduct } from './interfaces/product.dto';
import { ProductEntity } from './interfaces/product.entity';

interface PackedCatalogue {
    etag: string;
    json: Buffer;
    gzipped: Buffer;
}

@Injectable()
export class CatalogueService {
    private cache?: { revision: string; packed: Promise<PackedCatalogue> };

    constructor(
        @InjectRepository(ProductEntity) private readonly products: Repository<ProductEntity>,
    ) {}

    async find(id: string): Promise<MapProduct> {
        const product = await this.products.findOneBy({ id });
        if (!product) throw new ApiException('not_found', `There is no map ${id}.`);
        return toProduct(product);
    }

    async list(where: { for_sale?: boolean } = {}): Promise<MapProduct[]> {
        return (await this.products.find({ where, order: { id: 'ASC' } })).map(toProduct);
    }

    /** What is on sale, ready to send. It runs to megabytes, so it is packed once for each change. */
    async packed(): Promise<PackedCatalogue> {
        const [{ revision }] = await this.products.query('SELECT revision FROM catalogue_revision');
        if (!this.cache || this.cache.revision !== revision) {
            this.cache = { revision, packed: this.pack() };
            this.cache.packed.catch(() => (this.cache = undefined));
        }
        return this.cache.packed;
    }

    async setPrice(id: string, { amount_minor, currency }: Price): Promise<MapProduct> {
        await this.products.update({ id }, { price_minor: amount_minor, currency });
        return this.find(id);
    }

    async setForSale(id: string, for_sale: boolean): Promise<MapProduct> {
        await this.products.update({ id }, { for_sale });
        return this.find(id);
    }

    private async pack(): Promise<PackedCatalogue> {
        const catalogue: Catalogue = { products: await this.list({ for_sale: true }) };
        const json = Buffer.from(JSON.stringify(catalogue));
        const etag = `W/"${hash('sha256', json, 'base64url')}"`;
        return { etag, json, gzipped: await promisify(gzip)(json) };
    }
}
