import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { useStyles } from './style';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
    icon: IconName | 'busy';
    title: string;
    message?: string;
}

/** Says why there is nothing to show. Its children are the next step. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
    const styles = useStyles();
    const { isShort } = useFrame();
    return (
        <View style={[styles.empty, isShort && styles.shortEmpty]}>
            {(icon === 'busy' || !isShort) && (
                <View style={styles.emptyDisc}>
                    {icon === 'busy' ? <Spinner /> : <Icon name={icon} tone="good" size={34} />}
                </View>
            )}
            <Text type="subheading" style={styles.centredText}>
                {title}
            </Text>
            {message && (
                <Text tone="muted" style={styles.centredText}>
                    {message}
                </Text>
            )}
            {children && <View style={styles.emptyActions}>{children}</View>}
        </View>
    );
}
