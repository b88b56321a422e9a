import { bboxesMeet } from '../geo/outline';
import type { Position } from '../geo/position';
import { tileBbox, type TilePoint } from '../geo/tiles';
import { PackageError } from '../mapPackage/PackageError';
import { sheetCovers, type SheetFiles } from '../mapPackage/SheetFiles';
import { CELL_UNITS, type PathCell, PATHS_ZOOM } from './PathCell';
import { pathsFile, readPathCell } from './pathsFile';

/** About 5 MB of open country, 55 km across. */
const CELLS_KEPT = 400;

export const cellKey = (x: number, y: number) => (x << PATHS_ZOOM) + y;

/** The paths of any number of sheets, read a cell at a time as they are needed. */
export class PathNetwork {
    private readonly cells = new Map<number, PathCell | null>();
    /** Tried first, since a line's points are asked about in turn. */
    private lastCovering?: SheetFiles;

    constructor(private readonly sheets: SheetFiles[]) {}

    covers(at: Position): boolean {
        if (this.lastCovering && sheetCovers(this.lastCovering, at)) return true;
        this.lastCovering = this.sheets.find((sheet) => sheetCovers(sheet, at));
        return this.lastCovering !== undefined;
    }

    /** Null where no sheet carries it. */
    async cell(x: number, y: number): Promise<PathCell | null> {
        const key = cellKey(x, y);
        const kept = this.cells.get(key);
        const cell = kept === undefined ? await this.read(x, y) : kept;
        // Setting it afresh keeps the map in order of use.
        this.cells.delete(key);
        this.cells.set(key, cell);
        if (this.cells.size > CELLS_KEPT) this.cells.delete(this.cells.keys().next().value!);
        return cell;
    }

    /** The cells within `reach` of a point. Both are in cell units. */
    async cellsNear(at: TilePoint, reach: number): Promise<PathCell[]> {
        const index = (units: number) => Math.floor(units / CELL_UNITS);
        const cells: PathCell[] = [];
        for (let x = index(at.x - reach); x <= index(at.x + reach); x++) {
            for (let y = index(at.y - reach); y <= index(at.y + reach); y++) {
                const cell = await this.cell(x, y);
                if (cell) cells.push(cell);
            }
        }
        return cells;
    }

    /** Of several sheets' copies it takes the fullest, as a sheet's data may end soon after it does. */
    private async read(x: number, y: number): Promise<PathCell | null> {
        const bbox = tileBbox({ z: PATHS_ZOOM, x, y });
        const holders = this.sheets.filter((sheet) => bboxesMeet(sheet.bbox, bbox));
        const files = await Promise.all(holders.map((sheet) => sheet.read(pathsFile({ x, y }))));
        const copies = files.filter((file) => file !== null).sort((a, b) => b.length - a.length);
        for (const copy of copies) {
            try {
                return readPathCell(copy, { x, y });
            } catch (error) {
                // A torn file counts as a missing one until its sheet is repaired.
                if (!(error instanceof PackageError)) throw error;
            }
        }
        return null;
    }
}
