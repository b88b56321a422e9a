import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { type PropsWithChildren, useMemo } from 'react';
import { View } from 'react-native';
import { ScreenBoundary } from '../../../../app/src/components/Common/ScreenBoundary';
import type { Pages } from '../../../../app/src/navigation/routes';
import { FrameContext, useFrame } from '../../../../app/src/providers/FrameProvider';
import { MapPane } from './MapPane';
import { NavigationRail } from './NavigationRail';
import { RAIL_PT, SIDE_PANEL_PT, useStyles } from './style';
import { useShortcuts } from './useShortcuts';
import { WindowTitle } from './WindowTitle';

/** Screens with a map of their own, which take the place of the main one. */
const WIDE_SCREENS = [
    'RouteEditor',
    'EditorFind',
    'MyMaps',
    'Product',
    'Preview',
    'ChooseSheets',
    'Trim',
    'Conflict',
    'Print',
    'Statistics',
];

/** The rail, the open page beside it, and the map in the rest of the window. */
export function DesktopLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>) {
    const styles = useStyles();
    const page = state.routes[state.index]!;
    const names = state.routes.map((route) =>
        route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Library') : route.name,
    );
    const screen = names[state.index]!;
    const isWide = WIDE_SCREENS.includes(screen);
    const openId = screen === 'Detail' ? (page.params as Pages['Detail']).id : null;
    const { width, height } = useFrame();
    // Worked out, since a measurement would come after a wide page had been laid out narrow.
    const pageSize = useMemo(
        () => ({ width: isWide ? width - RAIL_PT : SIDE_PANEL_PT, height }),
        [isWide, width, height],
    );
    useShortcuts(screen);
    return (
        <View style={styles.window}>
            <WindowTitle screen={screen} openId={openId} />
            <NavigationRail openScreens={names} />
            <View role="main" style={isWide ? styles.fill : styles.sidePanel}>
                <FrameContext value={pageSize}>{children}</FrameContext>
            </View>
            {!isWide && (
                <View role="region" aria-label="Map" style={styles.fill}>
                    <ScreenBoundary isTab>
                        <MapPane openId={openId} />
                    </ScreenBoundary>
                </View>
            )}
        </View>
    );
}
