import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { type Action, Button } from '../Common/Button';
import { Status } from '../Common/Status';
import { Text, type Tone } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useStyles } from './style';

const COLUMN_PT = 78;
const NARROW_COLUMN_PT = 62;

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

/** Figures in columns of one width, so that they line up from row to row. */
export function PanelFigures({ children }: PropsWithChildren) {
    const styles = useStyles();
    const minWidth = useFrame().isNarrow ? NARROW_COLUMN_PT : COLUMN_PT;
    const figures = Children.toArray(children);
    return (
        <View style={styles.figures}>
            {figures.map((figure, index) => (
                <View key={index} style={index < figures.length - 1 && { minWidth }}>
                    {figure}
                </View>
            ))}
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
