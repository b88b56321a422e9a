import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { InjectRepository } from '@nestjs/typeorm';
import { IsNull, LessThan, Repository } from 'typeorm';
import { ApiException } from '../http/ApiException';
import { UserEntity } from './interfaces/user.entity';

/** Long enough for the account's other devices to hear of it, and safely inside the promised 30. */
const PURGE_AFTER_DAYS = 28;
const DAY_MS = 86_400_000;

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

    findByEmail(email: string): Promise<UserEntity | null> {
        return this.users.findOneBy({ email });
    }

    /** Asking again does not put the date back. */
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
        const due = new Date(Date.now() - PURGE_AFTER_DAYS * DAY_MS);
        await this.users.delete({ deletion_requested_at: LessThan(due) });
    }
}
