import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Collections1799400002000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            -- A product is a sheet or a collection, so purchases and entitlements serve both.
            ALTER TABLE map_products
                ALTER version DROP NOT NULL,
                ALTER sheet DROP NOT NULL,
                ADD contents_sha256 text,
                ADD collection json,
                ADD CHECK (num_nonnulls(sheet, collection) = 1);

            CREATE TABLE collection_sheets (
                collection_id text REFERENCES map_products,
                sheet_id text REFERENCES map_products,
                PRIMARY KEY (collection_id, sheet_id)
            );
            CREATE INDEX ON collection_sheets (sheet_id);
            CREATE TRIGGER revise_catalogue AFTER INSERT OR UPDATE OR DELETE ON collection_sheets
                EXECUTE FUNCTION revise_catalogue();

            CREATE TABLE testers (user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE);
            ALTER TABLE purchases ADD test boolean NOT NULL DEFAULT false;
            ALTER TABLE entitlements ADD test boolean NOT NULL DEFAULT false;
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query(`
            DROP TABLE testers, collection_sheets;
            ALTER TABLE purchases DROP test;
            ALTER TABLE entitlements DROP test;
            ALTER TABLE map_products
                DROP collection,
                DROP contents_sha256,
                ALTER version SET NOT NULL,
                ALTER sheet SET NOT NULL;
        `);
    }
}
