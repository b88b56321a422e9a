import { Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';
import { Settings } from '../config/settings';

/** Hashes passwords and reset codes, normalised because keyboards compose "é" in two ways. */
@Injectable()
export class SecretHasher {
    constructor(private readonly settings: Settings) {}

    hash(secret: string): Promise<string> {
        return bcrypt.hash(secret.normalize(), this.settings.bcryptCost);
    }

    /** Hashes even when there is no stored hash, so that timing does not show who has an account. */
    async matches(secret: string, hash: string | undefined): Promise<boolean> {
        if (hash) return bcrypt.compare(secret.normalize(), hash);
        await this.hash(secret);
        return false;
    }
}
