import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { useFrame } from '../../providers/FrameProvider';
import { useMapView } from '../../providers/services';
import { useStyles } from './style';

/** Lets a map run on behind the tab bar's rounded corners. */
export function BehindTabBar({ children }: PropsWithChildren) {
    const styles = useStyles();
    return (
        <View style={[styles.fill, !useFrame().isTablet && styles.behindTabBar]}>{children}</View>
    );
}

/** The part of a map where controls may stand. Touches between them reach the map. */
export function MapOverlay({ edges, children }: PropsWithChildren<{ edges: Edge[] }>) {
    const styles = useStyles();
    const { logoHeightPt } = useMapView();
    return (
        <SafeAreaView edges={edges} pointerEvents="box-none" style={styles.overlay}>
            <View style={[styles.controls, { marginBottom: logoHeightPt }]}>{children}</View>
        </SafeAreaView>
    );
}
