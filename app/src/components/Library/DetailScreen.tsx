import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Pages } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useFrame } from '../../providers/FrameProvider';
import { useServices } from '../../providers/services';
import { useRecordQuery } from '../../queries/library.queries';
import { shownChanged } from '../../reducer/map.reducer';
import { formatMoment } from '../../services/format/dates';
import { formatDuration } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { exportGpx } from '../../services/library/gpxFiles';
import type { Summary } from '../../storage/summaries';
import { Button, ButtonRow, SquareButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { Column, Page } from '../Common/Page';
import { QueryState } from '../Common/QueryState';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { InsetMap } from '../Map/InsetMap';
import { type MenuItem, usePrompts, useTask } from '../Prompts/usePrompts';
import { useOpenEditor } from '../RouteEditor/useOpenEditor';
import { CoverageCard } from './CoverageCard';
import { DamagedRecord } from './DamagedRecord';
import { ItemOnMap } from './ItemOnMap';
import { ProfileCard } from './ProfileCard';
import { type LineItem, RecordFigures } from './RecordFigures';
import { SyncBadge } from './SyncBadge';
import { useDeleteRecord } from './useDeleteRecord';

function useHistory(item: LineItem): string {
    const units = useUnits();
    if (item.kind === 'route') return `Changed ${formatMoment(item.record.updated_at)}`;
    const { started_at, ended_at, distance_m, max_speed_ms } = item.record;
    const tookS = (Date.parse(ended_at ?? started_at) - Date.parse(started_at)) / 1000;
    const pace = dotted(
        formatDuration(tookS),
        `${units.speed(distance_m / tookS)} on average`,
        `${units.speed(max_speed_ms)} at most`,
    );
    return `Started ${formatMoment(started_at)}${tookS > 0 ? `\n${pace}` : ''}`;
}

function Detail({ summary, item }: { summary: Summary; item: LineItem }) {
    const { id, name, sketch } = summary;
    const go = useGo();
    const services = useServices();
    const { library, store } = services;

    const { height } = useFrame();
    const { askName, menu } = usePrompts();
    const remove = useDeleteRecord(summary);
    const openEditor = useOpenEditor();
    const exporting = useTask('It could not be exported', () => exportGpx(services, item));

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
                {sketch && (
                    <InsetMap bbox={sketch.bbox} heightPt={Math.max(180, height * 0.3)}>
                        <ItemOnMap item={item} />
                    </InsetMap>
                )}
                <Card>
                    <RecordFigures record={item.record} />
                    <Text type="detail" tone="muted">
                        {useHistory(item)}
                    </Text>
                    <SyncBadge summary={summary} />
                    <Button label="Show on map" disabled={!sketch} onPress={showOnMap} />
                    <ButtonRow>
                        {item.kind === 'route' && (
                            <Button
                                look="quiet"
                                label="Edit"
                                onPress={() => openEditor(item.record)}
                            />
                        )}
                        <Button look="quiet" label="Export GPX" {...exporting} />
                    </ButtonRow>
                </Card>
                <ProfileCard item={item} />
                {item.kind === 'route' && item.record.points.length > 1 && (
                    <CoverageCard points={item.record.points} />
                )}
            </Column>
        </Page>
    );
}

export function DetailScreen({ route }: NativeStackScreenProps<Pages, 'Detail'>) {
    const query = useRecordQuery(route.params.id);
    const opened = query.currentData;
    if (opened?.item && opened.item.kind !== 'waypoint')
        return <Detail summary={opened.summary} item={opened.item} />;
    return (
        <Page title={opened?.summary.name ?? ''}>
            <Column>
                {opened === undefined && <QueryState query={query} what="it" />}
                {opened === null && (
                    <EmptyState icon="delete-outline" title="This has been deleted" />
                )}
                {opened?.item === null && <DamagedRecord summary={opened.summary} />}
                {opened?.item && <EmptyState icon="check" title="This waypoint is on the map" />}
            </Column>
        </Page>
    );
}
