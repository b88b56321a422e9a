import { useEffect, useEffectEvent, useRef } from 'react';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn, signInWanted } from '../../reducer/account.reducer';
import { unattended } from '../../services/Context';
import { formatCount, formatList } from '../../services/format/quantities';
import { usePrompts } from '../Prompts/usePrompts';

/** Opens sign-in when the server calls for it, and afterwards offers the guest's data and syncs. */
export function useAccountArrival(): void {
    const go = useGo();
    const { account, routeSync, store } = useServices();
    const { confirm } = usePrompts();
    const mustSignIn = useAppSelector((state) => state.account.signInWanted);
    const signedIn = useAppSelector(selectSignedIn);
    const wasSignedIn = useRef(signedIn);

    useEffect(() => {
        if (!mustSignIn) return;
        store.dispatch(signInWanted(false));
        go.page('SignIn');
    }, [mustSignIn, store, go]);

    // At launch too, in case the app was killed before the question was answered.
    const arrive = useEffectEvent(async (justNow: boolean) => {
        const records = await account.guestRecords();
        const counts = ['route', 'track', 'waypoint'].flatMap((noun) => {
            const count = records.filter(({ kind }) => kind === noun).length;
            return count > 0 ? [formatCount(count, noun)] : [];
        });
        const message = `You saved ${formatList(counts)} before signing in. What you attach is synced. Otherwise it stays on this device only.`;
        if (records.length > 0)
            await account.decideGuestRecords(
                await confirm({
                    title: 'Attach to your account?',
                    message,
                    yes: 'Attach',
                    no: 'Keep apart',
                }),
            );
        if (justNow) await routeSync.run('unasked');
    });
    useEffect(() => {
        if (signedIn) unattended(store, arrive(!wasSignedIn.current));
        wasSignedIn.current = signedIn;
    }, [signedIn, store]);
}
