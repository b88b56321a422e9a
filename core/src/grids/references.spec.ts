import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { dataPath, describeWithData } from '../../../test/support/sharedData';
import {
    bearingDeg,
    distanceM,
    inGreatBritain,
    parseReference,
    toLatLon,
    toNationalGrid,
    toUtm,
} from '..';

const scafell = { lat: 54.45, lon: -3.21 };
const degrees = (min, max) => fc.integer({ min: min * 1e7, max: max * 1e7 }).map((n) => n / 1e7);
const seeded = { seed: 1, numRuns: 1000 };

describe('printing', () => {
    it('gives the National Grid at 6, 8 and 10 figures', () => {
        expect(toNationalGrid(scafell, 10)).toBe('NY 21640 06741');
        expect(toNationalGrid(scafell, 8)).toBe('NY 2164 0674');
        expect(toNationalGrid(scafell, 6)).toBe('NY 216 067');
    });

    it('truncates, since rounding would name the next square', () => {
        expect(toNationalGrid(parseReference('321699, 506799'), 6)).toBe('NY 216 067');
    });

    it('keeps the leading zeros of both halves', () => {
        expect(toNationalGrid(parseReference('300042, 500007'), 10)).toBe('NY 00042 00007');
    });

    it('gives only UTM in Paris, and neither near the poles', () => {
        const paris = { lat: 48.8566, lon: 2.3522 };
        expect(toNationalGrid(paris, 6)).toBeNull();
        expect(toUtm(paris)).toBe('31U 452482 5411717');
        expect(toUtm({ lat: 84.1, lon: 0 })).toBeNull();
        expect(toUtm({ lat: -80.1, lon: 0 })).toBeNull();
    });

    it('gives degrees to five places, with no minus on zero', () => {
        expect(toLatLon({ lat: 54.465751, lon: -3.215479 })).toBe('54.46575, -3.21548');
        expect(toLatLon({ lat: 51.5, lon: -0.000001 })).toBe('51.50000, 0.00000');
    });

    it('copes with a map that has been panned round the world', () => {
        expect(toLatLon({ lat: 1, lon: 362 })).toBe('1.00000, 2.00000');
        expect(toUtm({ lat: 1, lon: 180 })).toBe(toUtm({ lat: 1, lon: -180 }));
    });
});

describe('whatever is printed reads back the same', () => {
    const readsBack = (print) => (at) => {
        const printed = print(at);
        expect(printed && print(parseReference(printed))).toBe(printed);
    };

    it.each([6, 8, 10])('on the National Grid at %i figures', (figures) => {
        const isles = fc.record({ lat: degrees(49, 62), lon: degrees(-9, 3) });
        fc.assert(
            fc.property(
                isles,
                readsBack((at) => toNationalGrid(at, figures)),
            ),
            seeded,
        );
    });

    it.each([toUtm, toLatLon])('anywhere, with %p', (print) => {
        const world = fc.record({ lat: degrees(-90, 90), lon: degrees(-180, 180) });
        fc.assert(fc.property(world, readsBack(print)), seeded);
    });

    it.each([
        [48, 2],
        [45, 0],
        [45, 6],
        [48, 0],
        [0, 0],
        [84, 10],
        [-80, 10],
    ])('at %d, %d, on the edge of a UTM zone or band', (lat, lon) => {
        readsBack(toUtm)({ lat, lon });
    });

    it('in OV, the square that holds only a scrap of shore', () => {
        expect(toNationalGrid(parseReference('OV 000 001'), 6)).toBe('OV 000 001');
    });
});

describe('inGreatBritain', () => {
    it.each([
        ['St Agnes, Scilly', 49.89, -6.34],
        ['Soay, St Kilda', 57.83, -8.64],
        ['Muckle Flugga', 60.855, -0.885],
        ['Foula', 60.14, -2.11],
        ['Fair Isle', 59.53, -1.62],
        ['Sumburgh Head', 59.854, -1.275],
        ['North Rona', 59.12, -5.82],
        ['Barra Head', 56.78, -7.65],
        ['the Mull of Kintyre', 55.31, -5.8],
        ['Snaefell', 54.26, -4.46],
        ['Lundy', 51.18, -4.67],
        ['Dover', 51.13, 1.37],
        ['Lowestoft', 52.48, 1.76],
        ['Whitby', 54.49, -0.61],
    ])('holds %s', (_, lat, lon) => expect(inGreatBritain({ lat, lon })).toBe(true));

    it.each([
        ['Belfast', 54.6, -5.93],
        ['Rathlin', 55.3, -6.17],
        ['Torr Head', 55.2, -6.06],
        ['Burr Point', 54.49, -5.43],
        ['Dublin', 53.35, -6.26],
        ['Jersey', 49.21, -2.13],
        ['Alderney', 49.72, -2.2],
        ['Calais', 50.96, 1.85],
        ['Cap Gris-Nez', 50.87, 1.58],
    ])('leaves out %s', (_, lat, lon) => expect(inGreatBritain({ lat, lon })).toBe(false));
});

describe('bearingDeg', () => {
    it('runs clockwise from true north', () => {
        const london = { lat: 51.5074, lon: -0.1278 };
        expect(bearingDeg(scafell, { ...scafell, lat: 55 })).toBe(0);
        expect(bearingDeg(scafell, { ...scafell, lon: -3.211 })).toBeCloseTo(270, 2);
        expect(bearingDeg(london, { lat: 48.8566, lon: 2.3522 })).toBeCloseTo(148.1, 1);
    });
});

describeWithData('references from PROJ and GeographicLib', () => {
    const cases = readFileSync(dataPath('reference/grid-cases.csv'), 'utf8')
        .trim()
        .split(/\r?\n/)
        .slice(1)
        .map((row) => row.split(','))
        .map(([lat, lon, ...rest]) => ({ at: { lat: +lat, lon: +lon }, rest }));

    /** A printed metre stands for its square, so it is measured from that square's centre. */
    function expectWithinMetre(printed, at, [prefix, easting, northing]) {
        const [ownPrefix, ownEasting, ownNorthing] = printed.split(' ');
        expect(ownPrefix).toBe(prefix);
        expect(Math.hypot(+ownEasting + 0.5 - easting, +ownNorthing + 0.5 - northing)).toBeLessThan(
            1,
        );
        expect(distanceM(parseReference(printed), at)).toBeLessThan(1);
    }

    it('agree within a metre on the National Grid, both ways', () => {
        for (const { at, rest } of cases) {
            const [square, easting, northing] = rest;
            const printed = toNationalGrid(at, 10);
            if (square) expectWithinMetre(printed, at, [square, easting % 1e5, northing % 1e5]);
            else expect(printed).toBeNull();
        }
    });

    it('agree within a metre in UTM, both ways', () => {
        for (const { at, rest } of cases) {
            const [zone, band, easting, northing] = rest.slice(3);
            expectWithinMetre(toUtm(at), at, [zone + band, easting, northing]);
        }
    });
});
