import type { ThrottlerStorage } from '@nestjs/throttler';
import type { DataSource } from 'typeorm';

/** Counts tries in PostgreSQL, so that a limit holds across instances and restarts. */
export class RateLimitStorage implements ThrottlerStorage {
    constructor(private readonly database: DataSource) {}

    async increment(key: string, windowMs: number, limit: number) {
        await this.database.query('DELETE FROM rate_limits WHERE expires_at <= now()');
        const [{ tries, left_s }]: [{ tries: number; left_s: number }] = await this.database.query(
            `INSERT INTO rate_limits VALUES ($1, 1, now() + $2 * interval '1 millisecond')
             ON CONFLICT (key) DO UPDATE SET tries = rate_limits.tries + 1
             RETURNING tries, ceil(extract(epoch FROM expires_at - now()))::integer AS left_s`,
            [key, windowMs],
        );
        return {
            totalHits: tries,
            isBlocked: tries > limit,
            timeToExpire: left_s,
            timeToBlockExpire: left_s,
        };
    }
}
