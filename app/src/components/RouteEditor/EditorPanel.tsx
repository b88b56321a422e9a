import { ascentM, lineDistanceM, ROUTE_MAX_POINTS } from '@hachure/core';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFrame } from '../../providers/FrameProvider';
import { useServices } from '../../providers/services';
import { useHeightsQuery } from '../../queries/routes.queries';
import { noticeShown } from '../../reducer/notice.reducer';
import { formatWhole } from '../../services/format/quantities';
import type { Draft } from '../../storage/drafts';
import { Button, ButtonRow } from '../Common/Button';
import { Text } from '../Common/Text';
import { RecordFigures } from '../Library/RecordFigures';
import { usePrompts } from '../Prompts/usePrompts';
import { PointList, type PointListProps } from './PointList';
import { useStyles } from './style';

function adviceFor(pointCount: number, hasHeights: boolean): string {
    if (pointCount === 0) return 'Tap the map where the route starts.';
    if (pointCount >= ROUTE_MAX_POINTS)
        return `A route holds ${formatWhole(ROUTE_MAX_POINTS)} points at most.`;
    return hasHeights || pointCount < 2
        ? 'Tap to add a point. Hold one to drag it.'
        : 'This map has no heights for the ascent.';
}

export function EditorPanel({
    draft: { points, basedOn },
    onShow,
}: { draft: Draft } & Pick<PointListProps, 'onShow'>) {
    const styles = useStyles();
    const { isLandscape, height } = useFrame();
    const { drafts, store } = useServices();
    const { askName } = usePrompts();
    const [listed, setListed] = useState(false);
    const heights = useHeightsQuery(points).data;
    const record = {
        points,
        distance_m: lineDistanceM(points),
        ascent_m: ascentM(heights?.map(({ ele }) => ele) ?? []),
    };
    const save = (name: string) =>
        drafts.save(name).then(() => store.dispatch(noticeShown(`${name} is saved in Routes.`)));
    return (
        <SafeAreaView
            edges={isLandscape ? ['top', 'bottom', 'left', 'right'] : ['bottom']}
            style={[styles.panel, isLandscape && styles.sidePanel]}
        >
            <View style={styles.summary}>
                <RecordFigures record={record} />
                <Text type="detail" tone="muted">
                    {adviceFor(points.length, heights !== null)}
                </Text>
                <ButtonRow>
                    {!isLandscape && (
                        <Button
                            look="quiet"
                            label={listed ? 'Hide points' : 'List points'}
                            onPress={() => setListed(!listed)}
                        />
                    )}
                    <Button
                        label="Save"
                        disabled={points.length < 2}
                        onPress={() =>
                            askName({
                                title: 'Save this route',
                                suggestion: basedOn?.name ?? '',
                                save,
                            })
                        }
                    />
                </ButtonRow>
            </View>
            {(listed || isLandscape) && (
                <View style={isLandscape ? styles.fill : { height: height * 0.28 }}>
                    <PointList points={points} onShow={onShow} />
                </View>
            )}
        </SafeAreaView>
    );
}
