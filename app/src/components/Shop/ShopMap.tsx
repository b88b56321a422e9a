import { bboxesMeet, type MapProduct, type Position, type Scale } from '@hachure/core';
import { useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector } from '../../providers/services';
import { formatScale } from '../../services/format/quantities';
import { covers } from '../../services/maps/covers';
import {
    bboxAround,
    describeNeighbours,
    isNear,
    nearestFirst,
    selectMySheets,
    type ShopOrigin,
} from '../../services/shop/browse';
import { SquareButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { Text } from '../Common/Text';
import { Attribution } from '../Map/Attribution';
import { Covering } from '../Map/Covering';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { MapOverlay } from '../Map/MapFrame';
import { PriceOrStatus, ProductRow } from './ProductRow';
import { ShopGuide } from './ShopGuide';
import type { ShopViewProps } from './ShopList';
import { ShopSheets } from './ShopSheets';
import { SCALES } from './ownership';
import { useStyles } from './style';
import { PurchasePanel } from './PurchasePanel';
import { useShopTiles } from './useShopTiles';

/** Close enough that no sheet which is not near comes into view. */
const NOTHING_NEAR_ZOOM = 10.8;

/** The nearest sheets, at the finer scale if it has any there. If none is near, the user's place. */
function openingOf(products: MapProduct[], origin: ShopOrigin) {
    const nearest = nearestFirst(products, origin)[0]!;
    const around = products.filter((product) => bboxesMeet(product.bbox, nearest.bbox));
    const scale = Math.min(...around.map((product) => product.scale)) as Scale;
    if (origin.isKnown && !isNear(nearest, origin))
        return { scale, view: { centre: origin, zoom: NOTHING_NEAR_ZOOM } };
    return {
        scale,
        view: {
            bbox: bboxAround(
                nearest,
                products.filter((product) => product.scale === scale),
            ),
        },
    };
}

function Selection({ product }: { product: MapProduct }) {
    const [neighbours] = describeNeighbours(product, useAppSelector(selectMySheets));
    // With no room for the Buy button, the row leads to the page that has it.
    if (useFrame().isShort)
        return (
            <ProductRow inset product={product}>
                <PriceOrStatus product={product} />
            </ProductRow>
        );
    return (
        <>
            <ProductRow inset product={product}>
                {neighbours && (
                    <Text type="status" tone="good" numberOfLines={2}>
                        {neighbours}
                    </Text>
                )}
            </ProductRow>
            <PurchasePanel product={product} />
        </>
    );
}

export function ShopMap({ products, origin, notice, onSwitchView }: ShopViewProps) {
    const styles = useStyles();
    const map = useRef<LayeredMapHandle>(null);
    const [opening] = useState(() => openingOf(products, origin));
    const [scale, setScale] = useState(opening.scale);
    const atScale = useMemo(
        () => products.filter((product) => product.scale === scale),
        [products, scale],
    );
    const [centre, setCentre] = useState<Position>(origin);
    const credited = useMemo(
        () => atScale.find((product) => covers(product, centre)) ?? atScale[0],
        [atScale, centre],
    );
    const tiles = useShopTiles(credited);
    const [selectedId, select] = useState<string>();
    const selected = atScale.find(({ id }) => id === selectedId);

    // Fit only once. Refitting as the card changes would move a tapped sheet from under the finger.
    const isFitted = useRef(false);
    function fitOnce() {
        if (!isFitted.current) map.current?.show(opening.view);
        isFitted.current = true;
    }

    const overlay = (
        <MapOverlay edges={[]}>
            <Covering style={styles.bar} onLayout={fitOnce}>
                <Chips on="map" label="Scale" options={SCALES} value={scale} onChange={setScale} />
                <SquareButton
                    label="Show as a list"
                    icon="format-list-bulleted"
                    onPress={onSwitchView}
                />
            </Covering>
            <Covering style={styles.foot} onLayout={fitOnce}>
                <Attribution />
                <Card overMap style={styles.selection}>
                    <ScrollView tabIndex={0} contentContainerStyle={styles.selectionContent}>
                        {selected ? (
                            <Selection key={selected.id} product={selected} />
                        ) : (
                            <>
                                <ShopGuide
                                    products={atScale}
                                    scaleName={formatScale(scale)}
                                    onShow={(request) => map.current?.show(request)}
                                />
                                {notice}
                            </>
                        )}
                    </ScrollView>
                </Card>
            </Covering>
        </MapOverlay>
    );
    return (
        <LayeredMap
            ref={map}
            gridless
            opensOn={opening.view}
            overlay={overlay}
            onPress={(at) => select(atScale.find((product) => covers(product, at))?.id)}
            onMove={(camera, atRest) => atRest && setCentre(camera.centre)}
            {...tiles}
        >
            <ShopSheets products={atScale} selectedId={selectedId} onSelect={select} />
        </LayeredMap>
    );
}
