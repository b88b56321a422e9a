import { type Bbox, countPoints, measureTrack, type Track, trimSegments } from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Pages } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useMapView, useServices } from '../../providers/services';
import { useTheme } from '../../theme/theme';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Page } from '../Common/Page';
import { useSteps } from '../Common/useSteps';
import { ItemOnMap, useDrawnLines } from '../Library/ItemOnMap';
import { RecordFigures } from '../Library/RecordFigures';
import { RecordPage } from '../Library/RecordPage';
import { CornerCredit } from '../Map/InsetMap';
import { LayeredMap } from '../Map/LayeredMap';
import { usePrompts, useTask } from '../Prompts/usePrompts';
import { EndSlider } from './EndSlider';
import { useStyles } from './style';

type TrackItem = { kind: 'track'; record: Track };

/** The whole track, in grey beneath the part that is kept. */
function Untrimmed({ item }: { item: TrackItem }) {
    const { Line } = useMapView();
    const { colors } = useTheme();
    return useDrawnLines(item).map((points, index) => (
        <Line key={index} points={points} color={colors.stale} widthPt={3} level={1} />
    ));
}

function Trim({ item, bbox }: { item: TrackItem; bbox: Bbox }) {
    const { record } = item;
    const styles = useStyles();
    const go = useGo();
    const { isLandscape } = useFrame();
    const { library } = useServices();
    const { confirm } = usePrompts();
    const pointCount = countPoints(record.segments);
    const [first, setFirst] = useState(0);
    const [last, setLast] = useState(pointCount - 1);
    const segments = useMemo(
        () => trimSegments(record.segments, first, last),
        [record, first, last],
    );
    const kept = useMemo(
        () => ({ ...item, record: { ...item.record, segments } }),
        [item, segments],
    );
    const figures = useSteps(
        useCallback(() => measureTrack(segments, record.started_at), [segments, record]),
    );

    const saving = useTask('It was not trimmed', async () => {
        const message = 'What lies before this start and after this finish cannot be brought back.';
        if (await confirm({ title: `Trim ${record.name}?`, message, yes: 'Trim', danger: true }))
            await library.trim(record, first, last).then(go.back);
    });

    return (
        <Page isWide title="Trim track">
            <View style={[styles.body, isLandscape && styles.sideBySide]}>
                <View style={styles.map}>
                    <LayeredMap opensOn={{ bbox }} overlay={<CornerCredit />}>
                        <Untrimmed item={item} />
                        <ItemOnMap item={kept} />
                    </LayeredMap>
                </View>
                <ScrollView style={[styles.controls, isLandscape && styles.sideControls]}>
                    <Card>
                        <RecordFigures record={figures ?? record} />
                        <EndSlider
                            label="Start"
                            timeMs={segments[0]![0]!.t}
                            index={first}
                            pointCount={pointCount}
                            range={[0, last - 1]}
                            onChange={setFirst}
                        />
                        <EndSlider
                            label="Finish"
                            timeMs={segments.at(-1)!.at(-1)!.t}
                            index={last}
                            pointCount={pointCount}
                            range={[first + 1, pointCount - 1]}
                            onChange={setLast}
                        />
                        <Button
                            label="Keep this part"
                            disabled={last - first + 1 === pointCount}
                            {...saving}
                        />
                    </Card>
                </ScrollView>
            </View>
        </Page>
    );
}

export function TrimScreen({ route }: NativeStackScreenProps<Pages, 'Trim'>) {
    return (
        <RecordPage id={route.params.id}>
            {({ sketch, updated_at }, item) =>
                // If a sync changes the track, the chosen indexes no longer mean the same points.
                item.kind === 'track' &&
                sketch && <Trim key={updated_at} item={item} bbox={sketch.bbox} />
            }
        </RecordPage>
    );
}
