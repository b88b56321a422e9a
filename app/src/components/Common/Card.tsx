import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { Icon } from './Icon';
import { useStyles } from './style';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Card({
    title,
    overMap,
    style,
    children,
    ...rest
}: ViewProps & { title?: string; overMap?: boolean }) {
    const styles = useStyles();
    return (
        <View style={[styles.card, overMap && styles.lifted, style]} {...rest}>
            {title && (
                <Text role="heading" aria-level={2} type="row">
                    {title}
                </Text>
            )}
            {children}
        </View>
    );
}

interface RowProps extends PropsWithChildren {
    picture: ReactNode;
    title: string;
    detail: string;
    onPress(): void;
    /** A control of its own, in place of the chevron. */
    trailing?: ReactNode;
    /** It sits in another card, so it draws none. */
    inset?: boolean;
}

/** A list's card: a picture, a title, a line of detail and then its children. */
export function RowCard({ picture, title, detail, onPress, trailing, inset, children }: RowProps) {
    const styles = useStyles();
    const { isNarrow } = useFrame();
    return (
        <View role="group" aria-label={title} style={inset ? styles.across : styles.rowCard}>
            <Touchable
                onPress={onPress}
                style={[
                    styles.rowMain,
                    !!trailing && styles.beforeControl,
                    inset && styles.unpadded,
                ]}
            >
                {picture}
                <View style={styles.rowText}>
                    <Text type="row" numberOfLines={2}>
                        {title}
                    </Text>
                    <Text type="detail" tone="muted">
                        {detail}
                    </Text>
                    {children}
                </View>
                {!trailing && !isNarrow && <Icon name="chevron-right" />}
            </Touchable>
            {trailing}
        </View>
    );
}
