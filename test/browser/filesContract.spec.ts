import { expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import type { Files } from '../../app/src/ports/Files';
import { nodeFiles } from '../support/nodeFiles';
import { test } from './support/fixtures';

/** What the installer relies on. It is sent to the browser as text, so it refers to nothing outside. */
async function exercise(files: Files, apiUrl: string) {
    const outcome = (call) =>
        call.then(
            () => 'done',
            (error) => error.status ?? 'refused',
        );
    const download = (path, toPath) =>
        outcome(
            files.download({
                url: apiUrl + path,
                headers: {},
                toPath,
                signal: new AbortController().signal,
                onProgress() {},
            }),
        );
    await files.makeFolder('a/b');
    await files.write('a/one', new Uint8Array([0, 1, 2, 3]).subarray(1, 3));
    await files.write('a/b/two', new Uint8Array([9]));
    return {
        writeWithoutFolder: await outcome(files.write('none/x', new Uint8Array(1))),
        moveWithoutFolder: await outcome(files.replace('a/one', 'none/x')),
        moveOverAnother: await files
            .replace('a/one', 'a/b/two')
            .then(async () => [...(await files.read('a/b/two'))]),
        afterMove: [
            await files.sizeBytes('a/b/two'),
            await files.sizeBytes('a/one'),
            await files.read('a/one'),
            await files.imageUri('a/one'),
        ],
        folderIsNoFile: [await files.sizeBytes('a/b'), await files.list('a/b/two')],
        downloads: [await download('/health', 'a/health'), await download('/account', 'a/account')],
        listed: (await files.list('a')).sort(),
        removedTwice: await files
            .remove('a')
            .then(() => files.remove('a'))
            .then(() => files.list('a/b')),
    };
}

const PROMISED = {
    writeWithoutFolder: 'refused',
    moveWithoutFolder: 'refused',
    moveOverAnother: [1, 2],
    afterMove: [2, null, null, null],
    folderIsNoFile: [null, []],
    downloads: ['done', 401],
    listed: ['b', 'health'],
    removedTwice: [],
};

test("the browser's files keep the same promises as a real disk", async ({ phone, backend }, {
    outputDir,
}) => {
    await phone.open();
    expect(await exercise(nodeFiles(outputDir), backend.apiUrl)).toEqual(PROMISED);
    expect(
        await phone.page.evaluate(
            `(${exercise})(hachure.services.device.files, '${backend.apiUrl}')`,
        ),
    ).toEqual(PROMISED);
});

/** Runs a function, as text, on the desktop's files. */
function withDesktopFiles(page, work: string) {
    const [script] = buildSync({
        entryPoints: [require.resolve('../../desktop/src/device/browserFiles')],
        conditions: ['@hachure/source'],
        bundle: true,
        globalName: 'adapter',
        write: false,
    }).outputFiles;
    return page.evaluate(`${script.text}; adapter.browserFiles().then(${work})`);
}

test("so do the desktop's, with no simulator around them", async ({ page, backend }) => {
    await page.goto(`${backend.apiUrl}/privacy`);
    expect(await withDesktopFiles(page, `(files) => (${exercise})(files, '')`)).toEqual(PROMISED);
});

test("the desktop's files of version 1 open whole, and a tree that was never listed can be removed", async ({
    page,
    backend,
}) => {
    await page.goto(`${backend.apiUrl}/privacy`);
    await page.evaluate(async () => {
        const request = indexedDB.open('files', 1);
        request.onupgradeneeded = () => {
            const sizes = request.result.createObjectStore('sizes');
            for (const entry of Object.entries({ a: -1, 'a/b': -1, 'a/b/c': 2 }))
                sizes.put(entry, entry[0]);
            request.result.createObjectStore('contents').put(new Uint8Array([7, 8]), 'a/b/c');
        };
        await new Promise((opened) => (request.onsuccess = opened));
    });
    const look = async (files: Files) => [
        await files.list('a'),
        await files.sizeBytes('a/b/c'),
        [...((await files.read('a/b/c')) ?? [])],
    ];
    const afterReload = (work) => page.reload().then(() => withDesktopFiles(page, String(work)));
    expect(await afterReload(look)).toEqual([['b'], 2, [7, 8]]);
    await afterReload((files) => files.remove('a'));
    expect(await afterReload(look)).toEqual([[], null, []]);
});
