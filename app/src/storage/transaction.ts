import type { Sqlite } from '../ports/Sqlite';

export async function inTransaction<Result>(
    sqlite: Sqlite,
    work: () => Promise<Result>,
): Promise<Result> {
    await sqlite.exec('BEGIN IMMEDIATE');
    try {
        const result = await work();
        await sqlite.exec('COMMIT');
        return result;
    } catch (error) {
        // On a full disk SQLite has already rolled back, and would hide the cause by saying so.
        await sqlite.exec('ROLLBACK').catch(() => undefined);
        throw error;
    }
}
