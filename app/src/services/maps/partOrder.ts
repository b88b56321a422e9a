import { gapM, type Part, partExtent, type Position } from '@hachure/core';

/** The deepest two zooms are fifteen sixteenths of a map. */
export const DETAIL_ZOOMS = 2;

/**
 * Hands out parts so that a map is usable as it fills: the overview first, then the detail nearest
 * to wherever the user is looking by then.
 */
export function* inUsefulOrder(
    parts: Part[],
    maxZoom: number,
    focus: () => Position,
): Generator<Part> {
    const left = parts.map((part) => ({ part, ground: partExtent(part) }));
    const rank = ({ part, ground }: (typeof left)[number], at: Position) => {
        if (!ground) return part.id === 'preview' ? -maxZoom - 1 : Number.MAX_VALUE;
        if (ground.zoom <= maxZoom - DETAIL_ZOOMS) return ground.zoom - maxZoom;
        return gapM(ground.bbox, at) + ground.zoom;
    };
    let sortedFor: Position | undefined;
    while (left.length > 0) {
        const at = focus();
        if (at !== sortedFor) {
            const ranks = new Map(left.map((entry) => [entry, rank(entry, at)]));
            left.sort((a, b) => ranks.get(b)! - ranks.get(a)!);
            sortedFor = at;
        }
        yield left.pop()!.part;
    }
}
