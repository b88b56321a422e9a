import { foldLines, searchKey } from '@hachure/core';

export const LIST_ORDERS = ['newest', 'oldest', 'name', 'longest', 'shortest'] as const;
export type ListOrder = (typeof LIST_ORDERS)[number];

interface Listed {
    id: string;
    name: string;
    distance_m: number;
}

/** The ids of the records whose names hold every word typed, in order. They come newest first. */
export function searchAndSort(records: Listed[], search: string, order: ListOrder): string[] {
    const keys = foldLines(records.map(({ name }) => name.replaceAll('\n', ' ')).join('\n')).split(
        '\n',
    );
    const words = searchKey(search).split(' ');
    // Keys hold only Latin letters and digits, so anything else is matched as it was typed.
    const typed = search.trim().toLowerCase();
    const found = records
        .map((record, index) => ({ ...record, key: keys[index]! }))
        .filter(
            ({ name, key }) =>
                name.toLowerCase().includes(typed) ||
                words.every((word) => word && key.includes(word)),
        );
    if (order === 'name') {
        // Padding puts "Day 9" before "Day 10". Intl.Collator is a native call for each comparison.
        for (const record of found)
            record.key = record.key.trim().replace(/\d+/g, (digits) => digits.padStart(9, '0'));
        found.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
    }
    if (order === 'oldest') found.reverse();
    if (order === 'longest') found.sort((a, b) => b.distance_m - a.distance_m);
    if (order === 'shortest') found.sort((a, b) => a.distance_m - b.distance_m);
    return found.map(({ id }) => id);
}
