import { createContext, useState } from 'react';

/** Changes when shapes must be remounted to get back on top of the tiles. */
export const RestackContext = createContext(0);

interface MountOrder {
    /** For each layer's key, when it was mounted. */
    serials: Map<string, number>;
    latest: number;
}

const NOTHING_MOUNTED: MountOrder = { serials: new Map(), latest: 0 };

/**
 * iOS stacks overlays in the order in which they were mounted. So the first layer that is new or
 * out of order gets a new serial, which remounts it, and so does everything above it.
 */
function reorder(before: MountOrder, keys: string[]): MountOrder {
    const serials = new Map<string, number>();
    let { latest } = before;
    let beneath = 0;
    for (const key of keys) {
        const serial = before.serials.get(key) ?? 0;
        beneath = serial > beneath ? serial : ++latest;
        serials.set(key, beneath);
    }
    return latest === before.latest && serials.size === before.serials.size
        ? before
        : { serials, latest };
}

/** Takes the overlays' keys, lowest first. */
export function useMountOrder(keys: string[]): MountOrder {
    const [before, setBefore] = useState(NOTHING_MOUNTED);
    const order = reorder(before, keys);
    if (order !== before) setBefore(order);
    return order;
}
