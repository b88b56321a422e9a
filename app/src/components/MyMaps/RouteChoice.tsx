import type { Collection } from '@hachure/core';
import { View } from 'react-native';
import { useRoutesNearQuery } from '../../queries/collections.queries';
import { EmptyState } from '../Common/EmptyState';
import { Icon } from '../Common/Icon';
import { QueryState } from '../Common/QueryState';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useUnits } from '../Common/useUnits';
import { BottomPanel } from '../Prompts/Overlays';
import { useStyles } from './style';

interface RouteChoiceProps {
    collection: Collection;
    onChoose(routeId: string): void;
    onClose(): void;
}

/** The user's routes that lie in a collection's area. */
export function RouteChoice({ collection, onChoose, onClose }: RouteChoiceProps) {
    const styles = useStyles();
    const units = useUnits();
    const query = useRoutesNearQuery(collection.bbox);
    return (
        <BottomPanel title="Which route?" onClose={onClose}>
            {!query.data && <QueryState query={query} what="your routes" />}
            {query.data?.length === 0 && (
                <EmptyState
                    icon="map-marker-path"
                    title="No routes here yet"
                    message={`Plan or import a route in ${collection.name}, or choose its sheets on the map.`}
                />
            )}
            <View>
                {query.data?.map(({ id, name, distance_m }) => (
                    <Touchable key={id} onPress={() => onChoose(id)} style={styles.route}>
                        <Icon name="map-marker-path" tone="link" />
                        <Text numberOfLines={2} style={styles.fill}>
                            {name}
                        </Text>
                        <Text type="detail" tone="muted">
                            {units.distance(distance_m)}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </BottomPanel>
    );
}
