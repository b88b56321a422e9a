import { NAMES_FILE, readNames } from '@hachure/core';
import { zipSync } from 'fflate';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { islandPosition, writeIslandSources } from '../../../dev/server/madeUpIsland';
import { scratchFolders } from '../../../test/support/scratch';
import { writeMadeUpGround } from '../../test/madeUpGround';
import { mapmaker, unpack } from '../../test/support';
import { intoParts, writePackage } from '../package/writePackage';

const scratch = scratchFolders();
const sources = writeIslandSources(scratch());
const zipIn = (folder) => join(folder, 'gb.25k.sc99.zip');
const [drawn, plain, enriched] = [scratch(), scratch(), scratch()].map(zipIn);

/** Writes a package again, with sound hashes, after a change to its manifest or its files. */
async function rewritten(path, change) {
    const { manifest, files } = unpack(path);
    delete files['manifest.json'];
    change(files, manifest);
    const contents = Object.entries(files).map(([name, bytes]) => ({ name, bytes }));
    const toPath = zipIn(scratch());
    await writePackage(
        toPath,
        manifest,
        intoParts(contents, ({ name }) => name),
    );
    return toPath;
}

async function route(from, to, options = {}, path = drawn) {
    const text = (site) => Object.values(islandPosition(site)).join();
    const { stdout, stderr } = await mapmaker(['route', path], {
        from: text(from),
        to: text(to),
        ...options,
    });
    return stdout ? JSON.parse(stdout) : stderr;
}

beforeAll(async () => {
    const options = { ...sources, sheet: 'SC99', 'max-zoom': 10, threads: 1 };
    await mapmaker(['draw'], { ...options, out: join(drawn, '..') });
    await mapmaker(['draw'], { ...options, out: join(plain, '..'), 'no-enrich': true });
    const licensed = { format: 1, attribution: '© A Publisher', landmarks: [], lacks: undefined };
    copyFileSync(
        await rewritten(plain, (_, manifest) => Object.assign(manifest, licensed)),
        enriched,
    );
    await mapmaker(['enrich', enriched], { ...sources, edition: 2 });
});

describe('enrich', () => {
    it('gives a licensed format 1 sheet what draw would have, and credits the data', async () => {
        const hashes = (path) =>
            unpack(path)
                .manifest.parts.map(({ sha256 }) => sha256)
                .sort();
        expect(
            Object.keys(unpack(plain).files).filter((name) => /^(names|heights|paths)/.test(name)),
        ).toEqual([]);
        expect(hashes(enriched)).toEqual(hashes(drawn));
        expect(unpack(enriched).manifest).toMatchObject({
            format: 2,
            version: 2,
            attribution: expect.stringMatching(/^© A Publisher\. © OpenStreetMap/),
            landmarks: unpack(drawn).manifest.landmarks,
        });
        expect((await mapmaker(['verify', enriched])).stdout).toMatch(
            /^Sound.*with names, heights and paths/,
        );
    });

    it('lists each named thing once, and keeps heights no finer than the terrain', () => {
        const { files } = unpack(drawn);
        const names = readNames(files[NAMES_FILE]);
        expect(names.map(({ kind, name }) => `${kind} ${name}`).sort()).toEqual([
            'farm Figment Farm',
            'hamlet Nowhere End',
            'locality Unreal Crag',
            'pass Pretend Hause',
            'path Phantom Edge',
            'river Fable Beck',
            'road Shore Road',
            'summit Fiction Pike',
            'summit Sample Knott',
            'village Makebelieve',
            'water Mirage Tarn',
        ]);
        expect(names.find(({ name }) => name === 'Fiction Pike').height_m).toBe(611);
        const heights = Object.keys(files).find((name) => name.startsWith('heights/'));
        expect(files[heights]).toHaveLength(2 * 57 ** 2);
    });

    it('leaves a package alone if it is damaged, or the data is of somewhere else', async () => {
        const elsewhere = await mapmaker(['enrich', plain], writeMadeUpGround(scratch()));
        expect(elsewhere.stderr).toMatch(/^Cannot enrich .* outside the vector tiles/);
        const damaged = zipIn(scratch());
        const bytes = zipSync({ ...unpack(plain).files, 'preview/page.jpg': new Uint8Array(9) });
        writeFileSync(damaged, bytes);
        expect((await mapmaker(['enrich', damaged], sources)).stderr).toContain('is damaged');
        expect(readFileSync(damaged).equals(bytes)).toBe(true);
    });
});

test.each([
    ['names', 'is not JSON', (bytes) => bytes.subarray(1)],
    ['heights', 'is damaged', (bytes) => bytes.subarray(2)],
    ['paths', 'has the wrong size', (bytes) => bytes.subarray(0, 99)],
    ['paths', 'is damaged', (bytes) => bytes.fill(7, 64, 68)],
    ['paths', 'is missing', () => null],
])('verify finds a file of %s that %s', async (kind, message, spoil) => {
    const path = await rewritten(drawn, (files) => {
        const [name] = Object.keys(files)
            .filter((each) => each.startsWith(kind))
            .sort((a, b) => files[b].length - files[a].length);
        files[name] = spoil(files[name]);
        if (!files[name]) delete files[name];
    });
    expect((await mapmaker(['verify', path])).stderr).toMatch(
        new RegExp(`${kind}/\\S+ ${message}`),
    );
});

describe('route', () => {
    it('goes round the scramble, and keeps off the private track', async () => {
        const up = await route('tarn', 'summit');
        expect(up).toMatchObject({ follows_paths: true, warnings: [] });
        expect(up.distance_m).toBeCloseTo(2090, -2);
        expect(up.ascent_m).toBeCloseTo(460, -2);
        expect((await route('farm', 'shoulder')).distance_m).toBeGreaterThan(3000);
    });

    it('warns of what it takes, and says when it has no paths', async () => {
        expect((await route('tarn', [-25, 275])).warnings).toEqual([
            expect.stringMatching(/^Scramble: Phantom Edge/),
        ]);
        expect((await route('summit', [1600, 550])).warnings).toEqual([
            expect.stringMatching(/^No route/),
            expect.stringMatching(/^Very steep ground/),
        ]);
        expect((await route('village', 'summit', { cycle: true })).follows_paths).toBe(false);
        expect((await route('hamlet', 'bay', { cycle: true })).follows_paths).toBe(true);
        expect(await route('village', 'summit', {}, plain)).toContain('Add them with "enrich"');
    });
});
