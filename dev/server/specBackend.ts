import type { SessionGrant } from '@hachure/core';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import supertest from 'supertest';
import { createTestDatabase } from '../../test/support/database';
import { type SheetRecipe, writeNoiseSheet } from '../../test/support/packages';
import { type BackendOptions, startBackend } from './startBackend';

export type SpecBackend = Awaited<ReturnType<typeof startSpecBackend>>;
export type SpecUser = Awaited<ReturnType<SpecBackend['signUp']>>;

/** A backend with a database and a folder of its own, which go when it closes. */
export async function startSpecBackend(chosen: Partial<BackendOptions> = {}) {
    const database = await createTestDatabase();
    const dataDir = await mkdtemp(join(tmpdir(), 'hachure-'));
    const options = { databaseUrl: database.url, dataDir, ...chosen };
    const discard = () => Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
    const backend = await startBackend(options).catch(async (error) => {
        await discard();
        throw error;
    });
    const guest = supertest(backend.apiUrl);
    const bearing = (token: string) =>
        supertest.agent(backend.apiUrl).auth(token, { type: 'bearer' });

    return {
        ...backend,
        options,
        guest,
        bearing,
        control: supertest(backend.controlUrl),
        sql: (text: string, ...values: unknown[]) => backend.operator.database.query(text, values),
        async signUp() {
            const credentials = { email: `${randomUUID()}@example.com`, password: 'correct horse' };
            const answer = await guest.post('/auth/signup').send(credentials).expect(200);
            const { token, user }: SessionGrant = answer.body;
            return { ...credentials, id: user.id, token, calls: bearing(token) };
        },
        async publishNoise(recipe: SheetRecipe) {
            const sheet = await writeNoiseSheet(join(dataDir, `${randomUUID()}.zip`), recipe);
            await backend.publish(sheet.path);
            return sheet;
        },
        async close() {
            await backend.close();
            await discard();
        },
    };
}
