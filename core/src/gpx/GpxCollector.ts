import { LEG_MODES, type RouteStop, type TrackPoint } from '../records';
import { GPX_CREATOR, type GpxContents } from './contents';
import { notGpx } from './otherFormats';
import {
    type Attributes,
    isHeightM,
    isSpeedMPerS,
    isTimeMs,
    readDecimal,
    readFigures,
    readName,
    readNote,
    readPoint,
    readTimeMs,
} from './values';

const NOTES = ['desc', 'cmt'];

/** The elements that we read, by their parent. A <name> anywhere else is an author's, or a link's. */
const CHILDREN: Record<string, string[] | undefined> = {
    document: ['gpx'],
    gpx: ['wpt', 'rte', 'trk', 'metadata', 'name'],
    metadata: ['name'],
    wpt: ['ele', 'time', 'name', ...NOTES],
    rte: ['rtept', 'name', ...NOTES],
    rtept: ['ele', 'name', ...NOTES],
    trk: ['trkseg', 'name', 'trkpt', ...NOTES],
    trkseg: ['trkpt'],
    trkpt: ['ele', 'time', 'speed'],
};

const SENSOR_TAG = /(^|:)(hr|heartrate|cad|cadence|power|atemp|temp)$/;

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

    /** The route, track or waypoint being read, or else the file. */
    private item: { name: string | null } = this.contents;
    private note: string | null = null;
    private segment: TrackPoint[] | null = null;
    /** Null while inside a point that is left out. */
    private point: TrackPoint | null = null;
    private stop: Partial<RouteStop> | null = null;
    private shapingPoints: (TrackPoint | null)[] = [];

    readonly open = (tag: string, attributes: () => Attributes): void => {
        if (this.elementsSeen++ === 0) this.openRoot(tag, attributes());
        const name = this.prefix ? tag.replace(this.prefix, '') : tag;
        this.ancestors.push(this.element);
        this.element = CHILDREN[this.element]?.includes(name) ? name : 'other';
        this.xml = '';

        switch (this.element) {
            case 'trkpt':
                this.point = this.countedPoint(attributes());
                // Some loggers leave out <trkseg>.
                if (this.point) (this.segment ?? this.startSegment()).push(this.point);
                break;
            case 'other':
                this.openExtension(tag, attributes);
                break;
            case 'rtept':
                this.point = this.countedPoint(attributes());
                [this.stop, this.shapingPoints] = [null, []];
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
            case 'wpt':
                this.point = this.countedPoint(attributes());
                [this.item, this.note] = [{ name: null }, null];
        }
    };

    /** Takes text with its entities still in it. */
    readonly text = (xml: string): void => {
        this.xml += xml;
    };

    readonly close = (): void => {
        const { element, point, xml } = this;
        this.element = this.ancestors.pop()!;

        switch (element) {
            case 'ele':
                if (point) point.ele = this.checked(readDecimal(xml), isHeightM);
                break;
            case 'time':
                if (point) point.t = this.checked(readTimeMs(xml), isTimeMs);
                break;
            case 'speed':
                // iPhones write -1 for a speed that they do not know.
                if (point && Number(xml) !== -1)
                    point.speed_ms = this.checked(readDecimal(xml), isSpeedMPerS);
                break;
            case 'name':
                if (this.element !== 'rtept') this.item.name = readName(xml);
                else if (readName(xml)) this.stop = { ...this.stop, name: readName(xml)! };
                break;
            case 'desc':
            case 'cmt':
                this.note = readNote(xml) ?? this.note;
                if (xml.trim() && this.element !== 'wpt') this.contents.hasNotes = true;
                break;
            case 'trkseg':
                this.segment = null;
                break;
            case 'rtept':
                this.closeRoutePoint();
                break;
            case 'wpt':
                this.closeWaypoint();
                break;
            case 'trk':
            case 'rte':
                [this.item, this.segment] = [this.contents, null];
        }
    };

    private openRoot(tag: string, { creator }: Attributes): void {
        this.prefix = tag.slice(0, tag.indexOf(':') + 1);
        if (tag !== `${this.prefix}gpx`) throw notGpx(`<${tag}>`);
        if (creator === GPX_CREATOR) this.contents.isOwnExport = true;
    }

    private countedPoint(attributes: Attributes): TrackPoint | null {
        const point = readPoint(attributes);
        if (!point) this.contents.unreadablePoints = (this.contents.unreadablePoints ?? 0) + 1;
        return point;
    }

    private openExtension(tag: string, attributes: () => Attributes): void {
        if (!this.ancestors.includes('rtept')) {
            // Another program may keep our figures, and yet change the line.
            if (tag === 'hachure:figures' && this.contents.isOwnExport)
                Object.assign(this.item, readFigures(attributes()));
            else if (!this.contents.hasSensorData && SENSOR_TAG.test(tag))
                this.contents.hasSensorData = true;
        } else if (tag === 'hachure:stop') {
            const leg = LEG_MODES.find((mode) => mode === attributes().leg);
            if (leg) this.stop = { ...this.stop, leg };
        } else if (tag.endsWith(':rpt') || tag === 'rpt') {
            // Garmin keeps the line between two stops inside the first of them.
            this.shapingPoints.push(this.countedPoint(attributes()));
        }
    }

    private closeRoutePoint(): void {
        const route = this.contents.routes.at(-1)!;
        if (this.point && this.stop) {
            const { lat, lon } = this.point;
            (route.stops ??= []).push({
                index: route.points.length,
                lat,
                lon,
                leg: 'straight',
                ...this.stop,
            });
        }
        for (const point of [this.point, ...this.shapingPoints])
            if (point) route.points.push({ lat: point.lat, lon: point.lon, ele: point.ele });
    }

    private closeWaypoint(): void {
        const name = this.item.name ?? this.note;
        if (this.point)
            this.contents.waypoints.push({ name, lat: this.point.lat, lon: this.point.lon });
        if (this.point?.ele || this.point?.t) this.contents.hasWaypointReadings = true;
        if (this.note && this.note !== name) this.contents.hasNotes = true;
        this.item = this.contents;
    }

    private startItem<Item extends { name: string | null }>(items: Item[], item: Item): void {
        items.push(item);
        this.item = item;
    }

    private startSegment(): TrackPoint[] {
        this.segment = [];
        this.contents.tracks.at(-1)!.segments.push(this.segment);
        return this.segment;
    }

    private checked(value: number, isPossible: (value: number) => boolean): number | null {
        if (isPossible(value)) return value;
        if (this.xml.trim()) this.contents.unreadableValues++;
        return null;
    }
}
