import { distanceM, type Position } from '@hachure/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { pointRemoved, pointSelected } from '../../reducer/draft.reducer';
import { bestReference } from '../../services/format/references';
import { IconButton } from '../Common/Button';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useUnits } from '../Common/useUnits';
import { useStyles } from './style';

export interface PointListProps {
    points: Position[];
    onShow(at: Position): void;
}

function PointRow({
    at,
    index,
    alongM,
    onShow,
}: { at: Position; index: number; alongM: number } & Pick<PointListProps, 'onShow'>) {
    const styles = useStyles();
    const dispatch = useDispatch();
    const units = useUnits();
    const settings = useAppSelector((state) => state.settings);
    const selected = useAppSelector((state) => state.draft.selected === index);
    function select() {
        dispatch(pointSelected(index));
        onShow(at);
    }
    return (
        <View style={[styles.point, selected && styles.selectedPoint]}>
            <Touchable onPress={select} style={styles.pointBody}>
                <Text type="tag" tone="muted" style={styles.number}>
                    {index + 1}
                </Text>
                <Text type={selected ? 'tag' : 'detail'} style={styles.fill}>
                    {bestReference(settings, at).text}
                </Text>
                <Text type="detail" tone="muted">
                    {units.distance(alongM)}
                </Text>
            </Touchable>
            <IconButton
                label={`Remove point ${index + 1}`}
                icon="close"
                tone="muted"
                onPress={() => dispatch(pointRemoved(index))}
            />
        </View>
    );
}

function measured(points: Position[]) {
    let alongM = 0;
    return points.map((at, index) => ({
        at,
        alongM: (alongM += distanceM(points[index - 1] ?? at, at)),
    }));
}

export function PointList({ points, onShow }: PointListProps) {
    const rows = useMemo(() => measured(points), [points]);
    return (
        <FlashList
            data={rows}
            renderItem={({ item, index }) => <PointRow {...item} index={index} onShow={onShow} />}
        />
    );
}
