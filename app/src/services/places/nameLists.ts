// The names that a phone holds, as lists that can each be read when first needed.
import {
    type Bbox,
    NameIndex,
    NAMES_FILE,
    namesIn,
    type Place,
    placeOf,
    PLACES_ZOOM,
    placesFile,
    readNames,
    readTowns,
    type Sheet,
    tileBbox,
    tilesIn,
} from '@hachure/core';
import type { TileSource } from '../../reducer/installs.reducer';
import type { Context } from '../Context';
import { mapFolder } from '../maps/folders';

export interface Names {
    places: Place[];
    index: NameIndex;
}

export class NameList {
    /** Set once `load` has finished, so that a search need not wait a turn for each list. */
    names?: Names;
    private loading?: Promise<Names>;

    constructor(
        /** Holds all its places. */
        readonly bbox: Bbox,
        private readonly read: () => Promise<Place[]>,
    ) {}

    load(): Promise<Names> {
        return (this.loading ??= this.read().then((places) => {
            const index = new NameIndex(places.map(({ name }) => namesIn(name)));
            return (this.names = { places, index });
        }));
    }
}

/** Sheets for sale are listed together, a square of this side at a time. */
const CATALOGUE_CELL_DEG = 0.5;

/** A damaged file costs only its own names. The launch check gets it mended. */
async function placesInFile(
    { device, log }: Context,
    path: string,
    parse: (bytes: Uint8Array) => Place[],
) {
    try {
        const bytes = await device.files.read(path);
        return bytes && parse(bytes);
    } catch (error) {
        log.error('A list of names could not be read', error);
        return null;
    }
}

function landmarksOf({ landmarks, landmark_sites = [] }: Sheet): Place[] {
    return landmark_sites.map(([kind, lon, lat, heightM], index) =>
        placeOf({ name: landmarks[index]!, kind, lon, lat, height_m: heightM ?? undefined }),
    );
}

export function sheetList(context: Context, sheet: Sheet): NameList {
    const path = `${mapFolder(sheet.id)}/${NAMES_FILE}`;
    const parse = (bytes: Uint8Array) => readNames(bytes).map(placeOf);
    return new NameList(
        sheet.bbox,
        async () => (await placesInFile(context, path, parse)) ?? landmarksOf(sheet),
    );
}

/** The basic map's towns, the largest first within each list. */
export function townLists(context: Context, { id, bbox }: TileSource): NameList[] {
    return tilesIn(bbox, PLACES_ZOOM).map((cell) => {
        const path = `${mapFolder(id)}/${placesFile(cell)}`;
        return new NameList(
            tileBbox(cell),
            async () => (await placesInFile(context, path, readTowns)) ?? [],
        );
    });
}

export function catalogueLists(catalogue: Sheet[]): NameList[] {
    const cells = new Map<number, Sheet[]>();
    for (const sheet of catalogue) {
        const cell =
            Math.floor(sheet.bbox[0] / CATALOGUE_CELL_DEG) * 1000 +
            Math.floor(sheet.bbox[1] / CATALOGUE_CELL_DEG);
        if (!cells.get(cell)?.push(sheet)) cells.set(cell, [sheet]);
    }
    return Array.from(cells.values(), (sheets) => {
        const bbox = [Math.min, Math.min, Math.max, Math.max].map((furthest, side) =>
            furthest(...sheets.map((sheet) => sheet.bbox[side]!)),
        );
        return new NameList(bbox as Bbox, async () => sheets.flatMap(landmarksOf));
    });
}
