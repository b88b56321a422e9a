import type { Position } from '../geo/position';
import type { RoutePoint, RouteStop, TrackPoint } from '../records';
import { stopsOf } from '../routes/stops';
import { POINTS_PER_STEP } from '../steps';
import { GPX_CREATOR, type GpxItems, type GpxRoute, type GpxTrack } from './contents';
import { isTimeMs } from './values';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="${NAMESPACE}"
  xmlns:hachure="urn:hachure:gpx:1"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="${NAMESPACE} ${NAMESPACE}/gpx.xsd">`;

/** About a centimetre. */
const DEGREE_PLACES = 7;
const HEIGHT_PLACES = 2;

/** A GPX 1.1 document, to be saved as UTF-8. */
export function writeGpx(items: Partial<GpxItems>): string {
    return [...gpxPieces(items)].join('');
}

/** The same document in pieces, each quick to make. */
export function* gpxPieces({
    routes = [],
    tracks = [],
    waypoints = [],
}: Partial<GpxItems>): Generator<string> {
    yield `${OPENING}\n`;
    // The schema insists on this order.
    yield* inPieces(
        waypoints,
        (point) => `  <wpt ${positionXml(point)}>${nameXml(point.name)}</wpt>\n`,
    );
    for (const route of routes) yield* routePieces(route);
    for (const track of tracks) yield* trackPieces(track);
    yield '</gpx>\n';
}

function* inPieces<Point>(points: Point[], xmlOf: (point: Point, index: number) => string) {
    for (let start = 0; start < points.length; start += POINTS_PER_STEP) {
        const run = points.slice(start, start + POINTS_PER_STEP);
        yield run.map((point, index) => xmlOf(point, start + index)).join('');
    }
}

function* routePieces(route: GpxRoute) {
    const { name, points, distance_m, ascent_m, ascent_partial } = route;
    const stopAt = new Map(route.stops && stopsOf(route).map((stop) => [stop.index, stop]));
    yield `  <rte>${nameXml(name)}${extensionXml('figures', { distance_m, ascent_m, ascent_partial })}\n`;
    yield* inPieces(
        points,
        (point, index) =>
            `    <rtept ${positionXml(point)}>${heightXml(point)}${stopXml(stopAt.get(index))}</rtept>\n`,
    );
    yield '  </rte>\n';
}

function* trackPieces({ name, segments, started_at, ended_at, max_speed_ms }: GpxTrack) {
    yield `  <trk>${nameXml(name)}${extensionXml('figures', { started_at, ended_at, max_speed_ms })}\n`;
    for (const segment of segments) {
        yield '    <trkseg>\n';
        yield* inPieces(
            segment,
            (fix) => `      <trkpt ${positionXml(fix)}>${heightXml(fix)}${timeXml(fix)}</trkpt>\n`,
        );
        yield '    </trkseg>\n';
    }
    yield '  </trk>\n';
}

function stopXml(stop: RouteStop | undefined): string {
    return stop ? nameXml(stop.name) + extensionXml('stop', { leg: stop.leg }) : '';
}

/** What GPX has no element for. The values are figures and keywords, never the user's text. */
function extensionXml(tag: string, values: Record<string, unknown>): string {
    const attributes = Object.entries(values)
        .filter(([, value]) => value !== undefined && value !== null)
        .map(([key, value]) => ` ${key}="${value}"`);
    return attributes.length > 0
        ? `<extensions><hachure:${tag}${attributes.join('')}/></extensions>`
        : '';
}

function positionXml({ lat, lon }: Position): string {
    const east = lon.toFixed(DEGREE_PLACES);
    // The schema takes -180 but not 180.
    return `lat="${lat.toFixed(DEGREE_PLACES)}" lon="${east.startsWith('180') ? '-' : ''}${east}"`;
}

function heightXml({ ele }: RoutePoint): string {
    return ele === null ? '' : `<ele>${ele.toFixed(HEIGHT_PLACES)}</ele>`;
}

function timeXml({ t }: TrackPoint): string {
    return t === null || !isTimeMs(t) ? '' : `<time>${new Date(t).toISOString()}</time>`;
}

/** Control codes and halves of surrogate pairs, which XML cannot hold even as references. */
const NOT_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
/** Markup, and the white space that a reader would trim or rewrite. */
const ESCAPED = /[&<>\r]|^\s|\s$/g;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function nameXml(name?: string | null): string {
    if (!name) return '';
    const escape = (mark: string) => ENTITIES[mark] ?? `&#${mark.charCodeAt(0)};`;
    return `<name>${name.replace(NOT_XML, '').replace(ESCAPED, escape)}</name>`;
}
