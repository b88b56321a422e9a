import { type Position, routeAhead, type RoutePlace } from '@hachure/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { NO_VALUE } from '../../services/format/references';
import type { FollowedRoute } from '../../storage/following';
import { Button, IconButton } from '../Common/Button';
import { Figure } from '../Common/Figures';
import { Icon } from '../Common/Icon';
import { Text, type Tone } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { PanelFigures, PanelRow } from '../Walking/PanelRow';
import { useStyles } from '../Walking/style';
import { useDistanceAndBearing } from '../Walking/useDistanceAndBearing';
import { WayArrow } from '../Walking/WayArrow';
import { useArrival } from './useArrival';

type WayRowProps = PropsWithChildren<{ title: string; to: Position; tone?: Tone }>;

function WayRow({ title, to, tone, children }: WayRowProps) {
    const go = useGo();
    return (
        <PanelRow
            icon={<WayArrow to={to} tone={tone} />}
            title={title}
            tone={tone}
            detail={useDistanceAndBearing(to) ?? 'Waiting for your position'}
            onPress={() => go.page('Compass')}
        >
            {children}
        </PanelRow>
    );
}

type RouteLeftProps = PropsWithChildren<{ route: FollowedRoute; place: RoutePlace }>;

export function RouteLeft({ route, place, children }: RouteLeftProps) {
    const styles = useStyles();
    const units = useUnits();
    const { sunset, ...arrival } = useArrival(route, place);
    const { distance_m, ascent_m, nextStop } = routeAhead(route, place);
    const ascent =
        ascent_m === null ? NO_VALUE : units.height(ascent_m) + (route.ascentPartial ? '+' : '');
    return (
        <>
            <View style={styles.row}>
                <PanelFigures>
                    <Figure compact ticking label="To go" value={units.distance(distance_m)} />
                    <Figure compact ticking label="To climb" value={ascent} />
                    <Figure compact ticking isWarning={!!sunset} {...arrival} />
                </PanelFigures>
                {children}
            </View>
            {nextStop ? (
                <View style={styles.line}>
                    <Icon name="flag-variant" tone="good" size={16} />
                    <Text type="tag" numberOfLines={1} style={styles.shrink}>
                        {nextStop.name}
                    </Text>
                    <Text type="label" tone="muted" maxFontSizeMultiplier={1.3}>
                        in {units.distance(nextStop.distanceM)}
                    </Text>
                </View>
            ) : (
                sunset && (
                    <View style={styles.line}>
                        <Text type="label" tone="muted" maxFontSizeMultiplier={1.3}>
                            The sun sets at {sunset}
                        </Text>
                    </View>
                )
            )}
        </>
    );
}

/** The one thing that the walker most needs: the way to the route, or what is left of it. */
export function FollowRow({ route, toggle }: { route: FollowedRoute; toggle: ReactNode }) {
    const { follower, reportFailure } = useServices();
    const { progress, silenced } = useAppSelector((state) => state.following.guidance);
    const stop = () => reportFailure(follower.stop());

    if (progress?.arrived) {
        const icon = <Icon name="flag-checkered" tone="good" />;
        return (
            <PanelRow icon={icon} title="You have arrived" detail={route.name} onPress={stop}>
                <Button look="plain" label="Done" onPress={stop} />
            </PanelRow>
        );
    }
    if (!progress?.place) {
        return (
            <WayRow title="To the route" to={progress?.nearest ?? route.points[0]!}>
                {toggle}
            </WayRow>
        );
    }
    if (progress.straying.offRoute) {
        return (
            <WayRow title="Off the route" tone="danger" to={progress.nearest}>
                <IconButton
                    label={silenced ? 'Silenced' : 'Silence'}
                    icon={silenced ? 'bell-off' : 'bell-off-outline'}
                    disabled={silenced}
                    onPress={() => reportFailure(follower.silence())}
                />
                {toggle}
            </WayRow>
        );
    }
    return (
        <RouteLeft route={route} place={progress.place}>
            {toggle}
        </RouteLeft>
    );
}
