import type { Pen } from '../../drawing/Pen';
import { stretches } from '../../geometry/lines';
import type { Line, Point } from '../../geometry/plane';
import { contoursOf } from '../../terrain/contours';
import { gradientOf, hachuresOf } from '../../terrain/hachures';
import { lightOn } from '../../terrain/light';
import { shapesOf } from '../../sources/areas';
import type { Scene } from '../Scene';
import { PALETTES, SHADING, STEEP_TINT } from '../style/palette';
import { type TerrainStyle, terrainStyle } from '../style/terrain';

const ICE_LINE = '#5fa6d6';
const STEEP_TINT_ZOOM = 12;
const INDEX_WEIGHT = 2.1;

function contourLines(
    { heights }: Scene,
    { contours, hachures }: TerrainStyle,
): { lines: Line[]; widthPx: number }[] {
    if (!contours) return [];
    return contoursOf(heights, contours.intervalM).map(({ heightM, rings }) => {
        const isIndex = heightM % contours.indexM === 0;
        // On steep ground the lines between index contours give way to hachures. The gradient of
        // unknown ground is NaN, so no line crosses that.
        const steepest = hachures && !isIndex ? gradientOf(hachures.fromDeg) * 1.1 : Infinity;
        const isDrawn = (point: Point) => Math.hypot(...heights.gradientAt(point)) < steepest;
        return {
            lines: rings.flatMap((ring) => stretches(ring, isDrawn)),
            widthPx: contours.widthPx * (isIndex ? INDEX_WEIGHT : 1),
        };
    });
}

/** The shape of the ground: contours, hachures and shading, all in blue on ice. */
export function paintRelief(scene: Scene, style = terrainStyle(scene.look)): void {
    const { pen, heights, look } = scene;
    const palette = PALETTES[look.scale];
    const { hachures, exaggeration } = style;
    const contours = contourLines(scene, style);
    const strokes = hachures ? hachuresOf(heights, hachures) : [];
    const drawRelief = (on: Pen, colour: string, strokeColour: string) => {
        for (const { lines, widthPx } of contours) on.curve(lines, { colour, widthPx });
        for (const stroke of strokes) on.fill([stroke], strokeColour);
    };
    if (look.zoom >= STEEP_TINT_ZOOM) {
        const tint = heights.coloured((column, row) =>
            STEEP_TINT(Math.hypot(...heights.postGradient(column, row))),
        );
        pen.drawStretched(...tint, 'multiply');
    }
    drawRelief(pen, palette.contour, palette.hachure);

    const glaciers = shapesOf(scene, 'glacier');
    pen.outlined(glaciers, palette.glacier, {
        colour: ICE_LINE,
        widthPx: look.zoom > 12 ? 1.4 : 0.7,
    });
    pen.within(glaciers, (ice) => drawRelief(ice, ICE_LINE, ICE_LINE));

    const shading = heights.coloured((column, row) =>
        SHADING(lightOn(heights.postGradient(column, row), exaggeration)),
    );
    pen.drawStretched(...shading, 'multiply');
}
