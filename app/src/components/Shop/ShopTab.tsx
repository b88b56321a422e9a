import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { selectShopOrigin } from '../../services/shop/browse';
import { Button } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { Column } from '../Common/Page';
import { Status, type StatusProps } from '../Common/Status';
import { ShopList } from './ShopList';
import { ShopMap } from './ShopMap';

const NOTHING_TO_SHOW = {
    loading: { icon: 'busy', title: 'Opening the shop' },
    stale: {
        icon: 'cloud-off-outline',
        title: 'Needs a connection',
        message:
            'The shop has to be online the first time that it opens. After that it opens anywhere.',
    },
    failed: {
        icon: 'alert-circle-outline',
        title: 'The shop is not working just now',
        message: 'The fault is ours. Please try again later.',
    },
    fresh: {
        icon: 'map-outline',
        title: 'No maps on sale yet',
        message: 'Please look again soon.',
    },
} as const;

const SAVED_COPY_NOTICES: Partial<Record<keyof typeof NOTHING_TO_SHOW, StatusProps>> = {
    stale: { icon: 'cloud-off-outline', text: 'Offline. This is the shop as you last saw it.' },
    failed: {
        icon: 'alert-circle-outline',
        text: 'The shop has a fault. This is how you last saw it.',
    },
};

const NOT_LOCATED: StatusProps = {
    icon: 'crosshairs-question',
    text: 'For maps near you, open Map and Locate.',
};

export function ShopTab() {
    const { catalogue, store } = useServices();
    const products = useAppSelector((state) => state.shop.catalogue);
    const status = useAppSelector((state) => state.shop.catalogueStatus);
    const [asList, setAsList] = useState(false);
    // Taken on each visit, so that the shop neither shifts under a finger nor works while hidden.
    const [origin, setOrigin] = useState(() => selectShopOrigin(store.getState()));
    useFocusEffect(
        useCallback(() => {
            setOrigin(selectShopOrigin(store.getState()));
            void catalogue.refresh();
        }, [catalogue, store]),
    );

    if (products.length === 0) {
        return (
            <Column>
                <EmptyState {...NOTHING_TO_SHOW[status]}>
                    {status !== 'loading' && (
                        <Button label="Try again" onPress={() => catalogue.refresh()} />
                    )}
                </EmptyState>
            </Column>
        );
    }
    const notice = SAVED_COPY_NOTICES[status] ?? (!origin.isKnown && NOT_LOCATED);
    const shop = {
        products,
        origin,
        notice: notice && <Status {...notice} />,
        onSwitchView: () => setAsList(!asList),
    };
    return asList ? (
        <ShopList {...shop} />
    ) : (
        <ShopMap key={`${origin.lat.toFixed(1)} ${origin.lon.toFixed(1)}`} {...shop} />
    );
}
