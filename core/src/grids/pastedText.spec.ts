import { classifyQuery, distanceM, parseReference } from '..';

const SCAFELL_PIKE = { lat: 54.4542, lon: -3.2116 };
const NY_215_072 = { lat: 54.45456, lon: -3.21153 };
const MONT_BLANC = { lat: 45.8326, lon: 6.8652 };
const WASDALE = { lat: 54.46, lon: -3.26 };

const readsAs = (expected) => (text) => {
    expect(distanceM(parseReference(text), expected)).toBeLessThan(2);
    expect(classifyQuery(text).kind).toBe('reference');
};

it.each([
    'Meet here https://maps.google.com/?q=54.4542,-3.2116',
    'https://maps.google.com/?q=loc:54.4542,-3.2116',
    'www.google.com/maps/@54.4542,-3.2116,15z',
    'https://www.google.com/maps/dir/?api=1&destination=54.4542,-3.2116',
    'https://osmand.net/map?pin=54.4542,-3.2116#15/54.4/-3.3',
    'https://www.google.com/maps/dir/54.1,-3.1/54.4542,-3.2116/@54.3,-3.15,11z',
    'Lat: 54.4542 Lon: -3.2116 Alt: 978 m',
    '54.4542, -3.2116 Miles Platting',
    '54.45420, -3.21160\n1.2 mi south of Lingmell',
    '54.45420, -3.21160\n440 yd south of Lingmell',
    '54.4542, -3.2116, 978m',
    '54-27.252N 003-12.696W',
    '54°27′15″N 3°12′42″W / 54.4542°N 3.2116°W',
    'It’s at 54.4542, -3.2116. Buses leave at 10.30, 11.45 or so 🥾',
])('finds Scafell Pike in %j', readsAs(SCAFELL_PIKE));

it.each([
    'Start: NY 215 072',
    'NY 215 072 (summit)',
    'NY 215 072 West Wall',
    'Scafell Pike - NY215072 - 978 m',
    'Start NY 215 072 3.5 miles',
    'NY 215 072 Mile End',
    'NY 215 072 978 metres',
    'NY 215 072 0.25 mi south',
    'go to ny 215 072 10am!',
])('finds the square in %j', readsAs(NY_215_072));

it.each([
    'https://www.geoportail.gouv.fr/carte?c=6.8652,45.8326&z=15',
    'Départ : N 45.832600° / E 6.865200°',
    'Coordonnées GPS : 45.8326, 6.8652',
    'Le refuge est 45.8326, 6.8652',
    'Sommet à 45,8326 6,8652',
])('finds Mont Blanc in %j', readsAs(MONT_BLANC));

it.each([
    ['From NY 215 072 to NY 342 151', ['NY 215 072', 'NY 342 151']],
    ['54.4542, -3.2116 / 45.8326, 6.8652', ['54.4542, -3.2116', '45.8326, 6.8652']],
    ['geo:45.83,6.86 or 31U DQ 52482 11717', ['45.83, 6.86', '31U DQ 52482 11717']],
])('does not choose between the positions in %j', (text, written) => {
    expect(parseReference(text)).toBeNull();
    expect(classifyQuery(text)).toMatchObject({
        kind: 'ambiguous',
        references: written.map((each) => ({ text: each })),
    });
});

it.each([
    ['71110 13030', { kind: 'lettersAssumed', text: 'NX 71110 13030' }],
    ['215072', { kind: 'lettersAssumed', text: 'NY 215072' }],
    ['272 978', { kind: 'lettersAssumed', text: 'SD 272 978' }],
    ['ny 215 072', { kind: 'reference', text: 'NY 215 072', grid: 'osgb' }],
    ['https://maps.app.goo.gl/AAAAbbbbCCCC', { kind: 'linkWithoutPosition' }],
    ['geo:0,0?q=Fort+William', { kind: 'words', text: 'Fort William' }],
    ['J 3579 2769', { kind: 'irishGrid' }],
    ['Keswick CA12 5JR', { kind: 'words' }],
    ['CA12 5JR, UK', { kind: 'words' }],
    ['Greenwich SE10 9NF', { kind: 'words' }],
    ['Call 07700 900123', { kind: 'words' }],
    ['St.Bees/Whitehaven', { kind: 'words' }],
    ['google.com/maps/dir/Kendal/Keswick/@54.3,-3.15,11z', { kind: 'linkWithoutPosition' }],
    ['Chamonix 74400', { kind: 'words' }],
])('takes %j, with the map in Wasdale, as %j', (text, query) => {
    expect(classifyQuery(text, WASDALE)).toMatchObject(query);
});

it('assumes no letters with the map in France', () => {
    expect(classifyQuery('215072', MONT_BLANC)).toEqual({ kind: 'malformed' });
});
