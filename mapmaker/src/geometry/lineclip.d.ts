declare module 'lineclip' {
    type Point = [number, number];
    type Box = [number, number, number, number];

    export function polyline(line: Point[], box: Box): Point[][];
    export function polygon(ring: Point[], box: Box): Point[];
}
