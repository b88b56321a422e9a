import type { Device } from '../ports/Device';
import type { Log } from '../ports/Log';
import type { Sqlite, SqlValue } from '../ports/Sqlite';
import { isDatabaseDamaged } from './diskErrors';
import { migrate } from './migrate';
import { createMutex } from '../concurrency/mutex';
import { salvage, soundHeader } from './salvage';
import { inTransaction } from './transaction';

export type Sql = Pick<Sqlite, 'run' | 'all'> & { log: Log };

/** Set from before a damaged file is moved until it has been copied, in case of a kill between. */
const SALVAGING_KEY = 'salvaging';

/**
 * The app's database. One caller runs at a time, because there is one connection: a query sent
 * during another's transaction would join it, and be rolled back with it.
 */
export class Database implements Sql {
    private readonly mutex = createMutex();
    private isOpen = false;

    constructor(
        private readonly device: Pick<Device, 'sqlite' | 'preferences'>,
        readonly log: Log,
        private readonly onRepaired: (nothingLost: boolean) => void,
    ) {}

    run(sql: string, ...values: SqlValue[]) {
        return this.exclusively(() => this.device.sqlite.run(sql, ...values));
    }

    all<Row>(sql: string, ...values: SqlValue[]) {
        return this.exclusively(() => this.device.sqlite.all<Row>(sql, ...values));
    }

    transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
        const { sqlite } = this.device;
        const sql = { run: sqlite.run, all: sqlite.all, log: this.log };
        return this.exclusively(() => inTransaction(sqlite, () => work(sql)));
    }

    /** Resolves once every call that has been made so far has ended. */
    idle(): Promise<void> {
        return this.mutex(async () => undefined);
    }

    /** Damage shows only when its page is read, so any call may have to repair it and start again. */
    private exclusively<Result>(work: () => Promise<Result>): Promise<Result> {
        const attempt = async () => {
            if (!this.isOpen) await this.open();
            return work();
        };
        return this.mutex(() =>
            attempt().catch(async (error) => {
                if (!isDatabaseDamaged(error)) throw error;
                this.log.error('Reading the database', error);
                this.isOpen = false;
                await this.device.preferences.setItem(SALVAGING_KEY, 'true');
                await this.device.sqlite.setAside(soundHeader());
                return attempt();
            }),
        );
    }

    private async open(): Promise<void> {
        const { sqlite, preferences } = this.device;
        // Exclusive locking keeps the log's index in memory. As a file, a full disk cannot make it.
        await sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
        if (await preferences.getItem(SALVAGING_KEY)) {
            this.onRepaired(await salvage(sqlite));
            await preferences.removeItem(SALVAGING_KEY);
        }
        // Builds of SQLite differ in the size of their cache. This is 2 MB.
        await sqlite.exec('PRAGMA foreign_keys = ON; PRAGMA cache_size = -2000');
        // Or the log stays as big as the largest import, and counts towards Android's 25 MB backup.
        await sqlite.exec('PRAGMA journal_size_limit = 1000000');
        await migrate(sqlite);
        this.isOpen = true;
    }
}
