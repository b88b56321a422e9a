// How much more mobile data each map's download may use.
import type { Sql } from './Database';

export async function setAllowances(sql: Sql, bytesById: Record<string, number>): Promise<void> {
    await sql.run(
        'REPLACE INTO mobile_allowances SELECT key, value FROM json_each(?)',
        JSON.stringify(bytesById),
    );
}

/** Takes nothing, and gives false, unless that much is left. */
export async function takeAllowance(sql: Sql, productId: string, bytes: number): Promise<boolean> {
    const taken = await sql.all(
        `UPDATE mobile_allowances SET left_bytes = left_bytes - ?
        WHERE product_id = ? AND left_bytes >= ? RETURNING 1`,
        bytes,
        productId,
        bytes,
    );
    return taken.length > 0;
}

export async function adjustAllowance(sql: Sql, productId: string, bytes: number): Promise<void> {
    await sql.run(
        'UPDATE mobile_allowances SET left_bytes = left_bytes + ? WHERE product_id = ?',
        bytes,
        productId,
    );
}
