import type { SyncItem } from '@hachure/core';
import { useNavigationState } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useAppSelector, useServices } from '../../../../app/src/providers/services';
import { useRecordQuery } from '../../../../app/src/queries/library.queries';
import { draftAsRecord } from '../../../../app/src/services/routes/routeFromDraft';

/** The route in the editor, as it now stands, or else the route or track that is shown on the map. */
export function useLineToPrint(): SyncItem | null | undefined {
    const { device } = useServices();
    const isEditing = useNavigationState(({ routes }) =>
        routes.some(({ name }) => name === 'RouteEditor'),
    );
    const draft = useAppSelector((state) => (isEditing ? state.draft.current : null));
    const { route, track } = useAppSelector((state) => state.map.saved.shown);
    const shown = useRecordQuery(route ?? track ?? skipToken).currentData?.item;
    return useMemo(() => {
        if (!draft) return shown;
        return draft.points.length < 2 ? null : draftAsRecord(draft, device, draft.basedOn?.name);
    }, [draft, device, shown]);
}
