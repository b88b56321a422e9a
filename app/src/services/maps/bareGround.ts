import {
    type Bbox,
    bboxContains,
    bboxesMeet,
    bboxOf,
    outlineOf,
    type Camera,
    type GridLine,
    kilometreGrid,
    type PlaceRow,
    PLACES_ZOOM,
    placesFile,
    type Position,
    positionBetween,
    tilesIn,
} from '@hachure/core';
import type { Files } from '../../ports/Files';
import { covers, type Footprint } from './covers';
import { BASIC_IDS } from './basicLayers';
import { mapFolder } from './folders';
import { spacedOut } from './spacedOut';

/** Further out than this, only every tenth line is drawn. */
const EVERY_KM_FROM_ZOOM = 12;
const NAME_ROOM = { acrossPt: 120, downPt: 34, most: 30 };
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

/** The largest places in view whose names have room, leaving out those that a sheet letters. */
export async function namesBetween(sheets: Footprint[], view: View, files: Files) {
    const folder = mapFolder(BASIC_IDS.atlasGround);
    const cells = await Promise.all(
        tilesIn(view.bbox, PLACES_ZOOM).map((cell) => files.read(`${folder}/${placesFile(cell)}`)),
    );
    const candidates = cells
        .flatMap((bytes) =>
            bytes ? (JSON.parse(new TextDecoder().decode(bytes)) as PlaceRow[]) : [],
        )
        .map(([name, lon, lat, population]) => ({ name, lat, lon, population }))
        .filter((at) => bboxContains(view.bbox, at) && !sheets.some((sheet) => covers(sheet, at)))
        .sort((a, b) => b.population - a.population);

    return spacedOut(candidates, view.zoom, NAME_ROOM);
}
