import { parseReference } from '@hachure/core';
import { aCollection, gridSheet } from '../../../../test/support/products';
import { listResults, placesMeant, searchShop } from './search';

const ny10 = gridSheet('NY10', { name: 'Wasdale' });
const ny20 = gridSheet('NY20', { landmarks: ['Long Top (Crinkle Crags)'] });
const ny21 = gridSheet('NY21');
const coarse = gridSheet('NY10', { scale: 50000 });
const sheets = [ny10, ny20, ny21, coarse, gridSheet('NY30'), gridSheet('SH65')];
const lakes = aCollection('Lake District', [ny10, ny20, ny21], 499);

const place = (reference: string, match: string) => ({
    name: 'A place',
    ...parseReference(reference),
    match,
});

test.each([
    ['NY21', [], [ny21, coarse, lakes]],
    ['NY2107', [], [ny20, coarse, lakes]],
    ['ny 2154 0721', [], [ny20, coarse, lakes]],
    ['Wasdale Head', [place('NY1808', 'whole'), place('SH6050', 'words')], [ny10, coarse, lakes]],
    ['Langdale Pikes', [place('NY2707', 'whole')], [ny20, coarse, lakes]],
    ['Lake District', [], [lakes, ny10, ny20, ny21, coarse]],
    ['crinkle', [], [ny20, lakes]],
    ['Wasdle', [place('SH6050', 'guess')], []],
])('"%s" finds what covers it', (text, places, expected) => {
    const found = searchShop(text, placesMeant(text, places), sheets, [lakes]);
    expect(listResults(found, sheets, [lakes]).map(({ id }) => id)).toEqual(
        expected.map(({ id }) => id),
    );
});
