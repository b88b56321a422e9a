import Slider from '@react-native-community/slider';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../Common/Button';
import { Text } from '../Common/Text';
import { useStyles } from './style';

interface EndSliderProps {
    label: 'Start' | 'Finish';
    /** The time of the point at `index`. */
    timeMs: number | null;
    index: number;
    pointCount: number;
    range: [lowest: number, highest: number];
    onChange(index: number): void;
}

/** A press of an arrow moves about as far as one pixel of the slider. */
const NUDGES = 300;

/** Chooses the point at which a track starts or finishes. */
export function EndSlider({
    label,
    timeMs,
    index,
    pointCount,
    range: [lowest, highest],
    onChange,
}: EndSliderProps) {
    const styles = useStyles();
    const { colors } = useTheme();
    const nudge = Math.ceil(pointCount / NUDGES);
    const moveTo = (to: number) => onChange(Math.min(highest, Math.max(lowest, Math.round(to))));
    const isStart = label === 'Start';
    return (
        <View>
            <View style={styles.end}>
                <Text type="strong">{label}</Text>
                {timeMs !== null && <Text tone="muted">{format(timeMs, 'HH:mm:ss')}</Text>}
            </View>
            <View style={styles.sliderRow}>
                <IconButton
                    label={`${label} earlier`}
                    icon="chevron-left"
                    disabled={index <= lowest}
                    onPress={() => moveTo(index - nudge)}
                />
                <Slider
                    accessibilityLabel={label}
                    aria-valuenow={Math.round((100 * index) / (pointCount - 1))}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    value={index}
                    step={1}
                    maximumValue={pointCount - 1}
                    lowerLimit={lowest}
                    upperLimit={highest}
                    onValueChange={moveTo}
                    minimumTrackTintColor={isStart ? colors.stale : colors.track}
                    maximumTrackTintColor={isStart ? colors.track : colors.stale}
                    thumbTintColor={colors.button}
                    style={styles.slider}
                />
                <IconButton
                    label={`${label} later`}
                    icon="chevron-right"
                    disabled={index >= highest}
                    onPress={() => moveTo(index + nudge)}
                />
            </View>
        </View>
    );
}
