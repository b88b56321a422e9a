import { Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';
import { Settings } from '../config/settings';

/** Hashes passwords and reset codes. Keyboards differ in how they compose "é", so that is evened. */
@Injectable()
export class SecretHasher {
    constructor(private readonly settings: Settings) {}

    hash(secret: string): Promise<string> {
        return bcrypt.hash(secret.normalize(), this.settings.bcryptCost);
    }

    /** Takes as long with nothing to compare against, so that timing tells nobody who has an account. */
    async matches(secret: string, hash: string | undefined): Promise<boolean> {
        if (hash) return bcrypt.compare(secret.normalize(), hash);
        await this.hash(secret);
        return false;
    }
}
