import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = promisify(execFile);

// These are the commands in docs/deployment.md, except that the database is emptied and reused.

export async function backUp(databaseUrl: string, path: string): Promise<void> {
    await run('pg_dump', ['--no-owner', '--file', path, databaseUrl]);
}

export async function restore(databaseUrl: string, path: string): Promise<void> {
    await run('psql', [
        ...['--single-transaction', '--set', 'ON_ERROR_STOP=1'],
        ...['--command', 'DROP SCHEMA public CASCADE; CREATE SCHEMA public'],
        ...['--file', path, databaseUrl],
    ]);
}
