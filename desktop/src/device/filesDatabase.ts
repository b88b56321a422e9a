import { type IDBPTransaction, openDB } from 'idb';

export const FILES_DATABASE = 'files';
/** What stands for a folder's size. */
export const FOLDER = -1;
const STORES = ['sizes', 'contents'];

type Change = (transaction: IDBPTransaction<unknown, string[], 'readwrite'>) => void;
type Entry = ReturnType<typeof entryOf>;

export const parentOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));
const entryOf = (path: string, sizeBytes: number) => ({ path, sizeBytes, parent: parentOf(path) });

/** Files in IndexedDB, which stores thousands of tiles far faster than the browser's file system. */
export async function openFilesDatabase() {
    const database = await openDB(FILES_DATABASE, 2, {
        async upgrade(upgrading, oldVersion, _, transaction) {
            if (oldVersion === 0) STORES.forEach((name) => upgrading.createObjectStore(name));
            const sizes = transaction.objectStore('sizes');
            sizes.createIndex('parent', 'parent');
            // Version 1 held each entry as a pair.
            for (const [path, sizeBytes] of await sizes.getAll())
                void sizes.put(entryOf(path, sizeBytes), path);
        },
    });
    let batch: { changes: Change[]; committed: Promise<void> } | null = null;

    /** Transactions are slow, so changes that are made together share one. */
    function commit(change: Change): Promise<void> {
        batch ??= {
            changes: [],
            committed: Promise.resolve().then(() => {
                const { changes } = batch!;
                batch = null;
                const transaction = database.transaction(STORES, 'readwrite');
                changes.forEach((apply) => apply(transaction));
                return transaction.done;
            }),
        };
        batch.changes.push(change);
        return batch.committed;
    }

    return {
        /** The size of each thing in a folder, by its path. */
        async sizesIn(folder: string): Promise<Map<string, number>> {
            const entries: Entry[] = await database.getAllFromIndex('sizes', 'parent', folder);
            return new Map(entries.map(({ path, sizeBytes }) => [path, sizeBytes]));
        },
        read: (path: string): Promise<Uint8Array | undefined> => database.get('contents', path),
        /** With no bytes, it is a folder. */
        put: (path: string, bytes: Uint8Array | null) =>
            commit((transaction) => {
                const entry = entryOf(path, bytes?.length ?? FOLDER);
                void transaction.objectStore('sizes').put(entry, path);
                // A copy, or IndexedDB would keep the whole buffer that these bytes are a view of.
                if (bytes) void transaction.objectStore('contents').put(bytes.slice(), path);
            }),
        delete: (path: string) =>
            commit((transaction) =>
                STORES.forEach((name) => transaction.objectStore(name).delete(path)),
            ),
    };
}
