import type { SessionGrant } from '@hachure/core';
import { isApiError } from '../../ports/Api';
import { useServices } from '../../providers/services';
import { usePrompts } from '../Prompts/usePrompts';

/** Signs in by any of the three forms, first asking if that would stop another account's recording. */
export function useSignIn() {
    const { account, store } = useServices();
    const { confirm } = usePrompts();
    return async (email: string, request: () => Promise<SessionGrant>) => {
        const {
            account: { user },
            recording,
        } = store.getState();
        if (recording.current && user && user.email !== email) {
            const message = `It belongs to ${user.email}, so it will be stopped and saved to that account.`;
            if (!(await confirm({ title: 'Stop the recording?', message, yes: 'Stop and save' })))
                return;
        }
        try {
            await account.signIn(await request());
        } catch (error) {
            // This shows the closed account's records, if the device holds any.
            if (isApiError(error, 'deletion_requested')) await account.refresh();
            throw error;
        }
    };
}
