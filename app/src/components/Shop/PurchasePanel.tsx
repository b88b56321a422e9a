import type { MapProduct, Sheet } from '@hachure/core';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import type { Purchase } from '../../reducer/shop.reducer';
import { formatPrice } from '../../services/format/quantities';
import { selectMapStatus } from '../../services/maps/mapStatus';
import { selectProduct } from '../../services/shop/browse';
import { Button, ButtonRow } from '../Common/Button';
import { Status, type StatusProps } from '../Common/Status';
import { MapStatusLine } from '../MyMaps/MapStatusLine';
import { WifiOnlyToggle } from '../MyMaps/StorageCard';
import { useDownload, useMapActions } from '../MyMaps/useMapActions';
import { useTask } from '../Prompts/usePrompts';
import { useStyles } from './style';

const ANSWERS: Partial<Record<Purchase['step'], StatusProps>> = {
    cancelled: {
        icon: 'information-outline',
        text: 'Purchase cancelled. You have not been charged.',
    },
    declined: {
        icon: 'credit-card-off-outline',
        tone: 'danger',
        text: 'Payment declined. Check your payment method in the store, then try again.',
    },
    unavailable: {
        icon: 'store-off-outline',
        tone: 'danger',
        text: 'The store is unavailable. Check your connection, then try again.',
    },
    awaiting_approval: {
        icon: 'clock-outline',
        text: 'Awaiting approval. The map will be yours as soon as the payment is approved.',
    },
    paid_unconfirmed: {
        icon: 'check-circle-outline',
        tone: 'good',
        text: 'Paid. The map will be added as soon as the payment can be confirmed.',
    },
};

const WAITS: Partial<Record<Purchase['step'], string>> = {
    paying: 'Waiting for the store',
    confirming: 'Adding it to your account',
};

function Buying({ product }: { product: MapProduct }) {
    const { id, name, price } = product;
    const { purchases, device, store } = useServices();
    const go = useGo();
    const download = useDownload();
    const purchase = useAppSelector((state) => state.shop.purchases[id]);
    const check = useTask('The purchase could not be checked', () => purchases.resume());
    const buy = useTask('The purchase did not finish', async () => {
        if (!selectSignedIn(store.getState()))
            return go.page('SignIn', {
                reason: `Sign in to buy ${name}. It stays yours, on every device.`,
            });
        await purchases.buy(product);
        if (selectMapStatus(store.getState(), id) === 'mobile_data') await download([product]);
    });

    if (!device.billing.connected) {
        return (
            <Status
                icon="store-off-outline"
                text="No store is connected to this build, so maps cannot be bought here. Maps on your account download as usual."
            />
        );
    }
    const answer =
        purchase?.step === 'refused'
            ? ({ icon: 'alert-circle', tone: 'danger', text: purchase.reason } as const)
            : purchase && ANSWERS[purchase.step];
    const wait = purchase && WAITS[purchase.step];
    const awaiting = purchase?.step === 'awaiting_approval';
    return (
        <>
            {answer && <Status urgent {...answer} />}
            {purchase?.step === 'paid_unconfirmed' ? (
                <Button look="quiet" label="Try again now" {...buy} />
            ) : (
                <ButtonRow>
                    {awaiting && <Button label="Check again" {...check} />}
                    <Button
                        look={awaiting ? 'quiet' : 'main'}
                        label={wait ?? `Buy for ${formatPrice(price)}`}
                        busy={!!wait || buy.busy}
                        onPress={buy.onPress}
                    />
                </ButtonRow>
            )}
        </>
    );
}

function Owning({ sheet }: { sheet: Sheet }) {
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

/** The next step with a sheet, from its price all the way to Show on map. */
export function PurchasePanel({ sheet }: { sheet: Sheet }) {
    const product = useAppSelector((state) => selectProduct(state, sheet.id));
    // Another account's map on this device can still be bought by this one.
    const isMine = useAppSelector(
        (state) =>
            sheet.id in state.shop.owned ||
            (!state.account.user && sheet.id in state.installs.maps),
    );
    return (
        <View role="group" aria-label="Get this map" style={useStyles().stack}>
            {product && !isMine ? <Buying product={product} /> : <Owning sheet={sheet} />}
        </View>
    );
}
