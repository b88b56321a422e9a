import { useAppSelector, useServices } from '../../providers/services';
import { Button } from '../Common/Button';
import { Text } from '../Common/Text';
import { Dialog } from '../Prompts/Overlays';

/** Not a queued prompt, which would outlast a Save dialog that gives the track another name. */
export function TimeLimitDialog() {
    const { recorder, reportFailure } = useServices();
    const name = useAppSelector((state) => state.recording.cappedTrack);
    if (name === null) return null;
    const close = () => reportFailure(recorder.dismissCapNotice());
    return (
        <Dialog title="Recording stopped after 24 hours" onClose={close}>
            <Text tone="muted">
                That is the longest that a track can be. It is saved as ‘{name}’.
            </Text>
            <Button label="OK" onPress={close} />
        </Dialog>
    );
}
