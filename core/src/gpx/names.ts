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

/** Gives every item a name that fits. Those with none take `fallback`, numbered if they are several. */
export function withNames<Item extends { name: string | null }>(
    items: Item[],
    fallback: string,
): (Item & { name: string })[] {
    const named = items.map((item) => ({ ...item, name: fitName(item.name ?? '') }));
    const unnamed = named.filter(({ name }) => !name);
    unnamed.forEach((item, index) => (item.name = numbered(fallback, index, unnamed.length)));
    return named;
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
