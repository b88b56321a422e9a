import fc from 'fast-check';
import { matchOf, NAME_MATCHES, NameIndex, queryKeys, saysWhere, searchKey } from '..';

it.each([
    ['Cairngorm', 'Cairn Gorm', 'whole'],
    ['Penyghent', 'Pen-y-ghent', 'whole'],
    ['wast water', 'Wastwater', 'whole'],
    ['St. Etienne', 'Saint-Étienne', 'whole'],
    ['robin hoods bay', 'Robin Hood’s Bay', 'whole'],
    ['high st', 'High St.', 'whole'],
    ['mont blanc', 'Mont Blanc du Tacul', 'firstWords'],
    ['penyf', 'Pen y Fan', 'start'],
    ['blanc tac', 'Mont Blanc du Tacul', 'words'],
    ['tacul blanc', 'Mont Blanc du Tacul', undefined],
    ['Wasdale Head', 'Garsdale Head', undefined],
    ['0', 'Scafell', undefined],
    ['', 'Scafell', undefined],
])('matches "%s" to %s: %s', (typed, name, match) => {
    expect(matchOf(searchKey(typed), [name])).toBe(match);
});

it.each([
    ['Mt Blanc', ['mt blanc', 'mont blanc', 'mount blanc']],
    ['Keswick CA12 5JR', ['keswick ca12 5jr', 'keswick']],
    ['F-74400 Chamonix France', ['f 74400 chamonix france', 'chamonix']],
    ['Keswick, Lake District', ['keswick lake district', 'keswick']],
    ['🥾', []],
])('looks "%s" up as %j', (typed, keys) => expect(queryKeys(typed)).toEqual(keys));

it('knows a name that says where it is', () => {
    const qualified = ['Newport, Isle of Wight', 'Newport Wales', 'Newport PO30 1AA'];
    expect([...qualified, 'Newport', 'Newport, ', 'PO30 1AA'].filter(saysWhere)).toEqual(qualified);
});

it('finds in a list just the rows that match alone', () => {
    const text = fc.string({ unit: fc.constantFrom('a', 'b', 'é', '1', ' ', '-', '\n', '\t') });
    const rows = fc.array(fc.array(text, { maxLength: 2 }));
    const agrees = (namesByRow, typed, match) => {
        const rowsIn = (list) => new NameIndex(list).rowsMatching(searchKey(typed), match);
        expect(rowsIn(namesByRow)).toEqual(
            [...namesByRow.keys()].filter((row) => rowsIn([namesByRow[row]]).length > 0),
        );
    };
    fc.assert(fc.property(rows, text, fc.constantFrom(...NAME_MATCHES), agrees), {
        seed: 1,
        numRuns: 1000,
    });
});
