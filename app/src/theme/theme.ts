import { createContext, use } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { PALETTES } from './palettes';

export const GUTTER = 16;
export const GAP = 12;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 6;
/** The minimum size of anything tappable, large enough for cold hands. */
export const TARGET = 48;
export const SQUARE = 50;
export const DRAWER_WIDTH = 272;
const READABLE_WIDTH = 680;

function buildTheme(name: keyof typeof PALETTES) {
    const colors = PALETTES[name];
    // High contrast has no tints, so an edge does what a fill does elsewhere.
    const edge = { borderWidth: name === 'contrast' ? 2 : 0, borderColor: colors.text };
    const card = { backgroundColor: colors.card, borderRadius: CARD_RADIUS, ...edge };
    const lifted = { boxShadow: `0 2px 8px ${colors.shadow}` };
    return { name, colors, edge, card, lifted, lineWidthPt: name === 'contrast' ? 6 : 4 };
}

export type Theme = ReturnType<typeof buildTheme>;

export const THEMES = {
    light: buildTheme('light'),
    dark: buildTheme('dark'),
    contrast: buildTheme('contrast'),
};

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
    return use(ThemeContext);
}

/** Makes a feature's `useStyles` hook. Its styles are built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    describe: (theme: Theme) => Styles,
) {
    const stylesByTheme = new Map<Theme, Styles>();
    function stylesFor(theme: Theme): Styles {
        if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(describe(theme)));
        return stylesByTheme.get(theme)!;
    }
    return function useStyles(): Styles {
        return stylesFor(useTheme());
    };
}

export function row(gap: number) {
    return { flexDirection: 'row', alignItems: 'center', gap } satisfies ViewStyle;
}

export function centredBox(size: number, borderRadius = size / 2) {
    return {
        width: size,
        height: size,
        borderRadius,
        alignItems: 'center',
        justifyContent: 'center',
    } satisfies ViewStyle;
}

export const READABLE = {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
} satisfies ViewStyle;
