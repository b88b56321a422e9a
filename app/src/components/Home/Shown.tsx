import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { useRecordQuery, useWaypointsQuery } from '../../queries/library.queries';
import { shownChanged } from '../../reducer/map.reducer';
import { DAMAGED } from '../../services/library/Library';
import { Button, IconButton } from '../Common/Button';
import { Icon } from '../Common/Icon';
import type { Query } from '../Common/QueryState';
import { useUnits } from '../Common/useUnits';
import { useFollow } from '../Following/useFollow';
import { describeSummary } from '../Library/describeSummary';
import { ItemOnMap } from '../Library/ItemOnMap';
import type { LineKind } from '../Map/MapLine';
import { PanelRow } from '../Walking/PanelRow';
import { Pill } from './Pills';

/** A line that is being followed is drawn and described as that instead. */
function useShown(kind: LineKind) {
    const id = useAppSelector(({ map, following }) =>
        map.saved.shown[kind] === following.route?.id ? null : map.saved.shown[kind],
    );
    return useRecordQuery(id ?? skipToken);
}

export const useIsShown = (kind: LineKind) => Boolean(useShown(kind).currentData);

function RetryPill({ query, what }: { query: Query; what: string }) {
    return (
        <Pill
            icon="alert-circle"
            tone="danger"
            title={`Could not open ${what}`}
            detail={useIsDesktop() ? 'Click to try again' : 'Tap to try again'}
            onPress={query.refetch}
        />
    );
}

/** One for each of the user's things on the map that could not be read. */
export function ErrorPills() {
    const queries = {
        'the route': useShown('route'),
        'the track': useShown('track'),
        'your waypoints': useWaypointsQuery(),
    };
    return Object.entries(queries).map(
        ([what, query]) => query.isError && <RetryPill key={what} query={query} what={what} />,
    );
}

/** The current route, or the saved track that is being looked at. */
export function ShownLine({ kind }: { kind: LineKind }) {
    const item = useShown(kind).currentData?.item;
    return item && <ItemOnMap item={item} />;
}

export function ShownRow({ kind }: { kind: LineKind }) {
    const go = useGo();
    const dispatch = useDispatch();
    const units = useUnits();
    const { follow } = useFollow();
    const isDesktop = useIsDesktop();
    const { summary, item } = useShown(kind).currentData ?? {};
    if (!summary || summary.kind === 'waypoint') return null;
    return (
        <PanelRow
            icon={<Icon name={kind === 'route' ? 'map-marker-path' : 'shoe-print'} tone="good" />}
            title={summary.name}
            detail={item ? describeSummary(summary, units) : DAMAGED}
            onPress={() => go.page('Detail', { id: summary.id })}
        >
            {item && item.kind !== 'waypoint' && !isDesktop && (
                <Button look="plain" label="Follow" onPress={() => follow(item.record)} />
            )}
            <IconButton
                label={`Hide ${summary.name}`}
                icon="close"
                tone="muted"
                onPress={() => dispatch(shownChanged({ [kind]: null }))}
            />
        </PanelRow>
    );
}
