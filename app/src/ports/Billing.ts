import type { Receipt } from '@hachure/core';

export type PurchaseResult =
    | { status: 'paid'; receipt: Receipt }
    | { status: 'cancelled' | 'declined' | 'awaiting_approval' | 'already_owned' | 'unavailable' };

/** The app store's billing. */
export interface Billing {
    /** False in a build that has no store. */
    connected: boolean;
    purchase(productId: string): Promise<PurchaseResult>;
    /** All that this store account has paid for. It must not prompt, since it also runs unasked. */
    restore(): Promise<Receipt[]>;
}
