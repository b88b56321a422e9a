import type { Sql } from './Database';

/** One value, kept whole under a key, for things too large or too precious for preferences. */
export class Document<Value> {
    constructor(
        private readonly sql: Sql,
        private readonly key: string,
    ) {}

    async read(): Promise<Value | null> {
        const [row] = await this.sql.all<{ json: string }>(
            'SELECT json FROM documents WHERE key = ?',
            this.key,
        );
        return row ? (JSON.parse(row.json) as Value) : null;
    }

    async write(value: Value | null): Promise<void> {
        await this.sql.run('REPLACE INTO documents VALUES (?, ?)', this.key, JSON.stringify(value));
    }
}
