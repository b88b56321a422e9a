import { bboxContains } from '@hachure/core';
import { View } from 'react-native';
import { useAppSelector, useMapView } from '../../providers/services';
import { useWaypointsQuery } from '../../queries/library.queries';
import type { Pin } from '../../reducer/map.reducer';
import { spacedOut } from '../../services/maps/spacedOut';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { useScene } from '../Map/scene';
import { PIN, useStyles } from './style';

const NAMED_FROM_ZOOM = 10.5;
const FLAG_ROOM = { acrossPt: 20, downPt: 20, most: 60 };

export function WaypointFlag() {
    return (
        <View style={useStyles().flag}>
            <Icon name="flag-variant" tone="mint" size={16} />
        </View>
    );
}

/** Waypoints, the dropped pin, and the place that "Go to" leads to. */
export function PointsOnMap({ onOpen }: { onOpen(pin: Omit<Pin, 'panelOpen'>): void }) {
    const styles = useStyles();
    const { Marker } = useMapView();
    const { view } = useScene();
    const pin = useAppSelector((state) => state.map.pin);
    const target = useAppSelector((state) => state.map.saved.target);
    const waypoints = useWaypointsQuery().data?.sound ?? [];
    const inView = waypoints
        .filter((waypoint) => bboxContains(view.bbox, waypoint))
        // The one that was found or opened goes first, so that no neighbour takes its room.
        .sort((a, b) => Number(b.id === pin?.waypointId) - Number(a.id === pin?.waypointId));
    return (
        <>
            {target && (
                <Marker at={target.at} level={2} onPress={() => onOpen(target)}>
                    <View style={styles.flag}>
                        <Icon name="target" tone="mint" size={18} />
                    </View>
                </Marker>
            )}
            {spacedOut(inView, view.zoom, FLAG_ROOM).map(({ id, name, lat, lon }) => (
                <Marker
                    // iOS never shrinks a marker, so a shorter label needs a new one.
                    key={view.zoom >= NAMED_FROM_ZOOM ? id + name : id}
                    at={{ lat, lon }}
                    level={3}
                    onPress={() => onOpen({ name, at: { lat, lon }, waypointId: id })}
                >
                    <View
                        accessible
                        role="img"
                        aria-label={`Waypoint ${name}`}
                        style={styles.waypoint}
                    >
                        <WaypointFlag />
                        {view.zoom >= NAMED_FROM_ZOOM && (
                            <Text
                                type="tag"
                                tone="mapInk"
                                numberOfLines={1}
                                maxFontSizeMultiplier={1.2}
                                style={styles.name}
                            >
                                {name}
                            </Text>
                        )}
                    </View>
                </Marker>
            ))}
            {pin && !pin.waypointId && (
                <Marker at={pin.at} level={6} onPress={() => onOpen(pin)}>
                    <View accessible role="img" aria-label={pin.name} style={styles.pin}>
                        <Icon name="map-marker" tone="raspberry" size={PIN} />
                    </View>
                </Marker>
            )}
        </>
    );
}
