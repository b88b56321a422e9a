import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { useConflictsQuery } from '../../queries/library.queries';
import { selectSignedIn } from '../../reducer/account.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { useOfferAttach } from '../Account/useOfferAttach';
import { describeFailure, describeOutcome } from './syncMessages';

export const useConflicts = () => useConflictsQuery().data ?? [];

/** The props of a Route Sync button. */
export function useSync({ besideReport = false } = {}) {
    const go = useGo();
    const { routeSync, library, store } = useServices();
    const offerAttach = useOfferAttach();
    const busy = useAppSelector((state) => state.sync.phase !== 'idle');

    async function onPress() {
        if (busy) return;
        if (!selectSignedIn(store.getState()))
            return go.page('SignIn', {
                reason: 'Sign in to sync your routes, tracks and waypoints.',
            });
        const undecided = await offerAttach('pending');
        await routeSync.run('asked');
        const state = store.getState();
        // Otherwise the sign-in screen, or the deletion notice, already says what happened.
        if (!selectSignedIn(state)) return;
        const hasConflicts = (await library.conflicts()).length > 0;
        // The report has the button that settles them, which a notice would cover.
        if (hasConflicts && besideReport && !describeFailure(state.sync)) return;
        store.dispatch(noticeShown(describeOutcome(state.sync, { hasConflicts, undecided })));
    }
    return { label: 'Route Sync', icon: 'sync', busy, onPress } as const;
}
