import type { Pen } from '../drawing/Pen';
import { ramp } from '../drawing/ramp';
import { worldPx } from '../geometry/frame';
import { stretches } from '../geometry/lines';
import { cornersOf } from '../geometry/plane';
import { paintCover } from '../sheet/paint/cover';
import { paintRelief } from '../sheet/paint/relief';
import { paintWater } from '../sheet/paint/scene';
import { paintWays } from '../sheet/paint/ways';
import type { Scene } from '../sheet/Scene';
import { atZoom, type Look } from '../sheet/style/look';
import { PALETTES, PAPER, WATER, WATER_LINE } from '../sheet/style/palette';
import { contoursOf } from '../terrain/contours';
import type { HeightGrid } from '../terrain/HeightGrid';
import { NATIONAL_ZOOM, nationalFeatures, worldFeatures } from './features';
import { reliefUnder } from './relief';
import type { Atlas } from './sources/Atlas';
import { linesIn, ringsIn } from './sources/shapes';

export const PARKS_ZOOM = 7;
/** Tints that suit one valley are loud over a whole range, so they are faded towards the paper. */
const VEIL = `${PAPER}48`;
const PARK = '#3f8f4a';
const SEA = ramp([-6000, '#8fbfe3'], [-3000, '#9ccaea'], [-300, '#abd6ef'], [0, WATER]);
const EXAGGERATION = {
    0: 70,
    1: 50,
    2: 34,
    3: 22,
    4: 14,
    5: 9,
    6: 6,
    7: 4.5,
    8: 3.2,
    9: 2.5,
    10: 2,
};
const CONTOURS = { fromZoom: 10, intervalM: 50, indexM: 250 };
/** Ground above this is shaded less and less strongly, or high ranges would be all shadow. */
const FULL_SHADING_M = 1500;

function paintContours({ pen, look }: Scene, surveyed: HeightGrid): void {
    for (const { heightM, rings } of contoursOf(surveyed, CONTOURS.intervalM)) {
        const widthPx = heightM % CONTOURS.indexM === 0 ? 0.75 : 0.4;
        pen.curve(rings, { colour: PALETTES[look.scale].contour, widthPx });
    }
}

function paintShading(scene: Scene, strength: number): void {
    const { heights, look } = scene;
    heights.values.set(heights.values.map((m) => FULL_SHADING_M * Math.asinh(m / FULL_SHADING_M)));
    const exaggeration = atZoom(EXAGGERATION, look.zoom)! * strength;
    paintRelief(scene, { stepPx: heights.stepPx, blurM: 0, exaggeration });
}

function paintParks(pen: Pen, atlas: Atlas): void {
    const rings = linesIn(pen.frame, atlas.parks);
    const bandPx = 2 * (pen.frame.zoom - PARKS_ZOOM) + 3;
    pen.within([rings], (park) => park.stroke(rings, { colour: `${PARK}38`, widthPx: 2 * bandPx }));
    pen.stroke(rings, { colour: PARK, widthPx: 1.1 });
}

function paintSea(pen: Pen, atlas: Atlas, depths: HeightGrid, hasShoreline: boolean): void {
    const coast = ringsIn(pen.frame, atlas.sea, 2);
    // The sea's outline also runs along the edges of the world, which are no coast.
    const shores = coast.flatMap((ring) =>
        stretches(ring, ([x]) => x > 0 && x < worldPx(pen.frame.zoom)),
    );
    pen.within([coast], (sea) => {
        sea.drawStretched(...depths.coloured((column, row) => SEA(depths.post(column, row))));
        if (hasShoreline) sea.stroke(shores, { colour: WATER_LINE, widthPx: 1.5 });
    });
}

/**
 * All but the lettering, by the painters and in the colours of a 1:50,000 sheet. `isSoft` leaves
 * out whatever would look coarse when the whole world is enlarged to a county.
 */
export async function paintGround(pen: Pen, atlas: Atlas, isSoft: boolean): Promise<void> {
    const { frame } = pen;
    const look: Look = { country: 'GB', scale: 50000, zoom: frame.zoom };
    const { heights, depths, surveyed } = await reliefUnder(atlas, frame);
    const world = { ...worldFeatures(atlas, frame), ...(isSoft && { ways: [] }) };
    const isNational = frame.zoom >= NATIONAL_ZOOM;
    const features = isNational ? nationalFeatures(atlas, frame, world) : world;
    const scene: Scene = { ...features, pen, look, heights };
    const abroad = isNational ? ringsIn(frame, atlas.otherCountries, 2).map((ring) => [ring]) : [];
    const paintEverywhere = (paint: (scene: Scene) => void) => {
        pen.within(abroad, (overlay) => paint({ ...scene, ...world, pen: overlay }));
        paint(scene);
    };

    paintCover(scene);
    pen.fill([cornersOf(frame.box)], VEIL);
    if (surveyed && frame.zoom >= CONTOURS.fromZoom) paintContours(scene, surveyed);
    paintShading(scene, isSoft ? 0.4 : 1);
    if (frame.zoom >= PARKS_ZOOM) paintParks(pen, atlas);
    paintEverywhere(paintWater);
    // After the land, to trim it to the coast, and before the roads, which cross it on bridges.
    paintSea(pen, atlas, depths, !isSoft);
    paintEverywhere((each) =>
        paintWays(each, ['border', 'railway', 'secondary', 'primary', 'motorway']),
    );
}
