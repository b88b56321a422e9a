import type { Pen } from '../../drawing/Pen';
import { lengthOf, resampled } from '../../geometry/lines';
import { boxesMeet, boxOf, direction, grown, type Line, towards } from '../../geometry/plane';
import { split } from '../../groups';
import type { Way } from '../../sources/features';
import type { Scene } from '../Scene';
import { pathStyle, trailBand, trailDiamonds } from '../style/paths';
import { type LineSymbol, symbolOf, TRANSPORT, type WayStyle, wayStyle } from '../style/ways';

/** No line's symbol is wider than this. */
const WIDEST_PX = 24;

/** Spreads a whole number of stamps evenly along a line. */
function stamp(
    pen: Pen,
    line: Line,
    { shape, spacing, colour, unitPx }: NonNullable<WayStyle['stamps']>,
): void {
    const lengthPx = lengthOf(line);
    const count = Math.round(lengthPx / (spacing * unitPx));
    // Each stamp has four points: it stands on the third, and faces from the second to the fourth.
    const points = resampled(line, lengthPx / count / 4);
    for (let index = 2; index < 4 * count; index += 4) {
        const alongRad = direction(points[index - 1]!, points[index + 1]!);
        const ring = shape.map(([x, y]) =>
            towards(
                towards(points[index]!, alongRad, x * unitPx),
                alongRad + Math.PI / 2,
                y * unitPx,
            ),
        );
        pen.fill([ring], colour);
    }
}

type Styled = [Line, WayStyle | undefined];

function paintStyled(pen: Pen, all: Styled[]): void {
    const reach = grown(pen.frame.box, WIDEST_PX);
    const lines = all.filter(([line, style]) => style && boxesMeet(boxOf(line), reach));
    for (const pass of ['under', 'over'] as const) {
        for (const [line, style] of lines) if (style?.[pass]) pen.stroke([line], style[pass]);
    }
    for (const [line, style] of lines) if (style?.stamps) stamp(pen, line, style.stamps);
}

export function paintWays({ pen, look, ways }: Scene, symbols: LineSymbol[]): void {
    const styled = symbols.flatMap((symbol) => {
        const style = wayStyle(symbol, look);
        return ways
            .filter((way) => symbolOf(way) === symbol)
            .map(({ line }): Styled => [line, style]);
    });
    paintStyled(pen, styled);
}

/** Roads, railways and paths, with the marks of the trails that follow them. */
export function paintTransport(scene: Scene): void {
    const { pen, look, ways } = scene;
    const paint = (some: Way[], styleOf: typeof pathStyle) =>
        paintStyled(
            pen,
            some.map((way) => [way.line, styleOf(way, look)]),
        );
    // A path passes under the roads that it meets, but a right of way along one is drawn on top.
    const [lines, paths] = split(ways, (way) => symbolOf(way) !== undefined);
    if (look.country === 'FR') paint(ways, trailBand);
    paint(
        paths.filter(({ hazard }) => !hazard),
        pathStyle,
    );
    paint(
        paths.filter(({ hazard }) => hazard),
        pathStyle,
    );
    paintWays(scene, TRANSPORT);
    paint(lines, pathStyle);
    if (look.country === 'GB') paint(ways, trailDiamonds);
}
