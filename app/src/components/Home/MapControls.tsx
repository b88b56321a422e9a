import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector } from '../../providers/services';
import { useTheme } from '../../theme/theme';
import { SquareButton } from '../Common/Button';
import { Attribution } from '../Map/Attribution';
import { MapOverlay } from '../Map/MapFrame';
import { LayersSheet } from './LayersSheet';
import { DownloadPill, OfferPill } from './Pills';
import { Readout } from './Readout';
import { useStyles } from './style';
import { WelcomeCard } from './WelcomeCard';

const CROSS_PATH = 'M15 2v9M15 19v9M2 15h9M19 15h9';

function Crosshair() {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
        <View style={styles.middle}>
            <Svg viewBox="0 0 30 30" style={styles.cross}>
                <Path
                    d={CROSS_PATH}
                    stroke={colors.mapVeil}
                    strokeWidth={4}
                    strokeLinecap="round"
                />
                <Path d={CROSS_PATH} stroke={colors.mapInk} strokeWidth={1.5} />
            </Svg>
        </View>
    );
}

export function MapControls() {
    const styles = useStyles();
    const { isTablet, isShort } = useFrame();
    const leftHanded = useAppSelector((state) => state.settings.hand === 'left');
    const [layersOpen, setLayersOpen] = useState(false);
    return (
        <>
            <Crosshair />
            <MapOverlay edges={isTablet ? ['top', 'bottom'] : ['top', 'left', 'right']}>
                <View style={styles.top}>
                    <Readout />
                    <DownloadPill />
                    <OfferPill />
                </View>
                <View style={styles.foot}>
                    <View style={[styles.sides, leftHanded && styles.mirrored]}>
                        <View style={[styles.margin, leftHanded && styles.marginMirrored]}>
                            <Attribution />
                        </View>
                        <View
                            role="toolbar"
                            aria-label="Map controls"
                            style={[styles.controls, isShort && styles.controlsAcross]}
                        >
                            <SquareButton
                                label="Layers"
                                icon="layers"
                                onPress={() => setLayersOpen(true)}
                            />
                        </View>
                    </View>
                    <WelcomeCard />
                </View>
            </MapOverlay>
            {layersOpen && <LayersSheet onClose={() => setLayersOpen(false)} />}
        </>
    );
}
