import { Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import type { Response } from 'express';
import { finished } from 'node:stream';

/** Enough for all of one person's devices, beside requests that a lost signal left hanging. */
export const SLOTS_AN_ACCOUNT = 8;

/** Bounds the temporary files that one account's pushes and replies can hold. */
@Injectable()
export class AccountSlots {
    private readonly semaphores = new Map<string, Semaphore>();

    /** Waits for a slot, and holds it until the response has ended or been dropped. */
    async take(userId: string, response: Response): Promise<void> {
        const semaphore = this.semaphores.get(userId) ?? new Semaphore(SLOTS_AN_ACCOUNT);
        this.semaphores.set(userId, semaphore);
        const [, release] = await semaphore.acquire();
        finished(response, () => {
            release();
            if (semaphore.getValue() === SLOTS_AN_ACCOUNT) this.semaphores.delete(userId);
        });
    }
}
