import type { ProfilePoint } from '@hachure/core';
import { memo, useRef } from 'react';
import { type GestureResponderEvent, type PointerEvent, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dotted } from '../../services/format/text';
import { useTheme } from '../../theme/theme';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { useStyles } from './style';

export const PROFILE_SAMPLES = 120;
/** A flat walk should look flat, not have its few metres stretched to fill the chart. */
const MIN_RANGE_M = 60;

export interface ProfileMark {
    /** How far along the line to put a marker. */
    markM?: number | null;
    /** Lets a finger drag the marker, and a mouse carry it. */
    onMark?(distanceM: number): void;
}

interface HeightProfileProps extends ProfileMark {
    /** From `heightProfile`, and not empty. */
    profile: ProfilePoint[];
    heightPt?: number;
}

const ProfileShape = memo(function ProfileShape({
    profile,
    floorM,
    ceilingM,
}: {
    profile: ProfilePoint[];
    floorM: number;
    ceilingM: number;
}) {
    const { colors } = useTheme();
    const down = (heightM: number) =>
        ((100 * (ceilingM - heightM)) / (ceilingM - floorM)).toFixed(1);
    const skyline = `M${profile.map(({ ele }, index) => `${index} ${down(ele)}`).join('L')}`;
    const last = profile.length - 1;
    const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;
    return (
        <Svg viewBox={`0 -2 ${last} 102`} preserveAspectRatio="none" width="100%" height="100%">
            <Path
                {...stroke}
                d={`M0 0H${last}M0 50H${last}`}
                stroke={colors.rule}
                strokeDasharray="2 4"
            />
            <Path d={`${skyline}V100H0Z`} fill={colors.teal} opacity={0.25} />
            <Path
                {...stroke}
                d={skyline}
                stroke={colors.teal}
                strokeWidth={2.5}
                strokeLinejoin="round"
            />
        </Svg>
    );
});

export function HeightProfile({
    profile,
    heightPt = 110,
    markM = null,
    onMark,
}: HeightProfileProps) {
    const styles = useStyles();
    const units = useUnits();
    const plot = useRef({ leftPt: 0, widthPt: 1 });
    const heightsM = profile.map(({ ele }) => ele);
    const stepM = 10 * units.heightUnit.metres;
    const floorM = Math.floor(Math.min(...heightsM) / stepM) * stepM;
    const ceilingM = Math.ceil(Math.max(floorM + MIN_RANGE_M, ...heightsM) / stepM) * stepM;
    const startM = profile[0]!.distance_m;
    const lengthM = profile.at(-1)!.distance_m - startM;

    const toShare = (value: number) => Math.max(0, Math.min(1, value));
    const share = toShare(((markM ?? 0) - startM) / lengthM);
    const marked = markM === null ? null : profile[Math.round(share * (profile.length - 1))]!;
    const markAt = (acrossPt: number) =>
        onMark?.(startM + lengthM * toShare(acrossPt / plot.current.widthPt));
    const hover = ({ nativeEvent: { pointerType, offsetX } }: PointerEvent) =>
        pointerType === 'mouse' && markAt(offsetX);
    const drag = ({ nativeEvent }: GestureResponderEvent) =>
        markAt(nativeEvent.pageX - plot.current.leftPt);
    function grab(event: GestureResponderEvent) {
        // Once the finger leaves the chart, Android measures `locationX` from some other view.
        plot.current.leftPt = event.nativeEvent.pageX - event.nativeEvent.locationX;
        drag(event);
    }
    const label = (text: string) => (
        <Text type="label" tone="muted">
            {text}
        </Text>
    );

    return (
        <View
            accessible
            role="img"
            aria-label={`Between ${units.height(floorM)} and ${units.height(ceilingM)}`}
            style={styles.profile}
        >
            <View style={[styles.heights, { minHeight: heightPt }]}>
                {label(units.height(ceilingM))}
                {label(units.height(floorM))}
            </View>
            <View
                style={styles.plot}
                onLayout={({ nativeEvent }) => (plot.current.widthPt = nativeEvent.layout.width)}
                onStartShouldSetResponder={() => !!onMark}
                onResponderTerminationRequest={() => false}
                onResponderGrant={grab}
                onResponderMove={drag}
                onPointerMove={hover}
            >
                <View style={[styles.chart, { height: heightPt }]}>
                    <ProfileShape profile={profile} floorM={floorM} ceilingM={ceilingM} />
                    {marked && (
                        <View style={[styles.cursor, { left: `${100 * share}%` }]}>
                            <View
                                style={[
                                    styles.dot,
                                    styles.onCursor,
                                    {
                                        top:
                                            (heightPt * (ceilingM - marked.ele)) /
                                            (ceilingM - floorM),
                                    },
                                ]}
                            />
                        </View>
                    )}
                </View>
                <View style={styles.distances}>
                    {label(units.distance(startM))}
                    {marked ? (
                        <Text type="currentLabel">
                            {dotted(units.distance(markM!), `${units.height(marked.ele)} high`)}
                        </Text>
                    ) : (
                        label(units.distance(startM + lengthM / 2))
                    )}
                    {label(units.distance(startM + lengthM))}
                </View>
            </View>
        </View>
    );
}
