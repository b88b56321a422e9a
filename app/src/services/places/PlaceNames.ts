import {
    type Bbox,
    bboxContains,
    bboxesMeet,
    distanceM,
    distinctPlaces,
    type FoundPlace,
    gapM,
    NAME_MATCHES,
    NAME_MAX_CHARS,
    type NameMatch,
    namesIn,
    type Place,
    type Position,
    queryKeys,
} from '@hachure/core';
import type { Context } from '../Context';
import { BASIC_IDS } from '../maps/basicLayers';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { catalogueLists, type NameList, type Names, sheetList, townLists } from './nameLists';

export const RESULTS_MAX = 20;
/** Enough to fill the results when a place is on two sheets and in the catalogue too. */
const CANDIDATES_MAX = 3 * RESULTS_MAX;
/** These are lines, so their listed position is only some point along them. */
const LINEAR_KINDS: Place['kind'][] = ['river', 'path', 'road'];

export type NearbyPlace = Place & { distanceM: number };
type NearbyNames = Names & { gapM: number };

function nearestMatches(
    lists: NearbyNames[],
    key: string,
    match: NameMatch,
    near: Position,
): FoundPlace[] {
    let found: { place: Place; awayM: number }[] = [];
    for (const { places, index, gapM } of lists) {
        const furthestM = found[CANDIDATES_MAX - 1]?.awayM ?? Infinity;
        if (gapM > furthestM) break;
        const nearer = index
            .rowsMatching(key, match)
            .map((row) => ({ place: places[row]!, awayM: distanceM(near, places[row]!) }))
            .filter(({ awayM }) => awayM < furthestM);
        if (nearer.length > 0)
            found = found
                .concat(nearer)
                .sort((a, b) => a.awayM - b.awayM)
                .slice(0, CANDIDATES_MAX);
    }
    return found.map(({ place }) => ({ ...place, match }));
}

/** The names on installed sheets, the catalogue's landmarks and the basic map's towns, offline. */
export class PlaceNames {
    /** By the sheet, catalogue or basic map that they come from, so that they go when it does. */
    private readonly lists = new WeakMap<object, NameList[]>();

    constructor(private readonly context: Context) {}

    /** Reads every list, in slices, so that the first search is as quick as the rest. */
    async prepare(): Promise<void> {
        await this.namesNear({ lat: 0, lon: 0 }, Infinity);
    }

    /** The closest matches first, and the nearest among equals. */
    async search(text: string, near: Position): Promise<FoundPlace[]> {
        const lists = await this.namesNear(near, Infinity);
        for (const key of queryKeys(text)) {
            let found: FoundPlace[] = [];
            for (const match of NAME_MATCHES) {
                if (found.length === RESULTS_MAX) break;
                found = distinctPlaces(
                    [...found, ...nearestMatches(lists, key, match, near)],
                    RESULTS_MAX,
                );
            }
            if (found.length > 0) return found;
        }
        return [];
    }

    async nearest(at: Position, withinM: number): Promise<NearbyPlace | null> {
        let nearest: NearbyPlace | null = null;
        for (const { places } of await this.namesNear(at, withinM)) {
            for (const place of places) {
                const awayM = distanceM(at, place);
                if (awayM < (nearest?.distanceM ?? withinM) && !LINEAR_KINDS.includes(place.kind))
                    nearest = { ...place, distanceM: awayM };
            }
        }
        return nearest;
    }

    /** One name for the nearest place, short enough for a stop. */
    async nameNear(at: Position, withinM: number): Promise<string | undefined> {
        const name = (await this.nearest(at, withinM))?.name;
        return name && [...namesIn(name)[0]!].slice(0, NAME_MAX_CHARS).join('');
    }

    /** The basic map's towns, and then the catalogue's landmarks. */
    async landmarksIn(bbox: Bbox): Promise<Place[]> {
        const inView = this.landmarkLists().filter((list) => bboxesMeet(list.bbox, bbox));
        const lists = await Promise.all(inView.map((list) => list.load()));
        return lists.flatMap(({ places }) => places.filter((at) => bboxContains(bbox, at)));
    }

    /** The nearest list first. */
    private async namesNear(at: Position, withinM: number): Promise<NearbyNames[]> {
        const nearby: NearbyNames[] = [];
        for (const list of this.allLists()) {
            const awayM = gapM(list.bbox, at);
            if (awayM > withinM) continue;
            if (!list.names) await yieldToUi();
            const { places, index } = list.names ?? (await list.load());
            nearby.push({ places, index, gapM: awayM });
        }
        return nearby.sort((a, b) => a.gapM - b.gapM);
    }

    private allLists(): NameList[] {
        const { installs } = this.context.store.getState();
        const installed = Object.values(installs.maps).filter(({ version }) => version > 0);
        return [
            // Cached by the record and not its sheet, since a repair changes only the record.
            ...installed.flatMap((map) =>
                this.cached(map, () => [sheetList(this.context, map.sheet)]),
            ),
            ...this.landmarkLists(),
        ];
    }

    private landmarkLists(): NameList[] {
        const { installs, shop } = this.context.store.getState();
        const ground = installs.tileSources[BASIC_IDS.atlasGround];
        return [
            ...(ground ? this.cached(ground, () => townLists(this.context, ground)) : []),
            ...this.cached(shop.catalogue, () => catalogueLists(shop.catalogue)),
        ];
    }

    private cached(source: object, make: () => NameList[]): NameList[] {
        if (!this.lists.has(source)) this.lists.set(source, make());
        return this.lists.get(source)!;
    }
}
