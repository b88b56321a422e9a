import type { Price, Sheet } from '@hachure/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('map_products')
export class ProductEntity {
    @PrimaryColumn('text')
    id!: string;

    /** The current edition. */
    @Column('integer')
    version!: number;

    @Column('json')
    sheet!: Sheet;

    @Column('integer')
    price_minor!: number;

    @Column('text')
    currency!: Price['currency'];

    @Column('boolean')
    for_sale!: boolean;
}

export type Edition = Pick<ProductEntity, 'id' | 'version'>;
