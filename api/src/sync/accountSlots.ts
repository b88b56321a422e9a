import { Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import type { Response } from 'express';
import { finished } from 'node:stream/promises';

/** Enough for all of one person's devices, beside requests that a lost signal left hanging. */
export const SLOTS_AN_ACCOUNT = 8;

/** Bounds the temporary files that one account's pushes and replies can hold. */
@Injectable()
export class AccountSlots {
    private readonly semaphores = new Map<string, Semaphore>();

    /** Waits for a slot, and holds it until both the work and its response have ended. */
    async run(userId: string, response: Response, work: () => Promise<void>): Promise<void> {
        const semaphore = this.semaphores.get(userId) ?? new Semaphore(SLOTS_AN_ACCOUNT);
        this.semaphores.set(userId, semaphore);
        try {
            await semaphore.runExclusive(async () => {
                await work();
                // A dropped response is no fault of ours.
                await finished(response).catch(() => undefined);
            });
        } finally {
            if (semaphore.getValue() === SLOTS_AN_ACCOUNT) this.semaphores.delete(userId);
        }
    }
}
