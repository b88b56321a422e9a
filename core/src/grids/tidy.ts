/** In order: each rule may rely on those above it. */
const RULES: [RegExp, string][] = [
    [/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, ''], // Unseen marks that copying picks up
    [/[\u2010-\u2015\u2212]/g, '-'],
    [/[′’‘`]/g, "'"],
    [/[“”]|''/g, '"'],
    [/\bLATITUDE\b|\bLAT\./g, 'LAT '],
    [/\b(LONGITUDE|LONG|LNG|LON)\b\.?/g, 'LON '],
    [/(NORTHING|NORTH|NORD)S?\b/g, 'N'],
    [/(SOUTH|SUD)\b/g, 'S'],
    [/(WEST|OUEST)\b/g, 'W'],
    [/(EASTING|EAST|EST)S?\b/g, 'E'],
    [/DEG(REES)?\b/g, '°'],
    [/\b(OS|OSGB|BNG|NGR|GRID|REF|REFERENCE|UTM|MGRS|ZONE|GPS|WGS ?84)\b\.?/g, ' '],
    [/\bGR\b(?=\W*[A-Z])/g, ' '], // Before a number it is a French footpath
    [/[;/|]/g, ', '],
    [/[\s()[\]:=]+/g, ' '],
    [/ ,/g, ','],
    [/([NS]) - /g, '$1 '], // A dash between two angles is no minus
    [/ - (?=[A-Z])/g, ' '],
    [/(\d)-(?=\d[\d.-]{0,12} ?[NSEW]\b)/g, '$1 '], // Mariners write 54-27.252N
    [/^[ ,"']+|[ ,.]+$/g, ''],
    [/([A-Z]|^[^°']*)["']$/, '$1'], // A closing quotation mark, as opposed to minutes or seconds
];

/** One spelling for the many ways in which a reference is typed or pasted: upper case, plain marks. */
export function tidyReference(text: string): string {
    // Normalising would turn these stand-ins for degrees and minutes into letters and accents.
    const plain = text.replace(/[º˚]/g, '°').replace(/´/g, "'").normalize('NFKC').toUpperCase();
    return RULES.reduce((tidied, [form, spelling]) => tidied.replace(form, spelling), plain);
}
