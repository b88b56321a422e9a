import { averageSpeedMPerS } from '@hachure/core';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { selectFreshFix } from '../../reducer/position.reducer';
import { formatClock, formatDuration } from '../../services/format/quantities';
import { NO_VALUE } from '../../services/format/references';
import { elapsedMs } from '../../services/walking/recordingSteps';
import { WALKED_ON_M } from '../../services/walking/tracksOf';
import type { Recording } from '../../storage/recording';
import { Button, ButtonRow, IconButton } from '../Common/Button';
import { Figure } from '../Common/Figures';
import { Text } from '../Common/Text';
import { useNowMs } from '../Common/useNowMs';
import { useUnits } from '../Common/useUnits';
import { CurrentSpeed, Height } from './FixFigures';
import { PanelFigures } from './PanelRow';
import { useStyles } from './style';
import { useRecordingControls } from './useRecordingControls';

const CONTROL_PT = 40;

function Elapsed({ recording }: { recording: Recording }) {
    const label = recording.state === 'paused' ? 'Paused' : 'Elapsed';
    const value = formatClock(elapsedMs(recording, useNowMs()) / 1000);
    return <Figure compact ticking label={label} value={value} />;
}

function CurrentHeight() {
    return <Height compact fix={useAppSelector(selectFreshFix)} />;
}

export function RecordingDetails({ recording: { tally } }: { recording: Recording }) {
    const styles = useStyles();
    const units = useUnits();
    const averageMPerS = averageSpeedMPerS(tally);
    const average = averageMPerS === null ? NO_VALUE : units.speedFigure(averageMPerS);
    const { ascentM } = tally.climb;
    return (
        <View style={styles.row}>
            <PanelFigures>
                <CurrentSpeed compact />
                <Figure compact ticking label={`${units.speedName} avg`} value={average} />
                <CurrentHeight />
                <Figure
                    compact
                    ticking
                    label="Ascent"
                    value={ascentM === null ? NO_VALUE : units.height(ascentM)}
                />
            </PanelFigures>
        </View>
    );
}

interface RecordingRowProps {
    recording: Recording;
    toggle: ReactNode;
    withHeight: boolean;
}

export function RecordingRow({ recording, toggle, withHeight }: RecordingRowProps) {
    const styles = useStyles();
    const { long } = useUnits();
    const { pause, resume, stop } = useRecordingControls();
    const distance = (recording.tally.distanceM / long.metres).toFixed(2);
    return (
        <View style={styles.row}>
            <PanelFigures>
                <Elapsed recording={recording} />
                <Figure compact ticking label={long.name} value={distance} />
                {withHeight && <CurrentHeight />}
            </PanelFigures>
            {toggle}
            {recording.state === 'paused' ? (
                <IconButton icon="play-circle" size={CONTROL_PT} label="Resume" onPress={resume} />
            ) : (
                <IconButton icon="pause-circle" size={CONTROL_PT} label="Pause" onPress={pause} />
            )}
            <IconButton
                icon="stop-circle"
                size={CONTROL_PT}
                tone="danger"
                label="Stop"
                onPress={stop}
            />
        </View>
    );
}

export function InterruptionQuestion({ recording }: { recording: Recording }) {
    const styles = useStyles();
    const units = useUnits();
    const { carryOn, endThere } = useRecordingControls();
    const { at_ms, length_ms, tally } = recording.interruption!;
    const sinceM = recording.tally.distanceM - tally.distanceM;
    const loss =
        sinceM > WALKED_ON_M
            ? `Ending there deletes the ${units.distance(sinceM)} recorded since.`
            : null;
    return (
        <View role="alert" style={styles.block}>
            <View>
                <Text type="row">Recording broke off at {format(at_ms, 'HH:mm')}</Text>
                <Text type="detail" tone="muted">
                    There was no position for {formatDuration(length_ms / 1000)}.
                    {loss && ` ${loss}`}
                </Text>
            </View>
            <ButtonRow>
                <Button look={loss ? 'main' : 'quiet'} label="Carry on" onPress={carryOn} />
                <Button
                    look={loss ? 'quiet' : 'main'}
                    label="End there"
                    onPress={() => endThere(loss)}
                />
            </ButtonRow>
        </View>
    );
}
