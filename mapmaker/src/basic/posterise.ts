import type { Picture } from '../drawing/Pen';

/** From the lettering's ink to its halo, as RGBA. */
const SHADES = [
    [34, 33, 31, 255],
    [106, 105, 101, 255],
    [179, 178, 171, 255],
    [252, 250, 241, 208],
];
const SHADE_STEP = 71;
const CLEAR = [0, 0, 0, 0];
const FAINTEST_ALPHA = 112;
/** Channels that differ by more than this are of a coloured name, which is left as it is. */
const GREY_SPREAD = 16;

/** Reduces lettering on a clear ground to a few shades, which are a fraction of the bytes. */
export function posterise({ pixels }: Picture): void {
    for (let at = 0; at < pixels.length; at += 4) {
        const [red, green, blue] = [pixels[at]!, pixels[at + 1]!, pixels[at + 2]!];
        const isGrey = Math.max(red, green, blue) - Math.min(red, green, blue) <= GREY_SPREAD;
        if (pixels[at + 3]! < FAINTEST_ALPHA) pixels.set(CLEAR, at);
        else if (isGrey) pixels.set(SHADES[Math.floor(green / SHADE_STEP)]!, at);
    }
}
