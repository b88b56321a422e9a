import { partOf, ZIP_HEADER_BYTES } from '@hachure/core';
import type { Files } from '../../ports/Files';
import type { InstalledMap } from '../../storage/installedMaps';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { tileFolder } from './folders';
import { claimedBy } from './sharedFolders';

/** The names of the package files under a folder, as the disk has them and not as records do. */
export async function listPackageFiles(
    files: Files,
    folder: string,
    wanted: (name: string) => boolean = () => true,
): Promise<string[]> {
    const names: string[] = [];
    async function visit(name: string): Promise<void> {
        if (!wanted(name)) return;
        if (partOf(name)) return void names.push(name);
        await yieldToUi();
        for (const entry of await files.list(`${folder}/${name}`)) await visit(`${name}/${entry}`);
    }
    for (const entry of await files.list(folder)) await visit(entry);
    return names;
}

/** A sheet's tiles in its shared folder, without those of the sheets that it shares with. */
export async function listSharedTiles(files: Files, map: InstalledMap): Promise<string[]> {
    if (!map.shared_folder) return [];
    return listPackageFiles(
        files,
        tileFolder(map.product_id, map.shared_folder),
        claimedBy(map.sheet),
    );
}

export async function makeParentFolders(files: Files, paths: string[]): Promise<void> {
    for (const parent of new Set(paths.map((path) => path.slice(0, path.lastIndexOf('/')))))
        await files.makeFolder(parent);
}

/** The length of files on the disk as a manifest counts it, with their zip headers. */
export async function packedBytes(files: Files, names: string[], pathOf: (name: string) => string) {
    let sumBytes = 0;
    for (const name of names) {
        await yieldToUi();
        const sizeBytes = await files.sizeBytes(pathOf(name));
        if (sizeBytes !== null) sumBytes += ZIP_HEADER_BYTES + name.length + sizeBytes;
    }
    return sumBytes;
}
