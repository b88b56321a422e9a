import { type Bbox, bboxContains, previewTileOf, sheetOf, tileBbox, tilesIn } from '@hachure/core';
import { intoParts, writePackage } from '@hachure/mapmaker';
import { join } from 'node:path';
import sharp from 'sharp';
import { type SpecBackend, startSpecBackend } from '../../../dev/server/specBackend';
import { type SheetRecipe, writeNoiseSheet } from '../../../test/support/packages';
import { scratchFolders } from '../../../test/support/scratch';

const WEST: Bbox = [-3.4, 54.4, -3.25, 54.49];
const EAST: Bbox = [-3.25, 54.4, -3.1, 54.49];
const SUMMIT = { name: 'Pike', kind: 'summit', lat: 54.43, lon: -3.3 } as const;

const scratch = scratchFolders();
let backend: SpecBackend;
let west;

/** Every tile is one colour on one half, and clear on the other. */
async function publishPainted(recipe: SheetRecipe, background: string, clearSide: string) {
    const { path, manifest, names } = await writeNoiseSheet(join(scratch(), 'a.zip'), {
        max_zoom: 15,
        ...recipe,
    });
    const bytes = await sharp({ create: { width: 256, height: 512, channels: 4, background } })
        .extend({ [clearSide]: 256, background: 'transparent' })
        .png()
        .toBuffer();
    await writePackage(
        path,
        manifest,
        intoParts(
            names.map((name) => ({ name, bytes })),
            ({ name }) => name,
        ),
    );
    return backend.publish(path);
}

beforeAll(async () => {
    backend = await startSpecBackend();
    west = await publishPainted(
        { id: 'gb.25k.west', bbox: WEST, landmarks: [SUMMIT] },
        'red',
        'right',
    );
    await publishPainted({ id: 'gb.25k.east', bbox: EAST }, 'blue', 'left');
});
afterAll(() => backend.close());

const get = ({ z, x, y }, scale = 25000) =>
    backend.guest.get(`/maps/tiles/${scale}/${z}/${x}/${y}`);

it('joins neighbours in one tile, and shows a guest only what is on sale at that scale', async () => {
    const [shared] = tilesIn([-3.25, 54.45, -3.25, 54.45], 12);
    const halves = async () => {
        const { body } = await get(shared).expect('Content-Type', 'image/webp');
        const pixels = await sharp(body)
            .ensureAlpha()
            .resize(2, 1, { fit: 'fill', kernel: 'nearest' })
            .raw()
            .toBuffer();
        return [...pixels].map((level) => Math.round(level / 255));
    };
    expect(await halves()).toEqual([1, 0, 0, 1, 0, 0, 1, 1]);
    await get(shared, 50000).expect(404);
    await backend.operator.catalogue.setForSale('gb.25k.east', false);
    expect((await halves()).at(-1)).toBe(0);
});

it('shows full detail only around the first landmark, over a tenth of the tiles at most', async () => {
    for (const [z, count] of [
        [13, 1],
        [14, 4],
        [15, 16],
    ]) {
        const shown = [];
        for (const tile of tilesIn(WEST, z)) if ((await get(tile)).ok) shown.push(tile);
        expect(shown).toHaveLength(count);
        expect(count / tilesIn(WEST, z).length).toBeLessThan(0.1);
        expect(shown.some((tile) => bboxContains(tileBbox(tile), SUMMIT))).toBe(true);
    }
    await get({ ...previewTileOf(west), z: 99 }).expect(400);
});

it.each([
    [0.05, 14],
    [0.03, 15],
    [0.01, undefined],
])('shows less of a sheet that is only %f° high', async (sideDeg, zoom) => {
    const bbox: Bbox = [-3.4, 54.4, -3.4 + sideDeg * 1.7, 54.4 + sideDeg];
    const { manifest } = await writeNoiseSheet(join(scratch(), 'a.zip'), { bbox, max_zoom: 15 });
    expect(previewTileOf(sheetOf(manifest))?.z).toBe(zoom);
});
