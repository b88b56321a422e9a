import { averageSpeedMPerS, tallySteps, type Track } from '@hachure/core';
import { useCallback } from 'react';
import { View } from 'react-native';
import { formatMoment } from '../../services/format/dates';
import { formatCount, formatDuration } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useSteps } from '../Common/useSteps';
import { useUnits } from '../Common/useUnits';

/** When a track began, its time and speeds, and whether it has gaps. */
export function TrackTimes({ track: { segments, started_at, max_speed_ms } }: { track: Track }) {
    const units = useUnits();
    const tally = useSteps(useCallback(() => tallySteps(segments), [segments]));
    const averageMPerS = tally && averageSpeedMPerS(tally);
    const gapCount = segments.length - 1;
    return (
        <>
            <View>
                <Text type="detail" tone="muted">
                    {dotted(
                        `Started ${formatMoment(started_at)}`,
                        !!tally?.timeMs && `${formatDuration(tally.timeMs / 1000)} with rests`,
                    )}
                </Text>
                {averageMPerS !== null && (
                    <Text type="detail" tone="muted">
                        {tally
                            ? dotted(
                                  `${units.speed(averageMPerS!)} on average`,
                                  max_speed_ms > 0 && `${units.speed(max_speed_ms)} at most`,
                              )
                            : 'Working out its time and speed'}
                    </Text>
                )}
            </View>
            {gapCount > 0 && (
                <Status
                    icon="pause-circle-outline"
                    text={`${formatCount(gapCount, 'gap')}, from a pause or a lost signal, left out of the distance and time`}
                />
            )}
        </>
    );
}
