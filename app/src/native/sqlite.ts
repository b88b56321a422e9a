import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../ports/Sqlite';

export function openSqlite(): Sqlite {
    const opened = openDatabaseAsync('hachure.db');
    return {
        exec: async (script) => (await opened).execAsync(script),
        run: async (sql, ...values) => (await opened).runAsync(sql, values),
        all: async (sql, ...values) => (await opened).getAllAsync(sql, values),
    };
}
