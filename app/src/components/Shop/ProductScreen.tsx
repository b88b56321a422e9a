import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import type { Pages } from '../../navigation/routes';
import { useAppSelector, useServices } from '../../providers/services';
import { selectProduct } from '../../services/shop/browse';
import { selectCollection } from '../../services/shop/collections';
import { Page } from '../Common/Page';
import { CollectionPage } from './CollectionPage';
import { NotInCatalogue } from './NotInCatalogue';
import { SheetPage } from './SheetPage';

/** A link can name a product that is newer than the saved catalogue. */
export function UnknownProduct() {
    const { catalogue } = useServices();
    useEffect(() => void catalogue.refresh(), [catalogue]);
    return (
        <Page title="Map">
            <NotInCatalogue
                icon="map-marker-off-outline"
                title="No longer on sale"
                message="Go back to the shop to see what covers this place now."
            />
        </Page>
    );
}

export function ProductScreen({ route }: NativeStackScreenProps<Pages, 'Product'>) {
    const { id } = route.params;
    const sheet = useAppSelector(
        (state) => selectProduct(state, id) ?? state.installs.maps[id]?.sheet,
    );
    const collection = useAppSelector((state) => selectCollection(state, id));
    if (collection) return <CollectionPage collection={collection} />;
    return sheet ? <SheetPage sheet={sheet} /> : <UnknownProduct />;
}
