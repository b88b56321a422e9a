import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEBIAN_SOCKET_DIR = '/var/run/postgresql';
const SQLSTATE = {
    roleRefused: '28000',
    wrongPassword: '28P01',
    noSuchDatabase: '3D000',
    notAllowed: '42501',
};

type Failure = Error & { code?: string };

/** DATABASE_URL, or what works without a password on Debian and Ubuntu, or else under Homebrew. */
export function devDatabaseUrl(): string {
    const host = existsSync(DEBIAN_SOCKET_DIR) ? DEBIAN_SOCKET_DIR : 'localhost';
    const authority = [userInfo().username, host].map(encodeURIComponent).join('@');
    return process.env.DATABASE_URL || `postgresql://${authority}/hachure_dev`;
}

/** Not by `URL`, which rejects the hostless form that PostgreSQL allows for sockets. */
export function withDatabase(url: string, name: string): string {
    return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

export function databaseNameOf(url: string): string {
    return new Client(url).database!;
}

function remedy({ code, message }: Failure, { user }: Client): string {
    const isMac = process.platform === 'darwin';
    const asAdmin = isMac ? '' : 'sudo -u postgres ';
    if (code === SQLSTATE.notAllowed) {
        const grant = `ALTER ROLE ${escapeIdentifier(user!)} CREATEDB`;
        return `Let the role create databases:\n    ${asAdmin}psql -d postgres -c '${grant}'`;
    }
    if (code === SQLSTATE.roleRefused && user === userInfo().username) {
        return `Create the role:\n    ${asAdmin}createuser --createdb ${user}`;
    }
    const setUrl = 'export DATABASE_URL=postgresql://USER:PASSWORD@localhost:5432/hachure_dev';
    if (code === SQLSTATE.roleRefused || code === SQLSTATE.wrongPassword || /SASL/.test(message)) {
        return `Name a role and password that it accepts:\n    ${setUrl}`;
    }
    const start = isMac ? 'brew services start postgresql' : 'sudo service postgresql start';
    return `Start it:\n    ${start}\nor say where it is:\n    ${setUrl}`;
}

async function run(url: string, sql: string): Promise<void> {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
        await client.query(sql);
    } catch (error) {
        const failure = error as Failure;
        const cause = `PostgreSQL at ${client.host}:${client.port}: ${failure.message || failure.code}`;
        throw Object.assign(new Error(`${cause}\n${remedy(failure, client)}`), {
            code: failure.code,
        });
    } finally {
        await client.end();
    }
}

/** Creates the database unless it is there. A failure says which command will mend it. */
export async function ensureDatabase(url: string): Promise<void> {
    await run(url, 'SELECT 1').catch((failure: Failure) => {
        if (failure.code !== SQLSTATE.noSuchDatabase) throw failure;
        const name = escapeIdentifier(databaseNameOf(url));
        // A server that was set up with no locale would otherwise count bytes as characters.
        const create = `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`;
        return run(withDatabase(url, 'postgres'), create);
    });
}

export function dropDatabase(url: string): Promise<void> {
    const name = escapeIdentifier(databaseNameOf(url));
    return run(withDatabase(url, 'postgres'), `DROP DATABASE IF EXISTS ${name}`);
}
