import type { Receipt } from '@hachure/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A store's transaction. It is never deleted, so that an old receipt cannot undo a refund. */
@Entity('purchases')
export class PurchaseEntity {
    @PrimaryColumn('text')
    store!: Receipt['store'];

    @PrimaryColumn('text')
    transaction_id!: string;

    /** Null once the account is purged, when another may restore the purchase. */
    @Column('uuid', { nullable: true })
    user_id!: string | null;

    /** Null, like the date, where we heard of the refund and never saw the receipt. */
    @Column('text', { nullable: true })
    product_id!: string | null;

    @Column('timestamptz', { nullable: true })
    purchased_at!: Date | null;

    @Column('timestamptz', { nullable: true })
    revoked_at!: Date | null;
}

export type PurchaseKey = Pick<PurchaseEntity, 'store' | 'transaction_id'>;

/** What a store has vouched for. */
export interface Sale {
    key: PurchaseKey;
    productId: string;
    purchasedAt: Date;
    revokedAt: Date | null;
    /** The account that the app named to the store when buying, if it named one. */
    buyerId?: string;
}
