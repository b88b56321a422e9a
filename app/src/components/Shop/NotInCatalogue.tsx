import type { ComponentProps } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';

const UNLOADED = {
    loading: { icon: 'busy', title: 'Opening the shop' },
    stale: {
        icon: 'cloud-off-outline',
        title: 'Needs a connection',
        message: 'Go online once to fetch this. After that it opens anywhere.',
    },
    failed: {
        icon: 'alert-circle-outline',
        title: 'The shop is not working just now',
        message: 'The fault is ours. Please try again later.',
    },
} as const;

/** Why the catalogue lacks something. Its props say so once the catalogue is known to be current. */
export function NotInCatalogue(whenFresh: ComponentProps<typeof EmptyState>) {
    const { catalogue } = useServices();
    const status = useAppSelector((state) => state.shop.catalogueStatus);
    return (
        <EmptyState {...(status === 'fresh' ? whenFresh : UNLOADED[status])}>
            {status !== 'loading' && (
                <Button label="Try again" onPress={() => catalogue.refresh()} />
            )}
        </EmptyState>
    );
}
