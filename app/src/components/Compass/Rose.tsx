import { memo, type PropsWithChildren, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useFrame } from '../../providers/FrameProvider';
import { turnDeg } from '../../services/walking/bearings';
import { useTheme } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { useStyles } from './style';

const CANVAS = { viewBox: '-160 -160 320 320', width: '100%', height: '100%' };
const SWING_MS = 250;
const MARKS = ['N', '30', '60', 'E', '120', '150', 'S', '210', '240', 'W', '300', '330'];

function ticks(stepDeg: number, innerRadius: number): string {
    return Array.from({ length: 360 / stepDeg }, (_, index) => {
        const angleRad = (index * stepDeg * Math.PI) / 180;
        const at = (radius: number) =>
            `${(radius * Math.sin(angleRad)).toFixed(2)} ${(radius * Math.cos(angleRad)).toFixed(2)}`;
        return `M${at(innerRadius)}L${at(138)}`;
    }).join('');
}

const Dial = memo(function Dial({ targetDeg }: { targetDeg: number | null }) {
    const { colors } = useTheme();
    return (
        <Svg {...CANVAS}>
            <Path d={ticks(5, 130)} stroke={colors.outline} strokeWidth={1} />
            <Path d={ticks(30, 122)} stroke={colors.text} strokeWidth={2.5} />
            {MARKS.map((mark, index) => {
                const cardinal = index % 3 === 0;
                const fill = index === 0 ? colors.danger : cardinal ? colors.text : colors.muted;
                return (
                    <SvgText
                        key={mark}
                        y={cardinal ? -94 : -103}
                        transform={`rotate(${index * 30})`}
                        textAnchor="middle"
                        fill={fill}
                        fontSize={cardinal ? 26 : 13}
                        fontFamily={cardinal ? FONTS.bold : FONTS.medium}
                    >
                        {mark}
                    </SvgText>
                );
            })}
            {targetDeg !== null && (
                <Path
                    d="M0 -146L12 -116L0 -122L-12 -116Z"
                    transform={`rotate(${targetDeg})`}
                    fill={colors.route}
                    stroke={colors.routeCasing}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            )}
        </Svg>
    );
});

/** The rotating dial. Its children stay upright in the middle. */
export function Rose({
    headingDeg,
    targetDeg,
    children,
}: PropsWithChildren<{ headingDeg: number; targetDeg: number | null }>) {
    const styles = useStyles();
    const { colors } = useTheme();
    // It counts on past 360, so that the dial turns through north and not the long way round.
    const unwrappedDeg = useRef(headingDeg);
    const shownDeg = useSharedValue(headingDeg);
    useEffect(() => {
        unwrappedDeg.current += turnDeg(unwrappedDeg.current, headingDeg);
        shownDeg.set(withTiming(unwrappedDeg.current, { duration: SWING_MS }));
    }, [headingDeg, shownDeg]);
    const turning = useAnimatedStyle(() => ({ transform: [{ rotate: `${-shownDeg.get()}deg` }] }));

    return (
        <View style={[styles.dial, useFrame().isShort && styles.shortDial]}>
            <Animated.View aria-hidden testID="rose" style={[styles.layer, turning]}>
                <Dial targetDeg={targetDeg && Math.round(targetDeg)} />
            </Animated.View>
            <Svg {...CANVAS} style={styles.layer}>
                <Path d="M0 -143L-9 -158H9Z" fill={colors.good} />
            </Svg>
            {children}
        </View>
    );
}
