import { useWindowDimensions, View } from 'react-native';
import { useStyles } from './style';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipsProps<Value> {
    label: string;
    options: readonly (readonly [value: Value, label: string])[];
    value: Value;
    onChange(value: Value): void;
    on?: 'card' | 'page' | 'map';
}

/** A choice of one among a few. */
export function Chips<Value>({ label, options, value, onChange, on = 'card' }: ChipsProps<Value>) {
    const styles = useStyles();
    const unchosen = on === 'card' ? styles.quiet : styles.onPage;
    // On a card they share one line, and their labels wrap, unless the text has been enlarged.
    const inOneLine = useWindowDimensions().fontScale <= 1 && on === 'card';
    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.chips, inOneLine && styles.oneLine]}
        >
            {options.map(([option, text]) => (
                <Touchable
                    key={text}
                    role="radio"
                    aria-checked={option === value}
                    onPress={() => onChange(option)}
                    style={[
                        styles.button,
                        styles.chip,
                        option === value ? styles.main : unchosen,
                        on === 'card' && styles.stretched,
                        inOneLine && text.includes(' ') && styles.shrink,
                        on === 'map' && styles.lifted,
                    ]}
                >
                    <Text
                        type="tag"
                        tone={option === value ? 'onButton' : 'link'}
                        style={styles.centredText}
                    >
                        {text}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
