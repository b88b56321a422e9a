import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useStyles } from './style';
import { Text, type Tone } from './Text';

export interface StatusProps {
    icon: IconName;
    text: string;
    tone?: Tone;
    /** Read out by a screen reader as soon as it appears. */
    urgent?: boolean;
}

/** A state in words, with an icon, so that it never rests on colour alone. */
export function Status({ icon, text, tone = 'muted', urgent }: StatusProps) {
    const styles = useStyles();
    return (
        <View style={styles.status}>
            <View style={styles.statusIcon}>
                <Icon name={icon} tone={tone} size={16} />
            </View>
            <Text
                role={urgent ? 'alert' : undefined}
                type="status"
                tone={tone}
                style={styles.shrink}
            >
                {text}
            </Text>
        </View>
    );
}
