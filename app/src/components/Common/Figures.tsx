import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { TYPE } from '../../theme/typography';
import { useStyles } from './style';
import { maxGrowth, Text, type TextProps } from './Text';

const DIGIT_EM = 0.63;
const SPACE_EM = 0.38;
/** Largest first. */
const FIGURE_TYPES = ['figure', 'subheading', 'strong'] as const;

/** Text that holds still as it ticks. DM Sans has no tabular figures, so each digit gets a cell. */
export function SteadyText({
    text,
    type = 'figure',
    tone,
}: { text: string } & Pick<TextProps, 'type' | 'tone'>) {
    const styles = useStyles();
    const em = TYPE[type].fontSize * Math.min(useWindowDimensions().fontScale, maxGrowth(type));
    // A full em, overlapped, because a nought is wider than its cell and would otherwise be clipped.
    const cell = {
        width: em,
        marginHorizontal: (em * (DIGIT_EM - 1)) / 2,
        textAlign: 'center',
    } as const;
    return (
        <View
            accessible
            role="img"
            aria-label={text}
            style={[styles.words, { columnGap: em * SPACE_EM }]}
        >
            {text.split(' ').map((word, wordIndex) => (
                <View key={wordIndex} style={styles.across}>
                    {word.match(/\d|\D+/g)?.map((piece, index) => (
                        <Text key={index} type={type} tone={tone} style={/\d/.test(piece) && cell}>
                            {piece}
                        </Text>
                    ))}
                </View>
            ))}
        </View>
    );
}

export function Figure({
    value,
    label,
    ticking,
    compact,
    isWarning,
}: {
    value: string;
    label: string;
    ticking?: boolean;
    /** Small enough for four in a row. */
    compact?: boolean;
    isWarning?: boolean;
}) {
    const type = FIGURE_TYPES[Number(useFrame().isNarrow) + Number(!!compact)];
    return (
        <View accessible role="group" aria-label={`${label}: ${value}`}>
            {ticking ? <SteadyText type={type} text={value} /> : <Text type={type}>{value}</Text>}
            <Text type={isWarning ? 'currentLabel' : 'label'} tone={isWarning ? 'danger' : 'muted'}>
                {label}
            </Text>
        </View>
    );
}

export function Figures({ children }: PropsWithChildren) {
    return <View style={useStyles().figures}>{children}</View>;
}
