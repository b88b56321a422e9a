import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { CONTROL_RADIUS, type Theme } from './theme';
import { FONTS } from './typography';

export function navigationTheme({ name, colors }: Theme): NavigationTheme {
    return {
        ...DefaultTheme,
        dark: name === 'dark',
        colors: {
            primary: colors.button,
            background: colors.page,
            card: colors.card,
            text: colors.text,
            border: colors.rule,
            notification: colors.raspberry,
        },
    };
}

export function paperTheme({ name, colors }: Theme): MD3Theme {
    const base = name === 'dark' ? MD3DarkTheme : MD3LightTheme;
    return {
        ...base,
        roundness: CONTROL_RADIUS,
        fonts: configureFonts({ config: { fontFamily: FONTS.regular, letterSpacing: 0 } }),
        colors: {
            ...base.colors,
            primary: colors.teal,
            background: colors.page,
            surface: colors.card,
            surfaceVariant: colors.well,
            onSurface: colors.text,
            onSurfaceVariant: colors.muted,
            inverseSurface: colors.slate,
            inverseOnSurface: colors.onSlate,
            inversePrimary: colors.mint,
            outline: colors.outline,
            error: colors.danger,
            backdrop: colors.scrim,
        },
    };
}
