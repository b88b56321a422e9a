import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector } from '../../providers/services';
import { selectIsOnWalk } from '../../services/walking/selectIsOnWalk';
import { useTheme } from '../../theme/theme';
import { Attribution } from '../Map/Attribution';
import { Covering } from '../Map/Covering';
import { MapOverlay } from '../Map/MapFrame';
import { SyncPill } from '../Sync/SyncReport';
import { TimeLimitDialog } from '../Walking/TimeLimitDialog';
import { ControlColumn } from './ControlColumn';
import { DoubleTapGuard } from './DoubleTapGuard';
import { LocatingPill } from './LocatingPill';
import { BasicMapPill, DownloadPill, OfferPill } from './Pills';
import { Readout } from './Readout';
import { ScaleBar } from './ScaleBar';
import { ErrorPills } from './Shown';
import { useStyles } from './style';
import { WalkPanel } from './WalkPanel';
import { useFirstPastLimit, WelcomeCard } from './WelcomeCard';

const CROSS_PATH = 'M15 2v9M15 19v9M2 15h9M19 15h9';

function Crosshair() {
    const styles = useStyles();
    const { colors } = useTheme();
    // No crosshair while the map follows the walker, whose dot marks the centre.
    if (useAppSelector(({ map, position }) => map.centredOnUser && position.fix !== null))
        return null;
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

export function MapControls({ hidesWalkPanel }: { hidesWalkPanel?: boolean }) {
    const styles = useStyles();
    const { isTablet, isShort, isLandscape } = useFrame();
    const leftHanded = useAppSelector((state) => state.settings.hand === 'left');
    const isOnWalk = useAppSelector(selectIsOnWalk);
    const isRecording = useAppSelector((state) => state.recording.current !== null);
    const isPastLimit = useFirstPastLimit();
    const [expanded, setExpanded] = useState(false);
    if (expanded && !isOnWalk) setExpanded(false);
    const panels = (
        <Covering style={[styles.panels, isLandscape && styles.sidePanels]}>
            <WelcomeCard isPastLimit={isPastLimit} />
            {!hidesWalkPanel && (
                <WalkPanel expanded={expanded} onToggle={() => setExpanded(!expanded)} />
            )}
        </Covering>
    );
    return (
        <>
            <TimeLimitDialog />
            <Crosshair />
            <MapOverlay edges={isTablet ? ['top', 'bottom'] : ['top', 'left', 'right']}>
                <Covering style={[styles.top, isShort && styles.topAcross]}>
                    <Readout />
                    <LocatingPill />
                    <BasicMapPill />
                    <DownloadPill />
                    <SyncPill />
                    <ErrorPills />
                    {!isOnWalk && !isPastLimit && <OfferPill />}
                </Covering>
                <View style={styles.foot}>
                    <View
                        style={[
                            styles.sides,
                            isLandscape && styles.shrink,
                            leftHanded && styles.mirrored,
                        ]}
                    >
                        <View style={[styles.margin, leftHanded && styles.marginMirrored]}>
                            <Covering style={[styles.credits, leftHanded && styles.marginMirrored]}>
                                {!(expanded && isShort) && <ScaleBar />}
                                <Attribution />
                            </Covering>
                            {isLandscape && panels}
                        </View>
                        <ControlColumn across={isShort || (expanded && !isTablet)} />
                    </View>
                    {!isLandscape && panels}
                    {isRecording && <DoubleTapGuard />}
                </View>
            </MapOverlay>
        </>
    );
}
