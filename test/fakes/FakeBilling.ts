import type { Receipt } from '@hachure/core';
import type { Billing, LocalPrice, PurchaseResult } from '../../app/src/ports/Billing';
import type { KeyValues } from '../../app/src/ports/Device';

interface Ledger {
    receipts: Receipt[];
    /** The account of each product whose payment awaits approval. */
    pending: Record<string, string>;
    /** Products that were paid for, and whose transactions the app has not finished. */
    unfinished: string[];
}

interface FakeVendor {
    /** Outlives the app, as a real vendor's records do. */
    ledger: KeyValues;
    sign(productId: string, accountId?: string): Promise<Receipt>;
    prices: Billing['prices'];
    /** Stands for the vendor's own payment screen. */
    decide(productId: string): Promise<PurchaseResult['status']>;
    isReachable(): boolean;
}

const LEDGER_KEY = 'fake-store';

export class FakeBilling implements Billing {
    readonly connected = true;

    constructor(private readonly vendor: FakeVendor) {}

    async prices(productIds: string[]): Promise<Record<string, LocalPrice>> {
        this.requireConnection();
        return this.vendor.prices(productIds);
    }

    async purchase(productId: string, accountId: string): Promise<PurchaseResult> {
        if (!this.vendor.isReachable()) return { status: 'unavailable' };
        const { receipts } = await this.read();
        if (receipts.some((receipt) => receipt.product_id === productId))
            return { status: 'already_owned' };
        const status = await this.vendor.decide(productId);
        if (status === 'paid') return { status, receipt: await this.charge(productId, accountId) };
        if (status === 'already_owned') await this.charge(productId);
        if (status === 'awaiting_approval')
            await this.update((ledger) => (ledger.pending[productId] = accountId));
        return { status };
    }

    async restore(): Promise<Receipt[]> {
        this.requireConnection();
        return (await this.read()).receipts;
    }

    async finish({ product_id }: Receipt): Promise<void> {
        this.requireConnection();
        await this.update((ledger) => {
            ledger.unfinished = ledger.unfinished.filter((id) => id !== product_id);
        });
    }

    async unfinished(): Promise<string[]> {
        return (await this.read()).unfinished;
    }

    async approveAll(): Promise<void> {
        for (const payment of Object.entries((await this.read()).pending))
            await this.charge(...payment);
    }

    /** Takes the money without the app hearing of it, as another phone would. */
    async charge(productId: string, accountId?: string): Promise<Receipt> {
        const receipt = await this.vendor.sign(productId, accountId);
        await this.update((ledger) => {
            ledger.receipts.push(receipt);
            ledger.unfinished.push(productId);
            delete ledger.pending[productId];
        });
        return receipt;
    }

    /** As if another person had signed in to the vendor. */
    forgetAll(): Promise<void> {
        return this.vendor.ledger.removeItem(LEDGER_KEY);
    }

    private requireConnection(): void {
        if (!this.vendor.isReachable()) throw new Error('The store is unreachable');
    }

    private async read(): Promise<Ledger> {
        const kept = await this.vendor.ledger.getItem(LEDGER_KEY);
        return { receipts: [], pending: {}, unfinished: [], ...JSON.parse(kept ?? '{}') };
    }

    private async update(change: (ledger: Ledger) => void): Promise<void> {
        const ledger = await this.read();
        change(ledger);
        await this.vendor.ledger.setItem(LEDGER_KEY, JSON.stringify(ledger));
    }
}
