import { type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { RepairNotice } from '../components/Launch/RepairNotice';
import { Notices } from '../components/Prompts/Notices';
import { PromptProvider } from '../components/Prompts/PromptProvider';
import { navigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';

/** Navigation, with the prompts and notices that lie over every screen. */
export function NavigationRoot<Screens extends object>({
    linking,
    children,
}: PropsWithChildren<{ linking?: LinkingOptions<Screens> }>) {
    const theme = useTheme();
    return (
        <NavigationContainer
            linking={linking}
            theme={useMemo(() => navigationTheme(theme), [theme])}
            documentTitle={{ enabled: false }}
        >
            <Portal.Host>
                <PromptProvider>
                    <Portal.Host>{children}</Portal.Host>
                </PromptProvider>
                <RepairNotice />
            </Portal.Host>
            <Notices />
        </NavigationContainer>
    );
}
