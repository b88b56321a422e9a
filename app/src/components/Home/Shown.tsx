import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import { useRecordQuery, useWaypointsQuery } from '../../queries/library.queries';
import { shownChanged } from '../../reducer/map.reducer';
import { dotted } from '../../services/format/text';
import { DAMAGED } from '../../services/library/Library';
import type { Query } from '../Common/QueryState';
import { useUnits } from '../Common/useUnits';
import { ItemOnMap } from '../Library/ItemOnMap';
import type { LineKind } from '../Map/CasedLine';
import { Pill } from './Pills';

function useShown(kind: LineKind) {
    return useRecordQuery(useAppSelector((state) => state.map.saved.shown[kind]) ?? skipToken);
}

function RetryPill({ query, what }: { query: Query; what: string }) {
    return (
        <Pill
            icon="alert-circle"
            tone="danger"
            title={`Could not open ${what}`}
            detail="Tap to try again"
            onPress={query.refetch}
        />
    );
}

export function WaypointsErrorPill() {
    const query = useWaypointsQuery();
    return query.isError && <RetryPill query={query} what="your waypoints" />;
}

/** The current route, or the saved track that is being looked at. */
export function ShownLine({ kind }: { kind: LineKind }) {
    const item = useShown(kind).currentData?.item;
    return item && <ItemOnMap item={item} />;
}

export function ShownPill({ kind }: { kind: LineKind }) {
    const go = useGo();
    const dispatch = useDispatch();
    const units = useUnits();
    const query = useShown(kind);
    const { summary, item } = query.currentData ?? {};
    if (query.isError) return <RetryPill query={query} what={`the ${kind}`} />;
    if (!summary || summary.kind === 'waypoint') return null;
    const figures = dotted(
        units.distance(summary.distance_m),
        summary.ascent_m !== null && `${units.height(summary.ascent_m)} up`,
    );
    return (
        <Pill
            icon={kind === 'route' ? 'map-marker-path' : 'shoe-print'}
            title={summary.name}
            detail={item ? figures : DAMAGED}
            onPress={() => go.page('Detail', { id: summary.id })}
            close={{
                label: `Hide ${summary.name}`,
                onPress: () => dispatch(shownChanged({ [kind]: null })),
            }}
        />
    );
}
