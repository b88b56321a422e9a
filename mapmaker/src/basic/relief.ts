import { type Frame, toPixel, worldM, worldPx } from '../geometry/frame';
import { boxAround, boxesMeet, clamp, distance, grown, multiples } from '../geometry/plane';
import { atZoom } from '../sheet/style/look';
import type { HeightGrid } from '../terrain/HeightGrid';
import { resample } from '../terrain/resample';
import type { Atlas } from './sources/Atlas';
import type { Hill } from './sources/hills';

const HILLS_ZOOM = 5;
const HILL_GRADIENT = 0.2;
const ROUNDED_TOP_M = 250;
/** Slopes that come within this height of each other are blended, so that no crease shows. */
const BLEND_M = 90;

/** The relief is too coarse to show single hills, so each listed summit is built up on it. */
function raise(field: HeightGrid, zoom: number, { at, heightM }: Hill): void {
    const postM = (worldM(at) / worldPx(zoom)) * field.stepPx;
    const gradient = HILL_GRADIENT * clamp(heightM / 700, 0.3, 1.2);
    const reach = Math.ceil(heightM / gradient / postM);
    const top = toPixel(at, zoom);
    if (!boxesMeet(boxAround(top, 2 * reach * field.stepPx), field.box)) return;

    const [x, y] = [(top[0] - field.box[0]) / field.stepPx, (top[1] - field.box[1]) / field.stepPx];
    const span = (middle: number, count: number) =>
        multiples(1, Math.max(0, middle - reach), Math.min(count - 1, middle + reach));
    const columns = span(x, field.columns);
    for (const row of span(y, field.rows)) {
        for (const column of columns) {
            const awayM = Math.hypot(distance([column, row], [x, y]) * postM, ROUNDED_TOP_M);
            const hillM = heightM - awayM * gradient;
            if (hillM <= 0) continue;
            const groundM = field.post(column, row);
            const blendM = Math.min(BLEND_M, hillM);
            const nearM = Math.max(0, blendM - Math.abs(hillM - groundM));
            field.values[row * field.columns + column] =
                Math.max(hillM, groundM) + nearM ** 2 / (4 * blendM);
        }
    }
}

/** The heights and depths under a frame, as the relief has them. */
export function broadRelief(atlas: Atlas, { zoom, box }: Frame): Promise<HeightGrid> {
    const pixelM = worldM([0, 0.35]) / worldPx(zoom);
    return resample(
        atZoom(atlas.relief, zoom)!,
        { zoom, box: grown(box, 8) },
        zoom < 9 ? 2 : 4,
        Math.max(1500, pixelM * 1.2),
    );
}

export function addHills(atlas: Atlas, field: HeightGrid, zoom: number): void {
    if (zoom >= HILLS_ZOOM) for (const hill of atlas.hills) raise(field, zoom, hill);
}
