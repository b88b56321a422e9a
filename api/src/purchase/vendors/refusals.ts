import { ApiException } from '../../http/ApiException';

const REASONS = {
    forged: 'The store did not issue this receipt.',
    wrong_app: 'This receipt is for another app.',
    wrong_product: 'This receipt is for another product.',
    test_purchase: 'This is a test purchase, and the account is not listed as a tester.',
};

/** Final: the app drops the receipt. */
export function refuseReceipt(reason: keyof typeof REASONS): ApiException {
    return new ApiException('receipt_refused', REASONS[reason]);
}

/** Not final: the app keeps the receipt and tries again. */
export function vendorUnavailable(vendorName: string): ApiException {
    return new ApiException(
        'store_unavailable',
        `${vendorName} purchases cannot be checked just now. Your purchase is safe: try again later.`,
    );
}
