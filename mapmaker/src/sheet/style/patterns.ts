// The small symbols that are scattered over an area.
import type { SKRSContext2D } from '@napi-rs/canvas';
import type { AreaKind } from '../../sources/features';
import { detailZoom, type Look } from './look';
import { ROCK_INK, TREE_INK, WATER_LINE } from './palette';

export interface Pattern {
    spacingPx: number;
    ink: string;
    /** `variation` runs from 0 to 1, and differs from one symbol to the next. */
    draw(ctx: SKRSContext2D, variation: number): void;
}

const PATTERNS_ZOOM = 14;

function tree(ctx: SKRSContext2D): void {
    ctx.arc(0, -2, 3.6, Math.PI / 2, Math.PI * 2.5);
    ctx.lineTo(0, 5.5);
    ctx.stroke();
}

function conifer(ctx: SKRSContext2D): void {
    ctx.moveTo(0, -6);
    ctx.lineTo(0, 6);
    for (const [y, spread] of [
        [-6, 3],
        [-2, 4.5],
    ] as const) {
        ctx.moveTo(-spread, y + spread * 1.2);
        ctx.lineTo(0, y);
        ctx.lineTo(spread, y + spread * 1.2);
    }
    ctx.stroke();
}

function bush(ctx: SKRSContext2D): void {
    for (const x of [-2.4, 2.4]) ctx.arc(x, 1, 2.4, Math.PI, 0);
    ctx.stroke();
}

function tuft(ctx: SKRSContext2D): void {
    ctx.moveTo(-7, 3);
    ctx.lineTo(7, 3);
    for (const lean of [-1, 0, 1]) {
        ctx.moveTo(lean * 2.5, 0.5);
        ctx.lineTo(lean * 4.5, Math.abs(lean) * 1.5 - 5);
    }
    ctx.stroke();
}

function stone(ctx: SKRSContext2D, variation: number): void {
    ctx.arc(0, 0, 0.85 + variation ** 3 * 1.2, 0, 2 * Math.PI);
    ctx.fill();
}

function outcrop(ctx: SKRSContext2D, variation: number): void {
    ctx.rotate(variation * 1.4 - 0.7);
    ctx.moveTo(-5, 2.5);
    ctx.lineTo(-3, -2);
    ctx.lineTo(2, -3);
    ctx.lineTo(5, 2.5);
    ctx.moveTo(2, -3);
    ctx.lineTo(1, 1.5);
    ctx.stroke();
}

const VEGETATION: Partial<Record<AreaKind, Pattern>> = {
    wood: { spacingPx: 26, ink: TREE_INK, draw: tree },
    conifers: { spacingPx: 26, ink: TREE_INK, draw: conifer },
    scrub: { spacingPx: 22, ink: TREE_INK, draw: bush },
};

/** These affect a walker's safety, so the 1:50,000 shows them too. */
const ROUGH_GROUND: Partial<Record<AreaKind, Pattern>> = {
    marsh: { spacingPx: 26, ink: WATER_LINE, draw: tuft },
    scree: { spacingPx: 6, ink: ROCK_INK, draw: stone },
    rock: { spacingPx: 20, ink: ROCK_INK, draw: outcrop },
};

export function patternOf(kind: AreaKind, look: Look): Pattern | undefined {
    if (look.zoom < PATTERNS_ZOOM) return undefined;
    return ROUGH_GROUND[kind] ?? (detailZoom(look) >= PATTERNS_ZOOM ? VEGETATION[kind] : undefined);
}
