import { Column, Entity, JoinColumn, ManyToOne, PrimaryColumn } from 'typeorm';
import { ProductEntity } from '../../map/interfaces/product.entity';

@Entity('entitlements')
export class EntitlementEntity {
    @PrimaryColumn('uuid')
    user_id!: string;

    @PrimaryColumn('text')
    product_id!: string;

    @Column('timestamptz')
    granted_at!: Date;

    /** Granted by the operator, so no store's refund takes it away. */
    @Column('boolean')
    gift!: boolean;

    @ManyToOne(() => ProductEntity)
    @JoinColumn({ name: 'product_id' })
    product!: ProductEntity;
}

export type EntitlementKey = Pick<EntitlementEntity, 'user_id' | 'product_id'>;
