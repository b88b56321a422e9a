import { useAppSelector, useIsDesktop } from '../../providers/services';
import { SquareButton } from '../Common/Button';
import { Covering } from '../Map/Covering';
import { useSync } from '../Sync/useSync';
import { useStartRecording } from '../Walking/useLocationAccess';
import { LayersButton, LocateButton } from './MapButtons';
import { useStyles } from './style';

export function ControlColumn({ across }: { across: boolean }) {
    const styles = useStyles();
    const startRecording = useStartRecording();
    const sync = useSync();
    const isDesktop = useIsDesktop();
    const recording = useAppSelector((state) => state.recording.current !== null);
    return (
        <Covering
            role="toolbar"
            aria-label="Map controls"
            style={[styles.controls, across && styles.controlsAcross]}
        >
            <SquareButton {...sync} />
            <LayersButton />
            <LocateButton />
            {!recording && !isDesktop && (
                <SquareButton
                    hot
                    label="Record a track"
                    icon="record-circle-outline"
                    onPress={startRecording}
                />
            )}
        </Covering>
    );
}
