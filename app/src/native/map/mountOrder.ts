export interface MountOrder {
    /** For each layer's key, when it was mounted. */
    serials: Map<string, number>;
    latest: number;
}

export const NOTHING_MOUNTED: MountOrder = { serials: new Map(), latest: 0 };

/**
 * iOS stacks overlays in the order in which they were mounted. So the first layer that is new or
 * out of order gets a new serial, which remounts it, and so does everything above it.
 */
export function reorder(before: MountOrder, keys: string[]): MountOrder {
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
