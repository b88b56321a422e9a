import type { Sheet } from '@hachure/core';
import { useAppSelector, useServices } from '../../providers/services';
import type { Purchase } from '../../reducer/shop.reducer';
import { formatCount } from '../../services/format/quantities';
import { selectPurchaseOf, selectRelatedIds } from '../../services/shop/checkoutState';
import { totalPriceOf } from '../../services/shop/Prices';
import { Button, ButtonRow } from '../Common/Button';
import { Status, type StatusProps } from '../Common/Status';
import { Text } from '../Common/Text';
import { useTask } from '../Prompts/usePrompts';
import { useStyles } from './style';
import { type Order, useCheckout } from './useCheckout';
import { useLocalPrices } from './usePrices';

const ANSWERS: Partial<Record<Purchase['step'], StatusProps>> = {
    cancelled: {
        icon: 'information-outline',
        text: 'Purchase cancelled. You have not been charged for it.',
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
    unanswered: {
        icon: 'help-circle-outline',
        text: 'The store has not said how a payment ended. If it went through, the map will be added. You cannot be charged twice.',
    },
    awaiting_approval: {
        icon: 'clock-outline',
        text: 'Awaiting approval. Once it is given, you will be charged and the map will be yours.',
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

interface CheckoutProps {
    orders: Order[];
    /** Sheets that are already owned, and should download with them. */
    alsoDownload?: Sheet[];
}

/** The Buy button and all that can follow it. Nothing else in the app takes a payment. */
export function Checkout({ orders, alsoDownload = [] }: CheckoutProps) {
    const styles = useStyles();
    const { purchases, device, store } = useServices();
    const products = orders.map(({ product }) => product);
    const total = totalPriceOf(products, useLocalPrices(products));
    const productIds = products.map(({ id }) => id);
    const purchase = useAppSelector((state) => selectPurchaseOf(state, productIds));
    const buy = useCheckout(orders, alsoDownload);
    const check = useTask('The purchase could not be checked', () => purchases.resume());
    const dismiss = useTask('The request is still shown', () =>
        purchases.stopAwaiting(selectRelatedIds(store.getState(), productIds)),
    );
    const verb = orders.length > 1 ? `Buy ${formatCount(orders.length, 'map')}` : 'Buy';
    const label = total ? `${verb} for ${total.text}` : verb;

    if (device.desktop) return <device.desktop.BuyOnPhone label={label} products={products} />;
    if (!device.billing.connected) {
        return (
            <Status
                icon="store-off-outline"
                text="Maps cannot be bought in this version, which has no store connected. Those on your account download as usual."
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
                <Button look="quiet" label="Try again now" {...check} />
            ) : (
                <ButtonRow>
                    {awaiting && <Button label="Check again" {...check} />}
                    <Button
                        look={awaiting ? 'quiet' : 'main'}
                        label={wait ?? label}
                        busy={!!wait || buy.busy}
                        onPress={buy.onPress}
                    />
                </ButtonRow>
            )}
            {awaiting && <Button look="plain" label="It was turned down" {...dismiss} />}
            {orders.length > 1 && (
                <Text type="detail" tone="muted" style={styles.centred}>
                    The store asks you to confirm each one.
                </Text>
            )}
        </>
    );
}
