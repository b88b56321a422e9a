import { polygonContains } from 'd3-polygon';
import { toPixel, worldBox } from '../../geometry/frame';
import { boxOf, cornersOf, grown } from '../../geometry/plane';
import { type Extent, outlineOf, SHEET_SIDE_M, SQUARE_M } from '../../grid/extent';
import { split } from '../../groups';
import type { Label } from '../../lettering/label';
import { LabelLayout } from '../../lettering/LabelLayout';
import { outlinePixels } from '../../package/coverage';
import { coverTest, shapesOf } from '../../sources/areas';
import type { Spot, SpotKind, Way } from '../../sources/features';
import type { Sources } from '../../sources/Sources';
import { resample } from '../../terrain/resample';
import { namedAreasOf, settlementsOf, summitsOf, withSurroundings } from '../importance';
import { inPixels } from '../Scene';
import { atZoom, type Look } from '../style/look';
import { hasPathSymbol, MAIN_PATHS_ZOOM } from '../style/paths';
import { terrainStyle } from '../style/terrain';
import { symbolOf, TRANSPORT, wayStyle } from '../style/ways';
import { CONTOUR_FIGURES_ZOOM, numberContours, numberGrid } from './figures';
import { nameLakes } from './lakes';
import {
    isMountain,
    markFacilities,
    markOpenings,
    namePasses,
    namePlaces,
    nameSummits,
} from './places';
import { nameWays } from './ways';

/** Room for a label's halo, and for the neighbouring sheet's bleed. */
const EDGE_MARGIN_PX = 5;
const GREAT_LAKE_M2 = 500_000;
const MOST_SUMMITS = { 0: 3, 11: 8, 12: 18, 13: Infinity };
const KEPT_CLEAR_KINDS: SpotKind[] = ['summit', 'hamlet', 'hut', 'lake', 'station'];

/** The side of the squares that are lettered. Zoomed far out, 10 km is too small for a name. */
export function letteringSideM({ scale, zoom }: Look): number {
    return zoom < 11 ? SHEET_SIDE_M[scale] : SQUARE_M;
}

function isDrawnRoute(way: Way, look: Look): boolean {
    const symbol = symbolOf(way);
    if (!symbol) return look.zoom > MAIN_PATHS_ZOOM && hasPathSymbol(way);
    return TRANSPORT.includes(symbol) && wayStyle(symbol, look) !== undefined;
}

/**
 * Sets every name, symbol and figure of one grid square, wholly inside it. Sheets are made of whole
 * squares, so no label is cut where they join or end, and none depends on which sheet is drawn.
 */
export async function letterSquare(sources: Sources, square: Extent, look: Look): Promise<Label[]> {
    const { zoom } = look;
    const edge = outlinePixels(outlineOf(square), zoom);
    const frame = { zoom, box: boxOf(edge) };
    const layout = new LabelLayout((box) =>
        cornersOf(grown(box, EDGE_MARGIN_PX)).every((corner) => polygonContains(edge, corner)),
    );

    const world = worldBox(frame);
    const nearby = sources.vectors.featuresIn(withSurroundings(world));
    const own = <Kind extends Spot>(spots: Kind[]) =>
        spots
            .map((spot) => ({ ...spot, at: toPixel(spot.at, zoom) }))
            .filter(({ at }) => polygonContains(edge, at));
    const spots = own(nearby.spots);
    const settlements = own(settlementsOf(nearby));
    const summits = own(summitsOf(nearby));
    const lakes = own(namedAreasOf(nearby, 'lake'));
    const areas = nearby.areas.filter(({ kind }) => ['lake', 'sea', 'glacier'].includes(kind));
    const features = inPixels({ ...sources.vectors.featuresIn(world), areas }, zoom);
    const { ways } = features;
    const isWater = coverTest(features, 'lake');
    layout.avoid(ways.filter((way) => isDrawnRoute(way, look)).map(({ line }) => line));
    layout.avoid(shapesOf(features, 'lake').flat());
    const landmarks = spots.filter(({ kind, name }) => name && KEPT_CLEAR_KINDS.includes(kind));
    layout.avoidAround(
        landmarks.map(({ at }) => at),
        zoom < 12 ? 8 : 40,
    );

    const [greatLakes, tarns] = split(lakes, ({ areaM2 }) => areaM2 >= GREAT_LAKE_M2);
    const [mountains, tops] = split(summits.slice(1, atZoom(MOST_SUMMITS, zoom)), isMountain);

    // Most important first: a later label is dropped if it would overlap an earlier one.
    namePlaces(layout, look, settlements, 'city', 'town');
    nameSummits(layout, look, summits.slice(0, 1));
    markFacilities(layout, look, spots, 'station');
    nameLakes(layout, look, greatLakes, isWater);
    namePlaces(layout, look, settlements, 'village');
    nameSummits(layout, look, mountains);
    markFacilities(layout, look, spots, 'hut');
    namePlaces(layout, look, settlements, 'suburb', 'hamlet');
    markFacilities(layout, look, spots, 'hostel', 'campsite', 'parking', 'pub', 'church');
    namePasses(layout, look, spots);
    nameSummits(layout, look, tops);
    namePlaces(layout, look, own(namedAreasOf(nearby, 'glacier')), 'glacier');
    nameLakes(layout, look, tarns, isWater);
    markFacilities(layout, look, spots, 'liftStation', 'viewpoint', 'shelter');
    nameWays(
        layout,
        look,
        ways.filter(({ hazard }) => hazard),
        'hazards',
    );
    markOpenings(layout, look, spots, ways);
    numberGrid(layout, look, square);
    nameWays(layout, look, ways, 'roads');
    nameWays(layout, look, ways, 'rivers');
    nameWays(layout, look, ways, 'trails');
    namePlaces(layout, look, spots, 'farm', 'locality', 'wood');
    nameWays(layout, look, ways, 'streams');
    nameWays(layout, look, ways, 'paths');
    if (zoom >= CONTOUR_FIGURES_ZOOM) {
        const { stepPx, blurM } = terrainStyle(look);
        const heights = await resample(sources.terrain, frame, stepPx * 2, blurM);
        numberContours(layout, look, frame.box, heights, features);
    }
    return layout.labels;
}
