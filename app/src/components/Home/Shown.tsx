import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import { shownChanged } from '../../reducer/map.reducer';
import type { Services } from '../../services/createServices';
import { dotted } from '../../services/format/text';
import { useLibrary, useRecord } from '../Common/useLibrary';
import { useUnits } from '../Common/useUnits';
import { ItemOnMap } from '../Library/ItemOnMap';
import type { LineKind } from '../Map/CasedLine';
import { Pill } from './Pills';

const useShownId = (kind: LineKind) => useAppSelector((state) => state.map.saved.shown[kind]);

/** The current route, or the saved track that is being looked at. */
export function ShownLine({ kind }: { kind: LineKind }) {
    const shown = useRecord(useShownId(kind));
    return shown && <ItemOnMap item={shown.item} />;
}

export function ShownPill({ kind }: { kind: LineKind }) {
    const go = useGo();
    const dispatch = useDispatch();
    const units = useUnits();
    const id = useShownId(kind);
    const summary = useLibrary(
        useCallback(async ({ library }: Services) => (id ? library.summary(id) : undefined), [id]),
    );
    if (!summary || summary.kind === 'waypoint') return null;
    return (
        <Pill
            icon={kind === 'route' ? 'map-marker-path' : 'shoe-print'}
            title={summary.name}
            detail={dotted(
                units.distance(summary.distance_m),
                summary.ascent_m !== null && `${units.height(summary.ascent_m)} up`,
            )}
            onPress={() => go.page('Detail', { id: summary.id })}
            close={{
                label: `Hide ${summary.name}`,
                onPress: () => dispatch(shownChanged({ [kind]: null })),
            }}
        />
    );
}
