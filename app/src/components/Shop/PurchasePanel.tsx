import { type Collection, isCollection, type MapProduct, type Sheet } from '@hachure/core';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import { selectMapStatus } from '../../services/maps/mapStatus';
import { selectProduct } from '../../services/shop/browse';
import { selectCollectionsOf, selectSheetsOf } from '../../services/shop/collections';
import { Button, ButtonRow } from '../Common/Button';
import { Status } from '../Common/Status';
import { CollectionDownloads } from '../MyMaps/CollectionDownloads';
import { MapStatusLine } from '../MyMaps/MapStatusLine';
import { WifiOnlyToggle } from '../MyMaps/StorageCard';
import { useMapActions } from '../MyMaps/useMapActions';
import { Checkout } from './Checkout';
import { DataGaps } from './DataGaps';
import { useStyles } from './style';

function OwnedSheet({ sheet }: { sheet: Sheet }) {
    const { next, show } = useMapActions(sheet);
    const waitsForWifi = useAppSelector((state) => selectMapStatus(state, sheet.id) === 'wifi');
    const nextLeads = next && next.label !== 'Pause';
    return (
        <>
            <MapStatusLine id={sheet.id} />
            {waitsForWifi && <WifiOnlyToggle />}
            {(next ?? show) && (
                <ButtonRow>
                    {next && <Button look={nextLeads ? 'main' : 'quiet'} {...next} />}
                    {show && (
                        <Button
                            look={nextLeads ? 'quiet' : 'main'}
                            label={show.label}
                            onPress={show.onPress}
                        />
                    )}
                </ButtonRow>
            )}
        </>
    );
}

function SoldInCollections({ sheet }: { sheet: MapProduct }) {
    const go = useGo();
    const [cheapest] = useAppSelector((state) => selectCollectionsOf(state, sheet));
    if (!cheapest) return null;
    return (
        <>
            <Status icon="layers-outline" text="This sheet is sold only in a collection." />
            <Button
                label={`See ${cheapest.name}`}
                onPress={() => go.page('Product', { id: cheapest.id })}
            />
        </>
    );
}

function SheetStep({ sheet }: { sheet: Sheet }) {
    const product = useAppSelector((state) => selectProduct(state, sheet.id));
    // Another account's map on this device can still be bought by this one.
    const isMine = useAppSelector(
        (state) =>
            sheet.id in state.shop.owned ||
            (!state.account.user && sheet.id in state.installs.maps),
    );
    if (!product || isMine) return <OwnedSheet sheet={sheet} />;
    return (
        <>
            <DataGaps sheets={[product]} />
            {product.for_sale ? (
                <Checkout orders={[{ product }]} />
            ) : (
                <SoldInCollections sheet={product} />
            )}
        </>
    );
}

function CollectionStep({ collection }: { collection: Collection }) {
    const sheets = useAppSelector((state) => selectSheetsOf(state, collection));
    const owned = useAppSelector((state) => state.shop.owned);
    if (sheets.every(({ id }) => id in owned))
        return <CollectionDownloads collection={collection} />;
    return (
        <>
            <DataGaps sheets={sheets} />
            <Checkout orders={[{ product: collection }]} />
        </>
    );
}

/** The next step with a sheet or a collection, from its price all the way to Show on map. */
export function PurchasePanel({ product }: { product: Sheet | Collection }) {
    return (
        <View role="group" aria-label="Get this map" style={useStyles().stack}>
            {isCollection(product) ? (
                <CollectionStep collection={product} />
            ) : (
                <SheetStep sheet={product} />
            )}
        </View>
    );
}
