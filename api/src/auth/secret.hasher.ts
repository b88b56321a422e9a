import { Injectable } from '@nestjs/common';
import { Semaphore } from 'async-mutex';
import bcrypt from 'bcrypt';
import { availableParallelism } from 'node:os';
import { Settings } from '../config/settings';

const THREAD_POOL_SIZE = 4;

/** bcrypt shares Node's thread pool with file reads and gzip, so it leaves them a thread and a core. */
const hashing = new Semaphore(Math.max(1, Math.min(THREAD_POOL_SIZE, availableParallelism()) - 1));

/** Hashes passwords and reset codes, normalised because keyboards compose "é" in two ways. */
@Injectable()
export class SecretHasher {
    constructor(private readonly settings: Settings) {}

    hash(secret: string): Promise<string> {
        return hashing.runExclusive(() =>
            bcrypt.hash(secret.normalize(), this.settings.bcryptCost),
        );
    }

    /** Hashes even when there is no stored hash, so that timing does not show who has an account. */
    async matches(secret: string, hash: string | undefined): Promise<boolean> {
        if (hash) return hashing.runExclusive(() => bcrypt.compare(secret.normalize(), hash));
        await this.hash(secret);
        return false;
    }
}
