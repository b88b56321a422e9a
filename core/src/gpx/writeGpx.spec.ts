import fc from 'fast-check';
import { execFileSync, spawnSync } from 'node:child_process';
import { dataPath, describeWithData, describeWithProgram } from '../../../test/support/sharedData';
import { readGpx, writeGpx } from '..';

const name = `Crête <&> "d'Aigle" ]]> 🥾`;
const fix = (lat, lon, ele, t) => ({ lat, lon, ele, t, acc_m: null, speed_ms: null });
const items = {
    waypoints: [{ name, lat: 51.4779, lon: 0.0000001 }],
    routes: [
        {
            name,
            points: [
                { lat: 54.4541234, lon: -3.2116789, ele: 978.07 },
                { lat: -16.8, lon: -180, ele: null },
            ],
        },
    ],
    tracks: [
        {
            name,
            segments: [
                [fix(45.9, 6.8, 0, 1_780_000_000_000), fix(45.91, 6.81, -2.5, 1_780_000_001_250)],
                [fix(45.92, 6.82, null, null)],
            ],
        },
    ],
};
const readBack = (written) => readGpx(Buffer.from(writeGpx(written)));

describe('writeGpx', () => {
    it('writes what reads back the same', () => expect(readBack(items)).toMatchObject(items));

    it('keeps any name', () => {
        const awkward = fc.constantFrom(...' \t\r\n\u00a0&<>', '&amp;', '&#10;', ']]>', '<!--');
        const letter = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 });
        const property = fc.property(
            fc.string({ unit: fc.oneof(awkward, letter), minLength: 1 }),
            (any) => {
                expect(readBack({ routes: [{ name: any, points: [] }] }).routes[0].name).toBe(any);
            },
        );
        fc.assert(property, { seed: 1, numRuns: 500 });
    });

    it('leaves out the codes that XML cannot hold', () => {
        expect(
            readBack({ routes: [{ name: 'a\0\x1b\ud83e\uffffb', points: [] }] }).routes[0].name,
        ).toBe('ab');
    });
});

describeWithProgram('gpsbabel', 'an export in GPSBabel', () => {
    it('reads the same', () => {
        const flags = ['-i', 'gpx', '-f', '-', '-o', 'gpx,gpxver=1.0', '-F', '-'];
        expect(readGpx(execFileSync('gpsbabel', flags, { input: writeGpx(items) }))).toMatchObject(
            items,
        );
    });
});

describeWithProgram('xmllint', 'an export in xmllint', () => {
    describeWithData('against the GPX 1.1 schema', () => {
        it.each([
            ['every kind of item', items],
            ['nothing', {}],
            [
                'a control code at 180° east',
                { waypoints: [{ name: 'a\0', lat: 90, lon: 179.99999999 }] },
            ],
        ])('is valid with %s', (_, written) => {
            const flags = ['--noout', '--schema', dataPath('reference/gpx/gpx-1.1.xsd'), '-'];
            const { stderr } = spawnSync('xmllint', flags, { input: writeGpx(written) });
            expect(String(stderr)).toBe('- validates\n');
        });
    });
});
