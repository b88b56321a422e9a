import { gapM, type MapProduct, overviewZoomOf } from '@hachure/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { bboxAround, nearestFirst } from '../../services/shop/browse';
import { selectCollectionsOf } from '../../services/shop/collections';
import { useTheme } from '../../theme/theme';
import { Button } from '../Common/Button';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import type { LayeredMapHandle } from '../Map/LayeredMap';
import { useScene } from '../Map/scene';
import type { OwnershipStatus } from '../Map/SheetOutline';
import { OWNERSHIP_LABELS } from './ownership';
import { PriceOrStatus, ProductRow } from './ProductRow';
import { OUTLINES_MAX, useProductsInView } from './ShopSheets';
import { useStyles } from './style';

interface ShopGuideProps {
    /** Of one scale. */
    products: MapProduct[];
    scaleName: string;
    onShow: LayeredMapHandle['show'];
}

function NothingHere({ products, scaleName, onShow }: ShopGuideProps) {
    const units = useUnits();
    const { centre } = useScene().view;
    const nearest = useMemo(() => nearestFirst(products, centre)[0], [products, centre]);
    return (
        <>
            <View>
                <Text type="strong">No {scaleName} maps on sale here yet</Text>
                {nearest && (
                    <Text type="detail" tone="muted">
                        The nearest is {nearest.name}, {units.distance(gapM(nearest.bbox, centre))}{' '}
                        away.
                    </Text>
                )}
            </View>
            {nearest && (
                <Button
                    look="quiet"
                    label="Go to the nearest"
                    onPress={() => onShow({ bbox: bboxAround(nearest, products) })}
                />
            )}
        </>
    );
}

function OutlineKey() {
    const styles = useStyles();
    const { colors } = useTheme();
    return (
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
    );
}

/** What to do next on the shop's map, while no sheet is chosen. */
export function ShopGuide(props: ShopGuideProps) {
    const styles = useStyles();
    const { isNarrow, isShort } = useFrame();
    const { view } = useScene();
    const inView = useProductsInView(props.products);
    const central = useMemo(() => nearestFirst(inView, view.centre)[0], [inView, view]);
    const collection = useAppSelector((state) => central && selectCollectionsOf(state, central)[0]);
    const press = useIsDesktop() ? 'Click' : 'Tap';
    if (!central) return <NothingHere {...props} />;

    const hint =
        view.zoom > overviewZoomOf(central) + 1.5
            ? `${press} a sheet for a sharp preview`
            : `${press} a sheet to choose it`;
    return (
        <>
            <View style={styles.stack}>
                <Text type="strong">
                    {inView.length > OUTLINES_MAX ? 'Zoom in to see every sheet' : hint}
                </Text>
                <OutlineKey />
            </View>
            {collection && !isNarrow && !isShort && (
                <View style={styles.ruledOff}>
                    <ProductRow inset product={collection}>
                        <PriceOrStatus product={collection} />
                    </ProductRow>
                </View>
            )}
        </>
    );
}
