import { strToU8, unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { ZipFile } from 'yazl';
import { noise, writeNoiseSheet } from '../../../test/support/packages';
import { scratchFolders } from '../../../test/support/scratch';
import { openPackage, parseManifest, verifyPackage, verifyPart } from '..';
import { sha256 } from '../node';

const scratch = scratchFolders();
const inMemory = (bytes) => ({
    sizeBytes: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
});
const renamed = (rename) =>
    Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));
const withManifest = (change) =>
    zipSync({
        ...files,
        'manifest.json': strToU8(JSON.stringify({ ...sheet.manifest, ...change })),
    });

async function readWhole(bytes) {
    const opened = await openPackage(inMemory(bytes));
    const names = [];
    for (const part of opened.manifest.parts) {
        const read = await opened.readPart(part);
        await verifyPart(part, read, sha256);
        names.push(...read.map(({ name }) => name));
    }
    return names.sort();
}

let sheet, published, files, tile;
beforeAll(async () => {
    sheet = await writeNoiseSheet(`${scratch()}/sheet.zip`);
    published = readFileSync(sheet.path);
    files = unzipSync(published);
    tile = sheet.names.at(-1);
});

test('a published package verifies by directory and by byte range, and ends with its manifest', async () => {
    expect((await verifyPackage(inMemory(published), sha256)).manifest).toEqual(sheet.manifest);
    expect(Object.keys(files).at(-1)).toBe('manifest.json');
});

test.each(
    Object.entries({
        'deflated, in reverse': () => zipSync(Object.fromEntries(Object.entries(files).reverse())),
        'by Finder': () =>
            zipSync({
                ...renamed((name) => `Été 2026/${name}`),
                'Été 2026/tiles/.DS_Store': noise('litter', 50),
                '__MACOSX/Été 2026/._manifest.json': noise('fork', 50),
            }),
        'by PowerShell': () => zipSync(renamed((name) => `sheet/${name}`.replaceAll('/', '\\'))),
        'as zip64, with a comment': () => {
            const zip = new ZipFile();
            for (const name in files)
                zip.addBuffer(Buffer.from(files[name]), name, { forceZip64Format: true });
            zip.end({ forceZip64Format: true, comment: 'my maps' });
            return buffer(zip.outputStream);
        },
    }),
)('zipped again %s, it reads the same but is not fit to publish', async (_, rezip) => {
    const bytes = await rezip();
    expect(await readWhole(bytes)).toEqual([...sheet.names].sort());
    await expect(verifyPackage(inMemory(bytes), sha256)).rejects.toMatchObject({
        detail: expect.stringContaining('zipped again'),
    });
});

test('format 1 still opens', async () => {
    expect(await readWhole(withManifest({ format: 1 }))).toEqual([...sheet.names].sort());
});

test('a kind of part from a later release is skipped, and not counted in the size', async () => {
    const { parts, size_bytes } = sheet.manifest;
    const unknown = { ...parts[0], id: 'slopes/1/2', length_bytes: 70 };
    const moved = parts.map((part) => ({ ...part, offset_bytes: part.offset_bytes + 70 }));
    const zip = withManifest({ parts: [unknown, ...moved], size_bytes: size_bytes + 70 });
    const { manifest } = await openPackage(inMemory(zip));
    expect(manifest).toMatchObject({ parts: moved, size_bytes });
    expect(parseManifest(manifest)).toEqual(manifest);
    expect(await readWhole(zip)).toEqual([...sheet.names].sort());
});

function understated() {
    const zip = Buffer.from(zipSync({ ...files, [tile]: new Uint8Array(100_000) }));
    zip.writeUInt32LE(300, zip.lastIndexOf(tile) - 46 + 24);
    return zip;
}

test.each([
    ['an empty file', 'not_zip', () => new Uint8Array()],
    ['a photograph', 'not_zip', () => noise('photo', 90_000)],
    ['half a copy', 'cut_short', () => published.subarray(0, published.length >> 1)],
    ['some other zip', 'no_manifest', () => zipSync({ 'walk.gpx': noise('gpx', 10) })],
    [
        "another program's manifest",
        'no_manifest',
        () => zipSync({ 'manifest.json': strToU8('{}') }),
    ],
    ['a changed tile', 'corrupt', () => zipSync({ ...files, [tile]: noise('other', 300) })],
    [
        'a missing tile',
        'corrupt',
        () => zipSync(renamed((name) => (name === tile ? 'lost' : name))),
    ],
    ['an id that is a path', 'corrupt', () => withManifest({ id: '../basic' })],
    ['an understated size', 'corrupt', () => withManifest({ size_bytes: 1 })],
    ['a later format', 'newer_format', () => withManifest({ format: 3, parts: 'elsewhere' })],
    [
        'a path that climbs',
        'escaping_path',
        () => zipSync({ ...files, 'tiles/../../x': noise('x', 1) }),
    ],
    ['an absolute path', 'escaping_path', () => zipSync({ ...files, '/x': noise('x', 1) })],
    [
        'a tile larger than its part',
        'oversized',
        () => zipSync({ ...files, [tile]: new Uint8Array(5_000_000) }),
    ],
    ['a tile that inflates past its stated size', 'oversized', understated],
])('%s is refused as %s', async (_, fault, make) => {
    await expect(readWhole(make())).rejects.toMatchObject({ fault });
});
