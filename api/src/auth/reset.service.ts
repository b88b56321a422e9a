import { type PasswordReset, RESET_CODE_DIGITS, RESET_CODE_LIFE_MIN } from '@hachure/core';
import { type BeforeApplicationShutdown, Injectable, Logger } from '@nestjs/common';
import { randomInt } from 'node:crypto';
import { DataSource } from 'typeorm';
import { UserEntity } from '../account/interfaces/user.entity';
import { refuseIfDeleted } from '../account/refuseIfDeleted';
import { ApiException } from '../http/ApiException';
import { MailService } from '../mail/mail.service';
import { SessionEntity } from '../session/interfaces/session.entity';
import { SecretHasher } from './secret.hasher';

const TRIES_PER_CODE = 5;

const badCode = () =>
    new ApiException(
        'bad_reset_code',
        'That code is wrong or has expired. Check it, or ask for another.',
    );

@Injectable()
export class ResetService implements BeforeApplicationShutdown {
    private readonly logger = new Logger(ResetService.name);
    private readonly sending = new Set<Promise<unknown>>();

    constructor(
        private readonly database: DataSource,
        private readonly hasher: SecretHasher,
        private readonly mail: MailService,
    ) {}

    /** Returns before any work is done: a wait or a mail fault would show who has an account. */
    begin(email: string): void {
        const work = this.sendCode(email)
            .catch((error) => this.logger.error(`No reset code was sent: ${error.code}`))
            .finally(() => this.sending.delete(work));
        this.sending.add(work);
    }

    /** Sets the password and ends every session. */
    async confirm({ email, code, password }: PasswordReset): Promise<UserEntity> {
        // The try is counted before the code is compared, so that parallel guesses all count.
        const [[issued]]: [{ user_id: string; code_hash: string }[]] = await this.database.query(
            `UPDATE reset_codes SET tries_left = tries_left - 1 FROM users
             WHERE users.id = user_id AND email = $1 AND tries_left > 0 AND expires_at > now()
             RETURNING user_id, code_hash`,
            [email],
        );
        const matches = await this.hasher.matches(code, issued?.code_hash);
        if (!issued || !matches) throw badCode();

        const { user_id, code_hash } = issued;
        const password_hash = await this.hasher.hash(password);
        return this.database.transaction(async (manager) => {
            const [, deletedCount] = await manager.query(
                'DELETE FROM reset_codes WHERE user_id = $1 AND code_hash = $2',
                [user_id, code_hash],
            );
            if (deletedCount === 0) throw badCode();
            // A closed account keeps its sessions, so that its devices get 410 and not 401.
            refuseIfDeleted(await manager.findOneByOrFail(UserEntity, { id: user_id }));
            await manager.update(UserEntity, user_id, { password_hash });
            await manager.delete(SessionEntity, { user_id });
            return manager.findOneByOrFail(UserEntity, { id: user_id });
        });
    }

    async beforeApplicationShutdown(): Promise<void> {
        await Promise.all(this.sending);
    }

    private async sendCode(email: string): Promise<void> {
        const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
        const issued: unknown[] = await this.database.query(
            `INSERT INTO reset_codes (user_id, code_hash, tries_left, expires_at)
             SELECT id, $2, $3, now() + make_interval(mins => $4) FROM users WHERE email = $1
             ON CONFLICT (user_id) DO UPDATE
             SET code_hash = $2, tries_left = $3, expires_at = excluded.expires_at
             RETURNING user_id`,
            [email, await this.hasher.hash(code), TRIES_PER_CODE, RESET_CODE_LIFE_MIN],
        );
        if (issued.length > 0) await this.mail.sendResetCode(email, code);
    }
}
