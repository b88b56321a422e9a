import { type Collection, isCollection, type Product, type Sheet } from '@hachure/core';
import type { PropsWithChildren } from 'react';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import type { Purchase } from '../../reducer/shop.reducer';
import { formatBytes, formatCount, formatScale } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { RowCard } from '../Common/Card';
import { Status, type StatusProps } from '../Common/Status';
import { Text } from '../Common/Text';
import { CollectionThumbnail } from './CollectionThumbnail';
import { OWNERSHIP_LABELS, useOwnership } from './ownership';
import { SheetThumbnail } from './pictures';
import { usePriceText } from './usePrices';

const PAID: StatusProps = {
    icon: 'check-circle-outline',
    tone: 'good',
    text: 'Paid, being confirmed',
};

export const OPEN_PURCHASE_STATUS: Partial<Record<Purchase['step'], StatusProps>> = {
    awaiting_approval: { icon: 'clock-outline', text: 'Awaiting approval' },
    confirming: PAID,
    paid_unconfirmed: PAID,
};

/** The price, until a purchase has begun. */
export function PriceOrStatus({ product }: { product: Product }) {
    const ownership = useOwnership(product.id);
    const price = usePriceText(product);
    const step = useAppSelector((state) => state.shop.purchases[product.id]?.step);
    const open = step && OPEN_PURCHASE_STATUS[step];
    if (ownership !== 'forSale') {
        const icon = ownership === 'installed' ? 'check-circle' : 'cloud-check-outline';
        return <Status tone="good" icon={icon} text={OWNERSHIP_LABELS[ownership]} />;
    }
    if (open) return <Status {...open} />;
    if (!price) return <Status icon="layers-outline" text="Only in a collection" />;
    return (
        <Text type="strong" tone="link">
            {price}
        </Text>
    );
}

export function ProductRow({
    product,
    inset,
    children,
}: PropsWithChildren<{ product: Sheet | Collection; inset?: boolean }>) {
    const go = useGo();
    const row = {
        inset,
        title: product.name,
        children,
        onPress: () => go.page('Product', { id: product.id }),
    };
    const size = formatBytes(product.size_bytes);
    return isCollection(product) ? (
        <RowCard
            {...row}
            picture={<CollectionThumbnail collection={product} />}
            detail={dotted(formatCount(product.sheet_ids.length, 'sheet'), size)}
        />
    ) : (
        <RowCard
            {...row}
            picture={<SheetThumbnail sheet={product} />}
            detail={dotted(product.code, formatScale(product.scale), size)}
        />
    );
}
