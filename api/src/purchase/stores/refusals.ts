import { Refusal } from '../../http/Refusal';

const REASONS = {
    forged: 'The store did not issue this receipt.',
    wrong_app: 'This receipt is for another app.',
    wrong_product: 'This receipt is for another product.',
    test_purchase: 'This receipt is from a test purchase.',
};

/** Final: the app drops the receipt. */
export function refuseReceipt(reason: keyof typeof REASONS): Refusal {
    return new Refusal('receipt_refused', REASONS[reason]);
}

/** Not final: the app keeps the receipt and tries again. */
export function storeUnavailable(store: string): Refusal {
    return new Refusal(
        'store_unavailable',
        `${store} purchases cannot be checked just now. Your purchase is safe: try again later.`,
    );
}
