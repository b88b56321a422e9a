import { useState } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import { followingChanged } from '../../reducer/map.reducer';
import { SquareButton } from '../Common/Button';
import { useLocationAccess } from '../Walking/useLocationAccess';
import { LayersSheet } from './LayersSheet';
import { useStyles } from './style';

export function ControlColumn() {
    const styles = useStyles();
    const { isShort } = useFrame();
    const { recorder, store } = useServices();
    const withLocation = useLocationAccess();
    const following = useAppSelector((state) => state.map.following);
    const hasFix = useAppSelector((state) => state.position.fix !== null);
    const recording = useAppSelector((state) => state.recording.current !== null);
    const [layersOpen, setLayersOpen] = useState(false);
    const follow = () => store.dispatch(followingChanged(true));
    return (
        <View
            role="toolbar"
            aria-label="Map controls"
            style={[styles.controls, isShort && styles.controlsAcross]}
        >
            <SquareButton label="Layers" icon="layers" onPress={() => setLayersOpen(true)} />
            {following ? (
                <SquareButton
                    label="Stop following me"
                    icon="crosshairs-gps"
                    tone="mint"
                    busy={!hasFix}
                    onPress={() => store.dispatch(followingChanged(false))}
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
                    onPress={() =>
                        withLocation('record a track', () => recorder.start().then(follow))
                    }
                />
            )}
            {layersOpen && <LayersSheet onClose={() => setLayersOpen(false)} />}
        </View>
    );
}
