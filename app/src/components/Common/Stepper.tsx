import { View } from 'react-native';
import { type Action, IconButton } from './Button';
import { useStyles } from './style';
import { Text } from './Text';

interface StepperProps {
    label: string;
    hint?: string;
    value: string;
    less: Action;
    more: Action;
}

/** A value that is changed a step at a time. */
export function Stepper({ label, hint, value, less, more }: StepperProps) {
    const styles = useStyles();
    return (
        <View style={styles.stepper}>
            <View style={styles.fill}>
                <Text>{label}</Text>
                {hint && (
                    <Text type="detail" tone="muted">
                        {hint}
                    </Text>
                )}
            </View>
            <IconButton {...less} icon="minus-circle-outline" />
            <Text type="strong" aria-live="polite" style={styles.stepperValue}>
                {value}
            </Text>
            <IconButton {...more} icon="plus-circle-outline" />
        </View>
    );
}
