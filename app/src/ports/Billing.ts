import type { Receipt } from '@hachure/core';

export type PurchaseResult =
    | { status: 'paid'; receipt: Receipt }
    | { status: 'cancelled' | 'declined' | 'awaiting_approval' | 'already_owned' | 'unavailable' };

/** What this user would be charged. */
export interface LocalPrice {
    /** In whole units, such as 1.99. */
    amount: number;
    /** ISO 4217. */
    currency: string;
    /** As the vendor writes it. */
    text: string;
}

/** The billing of a vendor: the App Store or Google Play. */
export interface Billing {
    /** False in a build that has no vendor. */
    connected: boolean;
    /** By product id. Those that the vendor does not know are left out. */
    prices(productIds: string[]): Promise<Record<string, LocalPrice>>;
    /** The vendor puts `accountId` in the receipt, so that no other account can claim it. */
    purchase(productId: string, accountId: string): Promise<PurchaseResult>;
    /** All that this vendor's account has paid for. It must not prompt, since it also runs unasked. */
    restore(): Promise<Receipt[]>;
    /** Ends a transaction that the server has recorded. Harmless to repeat. */
    finish(receipt: Receipt): Promise<void>;
}
