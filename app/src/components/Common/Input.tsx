import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { useStyles } from './style';
import { Status } from './Status';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
    ref?: Ref<TextInput>;
    label: string;
    error?: string;
    trailing?: ReactNode;
}

function Input({ label, error, trailing, onBlur, ...rest }: InputProps) {
    const styles = useStyles();
    const { colors, name } = useTheme();
    const [focused, setFocused] = useState(false);
    return (
        <View style={[styles.inputBox, focused && styles.focused, !!error && styles.invalid]}>
            <TextInput
                aria-label={label}
                accessibilityHint={error}
                keyboardAppearance={name === 'dark' ? 'dark' : 'light'}
                placeholderTextColor={colors.muted}
                selectionColor={colors.teal}
                maxFontSizeMultiplier={2}
                onFocus={() => setFocused(true)}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={styles.input}
                {...rest}
            />
            {trailing}
        </View>
    );
}

/** An input with its label above it, and its error or hint beneath. */
export function Field({ hint, ...input }: InputProps & { hint?: string }) {
    return (
        <View style={useStyles().field}>
            <Text type="status">{input.label}</Text>
            <Input {...input} />
            {input.error ? (
                <Status urgent icon="alert-circle" tone="danger" text={input.error} />
            ) : (
                hint && (
                    <Text type="detail" tone="muted">
                        {hint}
                    </Text>
                )
            )}
        </View>
    );
}

export function SearchBox(props: InputProps & { onChangeText(text: string): void }) {
    const styles = useStyles();
    const trailing = props.value ? (
        <IconButton label="Clear search" icon="close" onPress={() => props.onChangeText('')} />
    ) : (
        <View style={styles.iconButton}>
            <Icon name="magnify" tone="muted" />
        </View>
    );
    return (
        <Input
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            trailing={trailing}
            {...props}
        />
    );
}
