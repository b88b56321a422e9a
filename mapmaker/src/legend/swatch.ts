import { Pen, type Picture } from '../drawing/Pen';
import { toPixel, toWorld } from '../geometry/frame';
import { type Box, grown, type Line, multiples, type Point } from '../geometry/plane';
import { type Label, paintLabels } from '../lettering/label';
import { paintScene } from '../sheet/paint/scene';
import type { Look } from '../sheet/style/look';
import { PAPER_HEIGHT_M } from '../sheet/style/palette';
import type { Features } from '../sources/features';
import { HeightGrid } from '../terrain/HeightGrid';

export const SWATCH = { widthPx: 168, heightPx: 96 };

/** A scrap of made-up ground that shows one thing. */
export interface Swatch extends Partial<Features> {
    /** By pixels right of and below the middle. Without it, the ground is bare paper. */
    heightM?: (x: number, y: number) => number;
    country?: Look['country'];
    labels?: Label[];
    draw?: (pen: Pen) => void;
}

const LOOK = { scale: 25000, zoom: 15 } as const;
/** Anywhere in Britain will do: the latitude only settles the size of a pixel. */
export const MIDDLE = toPixel(toWorld([-3, 54.5]), LOOK.zoom).map(Math.round) as Point;

export function offset(x: number, y: number): Point {
    return [MIDDLE[0] + x, MIDDLE[1] + y];
}

export const WINDING: Line = multiples(4, -96, 96).map((x) => offset(x, -11 * Math.sin(x / 32)));

export const PATCH: Line = multiples(1, 0, 60).map((step) => {
    const angleRad = (step * Math.PI) / 30;
    const swell = 1 + 0.09 * Math.sin(3 * angleRad + 1);
    return offset(68 * swell * Math.cos(angleRad), 37 * swell * Math.sin(angleRad));
});

/** Paints a swatch with the painters of the sheets themselves, so the two cannot drift apart. */
export function paintSwatch({
    heightM,
    country = 'GB',
    labels = [],
    draw,
    ...features
}: Swatch): Picture {
    const [across, down] = [SWATCH.widthPx / 2, SWATCH.heightPx / 2];
    const box: Box = [...offset(-across, -down), ...offset(across, down)];
    const heights = new HeightGrid(LOOK.zoom, grown(box, 40), 4);
    heights.values.forEach((_, index) => {
        const [x, y] = heights.pointOf(
            index % heights.columns,
            Math.floor(index / heights.columns),
        );
        heights.values[index] = heightM?.(x - MIDDLE[0], y - MIDDLE[1]) ?? PAPER_HEIGHT_M;
    });
    const pen = new Pen({ zoom: LOOK.zoom, box });
    paintScene({
        areas: [],
        ways: [],
        spots: [],
        ...features,
        pen,
        heights,
        look: { ...LOOK, country },
    });
    draw?.(pen);
    paintLabels(pen, labels);
    return pen.picture();
}
