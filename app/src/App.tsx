import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type AppProps, AppProviders } from './AppProviders';
import { Navigator } from './navigation/Navigator';

/** The app on a phone or a tablet. */
export function App(props: AppProps) {
    return (
        <GestureHandlerRootView>
            <AppProviders {...props}>
                <Navigator />
            </AppProviders>
        </GestureHandlerRootView>
    );
}
