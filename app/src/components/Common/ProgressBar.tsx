import { View } from 'react-native';
import { useStyles } from './style';

interface ProgressBarProps {
    label: string;
    share: number;
    /** A second, grey length that follows the first. */
    otherShare?: number;
}

export function ProgressBar({ label, share, otherShare = 0 }: ProgressBarProps) {
    const styles = useStyles();
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(share * 100)}
            style={styles.bar}
        >
            <View
                style={[styles.barFill, { width: `${share * 100}%`, minWidth: share > 0 ? 6 : 0 }]}
            />
            <View style={[styles.barOther, { width: `${otherShare * 100}%` }]} />
        </View>
    );
}
