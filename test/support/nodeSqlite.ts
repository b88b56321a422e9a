import BetterSqlite from 'better-sqlite3';
import { copyFileSync, existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import type { Sqlite } from '../../app/src/ports/Sqlite';

/** The addon's errors come from outside Jest's sandbox, where they are not `instanceof Error`. */
async function rethrowing<Result>(work: () => Result): Promise<Result> {
    try {
        return work();
    } catch (error) {
        throw new Error((error as Error).message);
    }
}

export function nodeSqlite(path: string): Sqlite & { readonly database: BetterSqlite.Database } {
    const asidePath = path.replace(/\.db$/, '.damaged.db');
    let database = new BetterSqlite(path);
    return {
        exec: (script) => rethrowing(() => void database.exec(script)),
        run: (sql, ...values) => rethrowing(() => database.prepare(sql).run(values)),
        all: <Row>(sql: string, ...values: unknown[]) =>
            rethrowing(() => database.prepare(sql).all(values) as Row[]),
        asidePath: async () => asidePath,
        async setAside(header) {
            database.close();
            writeFileSync(path, header, { flag: 'r+' });
            rmSync(`${asidePath}-wal`, { force: true });
            if (existsSync(`${path}-wal`)) copyFileSync(`${path}-wal`, `${asidePath}-wal`);
            renameSync(path, asidePath);
            database = new BetterSqlite(path);
        },
        get database() {
            return database;
        },
    };
}
