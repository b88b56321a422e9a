import type { Position } from '@hachure/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import {
    selectCompleteSheets,
    sheetsToFill,
    totalM,
    uncovered,
} from '../../services/routes/coverage';
import { selectObtainable } from '../../services/shop/browse';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { ProductRow } from '../Shop/ProductRow';
import { PurchasePanel } from '../Shop/PurchasePanel';
import { useStyles } from './style';

const OFFERS_AT_FIRST = 4;

export function CoverageCard({ points }: { points: Position[] }) {
    const styles = useStyles();
    const units = useUnits();
    const installed = useAppSelector(selectCompleteSheets);
    const products = useAppSelector(selectObtainable);
    const owned = useAppSelector((state) => state.shop.owned);
    const shopKnown = useAppSelector((state) => state.shop.catalogue.length > 0);
    const [shownCount, setShownCount] = useState(OFFERS_AT_FIRST);
    const gaps = useMemo(() => uncovered(points, installed), [points, installed]);
    const { offers, unsoldM } = useMemo(
        () => sheetsToFill(gaps, products, owned),
        [gaps, products, owned],
    );
    return (
        <Card title="Maps for this route">
            {gaps.length === 0 ? (
                <Status
                    icon="check-circle"
                    tone="good"
                    text="Your installed maps cover all of it."
                />
            ) : (
                <Status
                    icon="alert-circle"
                    tone="danger"
                    text={`${units.distance(totalM(gaps))} of it is not on your installed maps.`}
                />
            )}
            {unsoldM > 0 && (
                <Text type="detail" tone="muted">
                    {shopKnown
                        ? `No map on sale covers ${units.distance(unsoldM)} of that.`
                        : 'Go online once to see which maps cover it.'}
                </Text>
            )}
            {offers.slice(0, shownCount).map(({ product, lengthM }) => (
                <View key={product.id} style={styles.offer}>
                    <ProductRow inset sheet={product}>
                        <Text type="status" tone="good">
                            Covers {units.distance(lengthM)}
                        </Text>
                    </ProductRow>
                    <PurchasePanel sheet={product} />
                </View>
            ))}
            {offers.length > shownCount && (
                <Button
                    look="quiet"
                    label={`Show all ${offers.length}`}
                    onPress={() => setShownCount(offers.length)}
                />
            )}
        </Card>
    );
}
