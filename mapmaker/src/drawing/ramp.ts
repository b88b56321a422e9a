import { clamp } from '../geometry/plane';

export type Rgb = [red: number, green: number, blue: number];
export type Ramp = (value: number) => Rgb;

const STEPS = 1024;

function rgb(hex: string): Rgb {
    return [...Buffer.from(hex.slice(1), 'hex')] as Rgb;
}

function mixed(from: Rgb, to: Rgb, share: number): Rgb {
    return from.map((channel, index) => channel + (to[index]! - channel) * share) as Rgb;
}

/** Blends between colours, given in rising order. Tabulated, as it is asked for every pixel. */
export function ramp(...stops: [value: number, hex: string][]): Ramp {
    const least = stops[0]![0];
    const span = stops.at(-1)![0] - least;
    const table = Array.from({ length: STEPS }, (_, step) => {
        const value = least + (span * step) / STEPS;
        const next = stops.findIndex(([at]) => at > value);
        const [[from, fromHex], [to, toHex]] = [stops[next - 1]!, stops[next]!];
        return mixed(rgb(fromHex), rgb(toHex), (value - from) / (to - from));
    });
    // Unknown ground, which is NaN, is coloured as if it were level and at sea level.
    return (value) =>
        table[clamp(Math.round((((value || 0) - least) / span) * STEPS), 0, STEPS - 1)]!;
}
