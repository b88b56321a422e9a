import polylabel from 'polylabel';
import { toPixel, toPixels, toWorld } from '../geometry/frame';
import { boxAround, multiples, type Point, ringsContain, towards } from '../geometry/plane';
import { split } from '../groups';
import { beside, over, rowsOf } from '../lettering/atPoint';
import type { LabelLayout } from '../lettering/LabelLayout';
import type { Type } from '../lettering/type';
import { atZoom } from '../sheet/style/look';
import { FACES, SMALLEST_PX } from '../sheet/style/names';
import { dotSymbol, summitSymbol } from '../sheet/style/symbols';
import { PARKS_ZOOM } from './paintGround';
import type { Atlas } from './sources/Atlas';
import { largestParts, type Shape, spanOf } from './sources/shapes';
import type { Summit } from './sources/summits';
import type { Settlement } from './sources/towns';

/** The importance that a town needs to be named at all, and to be named in bold. */
const LEAST_IMPORTANCE = {
    2: 30e6,
    3: 4e6,
    4: 500_000,
    5: 60_000,
    6: 12_000,
    7: 2500,
    8: 600,
    9: 0,
};
const BOLD_IMPORTANCE = {
    0: 30e6,
    4: 5e6,
    5: 800_000,
    6: 300_000,
    7: 140_000,
    8: 70_000,
    9: 30_000,
    10: 12_000,
};
/** The clear space round a town's name, from the smallest rank of town to the largest. */
const MARGINS_PX = { 0: [16, 9, 3, 3], 6: [26, 15, 4, 3], 8: [28, 17, 12, 6], 9: [30, 22, 16, 8] };
const LEAST_DROP_M = { 6: 900, 7: 600, 8: 420, 9: 220, 10: 90 };
/** A hill is named before the villages if its height times its drop comes to this. */
const MAIN_HILL_M2 = { 7: 1_200_000, 8: 550_000, 9: 330_000, 10: 200_000 };
const RANGES = ['Range/mtn', 'Plateau', 'Desert', 'Island group'];

function nameTowns(layout: LabelLayout, zoom: number, towns: Settlement[]): void {
    const bold = atZoom(BOLD_IMPORTANCE, zoom)!;
    for (const { name, importance, isCapital, at: position } of towns) {
        const at = toPixel(toWorld(position), zoom);
        if (!layout.holds(boxAround(at, 0))) continue;
        const rank = [bold / 10, bold, bold * 8].filter((least) => importance >= least).length;
        const sizePx = zoom < 5 ? 21 : [20, 23, 25, 30][rank]!;
        const type = { ...(rank < 2 ? FACES.hamlet : FACES.town), sizePx };
        const mark = { symbol: dotSymbol(9 + rank * 1.5, isCapital ? '#d9372e' : '#ffffff'), at };
        layout.place(beside(mark, rowsOf(name, type, 16)), {
            marginPx: atZoom(MARGINS_PX, zoom)![rank],
        });
    }
}

function nameHills(layout: LabelLayout, zoom: number, hills: Summit[], marginPx: number): void {
    const type = { ...FACES.summit, sizePx: SMALLEST_PX };
    for (const { name, heightM, at } of hills) {
        const mark = { symbol: summitSymbol(12), at: toPixel(at, zoom) };
        if (!layout.holds(boxAround(mark.at, 0))) continue;
        const height = rowsOf(String(heightM), { ...FACES.height, sizePx: SMALLEST_PX - 2 });
        layout.place(beside(mark, [...rowsOf(name, type, 18), ...height]), { marginPx });
    }
}

/** Names the areas that Natural Earth names at this zoom, each in the middle of its largest part. */
function nameAreas(
    layout: LabelLayout,
    zoom: number,
    shapes: Shape[],
    type: Type,
    textOf: (tags: Shape['tags']) => string,
): void {
    const named = shapes.filter(
        ({ tags }) =>
            tags.name && Number(tags.min_label) <= zoom + 0.3 && zoom <= Number(tags.max_label),
    );
    const rankOf = ({ tags }: Shape) => Number(tags.min_label);
    for (const { tags, line } of largestParts(named).sort(
        (a, b) => rankOf(a) - rankOf(b) || spanOf(b) - spanOf(a),
    )) {
        const [x, y] = tags.label_x
            ? toPixel(toWorld([Number(tags.label_x), Number(tags.label_y)]), zoom)
            : (polylabel([toPixels(line, zoom)], 2).slice() as Point);
        // A country's name that strayed further would land on its neighbour.
        const rows = rowsOf(textOf(tags), type, 8);
        layout.placeFirst(
            [0, -0.4, 0.4, -0.8, 0.8].map((lines) => over([x, y + lines * type.sizePx], rows)[0]!),
            { marginPx: 5 },
        );
    }
}

