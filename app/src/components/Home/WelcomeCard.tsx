import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector } from '../../providers/services';
import { welcomeDismissed } from '../../reducer/map.reducer';
import { selectMySheets } from '../../services/shop/browse';
import { Button, IconButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Text } from '../Common/Text';
import { useStyles } from './style';

export function WelcomeCard() {
    const styles = useStyles();
    const go = useGo();
    const dispatch = useDispatch();
    const { isNarrow, isShort } = useFrame();
    const isNew = useAppSelector(
        (state) =>
            !state.map.saved.welcomed &&
            !state.recording.current &&
            selectMySheets(state).length === 0,
    );
    if (!isNew) return null;

    function openShop() {
        dispatch(welcomeDismissed());
        go.tab('MyMaps', { screen: 'Shop' });
    }
    return (
        <Card overMap style={styles.welcome}>
            <View style={styles.titled}>
                <Text type="row" style={styles.fill}>
                    Heading for the hills?
                </Text>
                <IconButton
                    label="Not now"
                    icon="close"
                    tone="text"
                    onPress={() => dispatch(welcomeDismissed())}
                />
            </View>
            {!isNarrow && !isShort && (
                <Text type="detail" tone="muted">
                    This is the basic map. Walking maps add contours, paths and streams, and need no
                    signal.
                </Text>
            )}
            <Button label="Browse walking maps" onPress={openShop} />
        </Card>
    );
}
