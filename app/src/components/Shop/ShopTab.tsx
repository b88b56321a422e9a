import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { selectShopOrigin } from '../../services/shop/browse';
import type { State } from '../../store/store';
import { Column } from '../Common/Page';
import { Status, type StatusProps } from '../Common/Status';
import { NotInCatalogue } from './NotInCatalogue';
import { ShopList } from './ShopList';
import { ShopMap } from './ShopMap';

const SAVED_COPY_NOTICES: Partial<Record<State['shop']['catalogueStatus'], StatusProps>> = {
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
                <NotInCatalogue
                    icon="map-outline"
                    title="No maps on sale yet"
                    message="Please look again soon."
                />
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
