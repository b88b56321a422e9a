import { type Camera, cameraToFit, type Size, TILE_PT } from './camera';
import type { Bbox } from './outline';
import { fromTilePoint, toTilePoint } from './tiles';

/** In points, from the map's top left corner. */
export interface Rect extends Size {
    x: number;
    y: number;
}

/** What is left of `room` to each side of something that covers part of it. */
function roomsAround(room: Rect, cover: Rect): Rect[] {
    const [right, bottom] = [cover.x + cover.width, cover.y + cover.height];
    const beside = [
        { ...room, width: cover.x - room.x },
        { ...room, height: cover.y - room.y },
        { ...room, x: right, width: room.x + room.width - right },
        { ...room, y: bottom, height: room.y + room.height - bottom },
    ];
    const isClear = beside.some(
        ({ width, height }) => width >= room.width && height >= room.height,
    );
    if (isClear || cover.width * cover.height === 0) return [room];
    return beside.filter(({ width, height }) => width > 0 && height > 0);
}

/** The closest view of a box that keeps it clear of the controls that cover the map. */
export function cameraToFitAround(
    bbox: Bbox,
    size: Size,
    covers: Rect[],
    marginPt: number,
    maxZoom: number,
): Camera {
    const whole = { x: 0, y: 0, ...size };
    const rooms = covers.reduce(
        (left, cover) => left.flatMap((room) => roomsAround(room, cover)),
        [whole],
    );
    const zoomIn = (room: Rect) => cameraToFit(bbox, room, marginPt).zoom;
    const room =
        rooms.sort((a, b) => zoomIn(b) - zoomIn(a) || b.width * b.height - a.width * a.height)[0] ??
        whole;
    const { centre, zoom } = cameraToFit(bbox, room, marginPt, maxZoom);
    const { x, y } = toTilePoint(centre, zoom);
    const eastPt = (size.width - room.width) / 2 - room.x;
    const southPt = (size.height - room.height) / 2 - room.y;
    return {
        centre: fromTilePoint({ x: x + eastPt / TILE_PT, y: y + southPt / TILE_PT }, zoom),
        zoom,
    };
}
