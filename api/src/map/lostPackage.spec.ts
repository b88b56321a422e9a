import { readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';

const SHEET = { id: 'gb.25k.ny20', version: 1 };

let backend: SpecBackend;
let owner: SpecUser;
let original: string;
let stored: string;
beforeAll(async () => {
    backend = await startSpecBackend({ settings: { logLevels: ['fatal'] } });
    original = (await backend.publishNoise(SHEET)).path;
    stored = backend.operator.packages.pathOf(SHEET, 'package.zip');
    owner = await backend.signUp();
    await backend.grant(owner.email, SHEET.id);
});
afterAll(() => backend.close());

async function expectRestored() {
    await backend.publish(original);
    await backend.guest.get('/health').expect(200);
    const { body } = await owner.calls
        .get(`/maps/${SHEET.id}/download?version=1`)
        .responseType('blob');
    expect(body.equals(await readFile(original))).toBe(true);
}

it.each([
    ['deleted', () => rm(stored)],
    ['deleted with its folder', () => rm(dirname(dirname(stored)), { recursive: true })],
    ['cut short', () => truncate(stored, 1000)],
])('a package that is %s is reported, not sold, and can be published again', async (_, lose) => {
    await lose();
    expect((await backend.guest.get('/health').expect(503)).body.message).toContain(SHEET.id);
    await backend.guest.get('/health/ready').expect(200);
    for (const call of ['download', 'offer']) {
        const { body } = await owner.calls.get(`/maps/${SHEET.id}/${call}`).expect(503);
        expect(body.code).toBe('map_unavailable');
    }
    await expectRestored();
});

it('a sheet that has lost only its manifest is not sold either', async () => {
    await rm(`${dirname(stored)}/manifest.json`);
    await owner.calls.get(`/maps/${SHEET.id}/offer`).expect(503);
    await expectRestored();
});

it('replaces a package with damaged bytes, even one that the first release published', async () => {
    await backend.sql('UPDATE map_products SET contents_sha256 = NULL');
    await writeFile(stored, (await readFile(stored)).fill(0, 100, 110));
    await expectRestored();
});

it('takes no other contents under the same edition, since devices already have it', async () => {
    await rm(stored);
    await expect(backend.publishNoise({ ...SHEET, revised: () => true })).rejects.toThrow(
        'other contents',
    );
    await expectRestored();
});
