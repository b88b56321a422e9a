import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { type Action, Button, IconButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Text } from '../Common/Text';
import { Pill } from './Pills';
import { useStyles } from './style';

interface MapCardProps {
    title: string;
    /** Left out on a small screen. */
    message: string;
    action: Action;
    onDismiss(): void;
}

/** A suggestion at the foot of the map. Taking it up dismisses it too. */
export function MapCard({ title, message, action, onDismiss }: MapCardProps) {
    const styles = useStyles();
    const { isNarrow, isShort } = useFrame();
    function accept() {
        onDismiss();
        action.onPress();
    }
    // A card would leave no room for the pills that report downloads and sync.
    if (isNarrow || isShort)
        return (
            <View style={styles.smallWelcome}>
                <Pill
                    icon="map-plus"
                    title={title}
                    detail={action.label}
                    onPress={accept}
                    close={{ label: 'Not now', onPress: onDismiss }}
                />
            </View>
        );
    return (
        <Card overMap style={styles.welcome}>
            <View style={styles.titled}>
                <Text type="row" style={styles.fill}>
                    {title}
                </Text>
                <IconButton label="Not now" icon="close" tone="text" onPress={onDismiss} />
            </View>
            <Text type="detail" tone="muted">
                {message}
            </Text>
            <Button label={action.label} onPress={accept} />
        </Card>
    );
}
