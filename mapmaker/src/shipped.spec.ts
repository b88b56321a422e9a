// The maps that are committed, checked against what the app expects of them.
import { PLACES_ZOOM, placesFile, tilesIn } from '@hachure/core';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { BASIC_EDITION } from '../../app/src/services/maps/basicLayers';
import { scratchFolders } from '../../test/support/scratch';
import { mapmaker, unpack } from '../test/support';
import { BASIC_LAYERS } from './basic/layers';

const scratch = scratchFolders();
const ASSETS = join(__dirname, '../../app/assets/maps');
const SAMPLES = join(__dirname, '../../dev/maps');
const zipsIn = (folder) =>
    readdirSync(folder)
        .filter((name) => name.endsWith('.zip'))
        .map((name) => join(folder, name));
const totalMb = (paths) => paths.reduce((sum, path) => sum + statSync(path).size, 0) / 1e6;

it('keeps the basic map within 70 MB, with every layer in it', () => {
    expect(totalMb(zipsIn(ASSETS))).toBeLessThanOrEqual(70);
    for (const {
        file,
        id,
        zooms: [min_zoom, max_zoom],
    } of BASIC_LAYERS) {
        expect(unpack(join(ASSETS, file)).manifest).toMatchObject({
            kind: 'basic',
            version: BASIC_EDITION,
            id,
            min_zoom,
            max_zoom,
        });
    }
});

it.each([
    ['Keswick', -3.13, 54.6],
    ['Scalloway', -1.28, 60.14],
    ['Killarney', -9.51, 52.05],
    ['Chamonix-Mont-Blanc', 6.87, 45.92],
    ['Ajaccio', 8.74, 41.92],
])('files %s where the app looks for it', (name, lon, lat) => {
    const { files } = unpack(join(ASSETS, 'atlas-ground.zip'));
    const file = files[placesFile(tilesIn([lon, lat, lon, lat], PLACES_ZOOM)[0])];
    expect(JSON.parse(Buffer.from(file).toString())).toContainEqual([
        name,
        expect.closeTo(lon, 1),
        expect.closeTo(lat, 1),
        expect.any(Number),
        expect.any(Number),
    ]);
});

it('keeps the samples within 80 MB, credited, and pictures only', () => {
    expect(zipsIn(SAMPLES)).toHaveLength(7);
    expect(totalMb(zipsIn(SAMPLES))).toBeLessThanOrEqual(80);
    for (const { manifest } of zipsIn(SAMPLES).map(unpack)) {
        expect(manifest.attribution).toContain('OpenStreetMap contributors');
        expect(manifest.parts.filter(({ id }) => !/^(tiles|preview)/.test(id))).toEqual([]);
    }
});

it('ships the legend that the symbols give today', async () => {
    const out = scratch();
    await mapmaker(['legend'], { out });
    const indexIn = (folder) => JSON.parse(readFileSync(join(folder, 'legend.json'), 'utf8'));
    const [shipped, fresh] = await Promise.all(
        [ASSETS, out].map((folder) => sharp(join(folder, 'legend.png')).raw().toBuffer()),
    );
    expect(indexIn(ASSETS)).toEqual(indexIn(out));
    expect(shipped.length).toBe(fresh.length);
    // Platforms smooth edges slightly differently.
    const changed = shipped.filter((value, index) => (value - fresh[index]) ** 2 > 40 ** 2);
    expect(changed.length / shipped.length).toBeLessThan(0.002);
});
