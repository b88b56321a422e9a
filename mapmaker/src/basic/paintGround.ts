import type { Pen } from '../drawing/Pen';
import { ramp } from '../drawing/ramp';
import { toPixels, worldPx } from '../geometry/frame';
import { rounded, stretches } from '../geometry/lines';
import { cornersOf } from '../geometry/plane';
import { atZoom } from '../sheet/style/look';
import { SHADING, WATER } from '../sheet/style/palette';
import { lightOn } from '../terrain/light';
import { addHills, broadRelief } from './relief';
import type { Atlas } from './sources/Atlas';
import { linesIn, ringsIn, type Shape, spanOf } from './sources/shapes';

const FIRST_ATLAS_ZOOM = 5;

const LAND = ramp(
    [0, '#d9ecc3'],
    [90, '#e6f2cb'],
    [220, '#f3f5d3'],
    [420, '#faf0cc'],
    [750, '#f3ddb4'],
    [1500, '#edd5b2'],
    [2600, '#e6d5c6'],
    [4000, '#ebe4e1'],
    [5500, '#f7f5f5'],
);
const SEA = ramp([-6000, '#8fbfe3'], [-3000, '#9ccaea'], [-300, '#abd6ef'], [0, WATER]);
const SHORE = '#5b9fcb';
const RIVER = '#6fb1dc';
const ICE = '#fbfdff';
/** In world units. Natural Earth's glaciers leave out its ice shelves. */
const ANTARCTICA = cornersOf([0, 0.72, 1, 1]);
const BUILT_UP = '#efdcc9';
const EXAGGERATION = { 0: 70, 1: 50, 2: 34, 3: 22, 4: 14, 5: 9, 6: 6.5, 7: 5, 8: 4, 9: 3.2 };

/** Relief, ice and water. `isGround` leaves off whatever would look coarse when much enlarged. */
export async function paintGround(pen: Pen, atlas: Atlas, isGround: boolean): Promise<void> {
    const { frame } = pen;
    const { zoom } = frame;
    const smoothRings = (shapes: Shape[], smallestPx: number) =>
        linesIn(
            frame,
            shapes.filter((shape) => spanOf(shape) * worldPx(zoom) >= smallestPx),
        ).map((ring) => rounded(rounded(ring)));

    const field = await broadRelief(atlas, frame);
    const depths = field.coloured((column, row) => SEA(field.post(column, row)));
    addHills(atlas, field, zoom);
    pen.drawStretched(...field.coloured((column, row) => LAND(field.post(column, row))));
    pen.fill(ringsIn(frame, atlas.ice, 5), ICE);
    pen.fill([toPixels(ANTARCTICA, zoom)], ICE);
    if (zoom >= 6 && !isGround) pen.fill(smoothRings(atlas.builtUp, 10), BUILT_UP);
    const exaggeration = atZoom(EXAGGERATION, zoom)! * (isGround ? 0.4 : 1);
    const shading = field.coloured((column, row) => {
        // High mountains need less help to stand up, and would only turn muddy.
        const restraint = 1 + (Math.max(0, field.post(column, row)) / 1800) ** 1.5;
        return SHADING(lightOn(field.postGradient(column, row), exaggeration / restraint));
    });
    pen.drawStretched(...shading, 'multiply');

    const shore = { colour: isGround ? WATER : SHORE, widthPx: zoom < 7 || isGround ? 0.7 : 1.1 };
    if (!isGround) {
        const rivers = atlas.rivers.filter(({ tags }) => Number(tags.min_zoom) <= zoom + 0.5);
        pen.curve(linesIn(frame, rivers), {
            colour: RIVER,
            widthPx: atZoom({ 0: 1.1, 6: 1.6, 8: 2.4 }, zoom)!,
        });
    }
    const lakes = smoothRings(zoom < FIRST_ATLAS_ZOOM ? atlas.greatLakes : atlas.lakes, 7);
    pen.outlined([lakes], WATER, shore);

    // The sea goes on last, and so trims every river, lake and town to the coast.
    const coast = ringsIn(frame, atlas.sea, 2);
    pen.within([coast], (sea) => {
        sea.drawStretched(...depths);
        if (isGround) return;
        // The sea's outline also runs along the edges of the world, which are no coast.
        const shores = coast.flatMap((ring) =>
            stretches(ring, ([x]) => x > 0 && x < worldPx(zoom)),
        );
        if (zoom >= FIRST_ATLAS_ZOOM) {
            for (const widthPx of [26, 17, 9]) sea.stroke(shores, { colour: '#d3ebf840', widthPx });
        }
        sea.stroke(shores, { ...shore, widthPx: 2 * shore.widthPx });
    });
}
