import type { Position } from '../geo/position';
import type { RoutePoint, TrackPoint } from '../records';
import type { GpxItems } from './contents';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Hachure" xmlns="${NAMESPACE}"
  xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
  xsi:schemaLocation="${NAMESPACE} ${NAMESPACE}/gpx.xsd">`;

/** About a centimetre. */
const DEGREE_PLACES = 7;
const HEIGHT_PLACES = 2;

/** A GPX 1.1 document, to be saved as UTF-8. */
export function writeGpx({ routes = [], tracks = [], waypoints = [] }: Partial<GpxItems>): string {
    // The schema insists on this order.
    const lines = [OPENING];
    for (const waypoint of waypoints) {
        lines.push(`  <wpt ${positionXml(waypoint)}>${nameXml(waypoint.name)}</wpt>`);
    }
    for (const { name, points } of routes) {
        lines.push(`  <rte>${nameXml(name)}`);
        for (const point of points) {
            lines.push(`    <rtept ${positionXml(point)}>${heightXml(point)}</rtept>`);
        }
        lines.push('  </rte>');
    }
    for (const { name, segments } of tracks) {
        lines.push(`  <trk>${nameXml(name)}`);
        for (const segment of segments) {
            lines.push('    <trkseg>');
            for (const fix of segment) {
                lines.push(
                    `      <trkpt ${positionXml(fix)}>${heightXml(fix)}${timeXml(fix)}</trkpt>`,
                );
            }
            lines.push('    </trkseg>');
        }
        lines.push('  </trk>');
    }
    lines.push('</gpx>\n');
    return lines.join('\n');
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
    return t === null ? '' : `<time>${new Date(t).toISOString()}</time>`;
}

/** Control codes and halves of surrogate pairs, which XML cannot hold even as references. */
const NOT_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
/** Markup, and the white space that a reader would trim or rewrite. */
const ESCAPED = /[&<>\r]|^\s|\s$/g;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function nameXml(name: string | null): string {
    if (!name) return '';
    const escape = (mark: string) => ENTITIES[mark] ?? `&#${mark.charCodeAt(0)};`;
    return `<name>${name.replace(NOT_XML, '').replace(ESCAPED, escape)}</name>`;
}
