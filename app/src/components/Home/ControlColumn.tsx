import { useState } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import { centredOnUserChanged } from '../../reducer/map.reducer';
import { SquareButton } from '../Common/Button';
import { useSync } from '../Sync/useSync';
import { useLocationAccess, useStartRecording } from '../Walking/useLocationAccess';
import { LayersPanel } from './LayersPanel';
import { useStyles } from './style';

export function ControlColumn() {
    const styles = useStyles();
    const { isShort } = useFrame();
    const { store } = useServices();
    const startRecording = useStartRecording();
    const withLocation = useLocationAccess();
    const sync = useSync();
    const following = useAppSelector((state) => state.map.centredOnUser);
    const hasFix = useAppSelector((state) => state.position.fix !== null);
    const recording = useAppSelector((state) => state.recording.current !== null);
    const [layersOpen, setLayersOpen] = useState(false);
    const follow = () => store.dispatch(centredOnUserChanged(true));
    return (
        <View
            role="toolbar"
            aria-label="Map controls"
            style={[styles.controls, isShort && styles.controlsAcross]}
        >
            <SquareButton {...sync} />
            <SquareButton label="Layers" icon="layers" onPress={() => setLayersOpen(true)} />
            {following ? (
                <SquareButton
                    label="Stop following me"
                    icon="crosshairs-gps"
                    tone="mint"
                    busy={!hasFix}
                    onPress={() => store.dispatch(centredOnUserChanged(false))}
                />
            ) : (
                <SquareButton
                    label="Locate me"
                    icon="crosshairs"
                    onPress={() => withLocation('show where you are', follow)}
                />
            )}
            {!recording && (
                <SquareButton
                    hot
                    label="Record a track"
                    icon="record-circle-outline"
                    onPress={startRecording}
                />
            )}
            {layersOpen && <LayersPanel onClose={() => setLayersOpen(false)} />}
        </View>
    );
}
