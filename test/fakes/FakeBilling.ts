import type { Receipt } from '@hachure/core';
import type { Billing, PurchaseResult } from '../../app/src/ports/Billing';
import type { KeyValues } from '../../app/src/ports/Device';

interface Ledger {
    receipts: Receipt[];
    awaiting: string[];
}

interface FakeStore {
    /** Outlives the app, as a real store's records do. */
    ledger: KeyValues;
    sign(productId: string): Promise<Receipt>;
    /** Stands for the store's own payment sheet. */
    decide(productId: string): Promise<PurchaseResult['status']>;
    isReachable(): boolean;
}

const LEDGER_KEY = 'fake-store';

export class FakeBilling implements Billing {
    readonly connected = true;

    constructor(private readonly store: FakeStore) {}

    async purchase(productId: string): Promise<PurchaseResult> {
        if (!this.store.isReachable()) return { status: 'unavailable' };
        const { receipts } = await this.read();
        if (receipts.some((receipt) => receipt.product_id === productId))
            return { status: 'already_owned' };
        const status = await this.store.decide(productId);
        if (status === 'paid') return { status, receipt: await this.charge(productId) };
        if (status === 'already_owned') await this.charge(productId);
        if (status === 'awaiting_approval')
            await this.update((ledger) => ledger.awaiting.push(productId));
        return { status };
    }

    async restore(): Promise<Receipt[]> {
        if (!this.store.isReachable()) throw new Error('The store is unreachable');
        return (await this.read()).receipts;
    }

    async approveAll(): Promise<void> {
        for (const productId of new Set((await this.read()).awaiting)) await this.charge(productId);
    }

    /** Takes the money without the app hearing of it, as another phone would. */
    async charge(productId: string): Promise<Receipt> {
        const receipt = await this.store.sign(productId);
        await this.update((ledger) => {
            ledger.receipts.push(receipt);
            ledger.awaiting = ledger.awaiting.filter((id) => id !== productId);
        });
        return receipt;
    }

    /** As if another person had signed in to the store. */
    forgetAll(): Promise<void> {
        return this.store.ledger.removeItem(LEDGER_KEY);
    }

    private async read(): Promise<Ledger> {
        const kept = await this.store.ledger.getItem(LEDGER_KEY);
        return kept ? JSON.parse(kept) : { receipts: [], awaiting: [] };
    }

    private async update(change: (ledger: Ledger) => void): Promise<void> {
        const ledger = await this.read();
        change(ledger);
        await this.store.ledger.setItem(LEDGER_KEY, JSON.stringify(ledger));
    }
}
