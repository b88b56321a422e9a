import polylabel from 'polylabel';
import { toPixel, toPixels, toWorld } from '../geometry/frame';
import { boxAround, type Point } from '../geometry/plane';
import { split } from '../groups';
import { beside, over, rowsOf } from '../lettering/atPoint';
import type { LabelLayout } from '../lettering/LabelLayout';
import type { Type } from '../lettering/type';
import { atZoom } from '../sheet/style/look';
import { FACES, SMALLEST_PX } from '../sheet/style/names';
import { dotSymbol, summitSymbol } from '../sheet/style/symbols';
import { FRENCH_SUMMITS } from './frenchSummits';
import type { Atlas } from './sources/Atlas';
import type { Hill } from './sources/hills';
import { type Shape, spanOf } from './sources/shapes';
import type { Town } from './sources/towns';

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
};
/** The clear space round a town's name, from the smallest rank of town to the largest. */
const MARGINS_PX = { 0: [16, 9, 3, 3], 6: [26, 15, 4, 3], 8: [28, 17, 12, 6] };
const LEAST_DROP_M = { 6: 900, 7: 600, 8: 420, 9: 190 };
const RANGES = ['Range/mtn', 'Plateau', 'Desert', 'Island group'];

function nameTowns(layout: LabelLayout, zoom: number, towns: Town[]): void {
    const bold = atZoom(BOLD_IMPORTANCE, zoom)!;
    for (const { name, importance, isCapital, at: position } of towns) {
        const at = toPixel(toWorld(position), zoom);
        if (!layout.holds(boxAround(at, 0))) continue;
        const rank = [bold / 10, bold, bold * 8].filter((least) => importance >= least).length;
        const sizePx = zoom < 5 ? 21 : [21, 23, 25, 30][rank]!;
        const type = { ...(rank < 2 ? FACES.hamlet : FACES.town), sizePx };
        const mark = { symbol: dotSymbol(9 + rank * 1.5, isCapital ? '#d9372e' : '#ffffff'), at };
        layout.place(beside(mark, rowsOf(name, type, 16)), {
            marginPx: atZoom(MARGINS_PX, zoom)![rank],
        });
    }
}

function nameHills(
    layout: LabelLayout,
    zoom: number,
    hills: Omit<Hill, 'dropM'>[],
    marginPx: number,
): void {
    const type = { ...FACES.ground, sizePx: SMALLEST_PX + 2 };
    for (const { name, heightM, at } of hills) {
        const mark = { symbol: summitSymbol(12), at: toPixel(at, zoom) };
        const height = rowsOf(String(heightM), { ...type, sizePx: SMALLEST_PX });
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
    const largestParts = new Map(
        shapes
            .filter(
                ({ tags }) =>
                    tags.name &&
                    Number(tags.min_label) <= zoom + 0.3 &&
                    zoom <= Number(tags.max_label),
            )
            .sort((a, b) => spanOf(a) - spanOf(b))
            .map((shape) => [shape.tags, shape]),
    );
    const rankOf = ({ tags }: Shape) => Number(tags.min_label);
    for (const { tags, line } of [...largestParts.values()].sort(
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

/** Letters one whole zoom of the basic map. */
export function letterAtlas(layout: LabelLayout, atlas: Atlas, zoom: number): void {
    const towns = atlas.towns.filter(
        ({ importance }) => importance >= (atZoom(LEAST_IMPORTANCE, zoom) ?? Infinity),
    );
    const townsOf = (from: number, to: number) => {
        const bold = atZoom(BOLD_IMPORTANCE, zoom)!;
        return towns.filter(
            ({ importance }) => importance >= from * bold && importance < to * bold,
        );
    };
    const hills = atlas.hills.filter(
        ({ dropM }) => dropM >= (atZoom(LEAST_DROP_M, zoom) ?? Infinity),
    );
    const [mountains, lesserHills] = split(hills, ({ dropM }) => dropM >= LEAST_DROP_M[6]);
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
    if (zoom >= 6) nameHills(layout, zoom, [...FRENCH_SUMMITS, ...mountains], 5);
    if (zoom >= 4) nameTowns(layout, zoom, townsOf(1, Infinity));
    if (zoom >= 2 && zoom <= 5) nameAreas(layout, zoom, countries, land, capitals);
    if (zoom < 4) nameTowns(layout, zoom, townsOf(1, Infinity));
    nameAreas(layout, zoom, atlas.seaNames, sea, inEnglish);
    nameTowns(layout, zoom, townsOf(0.1, 1));
    if (zoom >= 3 && zoom <= 7) nameAreas(layout, zoom, regions(...RANGES), range, inEnglish);
    nameHills(layout, zoom, lesserHills, 26);
    nameTowns(layout, zoom, townsOf(0, 0.1));
}
