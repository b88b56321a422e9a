import { splitPart, verifyPart } from '@hachure/core';
import { sha256 } from '@hachure/core/node';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { type SpecBackend, type SpecUser, startSpecBackend } from '../../../dev/server/specBackend';

let backend: SpecBackend;
let owner: SpecUser;
let sheet;
beforeAll(async () => {
    backend = await startSpecBackend();
    sheet = await backend.publishNoise({ id: 'gb.25k.ny20' });
    owner = await backend.signUp();
    await backend.grant(owner.email, 'gb.25k.ny20');
});
afterAll(() => backend.close());

const download = (query = '') => owner.calls.get(`/maps/gb.25k.ny20/download${query}`);

/** Begins to download a sheet too large for the sockets' buffers, and reads none of it yet. */
async function beginDownload(id: string) {
    const { path } = await backend.publishNoise({ id, tileBytes: 200_000 });
    await backend.grant(owner.email, id);
    const headers = { Authorization: `Bearer ${owner.token}` };
    const [response] = await once(
        get(`${backend.apiUrl}/maps/${id}/download`, { headers }),
        'response',
    );
    return { arrivesWhole: async () => (await buffer(response)).equals(await readFile(path)) };
}

describe('downloading', () => {
    it.each(['manifest', 'download'])('keeps the %s from all but owners', async (what) => {
        const { calls } = await backend.signUp();
        await backend.guest.get(`/maps/gb.25k.ny20/${what}`).expect(401);
        await calls.get(`/maps/gb.25k.zz00/${what}`).expect(404);
        await calls
            .get(`/maps/gb.25k.ny20/${what}`)
            .expect(403, { code: 'not_owned', message: 'This map is not on your account' });
    });

    it('gives the package as published, never compressed', async () => {
        const { body, headers } = await download().responseType('blob').expect(200);
        expect(body.equals(await readFile(sheet.path))).toBe(true);
        expect(headers['content-encoding']).toBeUndefined();
    });

    it("gives each of the manifest's parts by its range", async () => {
        await owner.calls.get('/maps/gb.25k.ny20/manifest').expect(200, sheet.manifest);
        for (const part of sheet.manifest.parts) {
            const range = `${part.offset_bytes}-${part.offset_bytes + part.length_bytes - 1}`;
            const { body } = await download('?version=1')
                .set('Range', `bytes=${range}`)
                .responseType('blob')
                .expect(206)
                .expect('Content-Range', new RegExp(`^bytes ${range}/`));
            await verifyPart(part, splitPart(body), sha256);
        }
    });

    it('refuses a range past the end', async () => {
        const { body } = await download().set('Range', 'bytes=99999999-').expect(416);
        expect(body.code).toBe('bad_range');
    });

    it('resumes only from the same file', async () => {
        const { etag } = (await owner.calls.head('/maps/gb.25k.ny20/download').expect(200)).headers;
        await download()
            .set({ Range: 'bytes=-100', 'If-Range': etag })
            .expect(206)
            .expect('Content-Length', '100');
        await download().set({ Range: 'bytes=-100', 'If-Range': '"another"' }).expect(200);
        await download().set('If-None-Match', etag).expect(304);
    });

    it('finishes across new editions, and then tells of them', async () => {
        const begun = await beginDownload('gb.25k.ny10');
        await backend.publishNoise({ id: 'gb.25k.ny10', version: 2 });
        await backend.publishNoise({ id: 'gb.25k.ny10', version: 3 });
        expect(await begun.arrivesWhole()).toBe(true);
        await owner.calls
            .get('/maps/gb.25k.ny10/download?version=2')
            .expect(409, { code: 'stale_edition', message: 'This map is now at edition 3.' });
    });

    it('finishes when the server is asked to stop', async () => {
        const begun = await beginDownload('gb.25k.ny30');
        const stopped = backend.stopApi(30_000);
        await expect(backend.guest.get('/health')).rejects.toThrow('ECONNREFUSED');
        expect(await begun.arrivesWhole()).toBe(true);
        await stopped;
        await backend.startApi();
    });
});
