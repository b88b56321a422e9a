import type { Sqlite } from '../ports/Sqlite';
import { MIGRATIONS } from './migrations';
import { inTransaction } from './transaction';

/** Runs the migrations that the database lacks, or only until `isFarEnough`. */
export async function migrate(sqlite: Sqlite, isFarEnough = async () => false): Promise<void> {
    const [stored] = await sqlite.all<{ user_version: number }>('PRAGMA user_version');
    for (let version = stored!.user_version; version < MIGRATIONS.length; version++) {
        if (await isFarEnough()) return;
        const script = `${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}`;
        await inTransaction(sqlite, () => sqlite.exec(script));
    }
}
