import { bboxesMeet, centreOf, type MapProduct, TILE_PT } from '@hachure/core';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useMapView } from '../../providers/services';
import { selectOpenPurchases } from '../../reducer/shop.reducer';
import { nearestFirst } from '../../services/shop/browse';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { useScene } from '../Map/scene';
import { SheetOutline } from '../Map/SheetOutline';
import { OWNERSHIP_LABELS, useOwnership } from './ownership';
import { useStyles } from './style';
import { usePriceText } from './usePrices';

/** A native map slows down under more shapes than this. */
export const OUTLINES_MAX = 200;
const TAGGED_FROM_PT = 120;

export function useProductsInView(products: MapProduct[]): MapProduct[] {
    const { view } = useScene();
    return useMemo(
        () => products.filter(({ bbox }) => bboxesMeet(bbox, view.bbox)),
        [products, view],
    );
}

interface ShopSheetProps {
    product: MapProduct;
    onSelect?(id: string): void;
}

function SheetTag({ product, onSelect }: ShopSheetProps) {
    const styles = useStyles();
    const { Marker } = useMapView();
    const ownership = useOwnership(product.id);
    const price = usePriceText(product);
    const isOpen = useAppSelector((state) =>
        selectOpenPurchases(state).some(({ id }) => id === product.id),
    );
    const offer = isOpen ? 'Pending' : price;
    const label = ownership === 'forSale' ? offer : OWNERSHIP_LABELS[ownership];
    return (
        <Marker
            key={label}
            at={centreOf(product.bbox)}
            level={1}
            onPress={onSelect && (() => onSelect(product.id))}
        >
            <View
                style={[
                    styles.tag,
                    styles.sheetTag,
                    ownership === 'installed' && styles.installedTag,
                ]}
            >
                <Text
                    type="credit"
                    tone="mapInk"
                    numberOfLines={2}
                    maxFontSizeMultiplier={1.2}
                    style={styles.centred}
                >
                    {product.name}
                </Text>
                {label && (
                    <View style={styles.ownership}>
                        {ownership === 'installed' && <Icon name="check" tone="mapInk" size={14} />}
                        <Text type="tag" tone="mapInk">
                            {label}
                        </Text>
                    </View>
                )}
            </View>
        </Marker>
    );
}

const ShopSheet = memo(function ShopSheet({
    selected,
    tagged,
    ...sheet
}: ShopSheetProps & { selected: boolean; tagged: boolean }) {
    const { id, outline } = sheet.product;
    return (
        <>
            <SheetOutline outline={outline} ownership={useOwnership(id)} selected={selected} />
            {tagged && <SheetTag {...sheet} />}
        </>
    );
});

export function ShopSheets({
    products,
    selectedId,
    onSelect,
}: { products: MapProduct[]; selectedId?: string } & Pick<ShopSheetProps, 'onSelect'>) {
    const { view } = useScene();
    const widthPt = ({ bbox }: MapProduct) =>
        ((bbox[2] - bbox[0]) / 360) * TILE_PT * 2 ** view.zoom;
    return nearestFirst(useProductsInView(products), view.centre)
        .slice(0, OUTLINES_MAX)
        .map((product) => (
            <ShopSheet
                key={product.id}
                product={product}
                selected={product.id === selectedId}
                tagged={widthPt(product) >= TAGGED_FROM_PT}
                onSelect={onSelect}
            />
        ));
}
