import type { Size } from '@hachure/core';
import { type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useStyles } from './style';

/** Renders its children once it knows its size. A hidden screen keeps the size that it had. */
export function Measured({
    style,
    children,
}: {
    style?: StyleProp<ViewStyle>;
    children(size: Size): ReactNode;
}) {
    const styles = useStyles();
    const [size, setSize] = useState<Size | null>(null);
    return (
        <View
            style={style ?? styles.fill}
            onLayout={({
                nativeEvent: {
                    layout: { width, height },
                },
            }) => {
                if (width > 0 && (width !== size?.width || height !== size.height))
                    setSize({ width, height });
            }}
        >
            {size && children(size)}
        </View>
    );
}
