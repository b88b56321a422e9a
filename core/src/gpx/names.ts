import { NAME_MAX_CHARS } from '../limits';

/** One line of at most 60 characters, which may be empty. The cut leaves no half of an emoji. */
export function fitName(text: string, maxChars = NAME_MAX_CHARS): string {
    return text
        .normalize()
        .replace(/[\s\0-\x1f\x7f-\x9f]+/g, ' ')
        .trim()
        .slice(0, maxChars)
        .replace(/[\ud800-\udfff]/gu, '')
        .trim();
}

/** The last few words of a name, if they are short enough to keep. */
const LAST_WORDS = /[ _-](.{1,20})$/;

/** A name that fits. A long one loses its middle, since a series differs at the end: "…Day 3". */
export function shortName(text: string | null | undefined): string {
    const name = fitName(text ?? '', Infinity);
    const ending =
        name.length > NAME_MAX_CHARS && LAST_WORDS.exec(name.slice(-NAME_MAX_CHARS))?.[1];
    return ending
        ? `${fitName(name, NAME_MAX_CHARS - ending.length - 2)}… ${ending}`
        : fitName(name);
}

/**
 * Gives every item a name that fits. Those with none take `fallback`. They are numbered if several
 * do, as are different names that are shortened to the same one.
 */
export function withNames<Item extends { name: string | null }>(
    items: Item[],
    fallback: string,
): (Item & { name: string })[] {
    const named = items.map((item) => ({ ...item, name: shortName(item.name) }));
    const indexesByName = groupBy([...named.keys()], (index) => named[index]!.name);
    for (const [name, indexes] of indexesByName) {
        const fullNames = new Set(
            indexes.map((index) => fitName(items[index]!.name ?? '', Infinity)),
        );
        if (name && fullNames.size === 1) continue;
        for (const [order, index] of indexes.entries())
            named[index]!.name = numbered(name || fallback, order, indexes.length);
    }
    return named;
}

/** Hermes has no `Map.groupBy`. */
export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
    const groups = new Map<string, Item[]>();
    for (const item of items)
        if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item]);
    return groups;
}

/** '001', 'WP12' or 'Point 3': a name that a program gave. 'Camp 2' is not one. */
export function isSerialName(name: string): boolean {
    return /^(wpt?|way ?point|rte?pt?|rpt?|pt?|point|via|shaping ?point)?[ _-]?\d+$/i.test(name);
}

/** 'Ridge 2', for the second of several things called Ridge. */
export function numbered(name: string, index: number, count: number): string {
    const suffix = count > 1 ? ` ${index + 1}` : '';
    return fitName(name, NAME_MAX_CHARS - suffix.length) + suffix;
}

/** What some file system forbids, what means more in a file's URL, and what reverses text. */
const UNSAFE = /[<>:"/\\|?*#%\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com[\d¹²³]|lpt[\d¹²³])(?= *(\.|$))/i;

/** A name for an export that is safe on every file system. Sixty characters are under 255 bytes. */
export function gpxFileName(name: string): string {
    const stem = fitName(name.replace(UNSAFE, ' '))
        .replace(/^[. ]+|[. ]+$/g, '')
        .replace(WINDOWS_DEVICE, '$1_');
    return `${stem || 'Hachure'}.gpx`;
}
