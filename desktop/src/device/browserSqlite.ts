import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { sqliteConnection } from '../../../app/src/native/sqlite';
import type { Sqlite } from '../../../app/src/ports/Sqlite';

const NAME_KEY = 'database_name';

const currentName = () => localStorage.getItem(NAME_KEY) ?? 'hachure.db';
const otherName = () => (currentName() === 'hachure.db' ? 'hachure.other.db' : 'hachure.db');

/** SQLite's files in a browser cannot be moved or edited, so it alternates between two names. */
export function browserSqlite(): Sqlite {
    const { close, ...connection } = sqliteConnection(() => openDatabaseAsync(currentName()));
    return {
        ...connection,
        asidePath: async () => `./${otherName()}`,
        async setAside() {
            await close();
            await deleteDatabaseAsync(otherName());
            localStorage.setItem(NAME_KEY, otherName());
        },
    };
}
