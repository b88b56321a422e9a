import { useServices } from '../../providers/services';
import { formatCount, formatList } from '../../services/format/quantities';
import type { GuestState } from '../../storage/recordOwners';
import { usePrompts } from '../Prompts/usePrompts';

/** Such as "2 routes and 1 track". Empty if there is nothing. */
export function describeGuestData(counts: Record<string, number>): string {
    const present = Object.entries(counts).filter(([, count]) => count > 0);
    return formatList(present.map(([noun, count]) => formatCount(count, noun)));
}

/** The result describes what is left undecided, if the user closes the question unanswered. */
export function useOfferAttach() {
    const { guestData } = useServices();
    const { confirm } = usePrompts();
    return async (state: GuestState): Promise<string | undefined> => {
        const what = describeGuestData(await guestData.count(state));
        if (!what) return;
        const attach = await confirm({
            title: 'Attach to your account?',
            message: `This device has ${what} that no account holds. What you attach is synced. Otherwise it stays here only.`,
            yes: 'Attach',
            no: 'Keep apart',
        });
        if (attach === null) return what;
        await guestData.decide(state, attach);
    };
}
