import { polygonArea, polygonContains } from 'd3-polygon';

export type Point = [x: number, y: number];
export type Line = Point[];
export type Box = [left: number, top: number, right: number, bottom: number];

export { bboxesMeet as boxesMeet, bboxOf as boxOf } from '@hachure/core';

export function clamp(value: number, least: number, most: number): number {
    return Math.max(least, Math.min(most, value));
}

/** The multiples of `step` from `from` to `to`, both included. */
export function multiples(step: number, from: number, to: number): number[] {
    const first = Math.ceil(from / step);
    const length = Math.floor(to / step) - first + 1;
    return Array.from({ length }, (_, index) => (first + index) * step);
}

export function distance(a: Point, b: Point): number {
    return Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);
}

export function direction(from: Point, to: Point): number {
    return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function between(a: Point, b: Point, share = 0.5): Point {
    return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

export function towards([x, y]: Point, angleRad: number, length: number): Point {
    return [x + Math.cos(angleRad) * length, y + Math.sin(angleRad) * length];
}

export function boxAround([x, y]: Point, width: number, height = width): Box {
    return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function grown([left, top, right, bottom]: Box, margin: number): Box {
    return [left - margin, top - margin, right + margin, bottom + margin];
}

export function cornersOf([left, top, right, bottom]: Box): Point[] {
    return [
        [left, top],
        [right, top],
        [right, bottom],
        [left, bottom],
    ];
}

/** Holes wind the other way, and so subtract. */
export function areaOf(rings: Line[]): number {
    return Math.abs(rings.reduce((sum, ring) => sum + polygonArea(ring), 0));
}

export function ringsContain(rings: Line[], point: Point): boolean {
    return rings.filter((ring) => polygonContains(ring, point)).length % 2 === 1;
}

/** Between 0 and 1, and always the same for the same whole numbers. */
export function scatter(x: number, y: number): number {
    const mixed = Math.imul(x, 0x27d4eb2d) ^ Math.imul(y, 0x165667b1);
    return (Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}
