import {
    type Bbox,
    bboxesMeet,
    bboxOf,
    outlineOf,
    type Camera,
    distinctPlaces,
    fromTilePoint,
    type GridLine,
    kilometreGrid,
    type Place,
    PLACE_KINDS,
    type Position,
    positionBetween,
    TILE_PT,
    toTilePoint,
} from '@hachure/core';
import { covers, type Footprint } from './covers';
import { spacedOut } from './spacedOut';

/** Further out than this, only every tenth line is drawn. */
const EVERY_KM_FROM_ZOOM = 12;
/** A name hangs beneath its dot, wrapped to fit this. */
export const NAME_ROOM = { acrossPt: 120, downPt: 44, most: 30 };
/** Enough halvings to find a sheet's edge to a metre along a leg of four kilometres. */
const EDGE_HALVINGS = 12;

type View = Camera & { bbox: Bbox };

/** The stretches of a line that pass a test, cut where the answer changes. */
function stretchesWhere(points: Position[], passes: (at: Position) => boolean): Position[][] {
    const stretches: Position[][] = [[]];
    const passed = points.map(passes);
    points.forEach((point, index) => {
        if (index > 0 && passed[index] !== passed[index - 1]) {
            let [before, after] = [points[index - 1]!, point];
            for (let step = 0; step < EDGE_HALVINGS; step++) {
                const middle = positionBetween(before, after, 0.5);
                if (passes(middle) === passed[index]) after = middle;
                else before = middle;
            }
            if (passed[index]) stretches.push([after]);
            else stretches.at(-1)!.push(before);
        }
        if (passed[index]) stretches.at(-1)!.push(point);
    });
    return stretches.filter((stretch) => stretch.length > 1);
}

/** The grid where there is no sheet. Lines lie over every tile, and sheets have their own. */
export function gridBetween(sheets: Footprint[], view: View): GridLine[] {
    return kilometreGrid(view.bbox)
        .filter(({ id }) => view.zoom >= EVERY_KM_FROM_ZOOM || id.endsWith('0'))
        .flatMap(({ id, points }) => {
            const bbox = bboxOf(outlineOf(points));
            const crossed = sheets.filter((sheet) => bboxesMeet(sheet.bbox, bbox));
            const stretches = stretchesWhere(
                points,
                (at) => !crossed.some((sheet) => covers(sheet, at)),
            );
            return stretches.map((stretch, index) => ({ id: `${id}/${index}`, points: stretch }));
        });
}

/** The places that have room for a name, the greatest first. No name reaches on to a sheet. */
export function namesBetween(sheets: Footprint[], places: readonly Place[], zoom: number): Place[] {
    const touchesSheet = (place: Place) => {
        const { x, y } = toTilePoint(place, zoom);
        return [-0.5, 0, 0.5].some((across) =>
            [0, 1].some((down) => {
                const edge = fromTilePoint(
                    {
                        x: x + (across * NAME_ROOM.acrossPt) / TILE_PT,
                        y: y + (down * NAME_ROOM.downPt) / TILE_PT,
                    },
                    zoom,
                );
                return sheets.some((sheet) => covers(sheet, edge));
            }),
        );
    };
    const rankOf = ({ kind }: Place) => PLACE_KINDS.indexOf(kind);
    const clear = places.filter((place) => !touchesSheet(place));
    clear.sort((a, b) => rankOf(a) - rankOf(b));
    return distinctPlaces(spacedOut(clear, zoom, NAME_ROOM), NAME_ROOM.most);
}
