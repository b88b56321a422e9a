const DEGREES = String.raw`(-?\d+(?:\.\d+)?)`;
const PAIR = String.raw`${DEGREES}(?:,|%2C)(?:\+|%20)?${DEGREES}`;

/** A link's pin comes before the centre of its view, which may be miles from it. */
const FORMS = [
    `!3d${DEGREES}!4d${DEGREES}(?!.*!3d)`,
    `[?&](?:q|query|ll|coordinate)=${PAIR}`,
    `[?&]m?lat=${DEGREES}&m?(?:lon|lng)=${DEGREES}`,
    `/(?:place|search)/${PAIR}`,
    `/@${PAIR}`,
    String.raw`#map=[\d.]+/${DEGREES}/${DEGREES}`,
    String.raw`^geo:(?!0,0\?)${PAIR}`,
].map((form) => new RegExp(form, 'i'));

/** The latitude and longitude, as text, that a `geo:` address or a link to a web map spells out. */
export function degreesInLink(text: string): string | null {
    if (!/^(geo|https?):/i.test(text)) return null;
    for (const form of FORMS) {
        const found = form.exec(text);
        if (found) return `${found[1]}, ${found[2]}`;
    }
    return null;
}
