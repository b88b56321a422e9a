import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SessionExpiry1799400000000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            ALTER TABLE sessions ADD used_at timestamptz(3) NOT NULL DEFAULT now();
            CREATE INDEX ON sessions (used_at);

            CREATE TABLE known_addresses (
                hash text PRIMARY KEY,
                user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                used_at timestamptz(3) NOT NULL DEFAULT now()
            );
            CREATE INDEX ON known_addresses (user_id);
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP TABLE known_addresses; ALTER TABLE sessions DROP used_at');
    }
}
