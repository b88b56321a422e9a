import { type Position, TILE_PT, type TilePoint, toTilePoint } from '@hachure/core';

interface Room {
    acrossPt: number;
    downPt: number;
    most: number;
}

/** Those things, earliest first, that have room for a marker on the screen at this zoom. */
export function spacedOut<Thing extends Position>(
    things: Thing[],
    zoom: number,
    { acrossPt, downPt, most }: Room,
): Thing[] {
    const kept: Thing[] = [];
    const taken: TilePoint[] = [];
    for (const thing of things) {
        const { x, y } = toTilePoint(thing, zoom);
        if (
            taken.some(
                (other) =>
                    Math.abs(other.x - x) * TILE_PT < acrossPt &&
                    Math.abs(other.y - y) * TILE_PT < downPt,
            )
        )
            continue;
        taken.unshift({ x, y });
        if (kept.push(thing) === most) break;
    }
    return kept;
}
