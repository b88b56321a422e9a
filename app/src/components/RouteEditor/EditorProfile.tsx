import { heightProfile, type RoutePoint } from '@hachure/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Text } from '../Common/Text';
import { HeightProfile, PROFILE_SAMPLES, type ProfileMark } from '../Route/HeightProfile';
import { useHeights } from '../Route/useTerrain';
import { useStyles } from './style';

const AXIS_PT = 18;

/** It keeps its height while it is empty, so that the map does not move between taps. */
export function EditorProfile({
    points,
    heightPt,
    ...mark
}: { points: RoutePoint[]; heightPt: number } & ProfileMark) {
    const styles = useStyles();
    const heights = useHeights(points).data;
    const profile = useMemo(() => heightProfile([heights?.line ?? []], PROFILE_SAMPLES), [heights]);
    if (profile.length > 0)
        return <HeightProfile profile={profile} heightPt={heightPt} {...mark} />;
    return (
        <View style={[styles.noProfile, { minHeight: heightPt + AXIS_PT }]}>
            <Text type="detail" tone="muted">
                {heights?.line[1] ? 'Your maps have no heights here' : 'Height profile'}
            </Text>
        </View>
    );
}
