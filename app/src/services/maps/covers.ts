import { bboxContains, outlineContains, type Position, type Sheet } from '@hachure/core';

export type Footprint = Pick<Sheet, 'bbox' | 'outline'>;

/** The box alone will not do, since a grid square is tilted; but it rules most sheets out quickly. */
export function covers({ bbox, outline }: Footprint, at: Position): boolean {
    return bboxContains(bbox, at) && outlineContains(outline, at);
}
