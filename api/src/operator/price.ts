import type { Price } from '@hachure/core';
import { InvalidArgumentError } from 'commander';

const CURRENCY = /£|€|GBP|EUR/i;
const AMOUNT = /^\d{1,4}([.,]\d\d?)?$/;

/** Reads "£1.99", "2,49 €" or "1.99GBP". */
export function parsePrice(text: string): Price {
    const [sign] = CURRENCY.exec(text) ?? [];
    const amount = text.replace(CURRENCY, '').trim();
    const amount_minor = Math.round(Number(amount.replace(',', '.')) * 100);
    if (!sign || !AMOUNT.test(amount) || amount_minor === 0) {
        throw new InvalidArgumentError('Give a price above nothing, such as £1.99 or 2.49EUR.');
    }
    return { amount_minor, currency: /£|GBP/i.test(sign) ? 'GBP' : 'EUR' };
}

export function formatPrice({ amount_minor, currency }: Price): string {
    return (amount_minor / 100).toLocaleString('en-GB', { style: 'currency', currency });
}
