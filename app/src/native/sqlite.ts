import type { SQLiteDatabase, SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { Sqlite, SqlValue } from '../ports/Sqlite';

type Connection = Pick<Sqlite, 'exec' | 'run' | 'all'> & { close(): Promise<void> };

/** Opens at its first call, and again at the first after `close`. */
export function sqliteConnection(open: () => Promise<SQLiteDatabase>): Connection {
    let opened: SQLiteDatabase | undefined;
    const database = async () => (opened ??= await open());

    /** Unlike `runAsync`, this keeps a statement's own error, which in a browser finalising hides. */
    async function execute<Row, Result>(
        sql: string,
        values: SqlValue[],
        read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
    ): Promise<Result> {
        const statement = await (await database()).prepareAsync(sql);
        try {
            return await read(await statement.executeAsync<Row>(values));
        } finally {
            await statement.finalizeAsync().catch(() => undefined);
        }
    }
    return {
        exec: async (script) => (await database()).execAsync(script),
        run: (sql, ...values) => execute(sql, values, async ({ changes }) => ({ changes })),
        all: <Row>(sql: string, ...values: SqlValue[]) =>
            execute<Row, Row[]>(sql, values, (result) => result.getAllAsync()),
        async close() {
            await opened?.closeAsync();
            opened = undefined;
        },
    };
}
