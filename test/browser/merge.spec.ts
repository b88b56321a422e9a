import { centreOf, TILE_PT, toTilePoint } from '@hachure/core';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { COLOUR_ZOOMS, publishColourSheets } from '../support/colourSheets';
import { test } from './support/fixtures';

const ONLY_THE_MAP =
    '* { visibility: hidden !important } [data-testid=map] canvas { visibility: visible !important }';
/** Edges are blurred where tiles are scaled. */
const BLUR_PX = 4;

/** The sheets in view, and those of them whose colour does not fill their place on the screen. */
async function surveyScreen(phone, sheets, centre, zoom) {
    await phone.centreOn(centre.lat, centre.lon, zoom);
    const clip = await phone.map.boundingBox();
    const picture = await phone.page.screenshot({ clip, style: ONLY_THE_MAP });
    const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
    const middle = toTilePoint(centre, zoom);
    function toScreen(lon, lat) {
        const { x, y } = toTilePoint({ lon, lat }, zoom);
        return [
            (x - middle.x) * TILE_PT + clip.width / 2,
            (y - middle.y) * TILE_PT + clip.height / 2,
        ].map(Math.round);
    }

    const [inView, undrawn] = [new Set(), new Set()];
    for (const { id, bbox, colour } of sheets) {
        const [[left, top], [right, bottom]] = [
            toScreen(bbox[0], bbox[3]),
            toScreen(bbox[2], bbox[1]),
        ];
        const wanted = Buffer.from(colour).readUIntBE(0, 3);
        for (
            let y = Math.max(0, top + BLUR_PX);
            y < Math.min(clip.height, bottom - BLUR_PX);
            y += 3
        )
            for (
                let x = Math.max(0, left + BLUR_PX);
                x < Math.min(clip.width, right - BLUR_PX);
                x += 3
            ) {
                inView.add(id);
                if (pixels.readUIntBE(3 * (y * clip.width + x), 3) !== wanted) undrawn.add(id);
            }
    }
    return { inView: [...inView], undrawn: [...undrawn] };
}

test('of 300 adjoining sheets, every one in view is on the screen at each zoom of its range', async ({
    phone,
    backend,
    signedIn,
}) => {
    test.setTimeout(1_200_000);
    const { collectionId, sheets } = await publishColourSheets(backend, 300);
    await signedIn(collectionId);
    // Away from the sheets, so that the map is not redrawn for each.
    await phone.centreOn(40, -30, 12);
    await phone.visit('My Maps', 'Bought');
    await phone.tap('Download');
    await phone.tap(/^Download all/);
    await phone.page.waitForFunction(
        'hachure.services.installedMaps.all().filter((map) => map.version).length === 300',
        null,
        { polling: 1000, timeout: 0 },
    );
    await phone.visit('Map');
    await phone.page.setViewportSize({ width: 1600, height: 1000 });

    const seen = new Set();
    for (const zoom of [...COLOUR_ZOOMS, 10.5, 13]) {
        // The middles of the four quarters, which at zoom 10 take in every sheet.
        for (const { bbox } of [64, 75, 224, 235].map((index) => sheets[index])) {
            const { inView, undrawn } = await surveyScreen(phone, sheets, centreOf(bbox), zoom);
            expect(undrawn, `at zoom ${zoom}`).toEqual([]);
            inView.forEach((id) => seen.add(id));
            const layers = (await phone.map.getAttribute('data-layers')).match(/25000/g);
            expect(layers.length).toBeLessThanOrEqual(20);
        }
    }
    expect(seen.size).toBe(300);
});
