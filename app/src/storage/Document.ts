import type { ZodType } from 'zod';
import type { Sql } from './Database';
import { parseStored } from './parseStored';

/** One value, kept whole under a key, for things too large or too precious for preferences. */
export class Document<Value> {
    constructor(
        private readonly sql: Sql,
        private readonly key: string,
        private readonly schema: ZodType<Value>,
    ) {}

    /** Null if there is none, or it is damaged. */
    async read(): Promise<Value | null> {
        const [row] = await this.sql.all<{ json: string }>(
            'SELECT json FROM documents WHERE key = ?',
            this.key,
        );
        return row ? parseStored(this.sql.log, this.schema, row.json) : null;
    }

    async write(value: Value | null): Promise<void> {
        await this.sql.run('REPLACE INTO documents VALUES (?, ?)', this.key, JSON.stringify(value));
    }
}
