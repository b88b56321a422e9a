import {
    type Ground,
    GroundHeights,
    type HazardReport,
    hazardsAlong,
    PathNetwork,
    type Position,
    type RoutePoint,
    type Sheet,
    type SheetFiles,
} from '@hachure/core';
import type { Context } from '../Context';
import { mapFolder } from '../maps/folders';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { selectCompleteSheets } from './coverage';

/** The heights and paths that the installed sheets carry. */
export class Terrain {
    private opened?: { sheets: Sheet[]; ground: Ground };

    constructor(private readonly context: Context) {}

    /** It caches files, so it is made afresh whenever a sheet is installed, updated or deleted. */
    get ground(): Ground {
        const { store, device } = this.context;
        const sheets = selectCompleteSheets(store.getState());
        if (this.opened?.sheets !== sheets) {
            const filesOf = ({ id, bbox, outline }: Sheet): SheetFiles => ({
                bbox,
                outline,
                read: (name) => device.files.read(`${mapFolder(id)}/${name}`),
            });
            const paths = new PathNetwork(sheets.filter((sheet) => sheet.has_paths).map(filesOf));
            const heights = new GroundHeights(
                sheets.filter((sheet) => sheet.has_heights).map(filesOf),
            );
            this.opened = { sheets, ground: { paths, heights } };
        }
        return this.opened.ground;
    }

    heightAt(position: Position): Promise<number | null> {
        return this.ground.heights.at(position);
    }

    /** The line with its own heights, and the maps' where it has none. Null where neither knows. */
    heightsAlong(points: RoutePoint[]): Promise<RoutePoint[]> {
        return this.ground.heights.along(points, yieldToUi);
    }

    hazardsAlong(points: Position[]): Promise<HazardReport> {
        return hazardsAlong(this.ground, points, yieldToUi);
    }
}
