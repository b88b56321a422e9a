import type { Sheet } from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Image, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Pages } from '../../navigation/routes';
import { useFrame } from '../../providers/FrameProvider';
import { useAppSelector, useServices } from '../../providers/services';
import { formatBytes } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { selectProduct } from '../../services/shop/browse';
import type { State } from '../../store/store';
import { EmptyState } from '../Common/EmptyState';
import { Icon } from '../Common/Icon';
import { BackButton, Page } from '../Common/Page';
import { Text } from '../Common/Text';
import { useSheetPicture } from './pictures';
import { ProductFacts } from './ProductFacts';
import { useStyles } from './style';
import { PurchasePanel } from './PurchasePanel';

const PREVIEW_SHARE = 0.44;

function Preview({ sheet, style }: { sheet: Sheet; style: ViewStyle }) {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    const uri = useSheetPicture(sheet, 'preview');
    return (
        <View style={[styles.preview, style]}>
            <Icon name="map-outline" tone="stale" size={40} />
            {uri === null && (
                <Text type="detail" tone="mapInk">
                    The preview needs a connection
                </Text>
            )}
            {uri && (
                <>
                    <Image
                        aria-label={`Preview of ${sheet.name}`}
                        source={{ uri }}
                        style={styles.picture}
                    />
                    <View style={[styles.tag, styles.previewTag, { top }]}>
                        <Text type="tag" tone="slate">
                            Preview
                        </Text>
                    </View>
                </>
            )}
        </View>
    );
}

function selectOutlook({ device: { connection, space }, settings }: State): string {
    const onMobile = settings.wifi_only
        ? 'Downloads when on Wi-Fi'
        : 'Asks before using mobile data';
    const when = { wifi: 'Downloads now on Wi-Fi', mobile: onMobile, offline: 'You are offline' }[
        connection
    ];
    return dotted(when, space && `${formatBytes(space.freeBytes)} free`);
}

export function ProductScreen({ route }: NativeStackScreenProps<Pages, 'Product'>) {
    const { id } = route.params;
    const styles = useStyles();
    const { top, left, right, bottom } = useSafeAreaInsets();
    const { height, isLandscape, isShort } = useFrame();
    const { billing } = useServices().device;
    const sheet = useAppSelector(
        (state) => selectProduct(state, id) ?? state.installs.maps[id]?.sheet,
    );
    const outlook = useAppSelector((state) =>
        id in state.installs.maps || !(billing.connected || id in state.shop.owned)
            ? null
            : selectOutlook(state),
    );
    if (!sheet) {
        return (
            <Page title="Map">
                <EmptyState
                    icon="map-marker-off-outline"
                    title="No longer on sale"
                    message="Go back to the shop to see what covers this place now."
                />
            </Page>
        );
    }
    return (
        <View style={[styles.product, isLandscape && styles.beside]}>
            {isLandscape && <Preview sheet={sheet} style={styles.fill} />}
            <View style={[styles.fill, isLandscape && { paddingTop: top, paddingRight: right }]}>
                <ScrollView key={id}>
                    {!isLandscape && (
                        <Preview sheet={sheet} style={{ height: height * PREVIEW_SHARE }} />
                    )}
                    <View style={[styles.facts, !isLandscape && styles.overPreview]}>
                        <ProductFacts sheet={sheet} />
                    </View>
                </ScrollView>
                <View style={[styles.purchaseBand, { paddingBottom: bottom }]}>
                    <View style={[styles.purchasePanel, styles.stack]}>
                        <PurchasePanel sheet={sheet} />
                        {outlook && !isShort && (
                            <Text type="detail" tone="muted" style={styles.centred}>
                                {outlook}
                            </Text>
                        )}
                    </View>
                </View>
            </View>
            <View style={[styles.back, { top, left }]}>
                <BackButton />
            </View>
        </View>
    );
}
