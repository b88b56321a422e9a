import type { Collection, MapProduct, Product } from '@hachure/core';
import type { LocalPrice } from '../../ports/Billing';
import { pricesLoaded } from '../../reducer/shop.reducer';
import type { Context } from '../Context';
import { formatPrice } from '../format/quantities';

const IDS_A_REQUEST = 100;

export type LocalPrices = Record<string, LocalPrice>;

/** Asks the vendor for the prices of what is on screen. The catalogue is too large to ask for all. */
export class Prices {
    private readonly askedIds = new Set<string>();
    private readonly queuedIds: string[] = [];
    private isFetching = false;

    constructor(private readonly context: Context) {}

    request(products: Product[]): void {
        for (const { id, for_sale } of products) {
            if (!for_sale || this.askedIds.has(id)) continue;
            this.askedIds.add(id);
            this.queuedIds.push(id);
        }
        if (!this.isFetching) void this.fetchQueued();
    }

    private async fetchQueued(): Promise<void> {
        const { device, store } = this.context;
        this.isFetching = true;
        while (this.queuedIds.length > 0) {
            const ids = this.queuedIds.splice(0, IDS_A_REQUEST);
            await device.billing.prices(ids).then(
                (prices) => store.dispatch(pricesLoaded(prices)),
                // List prices are shown meanwhile, and the next request asks again.
                () => ids.forEach((id) => this.askedIds.delete(id)),
            );
        }
        this.isFetching = false;
    }
}

/** The vendor's price where it is known, and otherwise the list price. */
export function priceOf({ id, price }: Product, local: LocalPrices): LocalPrice {
    return (
        local[id] ?? {
            amount: price.amount_minor / 100,
            currency: price.currency,
            text: formatPrice(price),
        }
    );
}

function money(amount: number, currency: string): LocalPrice {
    return {
        amount,
        currency,
        text: amount.toLocaleString('en-GB', { style: 'currency', currency }),
    };
}

/** Null for no products, or while their prices are in more than one currency. */
export function totalPriceOf(products: Product[], local: LocalPrices): LocalPrice | null {
    const [first, ...others] = products.map((product) => priceOf(product, local));
    if (!first || others.some(({ currency }) => currency !== first.currency)) return null;
    if (others.length === 0) return first;
    return money(
        others.reduce((sum, { amount }) => sum + amount, first.amount),
        first.currency,
    );
}

/**
 * What a collection saves on buying some of its sheets one by one: below nothing, if it costs more.
 * Null if they cannot be compared.
 */
export function savingOf(
    collection: Collection,
    sheets: MapProduct[],
    local: LocalPrices,
): LocalPrice | null {
    const singly = totalPriceOf(
        sheets.filter(({ for_sale }) => for_sale),
        local,
    );
    const { amount, currency } = priceOf(collection, local);
    if (singly?.currency !== currency) return null;
    return money(Number((singly.amount - amount).toFixed(2)), currency);
}
