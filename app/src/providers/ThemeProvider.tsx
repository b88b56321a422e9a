import { type PropsWithChildren, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '../theme/libraryThemes';
import { ThemeContext, THEMES } from '../theme/theme';
import { useAppSelector } from './services';

export function ThemeProvider({ children }: PropsWithChildren) {
    const theme = THEMES[useAppSelector((state) => state.settings.theme)];
    const forPaper = useMemo(() => paperTheme(theme), [theme]);
    return (
        <ThemeContext value={theme}>
            <PaperProvider theme={forPaper}>{children}</PaperProvider>
        </ThemeContext>
    );
}
