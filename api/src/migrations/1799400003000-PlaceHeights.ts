import type { MigrationInterface, QueryRunner } from 'typeorm';

export class PlaceHeights1799400003000 implements MigrationInterface {
    async up(runner: QueryRunner): Promise<void> {
        await runner.query(`
            ALTER TABLE places ADD COLUMN height_m real;
            CREATE INDEX places_unspaced_key ON places (replace(key, ' ', '')) WHERE NOT is_postcode;
        `);
    }

    async down(runner: QueryRunner): Promise<void> {
        await runner.query('DROP INDEX places_unspaced_key; ALTER TABLE places DROP height_m');
    }
}
