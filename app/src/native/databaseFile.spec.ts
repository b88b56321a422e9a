import { openDatabaseAsync } from 'expo-sqlite';
import { nativeSqlite } from './databaseFile';

const mockDisk = new Map<string, string>();

jest.mock('expo-sqlite', () => ({
    defaultDatabaseDirectory: '/files/SQLite',
    openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
    File: function (uri) {
        return {
            uri,
            exists: mockDisk.has(uri),
            delete: () => mockDisk.delete(uri),
            async move(target, { overwrite }) {
                if (mockDisk.has(target.uri) && !overwrite)
                    throw new Error('Destination already exists');
                mockDisk.set(target.uri, mockDisk.get(uri)).delete(uri);
            },
            open: () => ({
                writeBytes: (bytes) => mockDisk.set(uri, `${bytes} over ${mockDisk.get(uri)}`),
                close() {},
            }),
        };
    },
}));

test('a database is closed and set aside, over an older one and its log, and opened afresh', async () => {
    const closeAsync = jest.fn();
    openDatabaseAsync.mockResolvedValue({ execAsync: jest.fn(), closeAsync });
    mockDisk.set('file:///files/SQLite/hachure.db', 'damaged');
    mockDisk.set('file:///files/SQLite/hachure.damaged.db', 'older');
    mockDisk.set('file:///files/SQLite/hachure.damaged.db-wal', 'older log');
    const sqlite = nativeSqlite();
    await sqlite.exec('SELECT 1');

    await sqlite.setAside(Uint8Array.of(7));
    await sqlite.exec('SELECT 1');

    expect([...mockDisk]).toEqual([[`file://${await sqlite.asidePath()}`, '7 over damaged']]);
    expect([closeAsync.mock.calls.length, openDatabaseAsync.mock.calls.length]).toEqual([1, 2]);
});
