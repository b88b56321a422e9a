import type { SQLiteDatabase } from 'expo-sqlite';
import type { Sqlite } from '../ports/Sqlite';

type Connection = Pick<Sqlite, 'exec' | 'run' | 'all'> & { close(): Promise<void> };

/** Opens at its first call, and again at the first after `close`. */
export function sqliteConnection(open: () => Promise<SQLiteDatabase>): Connection {
    let opened: SQLiteDatabase | undefined;
    const database = async () => (opened ??= await open());
    return {
        exec: async (script) => (await database()).execAsync(script),
        run: async (sql, ...values) => (await database()).runAsync(sql, values),
        all: async (sql, ...values) => (await database()).getAllAsync(sql, values),
        async close() {
            await opened?.closeAsync();
            opened = undefined;
        },
    };
}
