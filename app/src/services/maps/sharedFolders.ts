// A map view asks every layer for every tile in view, so the number of layers must be bounded.
// Sheets that never hold the same z/x/y share a folder, and so a layer.
import { type Bbox, bboxesMeet, type Sheet, toTilePoint } from '@hachure/core';
import type { InstalledMap } from '../../storage/installedMaps';
import { mapFolder, tileFolder } from './folders';

/** Pictures run a few pixels past their outline. */
const MARGIN_TILES = 1 / 64;

/** The first and last x and y that a sheet may fill, at its coarsest zoom. */
function claimOf({ bbox: [west, south, east, north], min_zoom }: Sheet): Bbox {
    const first = toTilePoint({ lon: west, lat: north }, min_zoom);
    const last = toTilePoint({ lon: east, lat: south }, min_zoom);
    return [
        Math.floor(first.x - MARGIN_TILES),
        Math.floor(first.y - MARGIN_TILES),
        Math.floor(last.x + MARGIN_TILES),
        Math.floor(last.y + MARGIN_TILES),
    ];
}

/** What the sheets of one layer must have in common. */
function layoutOf({ scale, tile_size_px, min_zoom, max_zoom }: Sheet): string {
    return `${scale}-${tile_size_px}px-z${min_zoom}-${max_zoom}`;
}

/** The first folder of its layout in which a sheet clashes with none of the others. */
export function chooseSharedFolder(sheet: Sheet, others: InstalledMap[]): string {
    const claim = claimOf(sheet);
    const taken = new Set(
        others
            .filter((map) => map.shared_folder && bboxesMeet(claim, claimOf(map.sheet)))
            .map((map) => map.shared_folder),
    );
    for (let serial = 0; ; serial++) {
        const folder = `${layoutOf(sheet)}.${serial}`;
        if (!taken.has(folder)) return folder;
    }
}

export function hasSameClaim(a: Sheet, b: Sheet): boolean {
    return layoutOf(a) === layoutOf(b) && claimOf(a).join() === claimOf(b).join();
}

/** Tests a tile's name, or a folder on the way to it, against a sheet's claim. */
export function claimedBy(sheet: Sheet): (name: string) => boolean {
    const [firstX, firstY, lastX, lastY] = claimOf(sheet);
    return (name) => {
        const [kind, z = sheet.min_zoom, x, y] = name.split('/');
        const depth = Number(z) - sheet.min_zoom;
        const within = (index: string | undefined, first: number, last: number) =>
            index === undefined ||
            (Number(index) >> depth >= first && Number(index) >> depth <= last);
        return (
            kind === 'tiles' && depth >= 0 && within(x, firstX, lastX) && within(y, firstY, lastY)
        );
    };
}

/**
 * Where each of a package's files is kept. A stray tile outside the claim goes in the map's own
 * folder, so that no package can overwrite another's.
 */
export function filePaths(id: string, map: InstalledMap | undefined): (name: string) => string {
    const isShared = map?.shared_folder ? claimedBy(map.sheet) : () => false;
    return (name) =>
        `${isShared(name) ? tileFolder(id, map!.shared_folder) : mapFolder(id)}/${name}`;
}
