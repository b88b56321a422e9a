import { Path2D } from '@napi-rs/canvas';
import type { MapSymbol } from '../../lettering/label';
import type { FacilityKind } from '../../sources/features';
import { FACILITY, INK, PAPER } from './palette';

/** Shapes are SVG paths in a square of this side, centred on the origin. */
const DESIGN_UNITS = 20;
const DISC = 'M-9 0a9 9 0 1 0 18 0a9 9 0 1 0-18 0z';
const PLATE = 'M-6-9h12q3 0 3 3v12q0 3-3 3h-12q-3 0-3-3v-12q0-3 3-3z';
const HOUSE = 'M0-10L11 0H7.5V9H-7.5V0H-11z';
const CENTRE = 'M-6 0a6 6 0 1 0 12 0a6 6 0 1 0-12 0z';

type Shape = [path: string, colour: string];

/** The first shape is the symbol's body, and gets a halo. */
function symbol(sizePx: number, ...shapes: Shape[]): MapSymbol {
    return {
        sizePx,
        draw(ctx) {
            ctx.scale(sizePx / DESIGN_UNITS, sizePx / DESIGN_UNITS);
            ctx.strokeStyle = PAPER;
            ctx.lineWidth = (3.5 * DESIGN_UNITS) / sizePx;
            ctx.stroke(new Path2D(shapes[0]![0]));
            for (const [path, colour] of shapes) {
                ctx.fillStyle = colour;
                ctx.fill(new Path2D(path), 'evenodd');
            }
        },
    };
}

export function summitSymbol(sizePx: number): MapSymbol {
    return symbol(sizePx, ['M0-11L10 7H-10z', INK]);
}

export function dotSymbol(sizePx: number, colour: string): MapSymbol {
    return symbol(sizePx, [DISC, INK], [CENTRE, colour]);
}

export const PASS_SYMBOL = symbol(9, [DISC, INK]);

export const OPENING_SYMBOLS = {
    gate: symbol(
        15,
        ['M-10-7H10V7H-10z', INK],
        ['M-7.5-4.8H4L-7.5 2.6zM7.5 4.8H-4L7.5-2.6z', '#ffffff'],
    ),
    stile: symbol(
        15,
        ['M-7-10h3v4h8v-4h3V10h-3V6h-8v4h-3z', INK],
        ['M-4-3.2h8v6.4h-8z', '#ffffff'],
    ),
};

export const FACILITY_SYMBOLS: Record<FacilityKind, MapSymbol> = {
    station: dotSymbol(21, '#e23b34'),
    liftStation: dotSymbol(12, '#ffffff'),
    hut: symbol(26, [HOUSE, '#b3202a'], ['M-2 2h4v7h-4z', '#ffffff']),
    hostel: symbol(26, [HOUSE, FACILITY], ['M0-3L4.5 6H-4.5z', '#ffffff']),
    shelter: symbol(19, [HOUSE, INK], ['M0-6L5-1.5V9H-5V-1.5z', '#ffffff']),
    campsite: symbol(
        27,
        ['M0-7L-2-10H-4L-1-5.3L-10 9H10L1-5.3L4-10H2z', FACILITY],
        ['M0 0L4 7.5H-4z', '#ffffff'],
    ),
    parking: symbol(
        26,
        [PLATE, FACILITY],
        ['M-4-6h5a4 4 0 0 1 0 8h-2.4v4h-2.6zM-1.4-3.7v3.4h2.2a1.7 1.7 0 0 0 0-3.4z', '#ffffff'],
    ),
    pub: symbol(
        21,
        ['M-8-9H4V-6H7Q10-6 10-3V2Q10 5 7 5H4V9H-8zM4-3.5V2.5H7.5V-3.5z', FACILITY],
        ['M-6-7H2V-4H-6z', '#ffffff'],
    ),
    viewpoint: symbol(
        27,
        ['M0 5L-11 3L-9.5-2zM0 5L-7.5-4.5L-3-7zM0 5L3-7L7.5-4.5zM0 5L9.5-2L11 3z', FACILITY],
        ['M-2.5 5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0z', FACILITY],
    ),
    church: symbol(20, ['M-1.7-10h3.4v5H7v3.4H1.7V10h-3.4V-1.6H-7V-5h5.3z', INK]),
};
