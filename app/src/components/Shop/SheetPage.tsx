import { previewTileOf, type Sheet } from '@hachure/core';
import { useMemo } from 'react';
import { Image, View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { formatBytes } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { spaceFor } from '../../services/maps/space';
import type { State } from '../../store/store';
import { Button } from '../Common/Button';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { useSheetPicture } from './pictures';
import { ProductPage } from './ProductPage';
import { SheetFacts } from './SheetFacts';
import { useStyles } from './style';
import { useCanBuy } from './useCanBuy';
import { selectShopTilesReachable } from './useShopTiles';

function SheetPicture({ sheet }: { sheet: Sheet }) {
    const styles = useStyles();
    const go = useGo();
    const uri = useSheetPicture(sheet, 'preview');
    const catalogue = useAppSelector((state) => state.shop.catalogue);
    const isReachable = useAppSelector(selectShopTilesReachable);
    const hasPreview = useMemo(
        () => catalogue.some((onSale) => onSale.id === sheet.id && previewTileOf(onSale)),
        [catalogue, sheet.id],
    );
    return (
        <View style={styles.pictureFrame}>
            <Icon name="map-outline" tone="stale" size={40} />
            {uri === null && (
                <Text type="detail" tone="mapInk">
                    The preview needs a connection
                </Text>
            )}
            {uri && (
                <Image
                    aria-label={`Preview of ${sheet.name}`}
                    source={{ uri }}
                    style={styles.picture}
                />
            )}
            {hasPreview && isReachable && (
                <View style={styles.explore}>
                    <Button
                        icon="magnify-plus-outline"
                        label="Preview"
                        onPress={() => go.page('Preview', { id: sheet.id })}
                    />
                </View>
            )}
        </View>
    );
}

function selectDownloadForecast(state: State, sheet: Sheet): string {
    const { settings, device } = state;
    const { connection, space } = device;
    const mobile = settings.wifi_only ? 'Downloads when on Wi-Fi' : 'Asks before using mobile data';
    const when = { wifi: 'Downloads now on Wi-Fi', mobile, offline: 'You are offline' }[connection];
    const fits = !space || space.freeBytes >= spaceFor(state, [sheet]).neededBytes;
    return dotted(
        fits ? when : 'Not enough space to download it',
        space && `${formatBytes(space.freeBytes)} free`,
    );
}

export function SheetPage({ sheet }: { sheet: Sheet }) {
    const canBuy = useCanBuy();
    const isDesktop = useIsDesktop();
    const forecast = useAppSelector((state) =>
        isDesktop || sheet.id in state.installs.maps || !(canBuy || sheet.id in state.shop.owned)
            ? null
            : selectDownloadForecast(state, sheet),
    );
    return (
        <ProductPage
            product={sheet}
            picture={<SheetPicture sheet={sheet} />}
            overlapsPicture
            footnote={forecast}
        >
            <SheetFacts sheet={sheet} />
        </ProductPage>
    );
}
