import { resampled, smoothed } from '../geometry/lines';
import {
    between,
    boxAround,
    direction,
    distance,
    type Line,
    multiples,
    type Point,
    towards,
} from '../geometry/plane';
import { type Label, label } from './label';
import { type Type, widthPx } from './type';

const STEP_PX = 6;
const SMOOTHING_STEPS = 7;
const TRY_EVERY_STEPS = 6;
/** A name's two ends must be at least this share of its length apart. */
const LEAST_STRAIGHTNESS = 0.975;

/** A name on a straight line through a point, turned so that it is never upside down. */
export function slanted(text: string, type: Type, at: Point, alongRad: number): Label {
    const angleRad = Math.cos(alongRad) < 0 ? alongRad + Math.PI : alongRad;
    const reachPx = Math.max(1, widthPx(text, type) - type.sizePx) / 2;
    const count = Math.ceil(reachPx / (type.sizePx / 2));
    const boxes = multiples(1, -count, count).map((index) =>
        boxAround(towards(at, angleRad, (index / count) * reachPx), type.sizePx),
    );
    return label([{ text, type, at, angleRad }], boxes);
}

/** The ways to bend a name along a line, `offsetPx` to either side of it, the straightest first. */
export function alongLine(text: string, type: Type, line: Line, offsetPx: number): Label[] {
    const eased = smoothed(smoothed(resampled(line, STEP_PX), SMOOTHING_STEPS), SMOOTHING_STEPS);
    const lengthPx = widthPx(text, type);
    const steps = Math.ceil(lengthPx / STEP_PX) + 1;
    if (eased.length <= steps) return [];

    // Measuring each letter with all those before it keeps the font's kerning.
    const letters = [...text].map((letter, index, all) => ({
        letter,
        middlePx: widthPx(all.slice(0, index + 1).join(''), type) - widthPx(letter, type) / 2,
    }));
    const setOn = (stretch: Line): Label => {
        const rightwards = stretch[0]![0] <= stretch.at(-1)![0] ? stretch : stretch.toReversed();
        const words = letters.map(({ letter, middlePx }) => {
            const step = Math.floor(middlePx / STEP_PX);
            const [from, to] = [rightwards[step]!, rightwards[step + 1]!];
            const at = between(from, to, middlePx / STEP_PX - step);
            return { text: letter, type, at, angleRad: direction(from, to) };
        });
        return label(
            words,
            words.map(({ at }) => boxAround(at, type.sizePx * 0.9)),
        );
    };

    return [...new Set([-offsetPx, offsetPx])]
        .map((sidePx) => resampled(shifted(eased, sidePx), STEP_PX))
        .flatMap((baseline) =>
            multiples(TRY_EVERY_STEPS, 0, baseline.length - steps - 1).map((start) => ({
                stretch: baseline.slice(start, start + steps + 1),
                straightness:
                    distance(baseline[start]!, baseline[start + steps]!) / (steps * STEP_PX),
            })),
        )
        .filter(({ straightness }) => straightness >= LEAST_STRAIGHTNESS)
        .sort((a, b) => b.straightness - a.straightness)
        .map(({ stretch }) => setOn(stretch));
}

function shifted(line: Line, sidePx: number): Line {
    return line.map((point, index) => {
        const alongRad = direction(line[index - 1] ?? point, line[index + 1] ?? point);
        return towards(point, alongRad + Math.PI / 2, sidePx);
    });
}
