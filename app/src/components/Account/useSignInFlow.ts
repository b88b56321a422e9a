import { useEffect, useEffectEvent, useRef } from 'react';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn, signInWanted } from '../../reducer/account.reducer';
import { formatCount, formatList } from '../../services/format/quantities';
import { usePrompts } from '../Prompts/usePrompts';

export function useOfferAttach() {
    const { account } = useServices();
    const { confirm } = usePrompts();
    return async (state: 'pending' | 'local') => {
        const records = await account.guestRecords(state);
        if (records.length === 0) return;
        const counts = ['route', 'track', 'waypoint'].flatMap((noun) => {
            const count = records.filter(({ kind }) => kind === noun).length;
            return count > 0 ? [formatCount(count, noun)] : [];
        });
        const message = `This device has ${formatList(counts)} on no account. What you attach is synced. Otherwise it stays here only.`;
        const attach = await confirm({
            title: 'Attach to your account?',
            message,
            yes: 'Attach',
            no: 'Keep apart',
        });
        if (attach !== null) await account.decideGuestRecords(state, attach);
    };
}

/** Opens sign-in when the server calls for it, and afterwards offers the guest's data and syncs. */
export function useSignInFlow(): void {
    const go = useGo();
    const { routeSync, store, reportFailure } = useServices();
    const offerAttach = useOfferAttach();
    const mustSignIn = useAppSelector((state) => state.account.signInWanted);
    const signedIn = useAppSelector(selectSignedIn);
    const wasSignedIn = useRef(signedIn);

    useEffect(() => {
        if (!mustSignIn) return;
        store.dispatch(signInWanted(false));
        go.page('SignIn');
    }, [mustSignIn, store, go]);

    // At launch too, in case the app was killed before the question was answered.
    const afterSignIn = useEffectEvent(async (justNow: boolean) => {
        await offerAttach('pending');
        if (justNow) await routeSync.run('unasked');
    });
    useEffect(() => {
        if (signedIn) reportFailure(afterSignIn(!wasSignedIn.current));
        wasSignedIn.current = signedIn;
    }, [signedIn, reportFailure]);
}
