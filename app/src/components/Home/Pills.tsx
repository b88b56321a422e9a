import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop } from '../../providers/services';
import { formatBytes, formatScale } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { BASIC_IDS } from '../../services/maps/basicLayers';
import { selectNotReady } from '../../services/maps/mapStatus';
import { selectOffer } from '../../services/shop/browse';
import { type Action, IconButton } from '../Common/Button';
import { Icon, type IconName } from '../Common/Icon';
import { Text, type Tone } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useMapStatusText } from '../MyMaps/useMapStatusText';
import { useDownload } from '../MyMaps/useDownload';
import { useCanBuy } from '../Shop/useCanBuy';
import { usePriceText } from '../Shop/usePrices';
import { useStyles } from './style';

interface PillContentProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    detail: string;
}

interface PillProps extends PillContentProps {
    onPress(): void;
    close?: Action;
}

function PillContent({ icon, tone = 'good', title, detail }: PillContentProps) {
    const styles = useStyles();
    return (
        <>
            <Icon name={icon} tone={tone} size={22} />
            <View style={styles.shrink}>
                <Text type="tag" numberOfLines={1}>
                    {title}
                </Text>
                <Text type="label" tone="muted">
                    {detail}
                </Text>
            </View>
        </>
    );
}

export function Pill({ onPress, close, ...content }: PillProps) {
    const styles = useStyles();
    return (
        <View style={styles.pill}>
            <Touchable onPress={onPress} style={[styles.pillBody, close && styles.beforeClose]}>
                <PillContent {...content} />
            </Touchable>
            {close && <IconButton {...close} icon="close" tone="muted" />}
        </View>
    );
}

/** On a desktop's first visit the basic map has to be fetched, and until then the map is blank. */
export function BasicMapPill() {
    const styles = useStyles();
    const hasAny = useAppSelector((state) => BASIC_IDS.world in state.installs.tileSources);
    if (!useIsDesktop() || hasAny) return null;
    return (
        <View style={[styles.pill, styles.pillBody]}>
            <PillContent
                icon="map-clock-outline"
                title="No basic map yet"
                detail="It is fetched once, and then works offline"
            />
        </View>
    );
}

/** Shows that sheets are being checked or downloaded, what they wait for, or that they failed. */
export function DownloadPill() {
    const go = useGo();
    const [first, ...rest] = useAppSelector(selectNotReady);
    const { line, share } = useMapStatusText(first?.product_id ?? '');
    if (!first) return null;
    return (
        <Pill
            icon={line.icon}
            tone={line.tone}
            title={
                rest.length > 0 ? `${first.sheet.name} and ${rest.length} more` : first.sheet.name
            }
            detail={dotted(line.text, share !== null && `${Math.floor(share * 100)}%`)}
            onPress={() => go.tab('MyMaps', { screen: 'Bought' })}
        />
    );
}

export function OfferPill() {
    const go = useGo();
    const download = useDownload();
    const canBuy = useCanBuy();
    const product = useAppSelector(selectOffer);
    const owned = useAppSelector((state) => !!product && product.id in state.shop.owned);
    const price = usePriceText(product);
    if (!product || !(owned || canBuy)) return null;
    return (
        <Pill
            icon={owned ? 'download' : 'map-plus'}
            title={`${owned ? 'Download' : 'Buy'} ${product.name}`}
            detail={dotted(
                formatScale(product.scale),
                owned ? formatBytes(product.size_bytes) : (price ?? 'In a collection'),
            )}
            onPress={() => (owned ? download([product]) : go.page('Product', { id: product.id }))}
        />
    );
}
