import type { Files } from '../../../app/src/ports/Files';
import { STAGING_FOLDER } from '../../../app/src/services/maps/folders';
import { fetchBytes } from './fetchBytes';
import { FOLDER, openFilesDatabase, parentOf } from './filesDatabase';

/** `addedBytes` is how much the files have grown since they were opened. */
export async function browserFiles(): Promise<Files & { addedBytes(): number }> {
    const database = await openFilesDatabase();
    // A folder is listed when it is first used, so that opening costs the same with any number of maps.
    const listings = new Map<string, Promise<Map<string, number>>>();
    const imageUris = new Map<string, string>();
    // The app empties its staging folder at launch, so that need never reach the disk.
    const staged = new Map<string, Uint8Array>();
    let addedBytes = 0;

    function sizesIn(folder: string) {
        if (!listings.has(folder)) {
            const listing = database.sizesIn(folder);
            listings.set(folder, listing);
            listing.catch(() => listings.delete(folder));
        }
        return listings.get(folder)!;
    }

    /** Takes it out of its folder's listing, and says whether it was there. */
    function forget(path: string, sizes: Map<string, number>): boolean {
        addedBytes -= Math.max(0, sizes.get(path) ?? 0);
        imageUris.delete(path);
        staged.delete(path);
        return sizes.delete(path);
    }

    async function put(path: string, bytes: Uint8Array | null): Promise<void> {
        const folder = parentOf(path);
        if (folder && (await sizesIn(parentOf(folder))).get(folder) !== FOLDER)
            throw new Error(`There is no folder for ${path}`);
        const sizes = await sizesIn(folder);
        forget(path, sizes);
        sizes.set(path, bytes?.length ?? FOLDER);
        addedBytes += bytes?.length ?? 0;
        if (path.startsWith(STAGING_FOLDER)) return void (bytes && staged.set(path, bytes));
        await database.put(path, bytes).catch((error) => {
            forget(path, sizes);
            throw error;
        });
    }

    /** Each path in a tree, with the listing that holds it. */
    async function treeOf(path: string): Promise<[string, Map<string, number>][]> {
        const sizes = await sizesIn(parentOf(path));
        const inside = sizes.get(path) === FOLDER ? [...(await sizesIn(path)).keys()] : [];
        return [[path, sizes], ...(await Promise.all(inside.map(treeOf))).flat()];
    }

    const files: Files = {
        rootUri: 'file:///',
        async imageUri(path) {
            const bytes = imageUris.has(path) ? null : await files.read(path);
            if (bytes) imageUris.set(path, URL.createObjectURL(new Blob([bytes.slice()])));
            return imageUris.get(path) ?? null;
        },
        async sizeBytes(path) {
            const sizeBytes = (await sizesIn(parentOf(path))).get(path) ?? FOLDER;
            return sizeBytes === FOLDER ? null : sizeBytes;
        },
        read: async (path) => staged.get(path) ?? (await database.read(path)) ?? null,
        list: async (folder) =>
            Array.from((await sizesIn(folder)).keys(), (path) => path.slice(folder.length + 1)),
        async makeFolder(folder) {
            if (!folder || (await sizesIn(parentOf(folder))).has(folder)) return;
            if (!listings.has(folder)) listings.set(folder, Promise.resolve(new Map()));
            await files.makeFolder(parentOf(folder));
            await put(folder, null);
        },
        write: put,
        async replace(fromPath, toPath) {
            const bytes = await files.read(fromPath);
            if (!bytes) throw new Error(`There is no ${fromPath}`);
            await put(toPath, bytes);
            await files.remove(fromPath);
        },
        async remove(root) {
            const gone = (await treeOf(root)).filter(([path, sizes]) => forget(path, sizes));
            if (!root.startsWith(STAGING_FOLDER))
                await Promise.all(gone.map(([path]) => database.delete(path)));
        },
        download: async (request) => files.write(request.toPath, await fetchBytes(request)),
        async space() {
            const { quota = 0, usage = 0 } = await navigator.storage.estimate();
            return { freeBytes: quota - usage, totalBytes: quota };
        },
    };
    return { ...files, addedBytes: () => addedBytes };
}
