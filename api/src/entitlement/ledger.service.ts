import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull } from 'typeorm';
import { z } from 'zod';
import { UserEntity } from '../account/interfaces/user.entity';
import { advisoryLock } from '../database/advisoryLock';
import { ApiException } from '../http/ApiException';
import { EntitlementEntity, type EntitlementKey } from './interfaces/entitlement.entity';
import { PurchaseEntity, type PurchaseKey, type Sale } from './interfaces/purchase.entity';
import { TesterEntity } from './interfaces/tester.entity';

const revoked = () => new ApiException('receipt_refused', 'This purchase was refunded or revoked.');

/** Dates decide, since a vendor may keep a transaction's id when it is bought again after a refund. */
function isRevoked({ purchased_at, revoked_at }: Partial<PurchaseEntity>): boolean {
    return !!revoked_at && !(purchased_at && purchased_at > revoked_at);
}

function later(known: Date | null = null, heard: Date | null): Date | null {
    return known && (!heard || known > heard) ? known : heard;
}

/** A deletion request frees an account's receipts at once. */
async function firstActiveAccount(manager: EntityManager, ids: unknown[]): Promise<string | null> {
    for (const candidate of ids) {
        const id = z.guid().safeParse(candidate).data;
        if (id && (await manager.existsBy(UserEntity, { id, deletion_requested_at: IsNull() })))
            return id;
    }
    return null;
}

/** Makes an entitlement agree with the purchases behind it. */
async function reconcile(
    manager: EntityManager,
    { user_id, product_id }: PurchaseEntity,
): Promise<void> {
    if (!user_id || !product_id) return;
    const key = { user_id, product_id };
    if (await manager.existsBy(EntitlementEntity, { ...key, gift: true })) return;
    const isTester = await manager.existsBy(TesterEntity, { user_id });
    const valid = (await manager.findBy(PurchaseEntity, key)).filter(
        (purchase) => purchase.purchased_at && !isRevoked(purchase) && (isTester || !purchase.test),
    );
    if (valid.length === 0) await manager.delete(EntitlementEntity, key);
    else await manager.save(EntitlementEntity, { ...key, test: valid.every(({ test }) => test) });
}

/** Every change of ownership. A product is held while it is a gift or has a valid purchase. */
@Injectable()
export class LedgerService {
    constructor(private readonly database: DataSource) {}

    /**
     * Gives a sale to the account that already has it, or else to the one named when paying, or else
     * to the one that presents it. Returns that account's id, if there is one. Harmless to repeat.
     */
    async recordSale(sale: Sale, presenterId: string | null): Promise<string | null> {
        if (sale.revokedAt) {
            await this.recordRefund(sale.key, sale.revokedAt);
            throw revoked();
        }
        const { user_id } = await this.amend(sale.key, async (known, manager) => {
            if (isRevoked({ ...known, purchased_at: sale.paidAt })) throw revoked();
            const holderId = known && !isRevoked(known) && known.user_id;
            return {
                user_id: await firstActiveAccount(manager, [holderId, sale.buyerId, presenterId]),
                product_id: sale.productId,
                purchased_at: later(known?.purchased_at, sale.paidAt),
                test: sale.isTest,
            };
        });
        return user_id;
    }

    async recordRefund(key: PurchaseKey, at: Date): Promise<void> {
        await this.amend(key, async (known) => ({ revoked_at: later(known?.revoked_at, at) }));
    }

    async reverseRefund(key: PurchaseKey): Promise<void> {
        await this.amend(key, async () => ({ revoked_at: null }));
    }

    async grant(key: EntitlementKey): Promise<void> {
        await this.withLock((manager) =>
            manager.save(EntitlementEntity, { ...key, gift: true, test: false }),
        );
    }

    /** Revokes the purchases too, or Restore would bring it back. Says whether it was held. */
    revoke(key: EntitlementKey): Promise<boolean> {
        return this.withLock(async (manager) => {
            await manager.update(PurchaseEntity, key, {
                revoked_at: () => 'greatest(now(), purchased_at)',
            });
            return (await manager.delete(EntitlementEntity, key)).affected === 1;
        });
    }

    isTester(user_id: string): Promise<boolean> {
        return this.database.manager.existsBy(TesterEntity, { user_id });
    }

    async testers(): Promise<UserEntity[]> {
        const listed = await this.database.manager.find(TesterEntity, {
            relations: { user: true },
        });
        return listed.map(({ user }) => user);
    }

    /** The account's test purchases count from now on, or cease to. */
    setTester(user_id: string, isTester: boolean): Promise<void> {
        return this.withLock(async (manager) => {
            if (isTester) await manager.save(TesterEntity, { user_id });
            else await manager.delete(TesterEntity, { user_id });
            for (const purchase of await manager.findBy(PurchaseEntity, { user_id, test: true })) {
                await reconcile(manager, purchase);
            }
        });
    }

    /** Changes a purchase, and the entitlements of whoever held it before and holds it after. */
    private amend(
        key: PurchaseKey,
        change: (
            known: PurchaseEntity | null,
            manager: EntityManager,
        ) => Promise<Partial<PurchaseEntity>>,
    ): Promise<PurchaseEntity> {
        return this.withLock(async (manager) => {
            const known = await manager.findOneBy(PurchaseEntity, key);
            const changed = { ...known, ...key, ...(await change(known, manager)) };
            const purchase = await manager.save(PurchaseEntity, changed);
            await reconcile(manager, purchase);
            if (known && known.user_id !== purchase.user_id) await reconcile(manager, known);
            return purchase;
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
