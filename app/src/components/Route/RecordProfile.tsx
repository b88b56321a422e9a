import { heightProfileSteps, type RoutePoint } from '@hachure/core';
import { useCallback } from 'react';
import { Text } from '../Common/Text';
import { useSteps } from '../Common/useSteps';
import { HeightProfile, PROFILE_SAMPLES, type ProfileMark } from './HeightProfile';

/** The height profile of a saved route or track, however long, or why it has none. */
export function RecordProfile({
    segments,
    whyNone,
    ...mark
}: { segments: RoutePoint[][]; whyNone: string } & ProfileMark) {
    const profile = useSteps(
        useCallback(() => heightProfileSteps(segments, PROFILE_SAMPLES), [segments]),
    );
    if (!profile) return null;
    return profile.length > 0 ? (
        <HeightProfile profile={profile} heightPt={84} {...mark} />
    ) : (
        <Text type="detail" tone="muted">
            {whyNone}
        </Text>
    );
}
