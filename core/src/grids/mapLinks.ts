const DEGREES = String.raw`-?\d+(?:\.\d+)?`;
const [LAT, LON] = [`(?<lat>${DEGREES})`, `(?<lon>${DEGREES})`];
const COMMA = String.raw`(?:,|%2C)(?:\+|%20)?`;
const PAIR = LAT + COMMA + LON;

/** A `geo:` address, or a link with or without its scheme. */
export const LINK = /\b(?:(?:geo|https?):\S+|(?:[a-z]+\.){1,4}(?:com|org|net|[a-z]{2})\/\S*)/gi;

/** A link's pin comes before the centre of its view, which may be miles from it. */
const FORMS = [
    // IGN's sites put the longitude first.
    String.raw`\.gouv\.fr/.*[?&]c=${LON}${COMMA}${LAT}`,
    `!3d${LAT}!4d${LON}(?!.*!3d)`,
    `[?&](?:q|query|destination|daddr|pin|coordinate)=(?:loc(?::|%3A))?${PAIR}`,
    `[?&]ll=${PAIR}`,
    `[?&]m?lat=${LAT}&m?(?:lon|lng)=${LON}`,
    `/(?:place|search)/${PAIR}`,
    `/dir/(?:[^/]*/)+${PAIR}(?:/@|/data|/?$)`,
    `^(?!.*/dir/).*/@${PAIR}`,
    String.raw`#(?:map=)?[\d.]+/${LAT}/${LON}`,
    String.raw`^geo:(?!0,0\?)${PAIR}`,
].map((form) => new RegExp(form, 'i'));

/** The latitude and longitude, as text, that a link spells out. */
export function degreesInLink(link: string): string | null {
    for (const form of FORMS) {
        const found = form.exec(link)?.groups;
        if (found) return `${found.lat}, ${found.lon}`;
    }
    return null;
}

/** What a link asks a map to search for. */
export function queryInLink(link: string): string | null {
    const parameters = new URLSearchParams(link.split(/[?#]/)[1]);
    return parameters.get('q') ?? parameters.get('query') ?? parameters.get('destination');
}
