import type { Collection, Price, Sheet } from '@hachure/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A sheet or a collection: exactly one of those two columns is filled. */
@Entity('map_products')
export class ProductEntity {
    @PrimaryColumn('text')
    id!: string;

    /** A sheet's current edition. */
    @Column('integer', { nullable: true })
    version!: number | null;

    @Column('json', { nullable: true })
    sheet!: Sheet | null;

    /** Identifies that edition's files. The first release did not record it. */
    @Column('text', { nullable: true })
    contents_sha256!: string | null;

    @Column('json', { nullable: true })
    collection!: Pick<Collection, 'name' | 'outlines'> | null;

    @Column('integer')
    price_minor!: number;

    @Column('text')
    currency!: Price['currency'];

    @Column('boolean')
    for_sale!: boolean;
}

export type Edition = Pick<Sheet, 'id' | 'version'>;

export function priceColumns({ amount_minor, currency }: Price) {
    return { price_minor: amount_minor, currency };
}

export function priceOf({ price_minor, currency }: ProductEntity): Price {
    return { amount_minor: price_minor, currency };
}
