import { type Bbox, bboxContains, type Outline, outlineContains } from '../geo/outline';
import type { Position } from '../geo/position';

/** One sheet's files, whether installed on a device or still in their package. */
export interface SheetFiles {
    bbox: Bbox;
    outline: Outline;
    /** Null if there is no such file. */
    read(name: string): Promise<Uint8Array | null>;
}

/** Awaited between short slices of long work, so that a screen can draw. */
export type Pause = () => Promise<void> | void;

export function sheetCovers(sheet: Pick<SheetFiles, 'bbox' | 'outline'>, at: Position): boolean {
    return bboxContains(sheet.bbox, at) && outlineContains(sheet.outline, at);
}
