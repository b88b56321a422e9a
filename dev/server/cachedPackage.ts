import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

const ROOT = join(__dirname, '../..');
const CACHE_DIR = join(ROOT, '.data/packages');
const MAPMAKER_CODE = ['mapmaker/dist', 'core/dist'];

export async function runMapmaker(...words: string[]): Promise<void> {
    await promisify(execFile)(process.execPath, [join(ROOT, 'mapmaker/dist/main.js'), ...words]);
}

async function hashOf(inputs: string[]): Promise<string> {
    const hash = createHash('sha256');
    for (const folder of MAPMAKER_CODE.map((name) => join(ROOT, name))) {
        const names = await readdir(folder, { recursive: true });
        for (const name of names.filter((each) => each.endsWith('.js')).sort()) {
            hash.update(await readFile(join(folder, name)));
        }
    }
    for (const input of inputs) hash.update(await readFile(input));
    return hash.digest('hex').slice(0, 16);
}

/**
 * The path of a package that is made once, and again only when mapmaker or one of the `inputs`
 * files changes. `make` writes it, as `name`, in the folder that it is given.
 */
export async function cachedPackage(
    name: string,
    inputs: string[],
    make: (folder: string) => Promise<void>,
): Promise<string> {
    const path = join(CACHE_DIR, `${await hashOf(inputs)}-${name}`);
    if (existsSync(path)) return path;
    await mkdir(CACHE_DIR, { recursive: true });
    // Each maker has a folder of its own, since test workers may ask at the same moment.
    const folder = await mkdtemp(join(CACHE_DIR, 'making-'));
    try {
        await make(folder);
        await rename(join(folder, name), path);
    } finally {
        await rm(folder, { recursive: true });
    }
    for (const other of (await readdir(CACHE_DIR)).map((each) => join(CACHE_DIR, each))) {
        if (other.endsWith(`-${name}`) && other !== path) await rm(other, { force: true });
    }
    return path;
}
