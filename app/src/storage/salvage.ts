import type { Sqlite } from '../ports/Sqlite';
import { isDatabaseDamaged, isDiskFull } from './diskErrors';
import { migrate } from './migrate';

const BATCH_ROWS = 500;
/** No table has a row this far beyond a damaged one. */
const LONGEST_SKIP_ROWS = 2 ** 32;

/**
 * The first 100 bytes of any of our databases, by https://sqlite.org/fileformat.html. The count of
 * pages is left at 0, which makes SQLite take it from the file, and so open one that was cut short.
 */
export function soundHeader(): Uint8Array {
    const header = new Uint8Array(100);
    header.set(new TextEncoder().encode('SQLite format 3'));
    // Pages of 4,096 bytes, a write-ahead log, no reserved bytes, and three fixed values.
    header.set([16, 0, 2, 2, 0, 64, 32, 32], 16);
    header[47] = 4; // The schema's format
    header[59] = 1; // UTF-8
    return header;
}

function unlessDamaged<Value>(read: Promise<Value>): Promise<Value | 'damaged'> {
    return read.catch((error) => (isDatabaseDamaged(error) ? 'damaged' : Promise.reject(error)));
}

/** The first row id after `bad` from which reading works again, found by doubling and halving. */
async function skipDamage(bad: number, canRead: (from: number) => Promise<boolean>) {
    let step = 1;
    for (; !(await canRead(bad + step)); step *= 2) {
        if (step > LONGEST_SKIP_ROWS) return null;
        bad += step;
    }
    for (step /= 2; step >= 1; step /= 2) if (!(await canRead(bad + step))) bad += step;
    return bad + 1;
}

/** Says whether every row was readable. */
async function copyTable(sqlite: Sqlite, table: string): Promise<boolean> {
    const [info] = await sqlite.all<{ columns: string }>(
        `SELECT group_concat('"' || name || '"') AS columns FROM pragma_table_info(?, 'main')`,
        table,
    );
    // An index may be damaged where its table is sound.
    const rows = `FROM damaged.${table} NOT INDEXED WHERE rowid >= ? ORDER BY rowid LIMIT ?`;

    /** Gives the row id to carry on from, or null at the end. Copying a row twice is harmless. */
    async function copy(from: number, count: number): Promise<number | null> {
        const insert = `INSERT OR IGNORE INTO main.${table} (${info!.columns})`;
        await sqlite.run(`${insert} SELECT ${info!.columns} ${rows}`, from, count);
        const next = `SELECT max(id) + 1 AS id FROM (SELECT rowid AS id ${rows})`;
        return (await sqlite.all<{ id: number | null }>(next, from, count))[0]!.id;
    }
    const canRead = async (from: number) => (await unlessDamaged(copy(from, 1))) !== 'damaged';

    let whole = true;
    for (let from: number | null = 0, count = BATCH_ROWS; from !== null;) {
        const next: number | null | 'damaged' = await unlessDamaged(copy(from, count));
        whole &&= next !== 'damaged';
        if (next !== 'damaged') from = next;
        else if (count > 1) count = 1;
        else [from, count] = [await skipDamage(from, canRead), BATCH_ROWS];
    }
    return whole;
}

async function copyTables(sqlite: Sqlite): Promise<boolean> {
    const tablesOf = (database: string) =>
        sqlite.all<{ name: string; sql: string }>(
            `SELECT name, sql FROM ${database}.sqlite_schema
            WHERE type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name`,
        );
    // The old header held the version, so it is found again by migrating until the tables match.
    const damaged = await tablesOf('damaged');
    const tablesMatch = async () =>
        JSON.stringify(await tablesOf('main')) === JSON.stringify(damaged);
    await migrate(sqlite, tablesMatch);

    let whole = damaged.length > 0;
    for (const { name, sql } of await tablesOf('main'))
        whole = damaged.some((old) => old.sql === sql) && (await copyTable(sqlite, name)) && whole;

    const orphans = await sqlite.all<{ table: string; rowid: number }>(
        'PRAGMA main.foreign_key_check',
    );
    for (const { table, rowid } of orphans)
        await sqlite.run(`DELETE FROM main.${table} WHERE rowid = ?`, rowid);
    await migrate(sqlite);
    // Sync's cursors count only for the database with this id. Without it, all is pulled again.
    if (damaged.length > 0)
        await sqlite.run(`REPLACE INTO main.documents VALUES ('database_id', 'null')`);
    return whole;
}

/**
 * Copies what can be read of the database that was set aside, and says whether that was all of it.
 * It may be cut off and run again. It uses no transaction, since SQLite refuses further writes in
 * one that has met damage.
 */
export async function salvage(sqlite: Sqlite): Promise<boolean> {
    await sqlite.exec('PRAGMA foreign_keys = OFF');
    // Of a file whose first page is lost, ATTACH says only that it cannot be opened.
    const attached = await sqlite
        .run('ATTACH ? AS damaged', await sqlite.asidePath())
        .catch((error) => (isDiskFull(error) ? Promise.reject(error) : null));
    if (!attached) return false;
    try {
        return (await unlessDamaged(copyTables(sqlite))) === true;
    } finally {
        await sqlite.exec('DETACH damaged');
    }
}
