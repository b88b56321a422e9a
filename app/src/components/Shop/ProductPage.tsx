import type { Collection, Product, Sheet } from '@hachure/core';
import { FlashList } from '@shopify/flash-list';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFrame } from '../../providers/FrameProvider';
import { BackButton } from '../Common/Page';
import { Text } from '../Common/Text';
import { PriceOrStatus, ProductRow } from './ProductRow';
import { PurchasePanel } from './PurchasePanel';
import { OVERLAP_PT, TOP_BAR_PT, useStyles } from './style';

const PICTURE_SHARE = 0.44;

interface ProductPageProps extends PropsWithChildren {
    product: Sheet | Collection;
    picture: ReactNode;
    /** Not for a map, whose platform logo must stay in sight. */
    overlapsPicture?: boolean;
    /** Listed after the children. There can be thousands. */
    rows?: Product[];
    /** A line under the button. */
    footnote?: string | null;
}

/** A picture with facts beneath or beside it, and the next step always in reach. */
export function ProductPage({
    product,
    picture,
    overlapsPicture,
    rows = [],
    footnote,
    children,
}: ProductPageProps) {
    const styles = useStyles();
    const { top, left, right, bottom } = useSafeAreaInsets();
    const { height, isLandscape, isNarrow, isShort } = useFrame();
    const [factsReachBack, setFactsReachBack] = useState(false);
    const picturePt = Math.round(height * PICTURE_SHARE);
    const hasBar = factsReachBack && !isLandscape;

    const header = (
        <>
            {!isLandscape && <View style={{ height: picturePt }}>{picture}</View>}
            <View style={[styles.facts, overlapsPicture && !isLandscape && styles.overPicture]}>
                {children}
            </View>
        </>
    );
    return (
        <View style={[styles.product, isLandscape && styles.beside]}>
            {isLandscape && <View style={styles.fill}>{picture}</View>}
            <View style={[styles.fill, isLandscape && { paddingTop: top, paddingRight: right }]}>
                <FlashList
                    tabIndex={0}
                    data={rows}
                    keyExtractor={({ id }) => id}
                    ListHeaderComponent={header}
                    renderItem={({ item }) => (
                        <View style={styles.productRow}>
                            <ProductRow product={item}>
                                <PriceOrStatus product={item} />
                            </ProductRow>
                        </View>
                    )}
                    maintainVisibleContentPosition={{ disabled: true }}
                    onScroll={({ nativeEvent: { contentOffset } }) =>
                        setFactsReachBack(
                            contentOffset.y > picturePt - OVERLAP_PT - top - TOP_BAR_PT,
                        )
                    }
                />
                <View style={[styles.purchaseBand, { paddingBottom: bottom }]}>
                    <View style={[styles.purchasePanel, styles.stack]}>
                        <PurchasePanel product={product} />
                        {footnote && !isNarrow && !isShort && (
                            <Text type="detail" tone="muted" style={styles.centred}>
                                {footnote}
                            </Text>
                        )}
                    </View>
                </View>
            </View>
            <View
                style={[
                    styles.topBar,
                    hasBar && styles.solidBar,
                    { paddingTop: top, paddingLeft: left },
                ]}
            >
                <View style={styles.topBarRow}>
                    <BackButton />
                    {hasBar && (
                        <Text aria-hidden type="subheading" numberOfLines={1} style={styles.fill}>
                            {product.name}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}
