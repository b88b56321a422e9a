import { Children, createContext, type PropsWithChildren, use, useRef } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { useStyles } from './style';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

export interface Action {
    label: string;
    icon?: IconName;
    onPress(): unknown;
    busy?: boolean;
    disabled?: boolean;
}

type IconAction = Action & { icon: IconName; tone?: Tone };

const TONES = {
    main: 'onButton',
    quiet: 'link',
    onPage: 'link',
    danger: 'onSlate',
    plain: 'link',
    warning: 'danger',
} as const;

const DOUBLE_TAP_MS = 400;

const InRowContext = createContext(false);

/** Keeps the second half of a double tap on Resume from landing on the Pause that replaced it. */
function usePress(label: string, onPress: () => unknown) {
    const last = useRef({ label, atMs: 0 });
    return () => {
        const atMs = performance.now();
        if (label !== last.current.label && atMs - last.current.atMs < DOUBLE_TAP_MS) return;
        last.current = { label, atMs };
        onPress();
    };
}

export function Button({
    label,
    icon,
    onPress,
    busy,
    disabled,
    look = 'main',
}: Action & { look?: keyof typeof TONES }) {
    const styles = useStyles();
    const tone = TONES[look];
    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            disabled={disabled}
            onPress={usePress(label, () => busy || onPress())}
            style={[styles.button, styles[look], use(InRowContext) && styles.stretched]}
        >
            {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
            <Text type="strong" tone={tone} style={[styles.shrink, styles.centredText]}>
                {label}
            </Text>
        </Touchable>
    );
}

/** Buttons side by side, or one above another where there is no room. */
export function ButtonRow({ children }: PropsWithChildren) {
    const styles = useStyles();
    return (
        <View style={styles.buttons}>
            <InRowContext value>
                {Children.map(
                    children,
                    (child) => child && <View style={styles.shared}>{child}</View>,
                )}
            </InRowContext>
        </View>
    );
}

/** The slate square of the map's controls and of Back. */
export function SquareButton({
    label,
    icon,
    onPress,
    busy,
    disabled,
    tone = 'onSlate',
    hot,
}: IconAction & { hot?: boolean }) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            disabled={disabled}
            onPress={() => onPress()}
            style={[styles.square, hot && styles.hot]}
        >
            {busy ? <Spinner tone="mint" /> : <Icon name={icon} tone={tone} size={26} />}
        </Touchable>
    );
}

export function IconButton({
    label,
    icon,
    onPress,
    disabled,
    tone,
    size,
}: IconAction & { size?: number }) {
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={usePress(label, onPress)}
            style={useStyles().iconButton}
        >
            <Icon name={icon} tone={tone} size={size} />
        </Touchable>
    );
}

/** A disc and a few words, for a page's lesser actions. */
export function LinkButton({ label, icon, onPress, busy }: IconAction) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={label}
            aria-busy={busy}
            onPress={() => busy || onPress()}
            style={styles.link}
        >
            <View style={styles.linkDisc}>
                {busy ? (
                    <Spinner tone="onButton" />
                ) : (
                    <Icon name={icon} tone="onButton" size={20} />
                )}
            </View>
            <Text tone="link" style={styles.shrink}>
                {label}
            </Text>
        </Touchable>
    );
}
