import { createCanvas, GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

// The fonts come from packages, never from the system, so that every machine draws the same map.
const FACES = {
    regular: 'dm-sans/500Medium/DMSans_500Medium',
    bold: 'dm-sans/700Bold/DMSans_700Bold',
    italic: 'source-serif-4/500Medium_Italic/SourceSerif4_500Medium_Italic',
    boldItalic: 'source-serif-4/600SemiBold_Italic/SourceSerif4_600SemiBold_Italic',
    serif: 'source-serif-4/600SemiBold/SourceSerif4_600SemiBold',
};
for (const [face, file] of Object.entries(FACES)) {
    GlobalFonts.registerFromPath(require.resolve(`@expo-google-fonts/${file}.ttf`), `map-${face}`);
}

export interface Type {
    face: keyof typeof FACES;
    sizePx: number;
    colour: string;
    /** Extra space after each letter. */
    trackingPx?: number;
    /** The colour that holds other marks off the letters, or null for none. */
    halo?: string | null;
}

const measuringContext = createCanvas(1, 1).getContext('2d');

export function setType(ctx: SKRSContext2D, { face, sizePx, trackingPx = 0 }: Type): void {
    ctx.font = `${sizePx}px "map-${face}", "map-serif"`;
    ctx.letterSpacing = `${trackingPx}px`;
}

export function widthPx(text: string, type: Type): number {
    setType(measuringContext, type);
    return measuringContext.measureText(text).width;
}

/** Breaks a name in two, as evenly as its spaces and hyphens allow, if it is longer than this. */
export function wrapped(name: string, maxLetters: number): string[] {
    const offCentre = (index: number) => Math.abs(index - name.length / 2);
    const [cut] = [...name.matchAll(/[ -]/g)]
        .map(({ index }) => index + 1)
        .sort((a, b) => offCentre(a) - offCentre(b));
    if (name.length <= maxLetters || cut === undefined) return [name];
    return [name.slice(0, cut).trimEnd(), name.slice(cut)];
}
