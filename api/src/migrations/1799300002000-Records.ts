import type { MigrationInterface, QueryRunner } from 'typeorm';

const TABLES = ['routes', 'tracks', 'waypoints'];

const SHARED_COLUMNS = `
    user_id uuid REFERENCES users ON DELETE CASCADE,
    id uuid DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    updated_at timestamptz(3) NOT NULL DEFAULT now() CHECK (isfinite(updated_at)),
    deleted boolean NOT NULL DEFAULT false,
    -- Each device keeps its own. This one lets a writer insert a whole record, and is never read.
    sync_state text DEFAULT 'synced',
    version timestamptz(3) NOT NULL,
    write_id text,
    -- An id means nothing outside its account, so none can be used to reach another's record.
    PRIMARY KEY (user_id, id)`;

export class Records1799300002000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            ALTER TABLE users ADD sync_clock timestamptz(3) NOT NULL DEFAULT 'epoch';

            CREATE TABLE routes (
                ${SHARED_COLUMNS},
                points jsonb NOT NULL DEFAULT '[]',
                distance_m float8 NOT NULL,
                ascent_m float8,
                origin text NOT NULL DEFAULT 'desktop' CHECK (origin IN ('phone', 'desktop')),
                size_bytes integer GENERATED ALWAYS AS (octet_length(points::text)) STORED,
                CONSTRAINT at_most_2000_points CHECK (jsonb_array_length(points) <= 2000),
                CONSTRAINT every_point_has_lat_and_lon CHECK (points = jsonb_path_query_array(
                    points, '$[*] ? (@.lat.abs() <= 90 && @.lon.abs() <= 180)'
                ))
            );

            CREATE TABLE tracks (
                ${SHARED_COLUMNS},
                started_at timestamptz(3) NOT NULL CHECK (isfinite(started_at)),
                ended_at timestamptz(3) CHECK (isfinite(ended_at)),
                state text NOT NULL DEFAULT 'saved' CHECK (state IN ('recording', 'paused', 'saved')),
                distance_m float8 NOT NULL,
                moving_s float8 NOT NULL,
                ascent_m float8,
                max_speed_ms float8 NOT NULL,
                -- Not jsonb: it is only ever read whole, and a day's points run to megabytes.
                segments json NOT NULL DEFAULT '[]' CHECK (json_typeof(segments) = 'array'),
                size_bytes integer GENERATED ALWAYS AS (octet_length(segments::text)) STORED
            );

            -- More than twice as quick to store a long track, where PostgreSQL was built with it.
            DO $$ BEGIN
                ALTER TABLE tracks ALTER segments SET COMPRESSION lz4;
            EXCEPTION WHEN feature_not_supported THEN NULL;
            END $$;

            CREATE TABLE waypoints (
                ${SHARED_COLUMNS},
                lat float8 NOT NULL CHECK (abs(lat) <= 90),
                lon float8 NOT NULL CHECK (abs(lon) <= 180)
            );

            CREATE FUNCTION stamp_record() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                -- The user stays locked until the commit, so versions appear in their order.
                UPDATE users
                SET sync_clock = greatest(clock_timestamp(), sync_clock + interval '1 millisecond')
                WHERE id = NEW.user_id
                RETURNING sync_clock INTO NEW.version;
                IF NOT FOUND THEN
                    RAISE foreign_key_violation USING MESSAGE = 'user_id names no user';
                END IF;

                -- A push brings a new write id, so this is plain SQL.
                IF TG_OP = 'UPDATE' AND NEW.write_id IS NOT DISTINCT FROM OLD.write_id THEN
                    NEW.write_id := NULL;
                    IF NEW.updated_at = OLD.updated_at THEN
                        NEW.updated_at :=
                            greatest(NEW.version, OLD.updated_at + interval '1 millisecond');
                    END IF;
                END IF;

                IF NEW.deleted AND TG_TABLE_NAME = 'routes' THEN
                    NEW.points := '[]';
                ELSIF NEW.deleted AND TG_TABLE_NAME = 'tracks' THEN
                    NEW.segments := '[]';
                END IF;
                RETURN NEW;
            END $$;
        `);
        for (const table of TABLES) {
            await runner.query(`
                CREATE INDEX ON ${table} (user_id, version);
                CREATE TRIGGER stamp_record BEFORE INSERT OR UPDATE ON ${table}
                    FOR EACH ROW EXECUTE FUNCTION stamp_record();
            `);
        }
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query(`
            DROP TABLE ${TABLES.join(', ')};
            DROP FUNCTION stamp_record;
            ALTER TABLE users DROP sync_clock;
        `);
    }
}
