import type { MapProduct, Scale } from '@hachure/core';
import { type PropsWithChildren, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector } from '../../providers/services';
import { covers } from '../../services/maps/covers';
import { describeNeighbours, nearestSheetsBbox, selectMySheets } from '../../services/shop/browse';
import { useTheme } from '../../theme/theme';
import { Button, SquareButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { Text } from '../Common/Text';
import { Attribution } from '../Map/Attribution';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { MapOverlay } from '../Map/MapFrame';
import { useScene } from '../Map/scene';
import type { OwnershipStatus } from '../Map/SheetOutline';
import { ProductRow } from './ProductRow';
import type { ShopViewProps } from './ShopList';
import { OUTLINES_MAX, ShopSheets, useProductsInView } from './ShopSheets';
import { SCALES, OWNERSHIP_LABELS } from './ownership';
import { useStyles } from './style';
import { PurchasePanel } from './PurchasePanel';

function Selection({ product }: { product: MapProduct }) {
    const [neighbours] = describeNeighbours(product, useAppSelector(selectMySheets));
    return (
        <>
            <ProductRow inset sheet={product}>
                {neighbours && (
                    <Text type="status" tone="good" numberOfLines={1}>
                        {neighbours}
                    </Text>
                )}
            </ProductRow>
            {!useFrame().isShort && <PurchasePanel sheet={product} />}
        </>
    );
}

function Guide({
    products,
    onShow,
    children,
}: PropsWithChildren<{ products: MapProduct[]; onShow: LayeredMapHandle['show'] }>) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { view } = useScene();
    const count = useProductsInView(products).length;
    if (count === 0) {
        return (
            <>
                <Text type="strong">No maps at this scale here</Text>
                {products.length > 0 && (
                    <Button
                        look="quiet"
                        label="Go to the nearest"
                        onPress={() => onShow({ bbox: nearestSheetsBbox(products, view.centre) })}
                    />
                )}
            </>
        );
    }
    return (
        <View style={styles.stack}>
            <Text type="strong">
                {count > OUTLINES_MAX ? 'Zoom in to see every sheet' : 'Tap a sheet to choose it'}
            </Text>
            <View style={styles.key}>
                {(Object.keys(OWNERSHIP_LABELS) as OwnershipStatus[]).map((ownership) => (
                    <View key={ownership} style={styles.keyEntry}>
                        <View style={styles.swatchGround}>
                            <View
                                style={[
                                    styles.swatch,
                                    {
                                        borderColor: colors[ownership],
                                        backgroundColor: colors[`${ownership}Tint`],
                                    },
                                ]}
                            />
                        </View>
                        <Text type="detail" tone="muted">
                            {OWNERSHIP_LABELS[ownership]}
                        </Text>
                    </View>
                ))}
            </View>
            {children}
        </View>
    );
}

export function ShopMap({ products, origin, notice, onSwitchView }: ShopViewProps) {
    const styles = useStyles();
    const map = useRef<LayeredMapHandle>(null);
    const [scale, setScale] = useState<Scale>(() =>
        products.some((product) => product.scale === 25000) ? 25000 : 50000,
    );
    const atScale = useMemo(
        () => products.filter((product) => product.scale === scale),
        [products, scale],
    );
    const [opensOn] = useState(() => ({ bbox: nearestSheetsBbox(atScale, origin) }));
    const [selectedId, select] = useState<string>();
    const selected = atScale.find(({ id }) => id === selectedId);

    const overlay = (
        <MapOverlay edges={[]}>
            <View style={styles.bar}>
                <Chips on="map" label="Scale" options={SCALES} value={scale} onChange={setScale} />
                <SquareButton
                    label="Show as a list"
                    icon="format-list-bulleted"
                    onPress={onSwitchView}
                />
            </View>
            <View style={styles.foot}>
                <Attribution />
                <Card overMap style={styles.selection}>
                    {selected ? (
                        <Selection key={selected.id} product={selected} />
                    ) : (
                        <Guide products={atScale} onShow={(request) => map.current?.show(request)}>
                            {notice}
                        </Guide>
                    )}
                </Card>
            </View>
        </MapOverlay>
    );
    return (
        <LayeredMap
            ref={map}
            gridless
            opensOn={opensOn}
            overlay={overlay}
            onPress={(at) => select(atScale.find((product) => covers(product, at))?.id)}
        >
            <ShopSheets products={atScale} selectedId={selectedId} onSelect={select} />
        </LayeredMap>
    );
}
