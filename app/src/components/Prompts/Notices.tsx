import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { noticeShown } from '../../reducer/notice.reducer';
import { GUTTER } from '../../theme/theme';
import { Text } from '../Common/Text';
import { useStyles } from './style';
import { useDrawerClearance } from './useDrawerClearance';

const READING_MS_PER_CHAR = 50;
const WIDTH_PT = 448;
const HEADER_PT = { full: 126, short: 106 };

/** Below the title and any tabs, and transparent to touch. Main controls are at the foot. */
export function Notices() {
    const dispatch = useDispatch();
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const { width, isNarrow, isShort } = useFrame();
    const isDesktop = useIsDesktop();
    const sides = useDrawerClearance();
    const { text, serial } = useAppSelector((state) => state.notice);
    if (text === null) return null;
    // On iOS, Paper would pass `pointerEvents` only to the inner of the Snackbar's views.
    return (
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
            <Snackbar
                pointerEvents="none"
                key={serial}
                visible
                duration={2000 + text.length * READING_MS_PER_CHAR}
                onDismiss={() => dispatch(noticeShown(null))}
                wrapperStyle={[
                    styles.noticeBand,
                    sides,
                    { top: top + HEADER_PT[isNarrow || isShort ? 'short' : 'full'] },
                    isDesktop && styles.inCorner,
                ]}
                style={[
                    styles.notice,
                    { width: Math.min(WIDTH_PT, width - sides.left - sides.right - 2 * GUTTER) },
                ]}
            >
                <Text role="status" type="status" tone="onSlate">
                    {text}
                </Text>
            </Snackbar>
        </View>
    );
}
