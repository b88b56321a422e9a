import { PackageError, type Price } from '@hachure/core';
import { writeFile } from 'node:fs/promises';
import { AlreadyPublished } from '../map/publisher.service';
import { PLACE_READERS, type PlaceFormat } from '../place/sources/imports';
import { describeOwned } from './accountTasks';
import type { OperatorContext } from './context';
import { collectionsSelling, describeProducts } from './describe';
import { productsCsv } from './productsCsv';

// Each task yields its lines of output as it goes.

export async function* publish(
    operator: OperatorContext,
    paths: string[],
    { price, collectionsOnly }: { price?: Price; collectionsOnly?: boolean },
) {
    for (const path of paths) {
        const sheet = await operator.publisher
            .publish(path, price, { collectionsOnly })
            .catch((error: Error) => {
                // So that an interrupted batch can be run again.
                if (error instanceof AlreadyPublished && paths.length > 1) return null;
                const detail =
                    error instanceof PackageError && error.detail ? ` (${error.detail})` : '';
                throw new Error(`${path} was not published. ${error.message}${detail}`);
            });
        yield* sheet
            ? await describeProducts(operator, [sheet])
            : [`${path} was already published, and is unchanged.`];
    }
}

export async function* setPrice(operator: OperatorContext, id: string, price: Price) {
    yield* await describeProducts(operator, [await operator.catalogue.setPrice(id, price)]);
}

export async function* withdraw(operator: OperatorContext, ids: string[]) {
    const { catalogue } = operator;
    for (const id of ids) {
        const product = await catalogue.setForSale(id, false);
        yield* await describeProducts(operator, [product]);
        for (const collection of collectionsSelling(product, await catalogue.listCollections()))
            yield `It is still sold within ${collection.id}, until that is withdrawn too.`;
    }
}

export async function* offer(operator: OperatorContext, ids: string[]) {
    for (const id of ids)
        yield* await describeProducts(operator, [await operator.catalogue.setForSale(id, true)]);
}

export async function* list(operator: OperatorContext, email?: string) {
    const { catalogue } = operator;
    const lines = email
        ? await describeOwned(operator, email)
        : await describeProducts(operator, [
              ...(await catalogue.listCollections()),
              ...(await catalogue.list()),
          ]);
    yield lines.join('\n') || 'No maps.';
}

export async function* exportProducts({ catalogue }: OperatorContext, path: string) {
    const [collections, sheets] = [await catalogue.listCollections(), await catalogue.list()];
    await writeFile(path, productsCsv(collections, sheets));
    yield `Wrote ${collections.length + sheets.length} products to ${path}.`;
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
