import type { MigrationInterface, QueryRunner } from 'typeorm';

export class RouteStops1799400000100 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            ALTER TABLE routes
                ADD stops jsonb CHECK (jsonb_array_length(stops) <= 2000),
                ADD ascent_partial boolean,
                DROP size_bytes;
            ALTER TABLE routes ADD size_bytes integer GENERATED ALWAYS AS
                (octet_length(points::text) + coalesce(octet_length(stops::text), 0)) STORED;

            CREATE FUNCTION drop_stops() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                NEW.stops := NULL;
                RETURN NEW;
            END $$;
            CREATE TRIGGER drop_stops BEFORE INSERT OR UPDATE ON routes
                FOR EACH ROW WHEN (NEW.deleted) EXECUTE FUNCTION drop_stops();
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query(`
            DROP FUNCTION drop_stops CASCADE;
            ALTER TABLE routes DROP size_bytes, DROP stops, DROP ascent_partial;
            ALTER TABLE routes
                ADD size_bytes integer GENERATED ALWAYS AS (octet_length(points::text)) STORED;
        `);
    }
}
