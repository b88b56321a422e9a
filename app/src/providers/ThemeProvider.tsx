import { type PropsWithChildren, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../theme/libraryThemes';
import { ThemeContext, THEMES } from '../theme/theme';
import { useAppSelector } from './services';

export function ThemeProvider({ children }: PropsWithChildren) {
    const chosen = useAppSelector((state) => state.settings.theme);
    const system = useColorScheme() === 'dark' ? 'dark' : 'light';
    const theme = THEMES[chosen === 'system' ? system : chosen];
    const forPaper = useMemo(() => paperTheme(theme), [theme]);
    return (
        <ThemeContext value={theme}>
            <PaperProvider theme={forPaper}>{children}</PaperProvider>
        </ThemeContext>
    );
}
