import {
    bboxContains,
    distanceM,
    metresPerPoint,
    type Position,
    positionBetween,
    ROUTE_MAX_POINTS,
} from '@hachure/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAppSelector, useMapView } from '../../providers/services';
import { pointInserted, pointMoved, pointSelected } from '../../reducer/draft.reducer';
import { spacedOut } from '../../services/maps/spacedOut';
import { Icon } from '../Common/Icon';
import { EndMark } from '../Map/EndMark';
import { useScene } from '../Map/scene';
import { useStyles } from './style';

/** A long route has handles only where there is room for them. Zooming in brings out the rest. */
const HANDLE_ROOM = { acrossPt: 24, downPt: 24, most: 70 };
const INSERT_FROM_PT = 80;

type Placed = Position & { index: number };

const Handle = memo(function Handle({
    index,
    end,
    selected,
    ...at
}: Placed & { end: 'start' | 'finish' | null; selected: boolean }) {
    const styles = useStyles();
    const dispatch = useDispatch();
    const { Marker } = useMapView();
    return (
        <Marker
            at={at}
            level={8}
            onPress={() => dispatch(pointSelected(selected ? null : index))}
            onDrop={(to) => dispatch(pointMoved({ index, at: to }))}
        >
            <View
                accessible
                role="img"
                aria-label={`Point ${index + 1}`}
                style={[styles.grip, selected && styles.selectedGrip]}
            >
                {end ? (
                    <EndMark start={end === 'start'} finish={end === 'finish'} />
                ) : (
                    <View style={styles.handle} />
                )}
            </View>
        </Marker>
    );
});

const InsertHandle = memo(function InsertHandle({ index, ...at }: Placed) {
    const styles = useStyles();
    const dispatch = useDispatch();
    const { Marker } = useMapView();
    const insert = (to: Position) => dispatch(pointInserted({ index, at: to }));
    return (
        <Marker at={at} level={7} onPress={() => insert(at)} onDrop={insert}>
            <View
                accessible
                role="img"
                aria-label={`Insert after point ${index}`}
                style={styles.grip}
            >
                <View style={styles.insertHandle}>
                    <Icon name="plus" tone="routeCasing" size={16} />
                </View>
            </View>
        </Marker>
    );
});

export function Handles({ points }: { points: Position[] }) {
    const { view } = useScene();
    const selected = useAppSelector((state) => state.draft.selected);
    const last = points.length - 1;
    const inView = points.flatMap(({ lat, lon }, index) =>
        bboxContains(view.bbox, points[index]!) ? [{ lat, lon, index }] : [],
    );
    const foremost = inView
        .filter(({ index }) => index === selected || index === 0 || index === last)
        .sort((a, b) => Number(b.index === selected) - Number(a.index === selected));
    const handled = spacedOut([...foremost, ...inView], view.zoom, HANDLE_ROOM);
    const longLegs = handled.filter(
        (to) =>
            to.index > 0 &&
            points.length < ROUTE_MAX_POINTS &&
            distanceM(points[to.index - 1]!, to) > INSERT_FROM_PT * metresPerPoint(view),
    );
    return (
        <>
            {longLegs.map((to) => (
                <InsertHandle
                    key={to.index}
                    index={to.index}
                    {...positionBetween(points[to.index - 1]!, to, 0.5)}
                />
            ))}
            {handled.map((point) => (
                <Handle
                    key={point.index}
                    {...point}
                    end={point.index === 0 ? 'start' : point.index === last ? 'finish' : null}
                    selected={point.index === selected}
                />
            ))}
        </>
    );
}
