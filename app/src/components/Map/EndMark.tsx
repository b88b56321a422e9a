import { View } from 'react-native';
import { Icon } from '../Common/Icon';
import { useStyles } from './style';

/** Marks where a line starts, where it finishes, or both. */
export function EndMark({ start, finish }: { start?: boolean; finish?: boolean }) {
    const styles = useStyles();
    const both = start && finish;
    const label = both ? 'Start and finish' : start ? 'Start' : 'Finish';
    return (
        <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.end, start && styles.start, both && styles.bothEnds]}
        >
            {start && <Icon name="play" tone="onSlate" size={16} />}
            {finish && <Icon name="flag-checkered" tone="onSlate" size={15} />}
        </View>
    );
}
