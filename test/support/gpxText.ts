// GPX as another program would write it, since our own exports are trusted when they are imported.
import type { Position, TrackPoint } from '@hachure/core';

type Point = Position & Partial<TrackPoint> & { name?: string; xml?: string };
type Name = string | null;

function pointXml(tag: string, { lat, lon, ele = null, t = null, name = '', xml = '' }: Point) {
    const height = ele === null ? '' : `<ele>${ele}</ele>`;
    const time = t === null ? '' : `<time>${new Date(t).toISOString()}</time>`;
    return `<${tag} lat="${lat}" lon="${lon}">${height}${time}${nameXml(name)}${xml}</${tag}>\n`;
}

const nameXml = (name: Name) => (name ? `<name><![CDATA[${name}]]></name>` : '');
const pointsXml = (tag: string, points: Point[]) =>
    points.map((point) => pointXml(tag, point)).join('');

export const wpt = (point: Point) => pointXml('wpt', point);

export const rte = (name: Name, points: Point[]) =>
    `<rte>${nameXml(name)}${pointsXml('rtept', points)}</rte>`;

export function trk(name: Name, ...segments: Point[][]) {
    const xml = segments.map((points) => `<trkseg>${pointsXml('trkpt', points)}</trkseg>`);
    return `<trk>${nameXml(name)}${xml.join('')}</trk>`;
}

export const gpxText = (...parts: string[]) =>
    `<?xml version="1.0"?>\n<gpx version="1.1" creator="Another">\n${parts.join('')}</gpx>\n`;
