import { legPoints, lineDistanceM, type PlanStop } from '@hachure/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useServices } from '../../providers/services';
import { selectPlan, stopSelected } from '../../reducer/draft.reducer';
import { mapRequested } from '../../reducer/map.reducer';
import { bestReference } from '../../services/format/references';
import { dotted } from '../../services/format/text';
import { IconButton } from '../Common/Button';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useUnits } from '../Common/useUnits';
import { useStyles } from './style';
import { useStopMenu } from './useStopMenu';

const STOP_ZOOM = 13;

interface StopRowProps {
    stop: PlanStop;
    order: number;
    alongM?: number;
    onRemove(order: number): void;
}

export function StopRow({ stop, order, alongM, onRemove }: StopRowProps) {
    const styles = useStyles();
    const units = useUnits();
    const { store } = useServices();
    const openMenu = useStopMenu();
    const settings = useAppSelector((state) => state.settings);
    const selected = useAppSelector((state) => state.draft.selected === order);
    const reference = bestReference(settings, stop.point).text;
    const arrival = order === 0 ? 'Start' : stop.via.length > 0 ? 'Along paths' : 'Straight';
    function show() {
        const zoom = Math.max(store.getState().map.camera.zoom, STOP_ZOOM);
        store.dispatch(stopSelected(order));
        store.dispatch(mapRequested({ centre: stop.point, zoom }));
    }
    return (
        <View style={[styles.stop, selected && styles.selectedStop]}>
            <Touchable onPress={show} style={styles.stopBody}>
                <Text type="tag" tone="muted" style={styles.number}>
                    {order + 1}
                </Text>
                <View style={styles.fill}>
                    <Text type="status" numberOfLines={1}>
                        {stop.name ?? reference}
                    </Text>
                    <Text type="label" tone="muted" numberOfLines={1}>
                        {dotted(!!alongM && `At ${units.distance(alongM)}`, arrival)}
                    </Text>
                </View>
            </Touchable>
            <IconButton
                label={`Change stop ${order + 1}`}
                icon="pencil-outline"
                onPress={() => openMenu(order)}
            />
            <IconButton
                label={`Remove stop ${order + 1}`}
                icon="close"
                tone="muted"
                onPress={() => onRemove(order)}
            />
        </View>
    );
}

function measured(plan: PlanStop[]) {
    let alongM = 0;
    return plan.map((stop, order) => ({
        stop,
        order,
        alongM: (alongM += lineDistanceM(legPoints(plan, order))),
    }));
}

export function StopList() {
    const { planner } = useServices();
    const plan = useAppSelector(selectPlan);
    const rows = useMemo(() => measured(plan), [plan]);
    const remove = (order: number) => planner.remove(order);
    return (
        <FlashList data={rows} renderItem={({ item }) => <StopRow {...item} onRemove={remove} />} />
    );
}
