import { averageSpeedMPerS, isAccurateFix } from '@hachure/core';
import { useEffect, useEffectEvent } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { formatClock } from '../../services/format/quantities';
import { elapsedMs } from '../../services/walking/recordingSteps';
import { suggestTrackName } from '../../services/walking/trackName';
import type { Recording } from '../../storage/recording';
import type { State } from '../../store/store';
import { Button, ButtonRow } from '../Common/Button';
import { Card } from '../Common/Card';
import { Figure, Figures } from '../Common/Figures';
import { Status } from '../Common/Status';
import { useNowMs } from '../Common/useNowMs';
import { useUnits } from '../Common/useUnits';
import { usePrompts } from '../Prompts/usePrompts';
import { CurrentSpeed } from './OwnPosition';
import { useStyles } from './style';

function selectWarning({ recording, position }: State): string | null {
    if (recording.writeFailure)
        return 'The track cannot be stored. Free some space now, and keep Hachure open.';
    if (recording.current?.state !== 'recording') return null;
    if (position.access !== 'granted') return 'Location is off, so nothing is being recorded.';
    if (position.screenOnOnly)
        return 'Background location is refused, so recording continues only while the screen is on.';
    return !position.fix || position.stale || !isAccurateFix(position.fix)
        ? 'Waiting for a good GPS signal.'
        : null;
}

function RecordingFigures({ recording }: { recording: Recording }) {
    const units = useUnits();
    const nowMs = useNowMs();
    const running = recording.state === 'recording';
    const elapsedS = elapsedMs(recording, nowMs) / 1000;
    const { distanceM } = recording.tally;
    return (
        <Figures>
            <Figure ticking label={running ? 'Elapsed' : 'Paused'} value={formatClock(elapsedS)} />
            <Figure
                ticking
                label={units.long.name}
                value={(distanceM / units.long.metres).toFixed(2)}
            />
            <CurrentSpeed />
            <Figure
                ticking
                label={`${units.speedName} avg`}
                value={units.speedFigure(averageSpeedMPerS(recording.tally) ?? 0)}
            />
        </Figures>
    );
}

function Controls({ recording }: { recording: Recording }) {
    const { recorder, store } = useServices();
    const { askName, attempt, confirm } = usePrompts();
    const control = (work: () => Promise<unknown>) => () =>
        attempt('The recording did not respond', work);

    const discard = (title: string, message: string) =>
        control(
            async () =>
                (await confirm({ title, message, yes: 'Discard', no: 'Keep', danger: true })) &&
                recorder.discard(),
        )();
    // It records on behind the dialog, so that a slip of the thumb leaves no gap.
    function stop() {
        if (recording.segment === 0)
            return discard('Nothing recorded yet', 'There has been no GPS position to record.');
        return askName({
            title: 'Save this track',
            suggestion: suggestTrackName(recording.started_at_ms),
            save: (name) =>
                recorder
                    .save(name)
                    .then(() => store.dispatch(noticeShown(`${name} is saved in Tracks.`))),
            other: {
                label: 'Discard track',
                onPress: () => discard('Discard this track?', 'It cannot be brought back.'),
            },
        });
    }
    return (
        <ButtonRow>
            {recording.state === 'paused' ? (
                <Button icon="play" label="Resume" onPress={control(() => recorder.resume())} />
            ) : (
                <Button icon="pause" label="Pause" onPress={control(() => recorder.pause())} />
            )}
            <Button look="danger" icon="stop" label="Stop" onPress={stop} />
        </ButtonRow>
    );
}

export function useTimeLimitNotice(): void {
    const { recorder, reportFailure } = useServices();
    const { tell } = usePrompts();
    const cappedTrack = useAppSelector((state) => state.recording.cappedTrack);
    const announce = useEffectEvent(async (name: string) => {
        await tell(
            'Recording stopped after 24 hours',
            `That is the longest that a track can be. It is saved as ${name}.`,
        );
        await recorder.dismissCapNotice();
    });
    useEffect(() => {
        if (cappedTrack) reportFailure(announce(cappedTrack));
    }, [cappedTrack, reportFailure]);
}

export function RecordingBar() {
    const styles = useStyles();
    const recording = useAppSelector((state) => state.recording.current);
    const warning = useAppSelector(selectWarning);
    if (!recording) return null;
    return (
        <Card overMap role="group" aria-label="Recording" style={styles.bar}>
            <RecordingFigures recording={recording} />
            {warning && <Status urgent icon="alert-circle" tone="danger" text={warning} />}
            <Controls recording={recording} />
        </Card>
    );
}
