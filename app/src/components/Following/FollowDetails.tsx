import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useServices } from '../../providers/services';
import { selectFreshFix } from '../../reducer/position.reducer';
import { dotted } from '../../services/format/text';
import { trustedHeightM } from '../../services/walking/fixes';
import type { FollowedRoute } from '../../storage/following';
import { Button } from '../Common/Button';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { HeightProfile } from '../Route/HeightProfile';
import { useStyles } from '../Walking/style';
import { RouteLeft } from './FollowRow';

const NO_ALERTS = 'Notifications are off or silent, so Hachure cannot warn you from a pocket.';

/** The profile runs in the direction of travel, so that what is left is always on the right. */
function Profile({ route: { profile, lengthM } }: { route: FollowedRoute }) {
    const place = useAppSelector((state) => state.following.guidance.progress?.place);
    const reversed = place?.reversed;
    const shown = useMemo(
        () =>
            reversed
                ? profile
                      .map(({ distance_m, ele }) => ({ distance_m: lengthM - distance_m, ele }))
                      .reverse()
                : profile,
        [profile, lengthM, reversed],
    );
    const markM = place && (reversed ? lengthM - place.alongM : place.alongM);
    return <HeightProfile profile={shown} heightPt={56} markM={markM} />;
}

export function FollowDetails({ route }: { route: FollowedRoute }) {
    const styles = useStyles();
    const units = useUnits();
    const { follower, reportFailure } = useServices();
    const { guidance, canNotify } = useAppSelector((state) => state.following);
    const { place, straying } = guidance.progress ?? {};
    // No height while recording, since the recording's figures already show it.
    const heightM = useAppSelector((state) => {
        const fix = selectFreshFix(state);
        return fix && !state.recording.current ? trustedHeightM(fix) : null;
    });
    return (
        <>
            {straying?.offRoute && place && <RouteLeft route={route} place={place} />}
            <View style={styles.block}>
                <Text type="detail" tone="muted">
                    {dotted(
                        route.name,
                        place?.reversed && 'in reverse',
                        heightM !== null && `you are at ${units.height(heightM)}`,
                    )}
                </Text>
                {route.profile.length > 0 && <Profile route={route} />}
                {!canNotify && <Status icon="bell-off" tone="danger" text={NO_ALERTS} />}
                <Button
                    look="quiet"
                    label="Stop following"
                    onPress={() => reportFailure(follower.stop())}
                />
            </View>
        </>
    );
}
