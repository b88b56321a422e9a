import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import type { Pages } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useIsDesktop, useServices } from '../../providers/services';
import { shownChanged } from '../../reducer/map.reducer';
import { formatMoment } from '../../services/format/dates';
import { exportGpx } from '../../services/library/exportGpx';
import { linesOf } from '../../storage/recordLines';
import type { Summary } from '../../storage/summaries';
import { Button, ButtonRow, SquareButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Text } from '../Common/Text';
import { useFollow } from '../Following/useFollow';
import { InsetMap } from '../Map/InsetMap';
import { type MenuItem, usePrompts, useTask } from '../Prompts/usePrompts';
import { HazardsCard } from '../Route/HazardsCard';
import { LegsCard } from '../Route/LegsCard';
import { ProfileMarker } from '../Route/ProfileMarker';
import { useOpenEditor } from '../RouteEditor/useOpenEditor';
import { CoverageCard } from './CoverageCard';
import { ItemOnMap } from './ItemOnMap';
import type { LineItem } from './RecordFigures';
import { RecordOverview } from './RecordOverview';
import { RecordPage } from './RecordPage';
import { SyncBadge } from './SyncBadge';
import { TrackTimes } from './TrackTimes';
import { useDeleteRecord } from './useDeleteRecord';
import { useMakeRoute } from './useMakeRoute';

function Detail({ summary, item }: { summary: Summary; item: LineItem }) {
    const { id, name, sketch } = summary;
    const go = useGo();
    const services = useServices();
    const { library, store } = services;

    // A desktop shows the line on its main map, with the figures and the profile beneath.
    const isDesktop = useIsDesktop();
    const { height } = useFrame();
    const { askName, menu } = usePrompts();
    const remove = useDeleteRecord(summary);
    const makeRoute = useMakeRoute();
    const openEditor = useOpenEditor();
    const exporting = useTask('It could not be exported', () => exportGpx(services, item));
    const { follow } = useFollow();
    const following = useTask('It could not be followed', () => follow(item.record));
    const lines = useMemo(() => linesOf(item), [item]);
    const [markM, onMark] = useState<number | null>(null);

    function showOnMap() {
        store.dispatch(shownChanged({ [item.kind]: id }));
        if (sketch) go.map({ bbox: sketch.bbox });
    }

    const more: MenuItem[] = [
        {
            label: 'Rename',
            icon: 'form-textbox',
            onPress: () =>
                askName({
                    title: `Rename ${item.kind}`,
                    suggestion: name,
                    save: (chosen) => library.rename(id, chosen),
                }),
        },
        ...(item.kind === 'track' && sketch
            ? [
                  {
                      label: 'Make a route',
                      icon: 'map-marker-path',
                      onPress: () => makeRoute(item.record),
                  } as const,
              ]
            : []),
        { label: 'Delete', icon: 'delete-outline', danger: true, onPress: remove },
    ];

    return (
        <Page
            title={name}
            action={
                <SquareButton label="More" icon="dots-vertical" onPress={() => menu(name, more)} />
            }
        >
            <Column>
                {sketch && !isDesktop && (
                    <InsetMap bbox={sketch.bbox} heightPt={Math.max(180, height * 0.3)}>
                        <ItemOnMap item={item} />
                        {markM !== null && <ProfileMarker lines={lines} markM={markM} />}
                    </InsetMap>
                )}
                <Card>
                    {!isDesktop && <RecordOverview item={item} markM={markM} onMark={onMark} />}
                    {!isDesktop && (
                        <ButtonRow>
                            <Button label="Show on map" disabled={!sketch} onPress={showOnMap} />
                            <Button
                                icon="navigation"
                                label="Follow"
                                disabled={!sketch}
                                {...following}
                            />
                        </ButtonRow>
                    )}
                    <ButtonRow>
                        {item.kind === 'route' && (
                            <Button
                                look={isDesktop ? 'main' : 'quiet'}
                                label="Edit"
                                onPress={() => openEditor(item.record)}
                            />
                        )}
                        {item.kind === 'track' && (
                            <Button
                                look="quiet"
                                label="Trim"
                                disabled={item.record.distance_m === 0}
                                onPress={() => go.page('Trim', { id })}
                            />
                        )}
                        {isDesktop && sketch && (
                            <Button look="quiet" label="Print" onPress={() => go.page('Print')} />
                        )}
                        <Button look="quiet" label="Export GPX" {...exporting} />
                    </ButtonRow>
                    {item.kind === 'track' ? (
                        <TrackTimes track={item.record} />
                    ) : (
                        <Text type="detail" tone="muted">
                            Changed {formatMoment(item.record.updated_at)}
                        </Text>
                    )}
                    <SyncBadge summary={summary} />
                </Card>
                {item.kind === 'route' && item.record.points.length > 1 && (
                    <>
                        <HazardsCard points={item.record.points} />
                        <CoverageCard points={item.record.points} />
                        <LegsCard route={item.record} />
                    </>
                )}
            </Column>
        </Page>
    );
}

export function DetailScreen({ route }: NativeStackScreenProps<Pages, 'Detail'>) {
    const { id } = route.params;
    return (
        <RecordPage id={id}>
            {(summary, item) => <Detail key={id} summary={summary} item={item} />}
        </RecordPage>
    );
}
