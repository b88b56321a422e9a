import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from './style';

/** Anything tappable: it shows that it was pressed, and that it cannot be. */
export function Touchable({ style, ...rest }: PressableProps & { style?: StyleProp<ViewStyle> }) {
    const styles = useStyles();
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [
                style,
                pressed && styles.pressed,
                rest.disabled && styles.disabled,
            ]}
            {...rest}
        />
    );
}
