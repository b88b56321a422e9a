import { hazardTotals, type RoutePoint } from '@hachure/core';
import { View } from 'react-native';
import { HAZARD_CAUTION } from '../../services/routes/routeCardText';
import { Card } from '../Common/Card';
import { Icon } from '../Common/Icon';
import { QueryState } from '../Common/QueryState';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { useStyles } from './style';
import { useHazards } from './useTerrain';

export function HazardsCard({ points }: { points: RoutePoint[] }) {
    const styles = useStyles();
    const units = useUnits();
    const query = useHazards(points);
    if (!query.data) return <QueryState query={query} what="the hazards" />;
    const { stretches, unchecked_m } = query.data;
    return (
        <Card title="Hazards">
            {hazardTotals(stretches).map(({ title, start_m, length_m }) => (
                <View key={title} style={styles.hazard}>
                    <Icon name="alert" tone="danger" />
                    <View style={styles.fill}>
                        <Text type="strong">{title}</Text>
                        <Text type="detail" tone="muted">
                            {units.distance(length_m)} of it, starting {units.distance(start_m)}{' '}
                            along
                        </Text>
                    </View>
                </View>
            ))}
            {unchecked_m > 0 && (
                <Text type="detail">
                    {units.distance(unchecked_m)} was not checked for scrambles or glaciers, as your
                    maps have no routing data there.
                </Text>
            )}
            <Text type="detail" tone="muted">
                {HAZARD_CAUTION}
            </Text>
        </Card>
    );
}
