import { fromPixel, worldM, worldPx } from '../../geometry/frame';
import {
    between,
    cornersOf,
    grown,
    distance,
    multiples,
    type Point,
    towards,
    clamp,
} from '../../geometry/plane';
import { slanted } from '../../lettering/alongLine';
import { around, over, rowsOf } from '../../lettering/atPoint';
import type { Label } from '../../lettering/label';
import type { LabelLayout } from '../../lettering/LabelLayout';
import type { Type } from '../../lettering/type';
import type { NamedArea } from '../importance';
import { detailZoom, type Look } from '../style/look';
import { FACES } from '../style/names';
import { WATER } from '../style/palette';
import { SAME_NAME_APART_PX } from './places';

const SHORE_SEARCH_STEP_PX = 4;
const LONGEST_REACH_PX = 400;
/** Below the deepest zoom, water narrower than this goes unnamed. */
const SMALLEST_NAMED_PX = 11;

type IsWater = (point: Point) => boolean;

/** The stretch of open water through a point, in one direction. */
function reach(isWater: IsWater, through: Point, angleRad: number) {
    const shore = (headingRad: number) => {
        let px = 0;
        while (px < LONGEST_REACH_PX && isWater(towards(through, headingRad, px)))
            px += SHORE_SEARCH_STEP_PX;
        return towards(through, headingRad, px);
    };
    const ends = [shore(angleRad), shore(angleRad + Math.PI)] as const;
    return { angleRad, middle: between(...ends), lengthPx: distance(...ends) };
}

/** Ways to set a name on the water: level if there is room, or else along the lake. */
function labelsOnWater(name: string, type: Type, at: Point, isWater: IsWater): Label[] {
    const reaches = multiples(Math.PI / 36, 0, 3.1).map((angleRad) => reach(isWater, at, angleRad));
    // Doubling the angles lets directions be averaged, as a line has no front or back.
    const weightedSum = (part: (angleRad: number) => number) =>
        reaches.reduce(
            (sum, { angleRad, lengthPx }) => sum + part(2 * angleRad) * lengthPx ** 3,
            0,
        );
    const alongRad = Math.atan2(weightedSum(Math.sin), weightedSum(Math.cos)) / 2;
    const lengthwise = [0, -30, 30, -70, 70].map((shiftPx) => {
        const { middle } = reach(isWater, towards(at, alongRad, shiftPx), alongRad + Math.PI / 2);
        return slanted(name, type, middle, alongRad);
    });
    const level = over(at, rowsOf(name, type, 8)).slice(0, 1);
    return [
        ...level.filter(({ bounds }) => cornersOf(bounds).every(isWater)),
        ...lengthwise.filter(({ boxes }) =>
            boxes.every((box) => cornersOf(grown(box, -type.sizePx / 4)).every(isWater)),
        ),
    ];
}

export function nameLakes(
    layout: LabelLayout,
    look: Look,
    lakes: NamedArea[],
    isWater: IsWater,
): void {
    for (const { name = '', at, areaM2 } of lakes) {
        const acrossPx =
            (Math.sqrt(areaM2) / worldM(fromPixel(at, look.zoom))) * worldPx(look.zoom);
        if (acrossPx < SMALLEST_NAMED_PX && detailZoom(look) < 15) continue;
        const type = { ...FACES.water, sizePx: Math.round(clamp(21 + acrossPx / 28, 21, 40)) };
        // Buttermere is a lake and a village, and both need their name.
        const spacing = { key: `lake ${name}`, apartPx: SAME_NAME_APART_PX };
        const onWater = { ...type, halo: WATER, trackingPx: (type.sizePx - 20) / 4 };
        if (
            acrossPx > type.sizePx &&
            layout.place(labelsOnWater(name, onWater, at, isWater), spacing)
        )
            continue;
        layout.place(around(at, Math.min(acrossPx * 0.6, 80), rowsOf(name, type, 11)), spacing);
    }
}
