import fc from 'fast-check';
import { aCollection, gridSheet } from '../../../../test/support/products';
import { uncovered } from '../routes/coverage';
import { cheapestCover } from './cheapestCover';
import { savingOf, totalPriceOf } from './Prices';
import { mostDetailed, planPurchases, sheetsAlong } from './routePlan';
import { parseReference } from '@hachure/core';

const fine = ['NY10', 'NY20', 'NY21', 'NY11'].map((code) => gridSheet(code));
const [ny10, ny20, ny21, ny11] = fine;
const coarse = gridSheet('NY10', { scale: 50000, price: { amount_minor: 299, currency: 'GBP' } });
const lakes = aCollection('Lake District', fine, 499);
const francs = (amount: number) => ({ amount, currency: 'CHF', text: `Fr. ${amount}` });

function plan(
    squares: string,
    { sheets = fine, owned = [], openIds = [], prices = {}, refine = (parts) => parts } = {},
) {
    const parts = refine(
        sheetsAlong(uncovered(squares.split(' ').map(parseReference), []), sheets),
    );
    const market = {
        collections: [lakes],
        openIds,
        owned: Object.fromEntries(owned.map((sheet) => [sheet.id, sheet])),
    };
    const result = planPurchases(parts, market, prices);
    return { ...result, products: result.toBuy.map(({ product }) => product) };
}

describe('the maps for a route', () => {
    test('are single sheets, until a collection costs less, and then only its sheets on the route download', () => {
        expect(plan('NY10 NY20').products).toEqual([ny10, ny20]);
        expect(plan('NY10 NY20 NY21').toBuy).toEqual([
            { product: lakes, sheets: [ny10, ny20, ny21], lengthM: expect.closeTo(20_000, -3) },
        ]);
    });

    test('leave out what is owned, and count what nothing covers', () => {
        const { products, owned, unsoldM } = plan('NY10 NY20 NY21 NY31', { owned: [ny20] });
        expect([products, owned[0].product]).toEqual([[ny10, ny21], ny20]);
        expect(unsoldM).toBeCloseTo(5000, -2.5);
    });

    test('come from a collection that is already paid for or awaiting approval', () => {
        expect(plan('NY10 NY20', { openIds: [lakes.id] }).products).toEqual([lakes]);
    });

    test('may be at the coarser scale, unless detail is asked for', () => {
        const sheets = [...fine, coarse];
        expect(plan('NY10 NY20', { sheets }).products).toEqual([coarse]);
        expect(plan('NY10 NY20', { sheets, refine: mostDetailed }).products).toEqual([ny10, ny20]);
    });

    test('take a collection for a sheet that is not sold by itself', () => {
        expect(
            plan('NY10 NY11', { sheets: [ny10, { ...ny11, for_sale: false }] }).products,
        ).toEqual([lakes]);
    });

    test("go by the vendor's prices once it has given them all", () => {
        const some = { [lakes.id]: francs(3) };
        const all = { ...some, [ny10.id]: francs(2), [ny20.id]: francs(2) };
        expect(plan('NY10 NY20', { prices: some }).products).toEqual([ny10, ny20]);
        expect(plan('NY10 NY20', { prices: all }).products).toEqual([lakes]);
    });
});

test('totals and savings are in one currency, or are not given', () => {
    expect(totalPriceOf([ny10, ny20], {}).text).toBe('£3.98');
    expect(savingOf(lakes, fine, {}).text).toBe('£2.97');
    expect(savingOf(lakes, [ny10], {}).amount).toBe(-3);
    expect(savingOf(lakes, fine, { [lakes.id]: francs(5) })).toBeNull();
    expect(totalPriceOf([ny10], { [ny10.id]: francs(2) }).text).toBe('Fr. 2');
});

test('no other choice of products covers a route for less', () => {
    const indexes = [...Array(8).keys()];
    const costs = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 8, maxLength: 8 });
    const needs = fc.array(fc.subarray(indexes, { minLength: 1, maxLength: 3 }), { maxLength: 12 });
    const isCheapest = (costOf: number[], wanted: number[][]) => {
        const items = indexes.map((index) => ({ id: String(index), index }));
        const totalOf = (chosen: number[]) =>
            wanted.every((need) => need.some((index) => chosen.includes(index)))
                ? chosen.reduce((sum, index) => sum + costOf[index], 0)
                : Infinity;
        const everyChoice = [...Array(256).keys()].map((bits) =>
            indexes.filter((index) => (bits >> index) & 1),
        );
        const found = cheapestCover(
            wanted.map((need) => need.map((index) => items[index])),
            ({ index }) => costOf[index],
        );
        expect(totalOf(found.map(({ index }) => index))).toBe(
            Math.min(...everyChoice.map(totalOf)),
        );
    };
    fc.assert(fc.property(costs, needs, isCheapest), { seed: 1, numRuns: 300 });
});
