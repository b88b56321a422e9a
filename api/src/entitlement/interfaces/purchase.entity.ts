import type { Receipt } from '@hachure/core';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A vendor's transaction. It is never deleted, so that an old receipt cannot undo a refund. */
@Entity('purchases')
export class PurchaseEntity {
    @PrimaryColumn('text')
    store!: Receipt['store'];

    @PrimaryColumn('text')
    transaction_id!: string;

    /** Null once the account is purged, when another may restore the purchase. */
    @Column('uuid', { nullable: true })
    user_id!: string | null;

    /** Null where we heard of the refund and never saw the receipt. */
    @Column('text', { nullable: true })
    product_id!: string | null;

    /** Null until it is known to be paid. */
    @Column('timestamptz', { nullable: true })
    purchased_at!: Date | null;

    @Column('timestamptz', { nullable: true })
    revoked_at!: Date | null;

    /** From Apple's sandbox or one of Play's licence testers, so no money was paid. */
    @Column('boolean')
    test!: boolean;
}

export type PurchaseKey = Pick<PurchaseEntity, 'store' | 'transaction_id'>;

/** A purchase that its vendor has confirmed. */
export interface Sale {
    key: PurchaseKey;
    productId: string;
    /** Null while the payment is pending. */
    paidAt: Date | null;
    revokedAt: Date | null;
    isTest: boolean;
    /** The account that the app named to the vendor when buying, if it named one. */
    buyerId?: string;
    /** Tells the vendor that it was delivered, where the vendor is waiting to hear. */
    acknowledge?(): Promise<void>;
}
