import { TILE_PT, toTilePoint } from '@hachure/core';
import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { publishAsEdition } from '../../dev/server/editions';
import { enrichedSample } from '../../dev/server/enrichedSample';
import { ISLAND_SHEET, islandPosition } from '../../dev/server/madeUpIsland';
import { OPEN_DATA_DIR } from '../support/openDataDir';
import { capture } from './support/capture';
import { install, SAMPLES, SCAFELL, test, WASDALE } from './support/fixtures';

async function pointOf(phone, position) {
    const { centre, zoom } = (await phone.state()).map.camera;
    const { width, height } = await phone.map.boundingBox();
    const [at, middle] = [position, centre].map((each) => toTilePoint(each, zoom));
    return {
        x: width / 2 + (at.x - middle.x) * TILE_PT,
        y: height / 2 + (at.y - middle.y) * TILE_PT,
    };
}

/** Taps whatever is on top there, a little off the mark as a finger would. */
async function tapOn(phone, ...positions) {
    for (const position of positions) {
        const { x, y } = await pointOf(phone, position);
        await phone.map.click({ position: { x: x + 2, y: y - 1 }, force: true });
        await phone.page.evaluate(() => window.hachure.services.planner.settled());
    }
}

async function newRouteAt(phone, { lat, lon }, zoom) {
    await phone.set({ connection: 'offline' });
    await phone.tap('Routes');
    await phone.tap('New route');
    await expect(phone.text('Tap the map where the route starts.')).toBeVisible();
    await phone.centreOn(lat, lon, zoom);
}

const figure = async (phone, label) =>
    parseFloat((await phone.group(new RegExp(`^${label}: `)).textContent()).replace(',', ''));

test('a circuit is planned in five taps, edited, kept through a kill and left with someone', async ({
    phone,
    backend,
    signedIn,
}) => {
    test.slow();
    await backend.control.post('/island').expect(200);
    await signedIn(ISLAND_SHEET.id);
    await install(phone, ISLAND_SHEET.name);
    await newRouteAt(phone, islandPosition([-450, 150]), 13);
    await capture(phone, 'plan-empty');
    await tapOn(phone, ...['village', 'tarn', 'summit', 'shoulder', 'village'].map(islandPosition));
    await expect(phone.picture('Start and finish')).toBeVisible();
    await expect(phone.group(/^Distance: 7\.\d.km/)).toBeVisible();
    await expect(phone.group(/^Ascent: 5\d\d.m/)).toBeVisible();
    await expect(phone.group(/^Time: 2.h.\d\d/)).toBeVisible();
    const roundKm = await figure(phone, 'Distance');

    const profile = phone.picture(/^Between/);
    await profile.click({ position: { x: 90, y: 20 } });
    const marked = await phone.picture('Place on the profile').boundingBox();
    await profile.dragTo(profile, {
        sourcePosition: { x: 90, y: 20 },
        targetPosition: { x: 180, y: 20 },
    });
    expect((await phone.picture('Place on the profile').boundingBox()).x).toBeGreaterThan(
        marked.x + 50,
    );
    await capture(phone, 'plan-circuit');

    const onEdge = await pointOf(phone, islandPosition([-25, 275]));
    await phone.picture('Middle of leg 2').dragTo(phone.map, { targetPosition: onEdge });
    await expect(phone.picture('Scramble: Phantom Edge')).toBeVisible();
    await phone.tap('6 stops');
    await phone.tap('Change stop 3');
    await capture(phone, 'plan-stop-menu');
    await phone.tap('Name');
    await phone.field('Name').fill('Bad step');
    await phone.tap('Save');
    await capture(phone, 'plan-stops');
    await phone.button('Remove stop 3').dblclick({ delay: 40 });
    await expect.poll(() => figure(phone, 'Distance')).toBe(roundKm);

    await phone.relaunch();
    await phone.tap('Routes');
    await phone.tap(/Not saved yet/);
    await phone.tap('Undo');
    await expect(phone.text('Scramble: Phantom Edge')).toBeVisible();
    await capture(phone, 'plan-reopened');
    await phone.tap('Save');
    await phone.field('Name').fill('Island round');
    await phone.tap('Save');

    await phone.tap(/^Island round/);
    await expect(phone.text('Scramble: Phantom Edge')).toBeVisible();
    await capture(phone, 'plan-detail');
    await phone.button('Share route card').scrollIntoViewIfNeeded();
    await expect(phone.text('Bad step')).toBeVisible();
    await capture(phone, 'plan-card');
    await phone.tap('Share route card');
    await capture(phone, 'plan-share');
    const [shared] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
    expect(readFileSync(await shared.path(), 'utf8')).toMatch(
        /Due back: \d\d:\d\d.*3\. Bad step, SC 9/s,
    );

    await phone.tap('Edit');
    await phone.tap('Find');
    await phone.field('Place, postcode or grid reference').fill('Nowhere');
    await phone.group('Nowhere End').click();
    await phone.picture('Nowhere End').last().click();
    await phone.tap('More');
    await phone.tap('Back to start');
    for (const [step, stops] of [
        ['Undo', 7],
        ['Redo', 8],
        ['Undo', 7],
        ['Undo', 6],
    ]) {
        await phone.tap(step);
        await expect(phone.button(`${stops} stops`)).toBeVisible();
    }
    await phone.tap('Back');
    await phone.tap('Show on map');
    await phone.mapDrawn();
    const readout = await phone.group('Map centre').boundingBox();
    const controls = await phone.page.getByRole('toolbar', { name: 'Map controls' }).boundingBox();
    const northEast = await pointOf(phone, islandPosition('summit'));
    const southWest = await pointOf(phone, islandPosition('village'));
    expect(northEast.y).toBeGreaterThan(readout.y + readout.height);
    expect(northEast.x < controls.x || southWest.y < controls.y).toBe(true);
    await capture(phone, 'plan-fitted');
});

test('Scafell Pike by the Corridor Route takes six taps', async ({ phone, backend, signedIn }) => {
    test.skip(!OPEN_DATA_DIR, 'HACHURE_DATA_DIR is not set');
    test.slow();
    const names = [];
    for (const id of [WASDALE, SCAFELL]) {
        const enriched = await enrichedSample(join(SAMPLES, `${id}.zip`), OPEN_DATA_DIR);
        names.push((await publishAsEdition(backend.operator, enriched, 2)).name);
    }
    await signedIn(WASDALE, SCAFELL);
    await install(phone, ...names);
    await newRouteAt(phone, { lat: 54.466, lon: -3.229 }, 13);

    const wasdaleHead = { lat: 54.4672, lon: -3.2562 };
    const styHead = { lat: 54.4746, lon: -3.2067 };
    const summit = { lat: 54.4542, lon: -3.2116 };
    const mickledore = { lat: 54.4516, lon: -3.2195 };
    const brownTongue = { lat: 54.4555, lon: -3.24 };
    await tapOn(phone, wasdaleHead, styHead, summit, mickledore, brownTongue, wasdaleHead);
    await expect(phone.picture('Start and finish')).toBeVisible();
    await capture(phone, 'plan-scafell');
    expect(Math.abs((await figure(phone, 'Distance')) / 11.5 - 1)).toBeLessThan(0.05);
    expect(await figure(phone, 'Ascent')).toBeGreaterThan(900);
});
