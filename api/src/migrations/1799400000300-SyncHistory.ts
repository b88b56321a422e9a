import type { MigrationInterface, QueryRunner } from 'typeorm';

const TABLES = ['routes', 'tracks', 'waypoints'];

export class SyncHistory1799400000300 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            -- A device that holds a version between previous and version got it before a restore.
            CREATE TABLE issued_versions (
                user_id uuid REFERENCES users ON DELETE CASCADE,
                version timestamptz(3),
                previous timestamptz(3) NOT NULL,
                PRIMARY KEY (user_id, version)
            );
            CREATE FUNCTION note_issued_version() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO issued_versions VALUES (NEW.id, NEW.sync_clock, OLD.sync_clock);
                RETURN NULL;
            END $$;
            CREATE TRIGGER note_issued_version AFTER UPDATE OF sync_clock ON users
                FOR EACH ROW EXECUTE FUNCTION note_issued_version();
        `);
        for (const table of TABLES) await runner.query(`ALTER TABLE ${table} ADD run_id uuid`);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP FUNCTION note_issued_version CASCADE; DROP TABLE issued_versions');
        for (const table of TABLES) await runner.query(`ALTER TABLE ${table} DROP run_id`);
    }
}
