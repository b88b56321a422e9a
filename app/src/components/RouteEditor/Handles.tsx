import {
    bboxContains,
    distanceM,
    isSamePlace,
    legPoints,
    lineDistanceM,
    metresPerPoint,
    type Position,
    positionAtDistance,
} from '@hachure/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useMapView, useServices } from '../../providers/services';
import { selectPlan, stopSelected } from '../../reducer/draft.reducer';
import { spacedOut } from '../../services/maps/spacedOut';
import { EndMark } from '../Map/EndMark';
import { useScene } from '../Map/scene';
import { snapDistanceM } from './snapping';
import { useStyles } from './style';
import { useStopMenu } from './useStopMenu';

/** A long route has handles only where there is room for them. Zooming in brings out the rest. */
const HANDLE_ROOM = { acrossPt: 24, downPt: 24, most: 70 };
const INSERT_FROM_PT = 80;
/** A handle that is dropped this near to where it was has only been held. */
const HELD_PT = 4;

type Placed = Position & { order: number };
type StopHandleProps = Placed & { start: boolean; finish: boolean; selected: boolean };

// A tap on a handle extends the route, like a tap anywhere else. Otherwise a route could never
// come back along itself, or close.
const StopHandle = memo(function StopHandle({
    order,
    start,
    finish,
    selected,
    ...at
}: StopHandleProps) {
    const styles = useStyles();
    const { store, planner } = useServices();
    const { Marker } = useMapView();
    const openMenu = useStopMenu();
    const toggle = () => store.dispatch(stopSelected(selected ? null : order));
    function drop(to: Position) {
        const { camera } = store.getState().map;
        if (distanceM(at, to) < HELD_PT * metresPerPoint(camera)) toggle();
        else planner.move(order, to, snapDistanceM(camera));
    }
    return (
        <Marker
            at={at}
            level={8}
            onPress={finish || selected ? toggle : () => planner.revisit(order)}
            onDrop={drop}
            onRightClick={() => openMenu(order)}
        >
            <View
                accessible
                role="img"
                aria-label={`Stop ${order + 1}`}
                style={[
                    styles.grip,
                    start && finish && styles.wideGrip,
                    selected && styles.selectedGrip,
                ]}
            >
                {start || finish ? (
                    <EndMark start={start} finish={finish} />
                ) : (
                    <View style={styles.handle} />
                )}
            </View>
        </Marker>
    );
});

const LegHandle = memo(function LegHandle({ order, ...at }: Placed) {
    const styles = useStyles();
    const { store, planner } = useServices();
    const { Marker } = useMapView();
    const insert = (to: Position) =>
        planner.insertBefore(order, to, snapDistanceM(store.getState().map.camera));
    return (
        <Marker at={at} level={7} onPress={() => planner.add(at)} onDrop={insert}>
            <View accessible role="img" aria-label={`Middle of leg ${order}`} style={styles.grip}>
                <View style={styles.legHandle} />
            </View>
        </Marker>
    );
});

/** A handle that was dragged stays where it was dropped until it is mounted afresh. */
const keyOf = ({ order, lat, lon }: Placed) => `${order} ${lat} ${lon}`;

export function Handles() {
    const { view } = useScene();
    const plan = useAppSelector(selectPlan);
    const selected = useAppSelector((state) => state.draft.selected);
    const last = plan.length - 1;
    const isLoop = last > 0 && isSamePlace(plan[0]!.point, plan[last]!.point);
    const isInView = (at: Position) => bboxContains(view.bbox, at);

    const stops = plan.map(({ point: { lat, lon } }, order) => ({ lat, lon, order }));
    const foremost = [selected ?? last, last, 0].flatMap((order) => stops[order] ?? []);
    const middles = stops.slice(1).flatMap(({ order }) => {
        const points = legPoints(plan, order);
        const lengthM = lineDistanceM(points);
        if (lengthM < INSERT_FROM_PT * metresPerPoint(view)) return [];
        return { ...positionAtDistance(points)(lengthM / 2), order };
    });
    const shown = spacedOut(
        [...foremost, ...stops, ...middles].filter(isInView),
        view.zoom,
        HANDLE_ROOM,
    );
    return shown.map((handle) =>
        middles.includes(handle) ? (
            <LegHandle key={keyOf(handle)} {...handle} />
        ) : (
            <StopHandle
                key={keyOf(handle)}
                {...handle}
                start={handle.order === 0 || (isLoop && handle.order === last)}
                finish={handle.order === last && last > 0}
                selected={handle.order === selected}
            />
        ),
    );
}
