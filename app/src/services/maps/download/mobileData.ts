import type { Sheet } from '@hachure/core';
import type { InstalledMap } from '../../../storage/installedMaps';
import { adjustAllowance, setAllowances, takeAllowance } from '../../../storage/mobileAllowances';
import type { Context } from '../../Context';
import { remainingBytes } from '../space';

/**
 * A download may cost 15% more than was agreed. This much of that is for retries,
 * and the rest for what the app cannot count: headers, and bytes that it is never told of.
 */
const RETRY_SHARE = 0.11;
const RETRY_BYTES = 5000;
/** A manifest's size against its package's, at most. */
const MANIFEST_SHARE = 0.0001;

export class MobileDataSpent extends Error {}

/** The figure that the user is asked to accept. An update may turn out to replace everything. */
export function mobileDataBytes({ size_bytes }: Sheet, map: InstalledMap | undefined): number {
    return map?.version ? size_bytes : remainingBytes(size_bytes, map);
}

export function allowMobileData({ store, database }: Context, sheets: Sheet[]): Promise<void> {
    const { maps } = store.getState().installs;
    const allowances = sheets.map((sheet) => [
        sheet.id,
        Math.round(mobileDataBytes(sheet, maps[sheet.id]) * (1 + RETRY_SHARE)),
    ]);
    return setAllowances(database, Object.fromEntries(allowances));
}

/**
 * Charges a request to a sheet's allowance before it is made, so that a kill hides no cost. Call
 * the result with what it turned out to use.
 */
export async function chargeMobileData({ database }: Context, id: string, expectedBytes: number) {
    if (!(await takeAllowance(database, id, expectedBytes))) throw new MobileDataSpent();
    return async (usedBytes: number) => {
        if (usedBytes !== expectedBytes)
            await adjustAllowance(database, id, expectedBytes - usedBytes);
    };
}

/** Another try costs the headers of the requests that failed, and the manifest again. */
export async function chargeRetry(context: Context, { product_id, size_bytes }: InstalledMap) {
    if (context.store.getState().device.connection !== 'mobile') return;
    await chargeMobileData(
        context,
        product_id,
        Math.round(RETRY_BYTES + size_bytes * MANIFEST_SHARE),
    );
}
