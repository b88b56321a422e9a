/** What names are filed and looked up under: lower-case ASCII words, one space apart. */
export function searchKey(text: string): string {
    return (
        text
            .normalize('NFKD')
            .toLowerCase()
            .replace(/\p{Mark}|['’](?=s\b)/gu, '')
            .replaceAll('œ', 'oe')
            .replaceAll('æ', 'ae')
            .replaceAll('&', ' and ')
            .replace(/[^a-z0-9]+/g, ' ')
            // Only where the word is over: "St" alone may be the start of Stirling.
            .replace(/\b(st|ste|sainte) /g, 'saint ')
            .trim()
    );
}
