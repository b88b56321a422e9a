import fc from 'fast-check';
import { classifyQuery, parseReference, toLatLon, toNationalGrid, toUtm } from '..';

describe('National Grid references', () => {
    it.each([
        'sd 37142 07478',
        'SD3714207478',
        ' Sd37142\u00a007478\n',
        'SD 37142, 07478',
        'SD 37142/07478',
        'SD-37142-07478',
        'S D 371 42 074 78',
        'Grid ref: SD 37142 07478.',
        '(GR SD 37142 07478)',
        '“SD 37142 07478”',
        '\u202aSD 37142 07478\u202c',
        '337142 407478',
        '337142,407478',
        '337142407478',
        '337142.4, 407478.9',
        '337142mE 407478mN',
        'Easting: 337142 Northing: 407478',
        'X=337142; Y=407478',
    ])('reads %j', (text) =>
        expect(toNationalGrid(parseReference(text), 10)).toBe('SD 37142 07478'),
    );

    it.each([
        ['NY20', 'NY 25000 05000'],
        ['ny2106', 'NY 21500 06500'],
        ['NY 216 067', 'NY 21650 06750'],
        ['NY 2164 0674', 'NY 21645 06745'],
    ])('takes %s as the centre of its square', (text, centre) => {
        expect(toNationalGrid(parseReference(text), 10)).toBe(centre);
    });
});

describe('UTM references', () => {
    it.each([
        '31u 452482 5411717',
        '31 U 452482, 5411717',
        '31U4524825411717',
        '31U 0452482 5411717',
        'UTM zone 31N 452482mE 5411717mN',
        '31 U 452482.53 m E 5411717.18 m N',
        '31U E 452482 N 5411717',
        '31U DQ 52482 11717',
        '31udq5248211717',
    ])('reads %j', (text) => expect(toUtm(parseReference(text))).toBe('31U 452482 5411717'));

    it('takes S as a band where the northing fits it, and otherwise as south', () => {
        expect(parseReference('30S 472000 4101000').lat).toBeCloseTo(37.05, 1);
        expect(parseReference('56S 334000 6252000').lat).toBeCloseTo(-33.86, 1);
        expect(parseReference('37S 317000 9660000').lat).toBeCloseTo(-3.07, 1);
    });
});

describe('latitude and longitude', () => {
    it.each([
        '54.45, -3.21',
        '54.45,-3.21',
        '54.45 −3.21',
        '(+54.45°, –3.21°)',
        '54,45 -3,21',
        '54,45; -3,21',
        '54,45,-3,21',
        '54.45N 3.21W',
        '54.45° N, -3.21° W',
        'n54.45 w3.21',
        '3.21W 54.45N',
        '54,45° Nord 3,21° Ouest',
        `54°27'00.0"N 3°12'36.0"W`,
        '54° 27′ 00″ N, 3° 12′ 36″ O',
        '54º27’N 3º12’36’’W',
        `54°27' -3°12'36"`,
        'N 54° 27.000 W 003° 12.600',
        '54 27 00 N 3 12 36 W',
        '54:27:00N 3:12:36W',
        '54 27.0 -3 12.6',
        'Lat: 54.45, Long: -3.21',
        'longitude -3.21 latitude 54.45',
        'Latitude: 54.45 N / Longitude: 3.21 W',
        'geo:54.45,-3.21;u=10',
        'https://www.google.com/maps/@54.45,-3.21,15z',
        'https://www.google.com/maps/place/Pike/@54.4,-3.3,13z/data=!8m2!3d54.45!4d-3.21',
        'https://maps.apple.com/?ll=54.45%2C-3.21',
        'https://www.openstreetmap.org/?mlat=54.45&mlon=-3.21#map=12/54.4/-3.3',
    ])('reads %j', (text) => expect(toLatLon(parseReference(text))).toBe('54.45000, -3.21000'));

    it.each([
        '45,83 6,86',
        '45,83, 6,86',
        '45,83,6,86',
        '45.83\t6.86',
        '45.83 N - 6.86 E',
        'N 45.83° - E 6.86°',
        '45 49.8 6 51.6',
    ])('reads %j as east', (text) =>
        expect(toLatLon(parseReference(text))).toBe('45.83000, 6.86000'),
    );
});

describe('classifyQuery', () => {
    it.each(['sd 37142 07478', 'NY20', 'SK 1234', '30U 512345 5432100', '54.45, -3.21'])(
        'takes %j as a reference',
        (text) =>
            expect(classifyQuery(text)).toMatchObject({
                kind: 'reference',
                at: parseReference(text),
            }),
    );

    it.each(['SK17', 'tq13', 'SE1 9'])('takes %j as a reference or a postcode', (text) => {
        expect(classifyQuery(text)).toMatchObject({
            kind: 'referenceOrPostcode',
            at: parseReference(text),
        });
    });

    it.each([
        'NY 216',
        'NY 216 06',
        'NY 2164 06',
        'NY 216400 067410',
        'NY 216 O67',
        'NI 216 067',
        'ZZ 123 456',
        '216 067',
        '021 067',
        '21640 06741',
        '999999 999999',
        '652000 6862000',
        '30U 512345',
        '61U 512345 5432100',
        '30U 512345 543210',
        '30U 512345 9999999',
        '31U ZZ 52482 11717',
        '54.45',
        '45,83',
        '45,6,86',
        '45.83 - 6.86',
        '91, 0',
        '54.45, -181',
        '54.45N 3.21S',
        '54.45E 3.21W',
        `54°61'N 3°12'W`,
        `54.5°27'N 3°12'W`,
        '54.45, -3.21, 7, 8',
    ])('takes %j as malformed', (text) => {
        expect(parseReference(text)).toBeNull();
        expect(classifyQuery(text)).toEqual({ kind: 'malformed' });
    });

    it.each([
        '',
        'Scafell Pike',
        'St Bees',
        'West',
        'News 24',
        '3 Shires Stone',
        'CA20 1EX',
        'ca201',
        'SW1A 1AA',
        'SK17 9',
        'SK179AA',
        'SA10',
        'N1 2EW',
        'E1W 1',
        '74400',
        '06 130',
        '744',
        '74400 Chamonix',
        'GR 20',
        'B5289',
    ])('takes %j as words', (text) => expect(classifyQuery(text)).toEqual({ kind: 'words', text }));

    it('gives a real place or none, whatever is typed', () => {
        const pieces = [
            'NY',
            '30U',
            'VF',
            'N',
            'S',
            'W',
            '°',
            "'",
            ' ',
            ',',
            '.',
            '-',
            '0',
            '54',
            '512345',
        ];
        const typed = fc.string({ unit: fc.constantFrom(...pieces) });
        const isSound = (text) => {
            const { lat, lon } = classifyQuery(text).at ?? { lat: 0, lon: 0 };
            return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
        };
        fc.assert(fc.property(typed, isSound), { seed: 1, numRuns: 5000 });
    });
});
