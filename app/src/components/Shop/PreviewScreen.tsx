import {
    type Bbox,
    type Camera,
    centreOf,
    cornersOf,
    gapM,
    type MapProduct,
    outlineOfBbox,
    previewTileOf,
    type Tile,
    tileBbox,
} from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import type { Pages } from '../../navigation/routes';
import { useAppSelector, useMapView } from '../../providers/services';
import { useTheme } from '../../theme/theme';
import { Card } from '../Common/Card';
import { BackButton } from '../Common/Page';
import { Text } from '../Common/Text';
import { Attribution } from '../Map/Attribution';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { MapOverlay } from '../Map/MapFrame';
import { SheetOutline } from '../Map/SheetOutline';
import { UnknownProduct } from './ProductScreen';
import { useStyles } from './style';
import { useShopTiles } from './useShopTiles';

const RETURN_MS = 300;
const VEIL_DEG = 5;

/** Pales all round the square, where the server gives only an enlarged overview. */
function Veil({ around: [west, south, east, north] }: { around: Bbox }) {
    const { Area } = useMapView();
    const { colors } = useTheme();
    const sides: Bbox[] = [
        [west - VEIL_DEG, north, east + VEIL_DEG, north + VEIL_DEG],
        [west - VEIL_DEG, south - VEIL_DEG, east + VEIL_DEG, south],
        [west - VEIL_DEG, south, west, north],
        [east, south, east + VEIL_DEG, north],
    ];
    return sides.map((side, index) => (
        <Area
            key={index}
            points={cornersOf(outlineOfBbox(side))}
            color="transparent"
            widthPt={0}
            fillColor={colors.mapVeil}
        />
    ));
}

function PreviewMap({ sheet, tile }: { sheet: MapProduct; tile: Tile }) {
    const styles = useStyles();
    const map = useRef<LayeredMapHandle>(null);
    const tiles = useShopTiles(sheet, { withPreviews: true });
    const bbox: Bbox = useMemo(() => tileBbox(tile), [tile]);

    function keepInView({ centre, zoom }: Camera, atRest: boolean) {
        const isAway = gapM(bbox, centre) > 0;
        if (!atRest || (!isAway && zoom >= tile.z - 1)) return;
        map.current?.show({ centre: centreOf(bbox), zoom: Math.max(zoom, tile.z) }, RETURN_MS);
    }
    const overlay = (
        <MapOverlay edges={['top', 'right', 'bottom', 'left']}>
            <View style={styles.bar}>
                <BackButton />
            </View>
            <View style={styles.foot}>
                <Attribution />
                <Card overMap style={styles.selection}>
                    <View>
                        <Text role="heading" type="row">
                            Preview of {sheet.name}
                        </Text>
                        <Text type="detail" tone="muted">
                            {tiles.underSheets
                                ? 'Pan and zoom inside the square. The whole sheet has this detail.'
                                : 'The preview needs a connection.'}
                        </Text>
                    </View>
                </Card>
            </View>
        </MapOverlay>
    );
    return (
        <LayeredMap
            ref={map}
            gridless
            opensOn={{ centre: centreOf(bbox), zoom: sheet.max_zoom - 0.5 }}
            onMove={keepInView}
            overlay={overlay}
            {...tiles}
        >
            <Veil around={bbox} />
            <SheetOutline outline={outlineOfBbox(bbox)} ownership="forSale" />
        </LayeredMap>
    );
}

/** A small part of a sheet in full detail, to try before paying. */
export function PreviewScreen({ route }: NativeStackScreenProps<Pages, 'Preview'>) {
    const catalogue = useAppSelector((state) => state.shop.catalogue);
    const sheet = catalogue.find(({ id }) => id === route.params.id);
    const tile = useMemo(() => sheet && previewTileOf(sheet), [sheet]);
    return sheet && tile ? <PreviewMap sheet={sheet} tile={tile} /> : <UnknownProduct />;
}
