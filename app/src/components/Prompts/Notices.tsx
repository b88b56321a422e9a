import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { Text } from '../Common/Text';
import { useStyles } from './style';

const READING_MS_PER_CHAR = 50;
const HEADER_PT = 70;

/** Below Back and the title, and transparent to touch. Every screen's main controls are at the foot. */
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
            wrapperStyle={[styles.noticeBand, { top: top + HEADER_PT }]}
            style={styles.notice}
            pointerEvents="none"
        >
            <Text role="status" type="status" tone="onSlate">
                {text}
            </Text>
        </Snackbar>
    );
}
