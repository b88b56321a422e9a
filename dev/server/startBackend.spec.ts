import { intoParts, writePackage } from '@hachure/mapmaker';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import supertest from 'supertest';
import { writeNoiseSheet } from '../../test/support/packages';
import { scratchFolders } from '../../test/support/scratch';
import { EMPTY_LOGIN, WALKER_LOGIN } from './seed/logins';
import { type SpecBackend, startSpecBackend } from './specBackend';
import { pull } from './specRecords';
import { startBackend } from './startBackend';

const SHEET = 'gb.25k.ny20';
const DAY_MS = 86_400_000;
const scratch = scratchFolders();

let backend: SpecBackend;
let walker;
beforeAll(async () => {
    const samplesDir = scratch();
    const { path, manifest, names } = await writeNoiseSheet(join(samplesDir, 'a.zip'), {
        id: SHEET,
    });
    const blank = sharp({ create: { width: 512, height: 512, channels: 3, background: 'white' } });
    const bytes = await blank.jpeg().toBuffer();
    await writePackage(
        path,
        manifest,
        intoParts(
            names.map((name) => ({ name, bytes })),
            ({ name }) => name,
        ),
    );
    backend = await startSpecBackend({ samplesDir });
    walker = await signIn(WALKER_LOGIN);
});
afterAll(() => backend.close());

async function signIn(login) {
    const { token } = (await backend.guest.post('/auth/signin').send(login).expect(200)).body;
    return { token, calls: backend.bearing(token) };
}
const manifest = async () => (await walker.calls.get(`/maps/${SHEET}/manifest`).expect(200)).body;

describe('the dev backend', () => {
    it('seeds an empty login, and one with months of walks at a walking pace', async () => {
        expect((await pull(await signIn(EMPTY_LOGIN))).changes).toEqual([]);
        const tracks = await backend.sql('SELECT * FROM tracks ORDER BY ended_at DESC');
        const daysAgo = ({ ended_at }) => Math.floor((Date.now() - ended_at) / DAY_MS);
        expect([0, 1]).toContain(daysAgo(tracks[0]));
        expect(daysAgo(tracks.at(-1))).toBeGreaterThan(120);
        for (const { distance_m, moving_s } of tracks)
            expect(distance_m / moving_s).toBeCloseTo(1, 0);
    });

    it('publishes a next edition that changes one part of each zoom', async () => {
        const before = await manifest();
        await backend.control
            .post('/editions')
            .send({ product_id: SHEET })
            .expect(200, { version: 2 });
        const changed = (await manifest()).parts.filter(
            ({ sha256 }, n) => sha256 !== before.parts[n].sha256,
        );
        expect(changed.map(({ id }) => id.split('/')[1])).toEqual(['10', '11', '12', '13', '14']);
        await backend.control.get(`/samples/${SHEET}`).expect('Content-Disposition', /attachment/);
    });

    it('adds and edits a route as the desktop would', async () => {
        const user = await backend.signUp();
        const act = (action) =>
            backend.control.post('/desktop/routes').send({ email: user.email, action });
        await act('edit').expect(400);
        const { name } = (await act('add')).body;
        const added = await pull(user);
        await act('edit').expect(200, { name });
        const [edited] = (await pull(user, added.cursor)).changes;
        expect(edited.record).toMatchObject({ id: added.changes[0].record.id, origin: 'desktop' });
        expect(edited.record.points).not.toEqual(added.changes[0].record.points);
    });

    it('lets in pages from this machine only', async () => {
        const allowed = async (origin: string) =>
            (await backend.guest.get('/maps').set('Origin', origin)).get(
                'Access-Control-Allow-Origin',
            );
        expect(await allowed('http://localhost:8081')).toBe('http://localhost:8081');
        expect(await allowed('http://localhost.example.com')).toBeUndefined();
    });

    it('starts again with nothing doubled, and old receipts still good', async () => {
        const receipt = (await backend.control.post('/vendor/receipts').send({ product_id: SHEET }))
            .body;
        const state = async () => [
            await manifest(),
            await backend.sql('SELECT * FROM routes ORDER BY id'),
        ];
        const before = await state();
        const again = await startBackend(backend.options);
        const redeem = supertest(again.apiUrl).post('/maps/purchases').send(receipt);
        const { status } = await redeem.auth(walker.token, { type: 'bearer' });
        await again.close();
        expect(status).toBe(200);
        expect(await state()).toEqual(before);
    });

    it('publishes the samples afresh when its folder was deleted', async () => {
        await rm(backend.options.dataDir, { recursive: true });
        await (await startBackend(backend.options)).close();
        await walker.calls.get(`/maps/${SHEET}/download`).expect(200);
    });
});
