import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { Text } from '../Common/Text';
import { useStyles } from './style';

const READING_MS_PER_CHAR = 50;

/** At the top and transparent to touch, since every screen's main controls are at the foot. */
export function Notices() {
    const dispatch = useDispatch();
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const { text, serial } = useAppSelector((state) => state.notice);
    if (text === null) return null;
    return (
        <Snackbar
            key={serial}
            visible
            duration={2000 + text.length * READING_MS_PER_CHAR}
            onDismiss={() => dispatch(noticeShown(null))}
            wrapperStyle={[styles.noticeBand, { top }]}
            style={styles.notice}
            pointerEvents="none"
        >
            <Text role="status" type="status" tone="onSlate">
                {text}
            </Text>
        </Snackbar>
    );
}
