import { bboxContains, outlineContains, type Position, type Sheet } from '@hachure/core';

export type Ground = Pick<Sheet, 'bbox' | 'outline'>;

/** The box alone will not do, since a grid square is tilted; but it rules most sheets out quickly. */
export function covers({ bbox, outline }: Ground, at: Position): boolean {
    return bboxContains(bbox, at) && outlineContains(outline, at);
}
