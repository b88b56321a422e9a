import { randomBytes } from 'node:crypto';
import {
    devDatabaseUrl,
    dropDatabase,
    ensureDatabase,
    withDatabase,
} from '../../dev/server/database';

export interface TestDatabase {
    url: string;
    drop(): Promise<void>;
}

/** An empty database of its own, on the server that `npm run dev` uses. */
export async function createTestDatabase(): Promise<TestDatabase> {
    const url = withDatabase(devDatabaseUrl(), `hachure_test_${randomBytes(6).toString('hex')}`);
    await ensureDatabase(url);
    return { url, drop: () => dropDatabase(url) };
}
