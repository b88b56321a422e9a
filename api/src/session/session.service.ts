import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { hash, randomBytes } from 'node:crypto';
import { Repository } from 'typeorm';
import type { UserEntity } from '../account/interfaces/user.entity';
import { SessionEntity } from './interfaces/session.entity';

const TOKEN_BYTES = 32;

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

    find(token: string): Promise<SessionEntity | null> {
        return this.sessions
            .createQueryBuilder('session')
            .innerJoinAndSelect('session.user', 'user')
            .where({ token_hash: hash('sha256', token) })
            .getOne();
    }

    async close({ token_hash }: SessionEntity): Promise<void> {
        await this.sessions.delete({ token_hash });
    }
}
