import { deviceChanged } from '../../reducer/device.reducer';
import type { InstalledMap } from '../../storage/installedMaps';
import type { State } from '../../store/store';
import type { Context } from '../Context';
import { UserError } from '../errors';
import { formatBytes } from '../format/quantities';
import { isUnderWay } from './mapStatus';

/** Left free for the phone's own needs, and for the parts in flight. */
export const SPARE_BYTES = 200_000_000;

/** An update replaces tiles in place, so only growth counts. */
export function remainingBytes(sizeBytes: number, map: InstalledMap | undefined): number {
    return Math.max(0, sizeBytes - (map?.bytes_done ?? 0));
}

export async function measureFreeBytes({ device, store }: Context): Promise<number> {
    const space = await device.files.space();
    store.dispatch(deviceChanged({ space }));
    return space.freeBytes;
}

export async function hasSpaceFor(context: Context, map: InstalledMap): Promise<boolean> {
    return (await measureFreeBytes(context)) >= remainingBytes(map.size_bytes, map) + SPARE_BYTES;
}

type Wanted = { id: string; size_bytes: number }[];

export function spaceFor({ installs: { maps } }: State, wanted: Wanted) {
    const ids = new Set(wanted.map(({ id }) => id));
    const wantedBytes = wanted.reduce(
        (sum, { id, size_bytes }) => sum + remainingBytes(size_bytes, maps[id]),
        0,
    );
    const queuedBytes = Object.values(maps)
        .filter((map) => isUnderWay(map) && !ids.has(map.product_id))
        .reduce((sum, map) => sum + remainingBytes(map.size_bytes, map), 0);
    return {
        wantedBytes,
        queuedBytes,
        neededBytes: wantedBytes + queuedBytes + SPARE_BYTES,
    };
}

/** How much must be cleared for these maps to fit as well as those already queued. */
export async function missingBytes(context: Context, wanted: Wanted): Promise<number> {
    const freeBytes = await measureFreeBytes(context);
    const { neededBytes } = spaceFor(context.store.getState(), wanted);
    return Math.max(0, neededBytes - freeBytes);
}

/** Refuses, showing the sum, unless these maps fit as well as those already queued. */
export async function requireSpace(context: Context, wanted: Wanted): Promise<void> {
    const freeBytes = await measureFreeBytes(context);
    const { wantedBytes, queuedBytes, neededBytes } = spaceFor(context.store.getState(), wanted);
    if (freeBytes >= neededBytes) return;

    const terms = [
        `${formatBytes(wantedBytes)} for ${wanted.length === 1 ? 'this map' : 'these maps'}`,
        ...(queuedBytes > 0 ? [`${formatBytes(queuedBytes)} already queued`] : []),
        `${formatBytes(SPARE_BYTES)} to spare`,
    ];
    throw new UserError(
        'Not enough space',
        `${terms.join(' + ')} = ${formatBytes(neededBytes)}, and ${formatBytes(freeBytes)} is free. ` +
            `Clear ${formatBytes(neededBytes - freeBytes)} and try again.`,
    );
}
