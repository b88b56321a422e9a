import { type AppProps, AppProviders } from './AppProviders';
import { Navigator } from './navigation/Navigator';

/** The app on a phone or a tablet. */
export function App(props: AppProps) {
    return (
        <AppProviders {...props}>
            <Navigator />
        </AppProviders>
    );
}
