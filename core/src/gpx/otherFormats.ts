import { GpxError } from './GpxError';

const CONVERT = 'Convert it to GPX with a free tool such as GPSBabel';
const EXPORT = 'In Garmin Connect, Strava or the app that it came from, choose “Export GPX”';

/** What people try to import instead of GPX, each known by how its file starts or is named. */
const FORMATS = [
    { format: 'KML', start: /^<(\w+:)?kml>/, fileName: /\.kml$/i, advice: CONVERT },
    { format: 'KMZ', fileName: /\.kmz$/i, advice: CONVERT },
    {
        format: 'TCX',
        start: /^<(\w+:)?TrainingCenterDatabase>/,
        fileName: /\.tcx(\.gz)?$/i,
        advice: EXPORT,
    },
    { format: 'FIT', start: /^[^]{0,8}\.FIT/, fileName: /\.fit(\.gz)?$/i, advice: EXPORT },
    {
        format: 'GeoJSON',
        start: /^\{[^]*"(Feature(Collection)?|features|coordinates)"/,
        fileName: /\.geojson$/i,
        advice: CONVERT,
    },
];

function errorFor({ format, advice }: (typeof FORMATS)[number]): GpxError {
    return new GpxError(
        'not_gpx',
        format,
        `This is a ${format} file, and Hachure reads GPX. ${advice}, and import that.`,
    );
}

/** The error for a file that starts with this text or root element, naming its format if known. */
export function notGpx(head: string): GpxError {
    const known = FORMATS.find(({ start }) => start?.test(head));
    return known ? errorFor(known) : new GpxError('not_gpx');
}

/** The error for a file whose name shows that it is in one of those formats. */
export function notGpxByName(name: string): GpxError | undefined {
    const known = FORMATS.find(({ fileName }) => fileName.test(name));
    return known && errorFor(known);
}
