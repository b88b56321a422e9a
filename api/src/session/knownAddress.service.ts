import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { normalizeIp } from '@nestjs/throttler';
import { hash } from 'node:crypto';
import { DataSource } from 'typeorm';
import type { UserEntity } from '../account/interfaces/user.entity';
import { idleCutoff } from './session.service';

export function emailAndAddressHash(email: string, ip: string): string {
    return hash('sha256', `${email} ${normalizeIp(ip)}`);
}

/** The IP addresses that each account has signed in from. Tries from elsewhere cannot block them. */
@Injectable()
export class KnownAddressService {
    constructor(private readonly database: DataSource) {}

    async add({ id, email }: UserEntity, ip: string): Promise<void> {
        await this.database.query(
            'INSERT INTO known_addresses VALUES ($1, $2) ON CONFLICT (hash) DO UPDATE SET used_at = now()',
            [emailAndAddressHash(email, ip), id],
        );
    }

    async has(email: string, ip: string): Promise<boolean> {
        const rows: unknown[] = await this.database.query(
            'SELECT FROM known_addresses WHERE hash = $1',
            [emailAndAddressHash(email, ip)],
        );
        return rows.length > 0;
    }

    @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
    async purge(): Promise<void> {
        await this.database.query('DELETE FROM known_addresses WHERE used_at < $1', [idleCutoff()]);
    }
}
