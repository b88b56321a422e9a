/** `searchKey` for many names at once, which is far quicker. Tabs and line ends are kept. */
export function foldLines(text: string): string {
    return (
        text
            .normalize('NFKD')
            .toLowerCase()
            .replace(/[\u0300-\u036f]|['’](?=s\b)/g, '')
            .replaceAll('œ', 'oe')
            .replaceAll('æ', 'ae')
            .replaceAll('&', ' and ')
            .replace(/[^a-z0-9\t\n]+/g, ' ')
            .replaceAll(' \t', '\t')
            // Only where the word is over: "St" alone may be the start of Stirling.
            .replace(/\b(st|ste|sainte) /g, 'saint ')
    );
}

/** What names are filed and looked up under: lower-case ASCII words, one space apart. */
export function searchKey(text: string): string {
    return foldLines(text.replace(/\s/g, ' ')).trim();
}

const COUNTRY = / (france|uk|gb|united kingdom|(great )?britain|england|scotland|wales)$/;
const POSTCODE = /\b([a-z]{1,2}\d[a-z\d]?( ?\d[a-z]{2})?|(f )?\d{5})\b/g;

/**
 * The keys to look a typed name up under, in turn, until one finds something: as it stands, then
 * without the rest of an address, each with "Mt" also spelt out.
 */
export function queryKeys(text: string): string[] {
    const withoutAddress = (key: string) =>
        searchKey(key.replace(COUNTRY, '').replace(POSTCODE, ''));
    const keys = [text, text.split(',')[0]!]
        .map(searchKey)
        .flatMap((key) => [key, withoutAddress(key)])
        .flatMap((key) => ['mt ', 'mont ', 'mount '].map((word) => key.replace(/\bmt /, word)));
    return [...new Set(keys)].filter(Boolean);
}

/** Whether a typed name comes with a county, country or postcode, to tell it from its namesakes. */
export function saysWhere(text: string): boolean {
    const key = searchKey(text);
    return /,\s*\S/.test(text) || COUNTRY.test(key) || key.search(POSTCODE) > 0;
}

/** Whether these words, of a search key, begin some of a county's name. */
export function namesCounty(words: string, county: string | null): boolean {
    return ` ${searchKey(county ?? '')}`.includes(` ${words}`);
}
