import { receiptSchema } from '@hachure/core';
import { z } from 'zod';
import type { Sql } from './Database';
import { parseStored } from './parseStored';

const intentSchema = z.object({
    user_id: z.string(),
    product_id: z.string(),
    begun_at_ms: z.number(),
    awaiting_approval: z.boolean(),
    /** The user has said that approval was refused. */
    turned_down: z.boolean().optional(),
    receipt: receiptSchema.nullable(),
    /** The sheets to download once it is owned, if not just the product itself. */
    download_ids: z.array(z.string()).optional(),
    /** Whether the vendor was told the account's id. The first release did not tell it. */
    names_account: z.boolean().default(false),
    /** The product is on the account, and only finishing the vendor's transaction remains. */
    granted: z.boolean().default(false),
});

/** A purchase that was begun and is not yet known to have ended. */
export type Intent = z.infer<typeof intentSchema>;

export class PurchaseIntents {
    constructor(private readonly sql: Sql) {}

    /** The open intents of every account that has used this device. */
    async all(): Promise<Intent[]> {
        const rows = await this.sql.all<{ json: string }>('SELECT json FROM purchase_intents');
        return rows.flatMap(({ json }) => parseStored(this.sql.log, intentSchema, json) ?? []);
    }

    async of(userId: string | null): Promise<Intent[]> {
        return (await this.all()).filter(({ user_id }) => user_id === userId);
    }

    async save(intent: Intent): Promise<void> {
        const values = [intent.user_id, intent.product_id, JSON.stringify(intent)];
        await this.sql.run('REPLACE INTO purchase_intents VALUES (?, ?, ?)', ...values);
    }

    async close({ user_id, product_id }: Intent): Promise<void> {
        await this.sql.run(
            'DELETE FROM purchase_intents WHERE user_id = ? AND product_id = ?',
            user_id,
            product_id,
        );
    }
}
