import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { days } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import { hash, randomBytes } from 'node:crypto';
import { LessThan, MoreThan, Repository } from 'typeorm';
import type { UserEntity } from '../account/interfaces/user.entity';
import { SessionEntity } from './interfaces/session.entity';

const TOKEN_BYTES = 32;
const MAX_IDLE_DAYS = 180;

export const idleCutoff = () => new Date(Date.now() - days(MAX_IDLE_DAYS));

@Injectable()
export class SessionService {
    constructor(
        @InjectRepository(SessionEntity) private readonly sessions: Repository<SessionEntity>,
    ) {}

    /** Gives a token, or null if a reset has changed the password since `user` was read. */
    async open(user: UserEntity): Promise<string | null> {
        const token = randomBytes(TOKEN_BYTES).toString('base64url');
        const opened: unknown[] = await this.sessions.query(
            `INSERT INTO sessions (token_hash, user_id)
             SELECT $1, id FROM users WHERE id = $2 AND password_hash = $3 FOR SHARE
             RETURNING user_id`,
            [hash('sha256', token), user.id, user.password_hash],
        );
        return opened.length > 0 ? token : null;
    }

    /** Finds the token's session, unless it has expired, and notes that it is in use. */
    async use(token: string): Promise<SessionEntity | null> {
        const token_hash = hash('sha256', token);
        const session = await this.sessions
            .createQueryBuilder('session')
            .innerJoinAndSelect('session.user', 'user')
            .where({ token_hash, used_at: MoreThan(idleCutoff()) })
            .getOne();
        if (session && Date.now() - session.used_at.getTime() > days(1))
            await this.sessions.update({ token_hash }, { used_at: new Date() });
        return session;
    }

    async close({ token_hash }: SessionEntity): Promise<void> {
        await this.sessions.delete({ token_hash });
    }

    @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
    async purge(): Promise<void> {
        await this.sessions.delete({ used_at: LessThan(idleCutoff()) });
    }
}
