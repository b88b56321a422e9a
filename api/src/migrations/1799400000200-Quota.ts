import type { MigrationInterface, QueryRunner } from 'typeorm';

const TABLES = ['routes', 'tracks', 'waypoints'];
/** Ten years of daily six-hour walks, at a fix a second, are about 7 GB. */
const QUOTA_BYTES = 100_000_000_000;
/** What a row and its index entries take, whatever its points do. */
const ROW_BYTES = 500;

export class Quota1799400000200 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            ALTER TABLE users
                ADD stored_bytes bigint NOT NULL DEFAULT 0,
                ADD quota_bytes bigint NOT NULL DEFAULT ${QUOTA_BYTES};
            ALTER TABLE waypoints ADD size_bytes integer GENERATED ALWAYS AS (0) STORED;

            CREATE FUNCTION count_stored_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
            DECLARE
                growth bigint := coalesce(NEW.size_bytes + ${ROW_BYTES}, 0)
                    - coalesce(OLD.size_bytes + ${ROW_BYTES}, 0);
                is_over boolean;
            BEGIN
                UPDATE users SET stored_bytes = stored_bytes + growth
                WHERE id = coalesce(NEW.user_id, OLD.user_id) AND growth != 0
                RETURNING stored_bytes > quota_bytes INTO is_over;
                IF growth > 0 AND is_over THEN
                    RAISE configuration_limit_exceeded USING MESSAGE = 'The account is over its quota';
                END IF;
                RETURN NULL;
            END $$;
        `);
        for (const table of TABLES) {
            await runner.query(`
                UPDATE users SET stored_bytes = stored_bytes + total
                FROM (SELECT user_id, sum(size_bytes + ${ROW_BYTES}) AS total FROM ${table} GROUP BY 1) sums
                WHERE id = user_id;
                CREATE TRIGGER count_stored_bytes AFTER INSERT OR UPDATE OR DELETE ON ${table}
                    FOR EACH ROW EXECUTE FUNCTION count_stored_bytes();
            `);
        }
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query(`
            DROP FUNCTION count_stored_bytes CASCADE;
            ALTER TABLE waypoints DROP size_bytes;
            ALTER TABLE users DROP stored_bytes, DROP quota_bytes;
        `);
    }
}
