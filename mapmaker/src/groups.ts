export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
}

/** The items that pass a test, and those that fail it. */
export function split<Item>(items: Item[], passes: (item: Item) => boolean): [Item[], Item[]] {
    return [items.filter(passes), items.filter((item) => !passes(item))];
}
