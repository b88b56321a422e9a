import { type Camera, centreOf, type MapProduct, type Scale } from '@hachure/core';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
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
} from '../../services/shop/browse';
import { SquareButton } from '../Common/Button';
import { Card } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { Text } from '../Common/Text';
import { Attribution } from '../Map/Attribution';
import { Covering } from '../Map/Covering';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { MapOverlay } from '../Map/MapFrame';
import { ProductRow } from './ProductRow';
import { ShopGuide } from './ShopGuide';
import type { ShopViewProps } from './ShopList';
import { ShopSheets } from './ShopSheets';
import { SCALES } from './ownership';
import { useStyles } from './style';
import { PurchasePanel } from './PurchasePanel';
import { useShopTiles } from './useShopTiles';

/** Close enough that no sheet which is not near comes into view. */
const NOTHING_NEAR_ZOOM = 10.5;

function Selection({ product }: { product: MapProduct }) {
    const [neighbours] = describeNeighbours(product, useAppSelector(selectMySheets));
    return (
        <>
            <ProductRow inset product={product}>
                {neighbours && (
                    <Text type="status" tone="good" numberOfLines={1}>
                        {neighbours}
                    </Text>
                )}
            </ProductRow>
            {!useFrame().isShort && <PurchasePanel product={product} />}
        </>
    );
}

export function ShopMap({ products, origin, notice, onSwitchView }: ShopViewProps) {
    const styles = useStyles();
    const map = useRef<LayeredMapHandle>(null);
    const [nearest] = useState(() => nearestFirst(products, origin)[0]!);
    const [scale, setScale] = useState<Scale>(() =>
        products.some(
            (product) => product.scale === 25000 && isNear(product, centreOf(nearest.bbox)),
        )
            ? 25000
            : nearest.scale,
    );
    const atScale = useMemo(
        () => products.filter((product) => product.scale === scale),
        [products, scale],
    );
    const [opensOn] = useState(() =>
        !origin.isKnown || isNear(nearest, origin)
            ? { bbox: bboxAround(nearest, [nearest, ...atScale]) }
            : { centre: origin, zoom: NOTHING_NEAR_ZOOM },
    );
    const [centre, setCentre] = useState(() => centreOf(nearest.bbox));
    const credited = useMemo(
        () => atScale.find((product) => covers(product, centre)) ?? atScale[0],
        [atScale, centre],
    );
    const tiles = useShopTiles(credited);
    const [selectedId, select] = useState<string>();
    const selected = atScale.find(({ id }) => id === selectedId);

    // Not each time that the card changes, or choosing a sheet would move it from under the finger.
    const isFitted = useRef(false);
    function fitOnce() {
        if (!isFitted.current) map.current?.show(opensOn);
        isFitted.current = true;
    }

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
            <Covering style={styles.foot} onLayout={fitOnce}>
                <Attribution />
                <Card overMap style={styles.selection}>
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
                </Card>
            </Covering>
        </MapOverlay>
    );
    return (
        <LayeredMap
            ref={map}
            gridless
            opensOn={opensOn}
            overlay={overlay}
            onPress={(at) => select(atScale.find((product) => covers(product, at))?.id)}
            onMove={(camera: Camera, atRest) => atRest && setCentre(camera.centre)}
            {...tiles}
        >
            <ShopSheets products={atScale} selectedId={selectedId} onSelect={select} />
        </LayeredMap>
    );
}