/** Names each national park near the middle of its largest part. */
function nameParks(layout: LabelLayout, zoom: number, parks: Shape[]): void {
    const type: Type = {
        ...FACES.wood,
        face: 'boldItalic',
        halo: undefined,
        sizePx: 2 * zoom + 7,
        trackingPx: 1,
    };
    for (const { tags, line } of largestParts(parks)) {
        const ring = toPixels(line, zoom);
        const middle = polylabel([ring], 2).slice() as Point;
        const rows =
            tags.country === 'GB'
                ? [...rowsOf(tags.name!, type, 20), ...rowsOf('National Park', type)]
                : rowsOf(tags.name!, type);
        // Outwards from the middle, in a spiral.
        const places = multiples(1, 0, 200)
            .map((step) => towards(middle, step, step))
            .filter((at) => ringsContain([ring], at));
        layout.placeFirst(places.map((at) => over(at, rows)[0]!));
    }
}

/** Letters one whole zoom of the basic map. */
export function letterAtlas(layout: LabelLayout, atlas: Atlas, zoom: number): void {
    const towns = atlas.settlements.filter(
        ({ importance }) => importance >= (atZoom(LEAST_IMPORTANCE, zoom) ?? Infinity),
    );
    const townsOf = (from: number, to: number) => {
        const bold = atZoom(BOLD_IMPORTANCE, zoom)!;
        return towns.filter(
            ({ importance }) => importance >= from * bold && importance < to * bold,
        );
    };
    const hills = atlas.summits.filter(
        ({ dropM }) => dropM >= (atZoom(LEAST_DROP_M, zoom) ?? Infinity),
    );
    const [mountains, lesserHills] = split(
        hills,
        ({ dropM, heightM }) => dropM >= Math.max(LEAST_DROP_M[6], heightM * 0.7),
    );
    const [mainHills, minorHills] = split(
        lesserHills,
        ({ dropM, heightM }) => dropM * heightM >= (atZoom(MAIN_HILL_M2, zoom) ?? Infinity),
    );
    const regions = (...kinds: string[]) =>
        atlas.regions.filter(({ tags }) => kinds.includes(tags.featurecla!));
    const countries = atlas.countries.filter(
        ({ tags }) => Number(tags.pop_est) > 300_000 || Number(tags.labelrank) < 4,
    );
    const capitals = (tags: Shape['tags']) => tags.name!.toUpperCase();
    const inEnglish = (tags: Shape['tags']) => tags.name_en || tags.name!;

    const sizePx = atZoom({ 0: 20, 3: 21, 4: 23, 5: 24, 7: 28 }, zoom)!;
    const trackingPx = Math.min(5, 0.5 + zoom * 0.7);
    const land: Type = { face: 'bold', colour: '#6d4f7c', sizePx, trackingPx, halo: '#fcfaf190' };
    const sea: Type = {
        face: 'italic',
        colour: '#2c6c9f',
        sizePx: sizePx + 1,
        trackingPx: trackingPx * 0.7,
        halo: null,
    };
    const range: Type = {
        face: 'italic',
        colour: '#76552f',
        sizePx,
        trackingPx: trackingPx / 2,
        halo: '#fcfaf190',
    };

    // Liverpool's name must not take the place of Manchester's dot.
    layout.avoidAround(
        townsOf(1, Infinity).map(({ at }) => toPixel(toWorld(at), zoom)),
        36,
    );
    if (zoom < 2) nameAreas(layout, zoom, regions('Continent'), land, capitals);
    nameHills(layout, zoom, mountains, 10);
    if (zoom >= 4) nameTowns(layout, zoom, townsOf(1, Infinity));
    if (zoom >= 2 && zoom <= 5) nameAreas(layout, zoom, countries, land, capitals);
    if (zoom < 4) nameTowns(layout, zoom, townsOf(1, Infinity));
    nameAreas(layout, zoom, atlas.seaNames, sea, inEnglish);
    nameHills(layout, zoom, mainHills, 22);
    nameTowns(layout, zoom, townsOf(0.1, 1));
    if (zoom >= PARKS_ZOOM) nameParks(layout, zoom, atlas.parks);
    if (zoom >= 3 && zoom <= 7) nameAreas(layout, zoom, regions(...RANGES), range, inEnglish);
    nameTowns(layout, zoom, townsOf(0, 0.1));
    nameHills(layout, zoom, minorHills, 18);
}
