import { type MapProduct, PackageError, type Price } from '@hachure/core';
import { PLACE_READERS, type PlaceFormat } from '../place/sources/imports';
import type { OperatorContext } from './context';
import { formatPrice } from './price';

// Each task yields the lines that it has to say, as it goes.

function describe({ id, version, size_bytes, price, for_sale, name }: MapProduct): string {
    return [
        id.padEnd(16),
        `edition ${version}`.padEnd(10),
        `${(size_bytes / 1e6).toFixed(1)} MB`.padStart(9),
        formatPrice(price).padStart(6),
        for_sale ? 'on sale  ' : 'withdrawn',
        name,
    ].join('  ');
}

async function entitlementKeyOf(operator: OperatorContext, email: string, id: string) {
    return {
        user_id: await operator.userIdOf(email),
        product_id: (await operator.catalogue.find(id)).id,
    };
}

export async function* publish(
    operator: OperatorContext,
    paths: string[],
    { price }: { price?: Price },
) {
    for (const path of paths) {
        yield operator.publisher.publish(path, price).then(describe, (error: Error) => {
            const detail =
                error instanceof PackageError && error.detail ? ` (${error.detail})` : '';
            throw new Error(`${path} was not published. ${error.message}${detail}`);
        });
    }
}

export async function* setPrice(operator: OperatorContext, id: string, price: Price) {
    yield describe(await operator.catalogue.setPrice(id, price));
}

export async function* withdraw(operator: OperatorContext, id: string) {
    yield describe(await operator.catalogue.setForSale(id, false));
}

export async function* offer(operator: OperatorContext, id: string) {
    yield describe(await operator.catalogue.setForSale(id, true));
}

export async function* list(operator: OperatorContext, email?: string) {
    const owned = email
        ? await operator.entitlements.list({ user_id: await operator.userIdOf(email) })
        : null;
    const products = owned?.map(({ product }) => product) ?? (await operator.catalogue.list());
    yield products.map(describe).join('\n') || 'No maps.';
}

export async function* grant(operator: OperatorContext, email: string, id: string) {
    await operator.ledger.grant(await entitlementKeyOf(operator, email, id));
    yield `${email} owns ${id}.`;
}

export async function* revoke(operator: OperatorContext, email: string, id: string) {
    const wasOwned = await operator.ledger.revoke(await entitlementKeyOf(operator, email, id));
    yield wasOwned ? `${email} no longer owns ${id}.` : `${email} did not own ${id}.`;
}

export async function* importPlaces(
    operator: OperatorContext,
    format: PlaceFormat,
    paths: string[],
) {
    const count = await operator.gazetteer.load(PLACE_READERS[format](paths));
    if (count === 0) throw new Error(`There are no places in ${paths.join(', ')}.`);
    yield `Imported ${count.toLocaleString('en-GB')} names and postcodes.`;
}
