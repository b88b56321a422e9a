import { useEffect, useEffectEvent, useRef } from 'react';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn, signInWanted } from '../../reducer/account.reducer';
import { useOfferAttach } from './useOfferAttach';

/** Opens sign-in when the server calls for it, and afterwards offers the guest's data and syncs. */
export function useSignInFlow(): void {
    const go = useGo();
    const { guestData, routeSync, store, reportFailure } = useServices();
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
        if (justNow && (await guestData.hasInherited())) await offerAttach('local');
        await offerAttach('pending');
        if (justNow) await routeSync.run('unasked');
    });
    useEffect(() => {
        if (signedIn) reportFailure(afterSignIn(!wasSignedIn.current));
        wasSignedIn.current = signedIn;
    }, [signedIn, reportFailure]);
}
