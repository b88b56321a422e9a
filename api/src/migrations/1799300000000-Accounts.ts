import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799300000000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            CREATE TABLE users (
                id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
                email text NOT NULL UNIQUE,
                password_hash text NOT NULL,
                created_at timestamptz(3) NOT NULL DEFAULT now(),
                deletion_requested_at timestamptz(3)
            );
            CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

            CREATE TABLE sessions (
                token_hash text PRIMARY KEY,
                user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                created_at timestamptz(3) NOT NULL DEFAULT now()
            );
            CREATE INDEX ON sessions (user_id);

            CREATE TABLE reset_codes (
                user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
                code_hash text NOT NULL,
                tries_left integer NOT NULL,
                expires_at timestamptz NOT NULL
            );

            CREATE TABLE rate_limits (
                key text PRIMARY KEY,
                tries integer NOT NULL,
                expires_at timestamptz NOT NULL
            );
            CREATE INDEX ON rate_limits (expires_at);
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP TABLE rate_limits, reset_codes, sessions, users');
    }
}
