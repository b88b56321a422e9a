import { useServices } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { suggestTrackName } from '../../services/walking/trackName';
import { usePrompts } from '../Prompts/usePrompts';

export function useRecordingControls() {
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
    async function save(name: string) {
        if (await recorder.save(name)) store.dispatch(noticeShown(`${name} is saved in Tracks.`));
    }
    // Recording continues behind the dialog, so that a mistaken tap leaves no gap.
    async function stop() {
        const recording = store.getState().recording.current;
        if (!recording?.segment)
            return discard('Nothing recorded yet', 'There has been no GPS position to record.');
        await askName({
            title: 'Save this track',
            suggestion: suggestTrackName(recording.started_at_ms),
            save,
            other: {
                label: 'Discard track',
                onPress: () => discard('Discard this track?', 'It cannot be brought back.'),
            },
        });
    }
    async function endThere(loss: string | null) {
        const question = { title: 'End the track there?', yes: 'End it', danger: true };
        if (loss && !(await confirm({ ...question, message: loss }))) return;
        await control(() => recorder.endAtInterruption().then(stop))();
    }
    return {
        stop,
        pause: control(() => recorder.pause()),
        resume: control(() => recorder.resume()),
        carryOn: control(() => recorder.carryOn()),
        endThere,
    };
}
