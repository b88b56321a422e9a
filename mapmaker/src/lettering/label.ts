import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Pen } from '../drawing/Pen';
import { type Box, boxesMeet, boxOf, cornersOf, grown, type Point } from '../geometry/plane';
import { setType, type Type, widthPx } from './type';

/** A word or a letter, centred on a point. */
export interface Word {
    text: string;
    type: Type;
    at: Point;
    angleRad?: number;
}

export interface MapSymbol {
    sizePx: number;
    draw(ctx: SKRSContext2D): void;
}

export interface Mark {
    symbol: MapSymbol;
    at: Point;
}

/** One way to set a name or a symbol, with the room that it takes. */
export interface Label {
    words: Word[];
    mark?: Mark;
    boxes: Box[];
    bounds: Box;
}

const HALO = '#fcfaf1e0';
/** The halo's width, as a share of the type's size. */
const HALO_WEIGHT = 0.25;
/** Halos, accents and tails reach no further than this beyond a label's bounds. */
const OVERHANG_PX = 20;
/** From the middle of a line of type down to its baseline, as a share of its size. */
const BASELINE = 0.33;

export function label(words: Word[], boxes: Box[], mark?: Mark): Label {
    return { words, mark, boxes, bounds: boxOf(boxes.flatMap(cornersOf)) };
}

export function paintLabels(pen: Pen, labels: Label[]): void {
    const write = ({ text, type, at, angleRad = 0 }: Word, pass: 'strokeText' | 'fillText') =>
        pen.at(at, angleRad, (ctx) => {
            setType(ctx, type);
            ctx.fillStyle = type.colour;
            ctx.strokeStyle = type.halo ?? HALO;
            ctx.lineWidth = type.sizePx * HALO_WEIGHT;
            ctx[pass](text, -widthPx(text, type) / 2, type.sizePx * BASELINE);
        });
    const reach = grown(pen.frame.box, OVERHANG_PX);
    for (const { words, mark } of labels.filter(({ bounds }) => boxesMeet(bounds, reach))) {
        // Every halo goes down first, or one letter's would bite into the last.
        for (const word of words) if (word.type.halo !== null) write(word, 'strokeText');
        for (const word of words) write(word, 'fillText');
        if (mark) pen.at(mark.at, 0, mark.symbol.draw);
    }
}
