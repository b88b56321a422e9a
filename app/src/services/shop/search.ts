import {
    bboxesMeet,
    centreOf,
    classifyQuery,
    type Collection,
    cornersOf,
    type MapProduct,
    matchOf,
    NameIndex,
    type NameMatch,
    outlineContains,
    type FoundPlace,
    type Position,
    positionBetween,
    type Product,
    queryKeys,
    type Sheet,
} from '@hachure/core';
import { covers } from '../maps/covers';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { collectionsWith, holds } from './collections';

const SHEETS_AN_INDEX = 100;
/** Fewer letters than this of a collection's name would bring in whole countries by chance. */
const AREA_FROM_CHARS = 4;

const indexes = new WeakMap<Sheet[], NameIndex[]>();

function indexFrom(sheets: Sheet[], start: number): NameIndex {
    if (!indexes.has(sheets)) indexes.set(sheets, []);
    return (indexes.get(sheets)![start / SHEETS_AN_INDEX] ??= new NameIndex(
        sheets
            .slice(start, start + SHEETS_AN_INDEX)
            .map(({ name, code, landmarks }) => [name, code, ...landmarks]),
    ));
}

/** Does in slices, ahead of time, what would otherwise hold up the first letter typed. */
export async function prepareSearch(sheets: Sheet[]): Promise<void> {
    for (let start = 0; start < sheets.length; start += SHEETS_AN_INDEX) {
        await yieldToUi();
        indexFrom(sheets, start);
    }
}

function sheetsNamed(key: string, match: NameMatch, sheets: Sheet[]): Sheet[] {
    const found: Sheet[] = [];
    for (let start = 0; start < sheets.length; start += SHEETS_AN_INDEX) {
        for (const row of indexFrom(sheets, start).rowsMatching(key, match))
            found.push(sheets[start + row]!);
    }
    return found;
}

/** Its own sheets, and those of other scales on the same ground. */
function sheetsOver(collection: Collection, sheets: Sheet[]): Sheet[] {
    const { bbox, outlines } = collection;
    const overlaps = (sheet: Sheet) =>
        cornersOf(sheet.outline).some((corner) => {
            const probe = positionBetween(centreOf(sheet.bbox), corner, 0.5);
            return outlines.some((outline) => outlineContains(outline, probe));
        });
    return sheets.filter(
        (sheet) => holds(collection, sheet) || (bboxesMeet(sheet.bbox, bbox) && overlaps(sheet)),
    );
}

/** Where a search points: a reference, and those of the places found whose names match it best. */
export function placesMeant(
    text: string,
    bestFirst: FoundPlace[],
): (Position & { name: string })[] {
    const query = classifyQuery(text);
    const best = bestFirst.filter(
        ({ match }) => match !== 'guess' && match === bestFirst[0]!.match,
    );
    return 'at' in query ? [{ ...query.at, name: 'that reference' }, ...best] : best;
}

/**
 * The collections of that name, and the sheets that have the name, lie in such a collection, or
 * cover one of the places that the text was found to mean.
 */
export function searchShop(
    text: string,
    places: Position[],
    sheets: MapProduct[],
    collections: Collection[],
): Set<Sheet | Collection> {
    const found = new Set<Sheet | Collection>();
    const add = (some: Sheet[]) => some.forEach((sheet) => found.add(sheet));
    for (const key of queryKeys(text)) {
        add(sheetsNamed(key, 'words', sheets));
        if (found.size === 0) add(sheetsNamed(key, 'start', sheets));
        for (const collection of collections) {
            const match = matchOf(key, [collection.name]);
            if (match) found.add(collection);
            if (match && key.length >= AREA_FROM_CHARS) add(sheetsOver(collection, sheets));
        }
        if (found.size > 0) break;
    }
    for (const place of places) add(sheets.filter((sheet) => covers(sheet, place)));
    return found;
}

/** Collections found by name, then the sheets, then the other collections that hold those. */
export function listResults(
    found: Set<unknown>,
    sheets: MapProduct[],
    collections: Collection[],
): Product[] {
    const foundSheets = sheets.filter((sheet) => found.has(sheet));
    const named = collectionsWith(
        sheets,
        collections.filter((collection) => found.has(collection)),
    );
    return [...new Set([...named, ...foundSheets, ...collectionsWith(foundSheets, collections)])];
}
