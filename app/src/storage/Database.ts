import type { Log } from '../ports/Log';
import type { Sqlite, SqlValue } from '../ports/Sqlite';
import { MIGRATIONS } from './migrations';
import { createMutex } from './mutex';

export type Sql = Pick<Sqlite, 'run' | 'all'> & { log: Log };

/**
 * The app's database. Work takes turns, because there is one connection: a query sent during
 * another's transaction would join it, and be rolled back with it.
 */
export class Database implements Sql {
    private readonly mutex = createMutex();
    private migrated = false;

    constructor(
        private readonly sqlite: Sqlite,
        readonly log: Log,
    ) {}

    run(sql: string, ...values: SqlValue[]) {
        return this.exclusively(() => this.sqlite.run(sql, ...values));
    }

    all<Row>(sql: string, ...values: SqlValue[]) {
        return this.exclusively(() => this.sqlite.all<Row>(sql, ...values));
    }

    transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
        const { run, all } = this.sqlite;
        return this.exclusively(() => this.atomically(() => work({ run, all, log: this.log })));
    }

    private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
        return this.mutex(async () => {
            if (!this.migrated) await this.migrate();
            return work();
        });
    }

    private async atomically<Result>(work: () => Promise<Result>): Promise<Result> {
        await this.sqlite.exec('BEGIN IMMEDIATE');
        try {
            const result = await work();
            await this.sqlite.exec('COMMIT');
            return result;
        } catch (error) {
            // On a full disk SQLite has already rolled back, and would hide the cause by saying so.
            await this.sqlite.exec('ROLLBACK').catch(() => undefined);
            throw error;
        }
    }

    private async migrate(): Promise<void> {
        await this.sqlite.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
        const [stored] = await this.sqlite.all<{ user_version: number }>('PRAGMA user_version');
        for (let version = stored!.user_version; version < MIGRATIONS.length; version++) {
            const script = `${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`;
            await this.atomically(() => this.sqlite.exec(script));
        }
        this.migrated = true;
    }
}
