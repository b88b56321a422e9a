import { type MapProduct, PackageError, type Price } from '@hachure/core';
import { PLACE_READERS, type PlaceFormat } from '../place/sources/imports';
import type { BackOffice } from './backOffice';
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

async function holdingOf(office: BackOffice, email: string, id: string) {
    return {
        user_id: await office.userIdOf(email),
        product_id: (await office.catalogue.find(id)).id,
    };
}

export async function* publish(office: BackOffice, paths: string[], { price }: { price?: Price }) {
    for (const path of paths) {
        yield office.publisher.publish(path, price).then(describe, (error: Error) => {
            const detail =
                error instanceof PackageError && error.detail ? ` (${error.detail})` : '';
            throw new Error(`${path} was not published. ${error.message}${detail}`);
        });
    }
}

export async function* setPrice(office: BackOffice, id: string, price: Price) {
    yield describe(await office.catalogue.setPrice(id, price));
}

export async function* withdraw(office: BackOffice, id: string) {
    yield describe(await office.catalogue.setForSale(id, false));
}

export async function* offer(office: BackOffice, id: string) {
    yield describe(await office.catalogue.setForSale(id, true));
}

export async function* list(office: BackOffice, email?: string) {
    const owned = email
        ? await office.entitlements.list({ user_id: await office.userIdOf(email) })
        : null;
    const products = owned?.map(({ product }) => product) ?? (await office.catalogue.list());
    yield products.map(describe).join('\n') || 'No maps.';
}

export async function* grant(office: BackOffice, email: string, id: string) {
    await office.ledger.give(await holdingOf(office, email, id));
    yield `${email} owns ${id}.`;
}

export async function* revoke(office: BackOffice, email: string, id: string) {
    const wasOwned = await office.ledger.takeAway(await holdingOf(office, email, id));
    yield wasOwned ? `${email} no longer owns ${id}.` : `${email} did not own ${id}.`;
}

export async function* importPlaces(office: BackOffice, format: PlaceFormat, paths: string[]) {
    const count = await office.gazetteer.load(PLACE_READERS[format](paths));
    if (count === 0) throw new Error(`There are no places in ${paths.join(', ')}.`);
    yield `Imported ${count.toLocaleString('en-GB')} names and postcodes.`;
}
