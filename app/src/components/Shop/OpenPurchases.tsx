import { useAppSelector } from '../../providers/services';
import { selectOpenPurchases } from '../../reducer/shop.reducer';
import { selectProduct } from '../../services/shop/browse';
import { selectCollection } from '../../services/shop/collections';
import { Card } from '../Common/Card';
import { Status } from '../Common/Status';
import { OPEN_PURCHASE_STATUS, ProductRow } from './ProductRow';

function OpenPurchase({ id, step }: ReturnType<typeof selectOpenPurchases>[number]) {
    const product = useAppSelector(
        (state) => selectProduct(state, id) ?? selectCollection(state, id),
    );
    const status = <Status {...OPEN_PURCHASE_STATUS[step]!} />;
    // Withdrawn since it was paid for, it is in no list until the server grants it.
    if (!product) return <Card title="A map">{status}</Card>;
    return <ProductRow product={product}>{status}</ProductRow>;
}

/** What is paid for or awaiting approval, and not yet on the account. */
export function OpenPurchases() {
    return useAppSelector(selectOpenPurchases).map((open) => (
        <OpenPurchase key={open.id} {...open} />
    ));
}
