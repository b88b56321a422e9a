import { areaKm2, type Collection, cornersOf, type MapProduct } from '@hachure/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useMapView } from '../../providers/services';
import {
    formatBytes,
    formatCount,
    formatScale,
    formatWhole,
} from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { COUNTRY_NAMES } from '../../services/shop/browse';
import { selectSheetsOf } from '../../services/shop/collections';
import { useTheme } from '../../theme/theme';
import { Card } from '../Common/Card';
import { Figure, Figures } from '../Common/Figures';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { Attribution } from '../Map/Attribution';
import { LayeredMap } from '../Map/LayeredMap';
import { ProductPage } from './ProductPage';
import { Saving } from './Saving';
import { OUTLINES_MAX, ShopSheets } from './ShopSheets';
import { useStyles } from './style';
import { useShopTiles } from './useShopTiles';

interface CollectionProps {
    collection: Collection;
    sheets: MapProduct[];
    ownedSheets: MapProduct[];
}

function CollectionMap({ collection, sheets, ownedSheets }: CollectionProps) {
    const styles = useStyles();
    const { colors } = useTheme();
    const { Line } = useMapView();
    const edges = useMemo(
        () => collection.outlines.map((outline) => cornersOf([...outline, outline[0]!])),
        [collection],
    );
    // A country has too many sheets to outline, so only those that the user has are picked out.
    const outlined = [sheets, ownedSheets].find(({ length }) => length <= OUTLINES_MAX) ?? [];
    const credit = (
        <View style={styles.pictureCredit}>
            <Attribution />
        </View>
    );
    return (
        <LayeredMap
            still
            gridless
            opensOn={{ bbox: collection.bbox }}
            overlay={credit}
            {...useShopTiles(sheets[0])}
        >
            <ShopSheets products={outlined} />
            {edges.map((points, index) => (
                <Line key={index} points={points} color={colors.forSale} widthPt={3} level={0} />
            ))}
        </LayeredMap>
    );
}

function CollectionFacts({ collection, sheets, ownedSheets }: CollectionProps) {
    const units = useUnits();
    const isOwned = useAppSelector((state) => collection.id in state.shop.ownedCollections);
    const countries = new Set(sheets.map(({ country }) => COUNTRY_NAMES[country]));
    const scales = [...new Set(sheets.map(({ scale }) => scale))].map(formatScale);
    const km2 = collection.outlines.reduce((sum, outline) => sum + areaKm2(outline), 0);
    const share = ownedSheets.length === sheets.length ? 'all' : formatWhole(ownedSheets.length);
    return (
        <Card>
            <View>
                <Text type="detail" tone="muted">
                    {dotted('Collection', ...countries, ...scales)}
                </Text>
                <Text role="heading" type="heading">
                    {collection.name}
                </Text>
            </View>
            <Figures>
                <Figure label="Sheets" value={formatWhole(sheets.length)} />
                <Figure label="Area" value={units.area(km2)} />
                <Figure label="Download" value={formatBytes(collection.size_bytes)} />
            </Figures>
            {isOwned && (
                <Status urgent icon="check-circle" tone="good" text="This collection is yours." />
            )}
            {!isOwned && ownedSheets.length > 0 && (
                <Status
                    icon="cloud-check-outline"
                    text={`You already own ${share} of its ${formatCount(sheets.length, 'sheet')}.`}
                />
            )}
            <Saving collection={collection} />
            <Text type="detail" tone="muted">
                One purchase gives every sheet, and any that are added later. Download them all, or
                only those that you need.
            </Text>
        </Card>
    );
}

export function CollectionPage({ collection }: { collection: Collection }) {
    const sheets = useAppSelector((state) => selectSheetsOf(state, collection));
    const owned = useAppSelector((state) => state.shop.owned);
    const ownedSheets = useMemo(() => sheets.filter(({ id }) => id in owned), [sheets, owned]);
    const ownedFirst = useMemo(
        () => [...new Set([...ownedSheets, ...sheets])],
        [ownedSheets, sheets],
    );
    const props = { collection, sheets, ownedSheets };
    return (
        <ProductPage product={collection} picture={<CollectionMap {...props} />} rows={ownedFirst}>
            <CollectionFacts {...props} />
        </ProductPage>
    );
}
