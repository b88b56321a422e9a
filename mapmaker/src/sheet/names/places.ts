import { alone, beside, nudged, over, type Row, rowsOf } from '../../lettering/atPoint';
import type { LabelLayout } from '../../lettering/LabelLayout';
import { type FacilityKind, isPath, type Spot, type Way } from '../../sources/features';
import type { Summit } from '../importance';
import { atZoom, BUILDINGS_ZOOM, type ByZoom, detailZoom, type Look } from '../style/look';
import { FACES, FACILITIES, type NamedKind, NAMES, SMALLEST_PX } from '../style/names';
import {
    dotSymbol,
    FACILITY_SYMBOLS,
    OPENING_SYMBOLS,
    PASS_SYMBOL,
    summitSymbol,
} from '../style/symbols';

/** A summit, a farm and a moor often share a name. Once is enough within about a screen. */
export const SAME_NAME_APART_PX = 600;
/** Stands for a settlement until its buildings are drawn. */
const DOT = dotSymbol(10, '#ffffff');
const PASS_SIZES_PX = { 13: 21, 14: 23, 15: 26 };
const OPENINGS_ZOOM = 15;
const MOUNTAIN_ISOLATION_M = 1000;
const LEAST_ISOLATION_M = { 0: 2400, 11: 1200, 12: 700, 13: 300, 14: 0 };
/** Lesser names go only where there is room to spare. */
const MARGINS_PX: Partial<Record<NamedKind, ByZoom<number>>> = {
    village: { 0: 14, 11: 4 },
    hamlet: { 0: 14, 12: 7 },
    farm: { 0: 22, 15: 12 },
    locality: { 0: 44, 14: 24, 15: 12 },
    wood: { 0: 24 },
};

export function namePlaces(
    layout: LabelLayout,
    look: Look,
    spots: Spot[],
    ...kinds: NamedKind[]
): void {
    for (const kind of kinds) {
        const { face, sizesPx } = NAMES[kind];
        if (!atZoom(sizesPx, detailZoom(look))) continue;
        const type = { ...face, sizePx: atZoom(sizesPx, look.zoom)! };
        const marginPx = atZoom(MARGINS_PX[kind] ?? {}, detailZoom(look));
        for (const { name, at } of spots.filter((spot) => spot.kind === kind)) {
            if (!name) continue;
            const settings = (rows: Row[]) =>
                look.zoom < BUILDINGS_ZOOM ? beside({ symbol: DOT, at }, rows) : over(at, rows);
            const choices = [rowsOf(name, type), rowsOf(name, type, 8)].flatMap(settings);
            layout.place(choices, { marginPx, key: name, apartPx: SAME_NAME_APART_PX });
        }
    }
}

export function isMountain({ name, isolationM }: Summit): boolean {
    return name !== undefined && isolationM >= MOUNTAIN_ISOLATION_M;
}

export function nameSummits(layout: LabelLayout, look: Look, summits: Summit[]): void {
    const { zoom } = look;
    for (const summit of summits) {
        const { name, heightM, at, isolationM } = summit;
        if (isolationM < atZoom(LEAST_ISOLATION_M, detailZoom(look))!) continue;
        if (!name && (!heightM || zoom < 14)) continue;
        const sizePx = isMountain(summit)
            ? atZoom({ 0: 21, 12: 23, 13: 26, 14: 29, 15: 33 }, zoom)!
            : atZoom({ 0: 21, 14: 23, 15: 26 }, zoom)!;
        // A summit on the very edge of the square steps inside it, rather than be left out.
        const mark = nudged({ symbol: summitSymbol(sizePx * 0.52), at }).find((choice) =>
            layout.holds(alone(choice).bounds),
        );
        if (!mark) continue;
        const nameRows = name ? rowsOf(name, { ...FACES.summit, sizePx }, 16) : [];
        const heightType = { ...FACES.height, sizePx: Math.max(SMALLEST_PX, sizePx - 9) };
        const heightRows = heightM && zoom >= 12 ? rowsOf(String(heightM), heightType) : [];
        const spacing = { marginPx: zoom < 14 ? 9 : 3, key: name, apartPx: SAME_NAME_APART_PX / 4 };
        const isNamed = layout.place(beside(mark, [...nameRows, ...heightRows]), spacing);
        if (!isNamed && zoom >= 14) layout.place(beside(mark, heightRows));
    }
}

export function namePasses(layout: LabelLayout, look: Look, spots: Spot[]): void {
    const sizePx = atZoom(PASS_SIZES_PX, detailZoom(look));
    if (!sizePx) return;
    for (const { kind, name, at, heightM } of spots) {
        if (kind !== 'pass' || !name) continue;
        const rows = rowsOf(name, { ...FACES.pass, sizePx });
        const heightRows = rowsOf(String(heightM), { ...FACES.height, sizePx: SMALLEST_PX });
        const choices = heightM
            ? beside({ symbol: PASS_SYMBOL, at }, [...rows, ...heightRows])
            : over(at, rows);
        layout.place(choices, { key: name, apartPx: SAME_NAME_APART_PX });
    }
}

export function markFacilities(
    layout: LabelLayout,
    look: Look,
    spots: Spot[],
    ...kinds: FacilityKind[]
): void {
    const type = { ...FACES.facility, sizePx: SMALLEST_PX + 1 };
    for (const kind of kinds) {
        const { fromZoom, namedFromZoom = Infinity } = FACILITIES[kind];
        if (detailZoom(look) < fromZoom) continue;
        for (const { name, at } of spots.filter((spot) => spot.kind === kind)) {
            const mark = { symbol: FACILITY_SYMBOLS[kind], at };
            const isNamed =
                name &&
                detailZoom(look) >= namedFromZoom &&
                layout.place(beside(mark, rowsOf(name, type)), {
                    key: name,
                    apartPx: SAME_NAME_APART_PX,
                });
            // A town has dozens of car parks and pubs. One of each here and there says as much.
            if (!isNamed)
                layout.placeFirst(nudged(mark).map(alone), {
                    marginPx: 2,
                    key: kind,
                    apartPx: 130,
                });
        }
    }
}

/** Gates and stiles, where a walker passes through them. Those on drives would only be clutter. */
export function markOpenings(layout: LabelLayout, look: Look, spots: Spot[], ways: Way[]): void {
    if (look.zoom < OPENINGS_ZOOM) return;
    const walked = ways.filter(
        (way) => way.rightOfWay || (isPath(way) && way.access !== 'private'),
    );
    const onPaths = new Set(walked.flatMap(({ line }) => line.map(String)));
    for (const { kind, at } of spots) {
        if ((kind !== 'gate' && kind !== 'stile') || !onPaths.has(String(at))) continue;
        layout.place([alone({ symbol: OPENING_SYMBOLS[kind], at })]);
    }
}
