import type { EntityManager } from 'typeorm';

/** Waits until no other transaction, on any instance, is at the named work. */
export async function advisoryLock(transaction: EntityManager, work: string): Promise<void> {
    await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [work]);
}
