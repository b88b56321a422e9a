import {
    bboxOf,
    type Collection,
    collectionSchema,
    type MapProduct,
    type Price,
    type Product,
    sheetSchema,
} from '@hachure/core';
import { Injectable, Logger } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Any, IsNull, Not, Repository } from 'typeorm';
import { z } from 'zod';
import { ApiException } from '../http/ApiException';
import { priceColumns, priceOf, ProductEntity } from './interfaces/product.entity';

type CollectionRow = ProductEntity & Pick<Collection, 'sheet_ids' | 'size_bytes'>;

const storedCollection = collectionSchema.pick({ name: true, outlines: true });

const notFound = (id: string) => new ApiException('not_found', `There is no map ${id}.`);

/** Every sheet and collection, on sale or not. */
@Injectable()
export class CatalogueService {
    private readonly logger = new Logger(CatalogueService.name);

    constructor(
        @InjectRepository(ProductEntity) private readonly products: Repository<ProductEntity>,
    ) {}

    /** Changes whenever any product does. */
    async revision(): Promise<string> {
        const [{ revision }] = await this.products.query('SELECT revision FROM catalogue_revision');
        return revision;
    }

    /** The sheet with this id. Throws `not_found` if there is none. */
    async find(id: string): Promise<MapProduct> {
        const [sheet] = await this.list([id]);
        if (!sheet) throw notFound(id);
        return sheet;
    }

    async findProduct(id: string): Promise<Product> {
        return (await this.listCollections([id]))[0] ?? this.find(id);
    }

    /** The sheets among these ids, or all of them. */
    async list(ids?: string[]): Promise<MapProduct[]> {
        const rows = await this.products.find({
            where: { version: Not(IsNull()), ...(ids && { id: Any(ids) }) },
            order: { id: 'ASC' },
        });
        return rows.flatMap((row) => this.parse(row, sheetSchema, row.sheet) ?? []);
    }

    /** The collections among these ids, or all of them. */
    async listCollections(ids?: string[]): Promise<Collection[]> {
        const rows: CollectionRow[] = await this.products.query(
            `SELECT product.*, array_agg(sheet_id ORDER BY sheet_id) AS sheet_ids,
                sum((member.sheet ->> 'size_bytes')::float8) AS size_bytes
            FROM map_products product
            JOIN collection_sheets ON collection_id = product.id
            JOIN map_products member ON member.id = sheet_id
            WHERE $1::text[] IS NULL OR product.id = ANY($1)
            GROUP BY product.id ORDER BY product.id`,
            [ids],
        );
        return rows.flatMap((row) => {
            const { id, sheet_ids, size_bytes } = row;
            const stored = this.parse(row, storedCollection, row.collection);
            if (!stored) return [];
            return { id, ...stored, sheet_ids, size_bytes, bbox: bboxOf(stored.outlines.flat()) };
        });
    }

    async setPrice(id: string, price: Price): Promise<Product> {
        await this.products.update({ id }, priceColumns(price));
        return this.findProduct(id);
    }

    async setForSale(id: string, for_sale: boolean): Promise<Product> {
        await this.products.update({ id }, { for_sale });
        return this.findProduct(id);
    }

    /** A damaged row is logged and left out, so that it cannot close the whole shop. */
    private parse<Stored>(row: ProductEntity, schema: z.ZodType<Stored>, json: unknown) {
        const { data, error } = schema.safeParse(json);
        if (!error) return { ...data, price: priceOf(row), for_sale: row.for_sale };
        this.logger.error(`${row.id} is damaged in the database: ${z.prettifyError(error)}`);
        return null;
    }
}
