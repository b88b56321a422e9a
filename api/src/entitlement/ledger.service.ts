import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { z } from 'zod';
import { UserEntity } from '../account/interfaces/user.entity';
import { advisoryLock } from '../database/advisoryLock';
import { ApiException } from '../http/ApiException';
import { EntitlementEntity, type EntitlementKey } from './interfaces/entitlement.entity';
import { PurchaseEntity, type PurchaseKey, type Sale } from './interfaces/purchase.entity';

const revoked = () => new ApiException('receipt_refused', 'This purchase was refunded or revoked.');

/** Dates decide, since a store may keep a transaction's id when it is bought again after a refund. */
function stands({ purchased_at, revoked_at }: Partial<PurchaseEntity>): boolean {
    return !revoked_at || (!!purchased_at && purchased_at > revoked_at);
}

function later(known: Date | null | undefined, heard: Date): Date {
    return known && known > heard ? known : heard;
}

/** Every change of ownership. A map is owned while it is a gift or some purchase of it stands. */
@Injectable()
export class LedgerService {
    constructor(private readonly database: DataSource) {}

    /** Harmless to repeat. */
    async recordSale(user_id: string, sale: Sale): Promise<void> {
        if (sale.revokedAt) {
            await this.recordRefund(sale.key, sale.revokedAt);
            throw revoked();
        }
        await this.amend(sale.key, async (known, manager) => {
            if (!stands({ ...known, purchased_at: sale.purchasedAt })) throw revoked();
            const holderId = (known && stands(known) && known.user_id) || sale.buyerId;
            const isAnother = holderId !== user_id && z.guid().safeParse(holderId).success;
            // A deletion request frees the account's receipts at once.
            const activeHolder = { id: holderId, deletion_requested_at: IsNull() };
            if (isAnother && (await manager.existsBy(UserEntity, activeHolder))) {
                throw new ApiException(
                    'receipt_held',
                    'This purchase belongs to another Hachure account. Sign in to that one to use it.',
                );
            }
            const purchased_at = later(known?.purchased_at, sale.purchasedAt);
            return { user_id, product_id: sale.productId, purchased_at };
        });
    }

    recordRefund(key: PurchaseKey, at: Date): Promise<void> {
        return this.amend(key, async (known) => ({ revoked_at: later(known?.revoked_at, at) }));
    }

    reverseRefund(key: PurchaseKey): Promise<void> {
        return this.amend(key, async () => ({ revoked_at: null }));
    }

    async grant(holding: EntitlementKey): Promise<void> {
        await this.withLock((manager) =>
            manager.upsert(EntitlementEntity, { ...holding, gift: true }, [
                'user_id',
                'product_id',
            ]),
        );
    }

    /** Revokes the purchases too, or Restore would bring it back. Says whether it was owned. */
    revoke(holding: EntitlementKey): Promise<boolean> {
        return this.withLock(async (manager) => {
            await manager.update(PurchaseEntity, holding, {
                revoked_at: () => 'greatest(now(), purchased_at)',
            });
            return (await manager.delete(EntitlementEntity, holding)).affected === 1;
        });
    }

    /** Changes a purchase, and brings its holder's entitlement into line. */
    private amend(
        key: PurchaseKey,
        change: (
            known: PurchaseEntity | null,
            manager: EntityManager,
        ) => Promise<Partial<PurchaseEntity>>,
    ): Promise<void> {
        return this.withLock(async (manager) => {
            const known = await manager.findOneBy(PurchaseEntity, key);
            const purchase = { ...known, ...key, ...(await change(known, manager)) };
            const { user_id, product_id } = await manager.save(PurchaseEntity, purchase);
            if (!user_id || !product_id) return;

            const holding = { user_id, product_id };
            const isPaidFor = (await manager.findBy(PurchaseEntity, holding)).some(stands);
            if (isPaidFor) await manager.save(EntitlementEntity, holding);
            else await manager.delete(EntitlementEntity, { ...holding, gift: false });
        });
    }

    /** One change at a time, so that a refund and a receipt cannot pass each other. Each is brief. */
    private withLock<Result>(work: (manager: EntityManager) => Promise<Result>): Promise<Result> {
        return this.database.transaction(async (manager) => {
            await advisoryLock(manager, 'ledger');
            return work(manager);
        });
    }
}
