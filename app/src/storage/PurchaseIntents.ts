import type { Receipt } from '@hachure/core';
import type { Sql } from './Database';

/** A purchase that was begun and is not yet known to have ended. */
export interface Intent {
    user_id: string;
    product_id: string;
    begun_at_ms: number;
    awaiting_approval: boolean;
    receipt: Receipt | null;
}

export class PurchaseIntents {
    constructor(private readonly sql: Sql) {}

    async of(userId: string): Promise<Intent[]> {
        const rows = await this.sql.all<{ json: string }>(
            'SELECT json FROM purchase_intents WHERE user_id = ?',
            userId,
        );
        return rows.map(({ json }) => JSON.parse(json) as Intent);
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
