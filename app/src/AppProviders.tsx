import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { LaunchGate } from './components/Launch/LaunchGate';
import type { MapView } from './ports/MapView';
import { FrameProvider } from './providers/FrameProvider';
import { MapViewContext, ServicesContext } from './providers/services';
import { ThemeProvider } from './providers/ThemeProvider';
import type { Services } from './services/createServices';

const FONT_FILES = {
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_700Bold,
    ...MaterialCommunityIcons.font,
};

export interface AppProps {
    services: Services;
    mapView: MapView;
}

/** Starts the services, and gives them, the theme and the fonts to the screens inside. */
export function AppProviders({ services, mapView, children }: PropsWithChildren<AppProps>) {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    return (
        <SafeAreaProvider>
            <StatusBar style="dark" />
            <Provider store={services.store}>
                <ServicesContext value={services}>
                    <MapViewContext value={mapView}>
                        <FrameProvider>
                            <ThemeProvider>
                                <LaunchGate waiting={!fontsLoaded && !fontError}>
                                    {children}
                                </LaunchGate>
                            </ThemeProvider>
                        </FrameProvider>
                    </MapViewContext>
                </ServicesContext>
            </Provider>
        </SafeAreaProvider>
    );
}
