import {
    type Collection,
    isCollection,
    type MapProduct,
    type Product,
    type Stretch,
} from '@hachure/core';
import { covers } from '../maps/covers';
import { sheetsNear } from '../routes/coverage';
import { ownedThenFinest } from './browse';
import { cheapestCover } from './cheapestCover';
import { collectionsWith } from './collections';
import { type LocalPrices, priceOf, totalPriceOf } from './Prices';

/** A long route's box holds far more sheets than its line crosses, so it is searched in pieces. */
const STRETCHES_A_PIECE = 50;

/** All of a route that lies on just these sheets. */
interface RoutePart {
    sheets: MapProduct[];
    lengthM: number;
}

interface Market {
    collections: Collection[];
    owned: Record<string, unknown>;
    /** Paid for or awaiting approval, so they cost nothing more. */
    openIds: string[];
}

/** A product, and those of its sheets that the route needs. */
export interface PlanRow<Item = Product> extends RoutePart {
    product: Item;
}

/** In walking order. */
export function sheetsAlong(gaps: Stretch[], sheets: MapProduct[]): RoutePart[] {
    const near = sheetsNear(gaps, sheets);
    const parts = new Map<string, RoutePart>();
    for (let start = 0; start < gaps.length; start += STRETCHES_A_PIECE) {
        const piece = gaps.slice(start, start + STRETCHES_A_PIECE);
        const nearer = sheetsNear(piece, near);
        for (const gap of piece) {
            const covering = nearer.filter((sheet) => covers(sheet, gap));
            const key = covering.map(({ id }) => id).join();
            parts.set(key, {
                sheets: covering,
                lengthM: (parts.get(key)?.lengthM ?? 0) + gap.lengthM,
            });
        }
    }
    return [...parts.values()];
}

export function mostDetailed(parts: RoutePart[]): RoutePart[] {
    return parts.map(({ sheets, lengthM }) => ({
        sheets: sheets.filter(({ scale }) => sheets.every((other) => scale <= other.scale)),
        lengthM,
    }));
}

/** For each part that is on sale and not yet owned, the products that would each cover it. */
export function choicesFor(parts: RoutePart[], { collections, owned }: Market): Product[][] {
    return parts
        .filter(({ sheets }) => !sheets.some(({ id }) => id in owned))
        .map(({ sheets }) => [
            ...sheets.filter(({ for_sale }) => for_sale),
            ...collectionsWith(sheets, collections),
        ])
        .filter((products) => products.length > 0);
}

/** The cheapest products to buy, the owned sheets to use, and the length that neither covers. */
export function planPurchases(parts: RoutePart[], market: Market, local: LocalPrices) {
    const choices = choicesFor(parts, market);
    // List prices stand in for all until the vendor has given every price, in its own currency.
    const prices = totalPriceOf(choices.flat(), local) ? local : {};
    // At the same price, a collection gives more than a sheet, and a fine sheet more than a coarse.
    const tieBreak = (product: Product) => (isCollection(product) ? 0 : product.scale / 1e10);
    const bought = cheapestCover(choices, (product) =>
        market.openIds.includes(product.id)
            ? 0
            : priceOf(product, prices).amount + tieBreak(product),
    );
    const productGiving = (sheet: MapProduct): Product | undefined =>
        sheet.id in market.owned || bought.includes(sheet)
            ? sheet
            : collectionsWith([sheet], bought.filter(isCollection))[0];

    const rows = new Map<Product, PlanRow>();
    let unsoldM = 0;
    for (const { sheets, lengthM } of parts) {
        const [sheet] = sheets.filter(productGiving).sort(ownedThenFinest(market.owned));
        if (!sheet) {
            unsoldM += lengthM;
            continue;
        }
        const product = productGiving(sheet)!;
        const row = rows.get(product) ?? { product, sheets: [], lengthM: 0 };
        if (!row.sheets.includes(sheet)) row.sheets.push(sheet);
        rows.set(product, { ...row, lengthM: row.lengthM + lengthM });
    }
    const isOwned = (row: PlanRow): row is PlanRow<MapProduct> => row.product.id in market.owned;
    const all = [...rows.values()];
    return { toBuy: all.filter((row) => !isOwned(row)), owned: all.filter(isOwned), unsoldM };
}
