import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Maps1799300001000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            CREATE TABLE map_products (
                id text PRIMARY KEY,
                version integer NOT NULL,
                sheet json NOT NULL,
                price_minor integer NOT NULL CHECK (price_minor > 0),
                currency text NOT NULL CHECK (currency IN ('GBP', 'EUR')),
                for_sale boolean NOT NULL DEFAULT true
            );

            -- Lets every instance see, for one cheap read, whether its catalogue is out of date.
            CREATE TABLE catalogue_revision (revision bigint NOT NULL);
            INSERT INTO catalogue_revision VALUES (0);
            CREATE FUNCTION revise_catalogue() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                UPDATE catalogue_revision SET revision = revision + 1;
                RETURN NULL;
            END $$;
            CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON map_products
                EXECUTE FUNCTION revise_catalogue();

            CREATE TABLE entitlements (
                user_id uuid REFERENCES users ON DELETE CASCADE,
                product_id text REFERENCES map_products,
                granted_at timestamptz(3) NOT NULL DEFAULT now(),
                gift boolean NOT NULL DEFAULT false,
                PRIMARY KEY (user_id, product_id)
            );

            CREATE TABLE purchases (
                store text CHECK (store IN ('apple', 'google')),
                transaction_id text,
                user_id uuid REFERENCES users ON DELETE SET NULL,
                product_id text REFERENCES map_products,
                purchased_at timestamptz(3),
                revoked_at timestamptz(3),
                PRIMARY KEY (store, transaction_id)
            );
            CREATE INDEX ON purchases (user_id, product_id);
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query(`
            DROP TABLE purchases, entitlements, catalogue_revision, map_products;
            DROP FUNCTION revise_catalogue;
        `);
    }
}
