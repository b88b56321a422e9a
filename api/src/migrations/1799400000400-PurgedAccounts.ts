import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PurgedAccounts1799400000400 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            -- Tells an account that was deleted from one that a restore has lost.
            CREATE TABLE purged_accounts (id_hash bytea PRIMARY KEY);
            CREATE FUNCTION note_purged_account() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO purged_accounts VALUES (sha256(uuid_send(OLD.id))) ON CONFLICT DO NOTHING;
                RETURN NULL;
            END $$;
            CREATE TRIGGER note_purged_account AFTER DELETE ON users
                FOR EACH ROW EXECUTE FUNCTION note_purged_account();
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP FUNCTION note_purged_account CASCADE; DROP TABLE purged_accounts');
    }
}
