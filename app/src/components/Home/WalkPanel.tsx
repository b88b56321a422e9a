import { ScrollView, View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector } from '../../providers/services';
import { Button, IconButton } from '../Common/Button';
import { FollowDetails } from '../Following/FollowDetails';
import { FollowRow } from '../Following/FollowRow';
import { useFollow } from '../Following/useFollow';
import { LocationWarnings } from '../Walking/LocationWarnings';
import { PanelWarning } from '../Walking/PanelRow';
import { InterruptionQuestion, RecordingDetails, RecordingRow } from '../Walking/RecordingSection';
import { TargetRow } from '../Walking/TargetRow';
import { ShownRow, useIsShown } from './Shown';
import { useStyles } from './style';

function WayBackButton() {
    const { retrace } = useFollow();
    return (
        <View style={useStyles().wayBack}>
            <Button
                look="quiet"
                icon="arrow-u-left-top"
                label="Back the way I came"
                onPress={retrace}
            />
        </View>
    );
}

/**
 * The one panel for the route, the target and the recording. At rest each keeps only its main
 * figures, so that the map stays in view.
 */
export function WalkPanel({ expanded, onToggle }: { expanded: boolean; onToggle(): void }) {
    const styles = useStyles();
    const { isNarrow, isShort } = useFrame();
    const route = useAppSelector((state) => state.following.route);
    const target = useAppSelector((state) => state.map.saved.target);
    const recording = useAppSelector((state) => state.recording.current);
    const writeFailure = useAppSelector((state) => state.recording.writeFailure);
    const hasShown = [useIsShown('route'), useIsShown('track')].includes(true);
    if (!route && !target && !recording && !hasShown) return null;

    const sharesRoom = hasShown || (target !== null && (isNarrow || isShort));
    const isCrowded = !expanded && (route !== null || (recording !== null && sharesRoom));
    const toggle = (
        <IconButton
            label={expanded ? 'Show less' : 'Show more'}
            icon={expanded ? 'chevron-down' : 'chevron-up'}
            onPress={onToggle}
        />
    );
    return (
        <View role="region" aria-label="Your walk" style={styles.walkPanel}>
            <ScrollView bounces={false} style={styles.walkDetails}>
                {route && (
                    <View role="group" aria-label="Following">
                        <FollowRow route={route} toggle={toggle} />
                        {expanded && <FollowDetails route={route} />}
                    </View>
                )}
                {(expanded || !route) && (
                    <>
                        <ShownRow kind="route" />
                        <ShownRow kind="track" />
                    </>
                )}
                {target && <TargetRow target={target} compact={isCrowded} />}
                <LocationWarnings />
                {writeFailure && (
                    <PanelWarning
                        text={`The track is not being stored, so keep Hachure open. ${writeFailure}`}
                    />
                )}
                {expanded && recording && !recording.interruption && (
                    <>
                        {route?.id !== null && <WayBackButton />}
                        <RecordingDetails recording={recording} />
                    </>
                )}
            </ScrollView>
            {recording && (
                <View
                    role="group"
                    aria-label="Recording"
                    style={(expanded || route || target || hasShown) && styles.afterRule}
                >
                    {recording.interruption ? (
                        <InterruptionQuestion recording={recording} />
                    ) : (
                        <>
                            {!isCrowded && !expanded && <RecordingDetails recording={recording} />}
                            <RecordingRow
                                recording={recording}
                                toggle={!route && toggle}
                                withHeight={route !== null && !expanded && !isNarrow}
                            />
                        </>
                    )}
                </View>
            )}
        </View>
    );
}
