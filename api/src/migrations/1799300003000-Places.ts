import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Places1799300003000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            CREATE EXTENSION IF NOT EXISTS pg_trgm;
            CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

            CREATE TABLE places (
                source text NOT NULL,
                key text COLLATE "C" NOT NULL,
                name text NOT NULL,
                kind text NOT NULL,
                county text,
                lat float8 NOT NULL,
                lon float8 NOT NULL,
                weight real NOT NULL,
                is_postcode boolean GENERATED ALWAYS AS (kind LIKE 'postcode%') STORED
            );
            CREATE INDEX ON places (source);

            -- Apart, so that two million postcodes do not slow a search for a name.
            CREATE INDEX ON places (key) WHERE is_postcode;
            CREATE INDEX ON places USING gin (key gin_trgm_ops)
                WITH (gin_pending_list_limit = 256) WHERE NOT is_postcode;

            CREATE INDEX ON places USING gist (point(lon, lat))
                WHERE county IS NOT NULL AND kind IN ('city', 'town', 'village');
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP TABLE places');
    }
}
