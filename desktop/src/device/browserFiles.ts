import { type IDBPTransaction, openDB } from 'idb';
import type { Files } from '../../../app/src/ports/Files';
import { STAGING_FOLDER } from '../../../app/src/services/maps/folders';
import { fetchBytes } from './fetchBytes';

export const FILES_DATABASE = 'files';
/** What stands for a folder's size. */
const FOLDER = -1;
const STORES = ['sizes', 'contents'];

type Change = (transaction: IDBPTransaction<unknown, string[], 'readwrite'>) => void;

const parentOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

/** Files in IndexedDB, which stores thousands of tiles far faster than the browser's file system. */
export async function browserFiles(): Promise<Files & { usedBytes(): number }> {
    const disk = await openDB(FILES_DATABASE, 1, {
        upgrade: (database) => STORES.forEach((name) => database.createObjectStore(name)),
    });
    const sizes = new Map<string, number>(await disk.getAll('sizes'));
    const children = new Map<string, Set<string>>();
    function addToParent(path: string) {
        const parent = parentOf(path);
        children.set(parent, (children.get(parent) ?? new Set<string>()).add(path));
    }
    const pathsIn = (folder: string) => [...(children.get(folder) ?? [])];
    const treeOf = (path: string): string[] => [path, ...pathsIn(path).flatMap(treeOf)];
    for (const path of sizes.keys()) addToParent(path);
    const imageUris = new Map<string, string>();
    // The app empties its staging folder at launch, so that need never reach the disk.
    const staged = new Map<string, Uint8Array>();
    let usedBytes = [...sizes.values()].reduce((sum, size) => sum + Math.max(0, size), 0);
    let batch: { changes: Change[]; stored: Promise<void> } | null = null;

    /** Transactions are slow, so changes that are made together share one. */
    function store(change: Change): Promise<void> {
        batch ??= {
            changes: [],
            stored: Promise.resolve().then(() => {
                const { changes } = batch!;
                batch = null;
                const transaction = disk.transaction(STORES, 'readwrite');
                changes.forEach((apply) => apply(transaction));
                return transaction.done;
            }),
        };
        batch.changes.push(change);
        return batch.stored;
    }

    /** Takes it out of the index in memory, and says whether it was there. */
    function forget(path: string): boolean {
        usedBytes -= Math.max(0, sizes.get(path) ?? 0);
        imageUris.delete(path);
        staged.delete(path);
        children.get(parentOf(path))?.delete(path);
        return sizes.delete(path);
    }

    async function drop(path: string): Promise<void> {
        if (!forget(path) || path.startsWith(STAGING_FOLDER)) return;
        await store((transaction) =>
            STORES.forEach((name) => transaction.objectStore(name).delete(path)),
        );
    }

    async function put(path: string, bytes: Uint8Array | null): Promise<void> {
        if (parentOf(path) && sizes.get(parentOf(path)) !== FOLDER)
            throw new Error(`There is no folder for ${path}`);
        forget(path);
        sizes.set(path, bytes?.length ?? FOLDER);
        addToParent(path);
        usedBytes += bytes?.length ?? 0;
        if (path.startsWith(STAGING_FOLDER)) return void (bytes && staged.set(path, bytes));
        await store((transaction) => {
            void transaction.objectStore('sizes').put([path, bytes?.length ?? FOLDER], path);
            // A copy, or IndexedDB would keep the whole buffer that these bytes are a view of.
            if (bytes) void transaction.objectStore('contents').put(bytes.slice(), path);
        }).catch((error) => {
            forget(path);
            throw error;
        });
    }

    const isFile = (path: string) => (sizes.get(path) ?? FOLDER) !== FOLDER;
    const files: Files = {
        rootUri: 'file:///',
        async imageUri(path) {
            const bytes = imageUris.has(path) ? null : await files.read(path);
            if (bytes) imageUris.set(path, URL.createObjectURL(new Blob([bytes.slice()])));
            return imageUris.get(path) ?? null;
        },
        sizeBytes: async (path) => (isFile(path) ? sizes.get(path)! : null),
        read: async (path) =>
            isFile(path) ? (staged.get(path) ?? (await disk.get('contents', path)) ?? null) : null,
        list: async (folder) => pathsIn(folder).map((path) => path.slice(folder.length + 1)),
        async makeFolder(folder) {
            const paths = folder
                .split('/')
                .map((_, depth, names) => names.slice(0, depth + 1).join('/'));
            await Promise.all(
                paths.filter((path) => !sizes.has(path)).map((path) => put(path, null)),
            );
        },
        write: put,
        async replace(fromPath, toPath) {
            const bytes = await files.read(fromPath);
            if (!bytes) throw new Error(`There is no ${fromPath}`);
            await put(toPath, bytes);
            await drop(fromPath);
        },
        remove: async (path) => void (await Promise.all(treeOf(path).map(drop))),
        download: async (request) => files.write(request.toPath, await fetchBytes(request)),
        async space() {
            const { quota = 0, usage = 0 } = await navigator.storage.estimate();
            return { freeBytes: quota - usage, totalBytes: quota };
        },
    };
    return { ...files, usedBytes: () => usedBytes };
}
