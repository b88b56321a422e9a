import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A sheet or a collection that an account holds. */
@Entity('entitlements')
export class EntitlementEntity {
    @PrimaryColumn('uuid')
    user_id!: string;

    @PrimaryColumn('text')
    product_id!: string;

    @Column('timestamptz')
    granted_at!: Date;

    /** Granted by the operator, so no refund takes it away. */
    @Column('boolean')
    gift!: boolean;

    /** It rests on test purchases alone. */
    @Column('boolean')
    test!: boolean;
}

export type EntitlementKey = Pick<EntitlementEntity, 'user_id' | 'product_id'>;
