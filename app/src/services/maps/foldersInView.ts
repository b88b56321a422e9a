import { bboxesMeet, gapM } from '@hachure/core';
import type { TileSource } from '../../reducer/installs.reducer';
import { BASIC_MAP } from '../../reducer/map.reducer';
import type { Scene } from './layerStack';
import { drawsAt, isCheckedIn } from './tileSourceOf';

const OUTLINES_MAX = 200;

/** A folder of tiles, which one layer draws. */
export interface TileFolder {
    /** Those of its sheets that are in view. */
    sources: TileSource[];
    /** Changes with any of its sheets, in view or not, so that a pan never reloads the layer. */
    revision: number;
}

const folderOf = (source: TileSource) => source.sharedFolder ?? source.id;

function nearest(sources: TileSource[], { centre }: Scene['view']): TileSource[] {
    return sources
        .map((source) => ({ source, awayM: gapM(source.bbox, centre) }))
        .sort((a, b) => a.awayM - b.awayM)
        .slice(0, OUTLINES_MAX)
        .map(({ source }) => source);
}

/** The folders that hold the sheets in view, lowest first, and the sheets that can only be outlined. */
export function foldersInView({ tileSources, chosenLayer, view }: Scene) {
    const canDraw = (source: TileSource) => drawsAt(source, view.zoom) && isCheckedIn(source, view);

    const byName = new Map<string, TileFolder>();
    for (const source of chosenLayer === BASIC_MAP ? [] : Object.values(tileSources)) {
        if (source.scale === null) continue;
        let folder = byName.get(folderOf(source));
        if (!folder) byName.set(folderOf(source), (folder = { sources: [], revision: 0 }));
        folder.revision += source.revision;
        if (bboxesMeet(source.bbox, view.bbox)) folder.sources.push(source);
    }
    const inView = [...byName.values()].filter(({ sources }) => sources.length > 0);
    const undrawn = inView.flatMap(({ sources }) => (sources.every(canDraw) ? [] : sources));

    // The chosen sheet's scale stays on top as the walker crosses on to its neighbour.
    const chosen = chosenLayer === null ? undefined : tileSources[chosenLayer];
    const priority = (source: TileSource) =>
        chosen
            ? Number(folderOf(source) === folderOf(chosen)) + Number(source.scale === chosen.scale)
            : 0;
    const lowerFirst = (a: TileSource, b: TileSource) =>
        priority(a) - priority(b) || b.scale! - a.scale! || (folderOf(a) < folderOf(b) ? -1 : 1);
    return {
        folders: inView
            .filter(({ sources }) => sources.every(canDraw))
            .sort((a, b) => lowerFirst(a.sources[0]!, b.sources[0]!)),
        outlined: nearest(undrawn, view),
    };
}
