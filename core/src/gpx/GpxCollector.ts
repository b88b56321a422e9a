import type { TrackPoint } from '../records';
import type { GpxContents } from './contents';
import { GpxError } from './GpxError';
import { readDecimal, readName, readTimeMs } from './values';

/** The elements that we read, by their parent. A <name> anywhere else is an author's, or a link's. */
const CHILDREN: Record<string, string[] | undefined> = {
    document: ['gpx'],
    gpx: ['wpt', 'rte', 'trk', 'metadata', 'name'],
    metadata: ['name'],
    wpt: ['name'],
    rte: ['rtept', 'name'],
    rtept: ['ele'],
    trk: ['trkseg', 'name', 'trkpt'],
    trkseg: ['trkpt'],
    trkpt: ['ele', 'time', 'speed'],
};

/** Gathers a file's contents from an XML parser's events, and keeps nothing else of it. */
export class GpxCollector {
    readonly contents: GpxContents = {
        name: null,
        routes: [],
        tracks: [],
        waypoints: [],
        unreadableValues: 0,
    };
    elementsSeen = 0;

    /** Namespaces are often wrong or missing, so GPX's elements are those with the root's prefix. */
    private prefix = '';
    private element = 'document';
    private readonly ancestors: string[] = [];
    private xml = '';

    private named: { name: string | null } = this.contents;
    private segment: TrackPoint[] | null = null;
    private point: TrackPoint = readPoint({ lat: '0', lon: '0' });

    readonly open = (tag: string, attributes: () => Record<string, string>): void => {
        if (this.elementsSeen++ === 0) this.prefix = prefixOfRoot(tag);
        const name = this.prefix ? tag.replace(this.prefix, '') : tag;
        this.ancestors.push(this.element);
        this.element = CHILDREN[this.element]?.includes(name) ? name : 'other';
        this.xml = '';

        switch (this.element) {
            case 'trkpt':
            case 'rtept':
                this.point = readPoint(attributes());
                break;
            case 'trkseg':
                this.startSegment();
                break;
            case 'trk':
                this.startItem(this.contents.tracks, { name: null, segments: [] });
                break;
            case 'rte':
                this.startItem(this.contents.routes, { name: null, points: [] });
                break;
            case 'wpt': {
                const { lat, lon } = readPoint(attributes());
                this.startItem(this.contents.waypoints, { name: null, lat, lon });
            }
        }
    };

    /** Takes text with its entities still in it. */
    readonly text = (xml: string): void => {
        this.xml += xml;
    };

    readonly close = (): void => {
        const { element, point } = this;
        this.element = this.ancestors.pop()!;

        switch (element) {
            case 'ele':
                point.ele = this.known(readDecimal(this.xml));
                break;
            case 'time':
                point.t = this.known(readTimeMs(this.xml));
                break;
            case 'speed':
                point.speed_ms = this.known(readDecimal(this.xml));
                break;
            case 'trkpt':
                // Some loggers leave out <trkseg>.
                (this.segment ?? this.startSegment()).push(point);
                break;
            case 'rtept':
                this.contents.routes
                    .at(-1)!
                    .points.push({ lat: point.lat, lon: point.lon, ele: point.ele });
                break;
            case 'name':
                this.named.name = readName(this.xml);
                break;
            case 'trkseg':
                this.segment = null;
                break;
            case 'trk':
            case 'rte':
            case 'wpt':
                this.named = this.contents;
                this.segment = null;
        }
    };

    private startItem<Item extends { name: string | null }>(items: Item[], item: Item): void {
        items.push(item);
        this.named = item;
    }

    private startSegment(): TrackPoint[] {
        this.segment = [];
        this.contents.tracks.at(-1)!.segments.push(this.segment);
        return this.segment;
    }

    private known(value: number): number | null {
        if (Number.isFinite(value)) return value;
        if (this.xml.trim()) this.contents.unreadableValues++;
        return null;
    }
}

function prefixOfRoot(tag: string): string {
    const prefix = tag.slice(0, tag.indexOf(':') + 1);
    if (tag !== `${prefix}gpx`) throw new GpxError('not_gpx', `It starts with <${tag}>.`);
    return prefix;
}

function readPoint(attributes: Record<string, string>): TrackPoint {
    const lat = readDecimal(attributes.lat);
    const lon = readDecimal(attributes.lon);
    if (!(lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180)) {
        throw new GpxError(
            'bad_position',
            `lat="${attributes.lat ?? ''}" lon="${attributes.lon ?? ''}"`,
        );
    }
    return { lat, lon, ele: null, t: null, acc_m: null, speed_ms: null };
}
