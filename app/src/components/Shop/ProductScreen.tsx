import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Pages } from '../../navigation/routes';
import { useAppSelector } from '../../providers/services';
import { selectProduct } from '../../services/shop/browse';
import { selectCollection } from '../../services/shop/collections';
import { EmptyState } from '../Common/EmptyState';
import { Page } from '../Common/Page';
import { CollectionPage } from './CollectionPage';
import { SheetPage } from './SheetPage';

export function NoLongerOnSale() {
    return (
        <Page title="Map">
            <EmptyState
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
    return sheet ? <SheetPage sheet={sheet} /> : <NoLongerOnSale />;
}
