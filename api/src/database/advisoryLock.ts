import type { EntityManager } from 'typeorm';

/** Takes a named lock, shared by all instances, until the transaction ends. */
export async function advisoryLock(transaction: EntityManager, name: string): Promise<void> {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}
