import { View } from 'react-native';
import { Icon } from './Icon';
import { useStyles } from './style';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
    label: string;
    hint?: string;
    value: boolean;
    onChange(value: boolean): void;
}

/** The whole row is the switch, since the platforms' own are too small for gloves. */
export function Toggle({ label, hint, value, onChange }: ToggleProps) {
    const styles = useStyles();
    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            onPress={() => onChange(!value)}
            style={styles.toggle}
        >
            <View style={styles.fill}>
                <Text>{label}</Text>
                {hint && (
                    <Text type="detail" tone="muted">
                        {hint}
                    </Text>
                )}
            </View>
            <View style={[styles.track, value && styles.trackOn]}>
                <View style={styles.thumb}>
                    {value && <Icon name="check" tone="installed" size={16} />}
                </View>
            </View>
        </Touchable>
    );
}
