import BetterSqlite from 'better-sqlite3';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import type { Sqlite } from '../../app/src/ports/Sqlite';

/** The addon's errors come from outside Jest's sandbox, where they are not `instanceof Error`. */
async function rethrowing<Result>(work: () => Result): Promise<Result> {
    try {
        return work();
    } catch (error) {
        throw new Error((error as Error).message);
    }
}

/** The addon is built with a 16 MB page cache. Phones have SQLite's default of 2 MB. */
const open = (path: string) => new BetterSqlite(path).exec('PRAGMA cache_size = -2000');

export function nodeSqlite(path: string): Sqlite & { readonly database: BetterSqlite.Database } {
    const asidePath = path.replace(/\.db$/, '.damaged.db');
    let database = open(path);
    return {
        exec: (script) => rethrowing(() => void database.exec(script)),
        run: (sql, ...values) => rethrowing(() => database.prepare(sql).run(values)),
        all: <Row>(sql: string, ...values: unknown[]) =>
            rethrowing(() => database.prepare(sql).all(values) as Row[]),
        asidePath: async () => asidePath,
        async setAside(header) {
            database.close();
            for (const suffix of ['-wal', '']) {
                rmSync(asidePath + suffix, { force: true });
                if (existsSync(path + suffix)) renameSync(path + suffix, asidePath + suffix);
            }
            writeFileSync(asidePath, header, { flag: 'r+' });
            database = open(path);
        },
        get database() {
            return database;
        },
    };
}
