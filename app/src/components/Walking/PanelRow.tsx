import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, Button } from '../Common/Button';
import { Status } from '../Common/Status';
import { Text, type Tone } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

interface PanelRowProps extends PropsWithChildren {
    icon: ReactNode;
    title: string;
    detail: string;
    tone?: Tone;
    onPress(): void;
}

/** A row of the map's panel. Its children are its controls. */
export function PanelRow({ icon, title, detail, tone, onPress, children }: PanelRowProps) {
    const styles = useStyles();
    return (
        <View style={styles.row}>
            <Touchable onPress={onPress} style={styles.rowBody}>
                {icon}
                <View style={styles.fill}>
                    <Text type="strong" tone={tone} numberOfLines={1}>
                        {title}
                    </Text>
                    <Text type="detail" tone={tone ? 'text' : 'muted'}>
                        {detail}
                    </Text>
                </View>
            </Touchable>
            {children}
        </View>
    );
}

export function PanelWarning({ text, action }: { text: string; action?: Action | false }) {
    const styles = useStyles();
    return (
        <View style={styles.warning}>
            <View style={styles.warningText}>
                <Status urgent icon="alert-circle" tone="danger" text={text} />
            </View>
            {action && <Button look="plain" {...action} />}
        </View>
    );
}
