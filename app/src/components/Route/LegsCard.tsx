import { bestFigures, type CardStop, type Route, travelOf } from '@hachure/core';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { bestReference } from '../../services/format/references';
import { CARD_NOTE, describeLeg } from '../../services/routes/routeCardText';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { QueryState } from '../Common/QueryState';
import { Text } from '../Common/Text';
import { ShareCardPanel } from './ShareCardPanel';
import { useStyles } from './style';
import { useCardLegs, useHazards, useHeights } from './useTerrain';

const LEGS_AT_FIRST = 12;

function StopLine({ stop, number }: { stop: CardStop; number: number }) {
    const styles = useStyles();
    const settings = useAppSelector((state) => state.settings);
    const reference = bestReference(settings, stop).text;
    return (
        <View style={styles.stop}>
            <View style={styles.number}>
                <Text type="tag" tone="onButton" maxFontSizeMultiplier={1}>
                    {number}
                </Text>
            </View>
            <View style={styles.fill}>
                <Text type="strong">{stop.name ?? reference}</Text>
                {stop.name && <Text type="detail">{reference}</Text>}
            </View>
        </View>
    );
}

/** The route card: each stop, and the leg that leads from it to the next. */
export function LegsCard({ route, onPaper }: { route: Route; onPaper?: boolean }) {
    const styles = useStyles();
    const settings = useAppSelector((state) => state.settings);
    const [shownLegs, setShownLegs] = useState(onPaper ? Infinity : LEGS_AT_FIRST);
    const [sharing, setSharing] = useState(false);
    const heights = useHeights(route.points).currentData;
    const hazards = useHazards(route.points);
    const query = useCardLegs(route);
    const legs = query.data;
    if (!heights) return null;
    if (!legs) return <QueryState query={query} what="the route card" />;

    const card = {
        name: route.name,
        travel: travelOf(route),
        legs,
        figures: bestFigures(route, heights.figures),
        hazards: hazards.currentData ?? { stretches: [], unchecked_m: route.distance_m },
    };
    return (
        <Card title="Route card">
            <View role="group" aria-label="Legs">
                <StopLine stop={legs[0]!.from} number={1} />
                {legs.slice(0, shownLegs).map((leg, index) => (
                    <Fragment key={index}>
                        <View style={styles.leg}>
                            <Text type="detail" tone="muted">
                                {describeLeg(leg, card.travel, settings)}
                            </Text>
                        </View>
                        <StopLine stop={leg.to} number={index + 2} />
                    </Fragment>
                ))}
            </View>
            {legs.length > shownLegs && (
                <Button
                    look="plain"
                    label="Show more legs"
                    onPress={() => setShownLegs(4 * shownLegs)}
                />
            )}
            <Text type="detail" tone="muted">
                {CARD_NOTE}
            </Text>
            {!onPaper && (
                <Button
                    look="quiet"
                    label="Share route card"
                    busy={hazards.isFetching}
                    onPress={() => setSharing(true)}
                />
            )}
            {sharing && <ShareCardPanel card={card} onClose={() => setSharing(false)} />}
        </Card>
    );
}
