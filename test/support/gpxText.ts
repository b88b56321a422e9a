// GPX as another program would write it, since our own exports are trusted when they are imported.

function pointXml(tag: string, { lat, lon, ele = null, t = null, name = '', xml = '' }) {
    const height = ele === null ? '' : `<ele>${ele}</ele>`;
    const time = t === null ? '' : `<time>${new Date(t).toISOString()}</time>`;
    return `<${tag} lat="${lat}" lon="${lon}">${height}${time}${nameXml(name)}${xml}</${tag}>\n`;
}

const nameXml = (name) => (name ? `<name><![CDATA[${name}]]></name>` : '');
const pointsXml = (tag, points) => points.map((point) => pointXml(tag, point)).join('');

export const wpt = (point) => pointXml('wpt', point);

export const rte = (name, points) => `<rte>${nameXml(name)}${pointsXml('rtept', points)}</rte>`;

export function trk(name, ...segments) {
    const xml = segments.map((points) => `<trkseg>${pointsXml('trkpt', points)}</trkseg>`);
    return `<trk>${nameXml(name)}${xml.join('')}</trk>`;
}

export const gpxText = (...parts: string[]) =>
    `<?xml version="1.0"?>\n<gpx version="1.1" creator="Another">\n${parts.join('')}</gpx>\n`;
