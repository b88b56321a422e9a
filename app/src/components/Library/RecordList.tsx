import { useState } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { useListQuery, useWaypointsQuery } from '../../queries/library.queries';
import { selectUnsavedDraft } from '../../reducer/draft.reducer';
import { formatDay } from '../../services/format/dates';
import { formatCount } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { LIST_PAGE } from '../../services/library/Library';
import type { ListOrder } from '../../services/library/listOrder';
import type { Summary } from '../../storage/summaries';
import { Button, LinkButton } from '../Common/Button';
import { RowCard } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { IconDisc } from '../Common/Icon';
import { List } from '../Common/List';
import { QueryState } from '../Common/QueryState';
import { useUnits } from '../Common/useUnits';
import { usePickGpx } from '../Import/useImportFlow';
import type { LineKind } from '../Map/MapLine';
import { useOpenEditor } from '../RouteEditor/useOpenEditor';
import { SyncReport } from '../Sync/SyncReport';
import { useStartRecording } from '../Walking/useLocationAccess';
import { describeSummary } from './describeSummary';
import { ListTools } from './ListTools';
import { SketchThumbnail } from './SketchThumbnail';
import { useStyles } from './style';
import { SyncBadge } from './SyncBadge';

const EMPTY = {
    route: {
        icon: 'map-marker-path',
        title: 'No routes yet',
        message:
            'Draw one on the map, import a GPX file, or sync to bring them from your other devices.',
    },
    track: {
        icon: 'shoe-print',
        title: 'No tracks yet',
        message: 'Record a walk or a ride, and it is kept here. It needs no signal.',
    },
} as const;

const NO_TRACKS_ON_DESKTOP =
    'Walks that you record on your phone come here when it syncs. You can also import a GPX file.';

function dateOf(summary: Summary<LineKind>): string {
    return summary.kind === 'track' ? summary.started_at : summary.updated_at;
}

function RecordRow({ summary }: { summary: Summary<LineKind> }) {
    const { id, kind, name, sketch, damaged } = summary;
    const go = useGo();
    const units = useUnits();
    return (
        <RowCard
            picture={<SketchThumbnail kind={kind} sketch={sketch} />}
            title={name}
            detail={dotted(formatDay(dateOf(summary)), !damaged && describeSummary(summary, units))}
            onPress={() =>
                go.page(summary.sync_state === 'conflict' ? 'Conflict' : 'Detail', { id })
            }
        >
            <SyncBadge summary={summary} />
        </RowCard>
    );
}

function DraftRow() {
    const go = useGo();
    const draft = useAppSelector(selectUnsavedDraft);
    if (!draft) return null;
    return (
        <RowCard
            picture={<IconDisc name="pencil" />}
            title={draft.basedOn?.name ?? 'New route'}
            detail={dotted('Not saved yet', formatCount(draft.points.length, 'point'))}
            onPress={() => go.page('RouteEditor')}
        />
    );
}

/** They have no position, so the map cannot offer them for deletion. */
function DamagedWaypoints() {
    const go = useGo();
    return useWaypointsQuery().data?.damaged.map((summary) => (
        <RowCard
            key={summary.id}
            picture={<IconDisc name="flag-variant" />}
            title={summary.name}
            detail={formatDay(summary.updated_at)}
            onPress={() => go.page('Detail', { id: summary.id })}
        >
            <SyncBadge summary={summary} />
        </RowCard>
    ));
}

export function RecordList({ kind }: { kind: LineKind }) {
    const styles = useStyles();
    const openEditor = useOpenEditor();
    const startRecording = useStartRecording();
    const isDesktop = useIsDesktop();
    const [count, setCount] = useState(LIST_PAGE);
    const [search, setSearch] = useState('');
    const [order, setOrder] = useState<ListOrder>('newest');
    const waypointCount = useWaypointsQuery().data?.sound.length ?? 0;
    const query = useListQuery({ kind, search, order, count });
    const summaries = query.error ? undefined : query.data;
    const importing = usePickGpx();
    const isEmpty = !search && query.currentData?.length === 0 && waypointCount === 0;

    const nothing = search ? (
        <EmptyState icon="magnify" title={`No ${kind} has that name`}>
            <Button look="onPage" label={`Show all ${kind}s`} onPress={() => setSearch('')} />
        </EmptyState>
    ) : (
        query.currentData && (
            <EmptyState
                {...EMPTY[kind]}
                message={kind === 'track' && isDesktop ? NO_TRACKS_ON_DESKTOP : EMPTY[kind].message}
            />
        )
    );
    const header = (
        <>
            <SyncReport onPage />
            {kind === 'route' && <DraftRow />}
            {kind === 'route' && <DamagedWaypoints />}
            <View style={styles.links}>
                {kind === 'route' ? (
                    <LinkButton icon="plus" label="New route" onPress={() => openEditor()} />
                ) : (
                    !isDesktop && (
                        <LinkButton icon="record" label="Record" onPress={startRecording} />
                    )
                )}
                <LinkButton icon="file-import-outline" label="Import GPX" {...importing} />
            </View>
            {summaries && !isEmpty && (
                <ListTools
                    {...{ kind, search, order, waypointCount }}
                    onSearch={setSearch}
                    onOrder={setOrder}
                />
            )}
        </>
    );
    return (
        <List
            items={summaries ?? []}
            renderRow={(summary) => <RecordRow summary={summary} />}
            header={header}
            empty={summaries ? nothing : <QueryState query={query} what={`your ${kind}s`} />}
            onEndReached={() => summaries?.length === count && setCount(count * 2)}
        />
    );
}
