import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { days } from '@nestjs/throttler';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, LessThan, Repository } from 'typeorm';
import { ApiException } from '../http/ApiException';
import { UserEntity } from './interfaces/user.entity';
import { accountClosed, refuseIfDeleted } from './refuseIfDeleted';

/** Long enough for the account's other devices to hear of it, and safely inside the promised 30. */
const PURGE_AFTER_DAYS = 28;

@Injectable()
export class AccountService {
    constructor(@InjectRepository(UserEntity) private readonly users: Repository<UserEntity>) {}

    async create(email: string, password_hash: string): Promise<UserEntity> {
        const insert = this.users.createQueryBuilder().insert().values({ email, password_hash });
        const [user]: UserEntity[] = (await insert.orIgnore().returning('*').execute()).raw;
        if (user) return user;
        const message = 'There is already an account with this e-mail address';
        throw new ApiException('email_taken', message, { email: message });
    }

    async requireOpen(id: string): Promise<void> {
        const user = await this.users.findOneBy({ id });
        if (user) return refuseIfDeleted(user);
        const purged: unknown[] = await this.users.query(
            'SELECT FROM purged_accounts WHERE id_hash = sha256(uuid_send($1))',
            [id],
        );
        throw purged.length > 0
            ? accountClosed()
            : new ApiException('not_found', 'There is no such account.');
    }

    findByEmail(email: string): Promise<UserEntity | null> {
        return this.users.findOneBy({ email });
    }

    /** Its sessions stay until the purge, though only to be answered with 410. */
    async requestDeletion(id: string): Promise<UserEntity> {
        await this.users.update(
            { id, deletion_requested_at: IsNull() },
            { deletion_requested_at: new Date() },
        );
        return this.users.findOneByOrFail({ id });
    }

    /** Everything of a user's goes with the row, except purchases, which are left with no holder. */
    @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
    async purge(): Promise<void> {
        const due = new Date(Date.now() - days(PURGE_AFTER_DAYS));
        await this.users.delete({ deletion_requested_at: LessThan(due) });
    }
}
