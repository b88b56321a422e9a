import { isCollection, type Sheet, type Stretch } from '@hachure/core';
import { useMemo, useState } from 'react';
import { shallowEqual, useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { routeOfferChosen, selectOpenPurchases } from '../../reducer/shop.reducer';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { totalSizeBytes } from '../../services/maps/collectionStatus';
import { type MapStatus, selectMapStatus } from '../../services/maps/mapStatus';
import { selectObtainable } from '../../services/shop/browse';
import {
    choicesFor,
    mostDetailed,
    planPurchases,
    type PlanRow,
    sheetsAlong,
} from '../../services/shop/routePlan';
import { Button } from '../Common/Button';
import { Chips } from '../Common/Chips';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { MapStatusLine } from '../MyMaps/MapStatusLine';
import { useDownload } from '../MyMaps/useDownload';
import { Checkout } from './Checkout';
import { DataGaps } from './DataGaps';
import { ProductRow } from './ProductRow';
import { useLocalPrices, usePriceText } from './usePrices';

const ROWS_AT_FIRST = 4;
const AIMS = [
    ['cheapest', 'Cheapest'],
    ['detailed', 'Most detailed'],
] as const;
const WAITING_FOR_USER: MapStatus[] = [
    'not_installed',
    'paused',
    'mobile_data',
    'failed',
    'import_stopped',
    'signed_out',
];

function usePlans(gaps: Stretch[]) {
    const sheets = useAppSelector(selectObtainable);
    const collections = useAppSelector((state) => state.shop.collections);
    const owned = useAppSelector((state) => state.shop.owned);
    const openIds = useAppSelector(
        (state) => selectOpenPurchases(state).map(({ id }) => id),
        shallowEqual,
    );
    const market = useMemo(() => ({ collections, owned, openIds }), [collections, owned, openIds]);
    const parts = useMemo(() => sheetsAlong(gaps, sheets), [gaps, sheets]);
    const prices = useLocalPrices(useMemo(() => choicesFor(parts, market).flat(), [parts, market]));
    return useMemo(
        () => ({
            cheapest: planPurchases(parts, market, prices),
            detailed: planPurchases(mostDetailed(parts), market, prices),
        }),
        [parts, market, prices],
    );
}

function OfferRow({ product, sheets, lengthM }: PlanRow) {
    const units = useUnits();
    const isOwned = useAppSelector((state) => product.id in state.shop.owned);
    const price = usePriceText(product);
    return (
        <ProductRow inset product={product}>
            <Text type="status" tone="good">
                {dotted(`Covers ${units.distance(lengthM)}`, isOwned ? 'Yours' : price)}
            </Text>
            {isCollection(product) && sheets.length < product.sheet_ids.length && (
                <Text type="detail" tone="muted">
                    This route needs {formatCount(sheets.length, 'sheet')},{' '}
                    {formatBytes(totalSizeBytes(sheets))}
                </Text>
            )}
            {isOwned && <MapStatusLine id={product.id} />}
        </ProductRow>
    );
}

function DownloadButton({ sheets }: { sheets: Sheet[] }) {
    const download = useDownload();
    return (
        sheets.length > 0 && (
            <Button
                icon="download"
                label={dotted('Download', formatBytes(totalSizeBytes(sheets)))}
                onPress={() => download(sheets)}
            />
        )
    );
}

/** The cheapest way to fill a route's gaps, with one button that buys and downloads it all. */
export function RouteOffer({ gaps }: { gaps: Stretch[] }) {
    const units = useUnits();
    const isShopKnown = useAppSelector((state) => state.shop.catalogue.length > 0);
    const plans = usePlans(gaps);
    const aim = useAppSelector((state) => state.shop.routeOffer);
    const dispatch = useDispatch();
    const [showsAll, setShowsAll] = useState(false);

    const { toBuy, owned, unsoldM } = plans[aim];
    const rows = [...toBuy, ...owned];
    const idsOf = (plan: typeof plans.cheapest) =>
        [...plan.toBuy, ...plan.owned].map(({ product }) => product.id).join();
    const toDownload = useAppSelector(
        (state) =>
            owned
                .map(({ product }) => product)
                .filter(({ id }) => WAITING_FOR_USER.includes(selectMapStatus(state, id))),
        shallowEqual,
    );
    return (
        <>
            {unsoldM > 0 && (
                <Text type="detail" tone="muted">
                    {isShopKnown
                        ? `No map on sale covers ${units.distance(unsoldM)} of that.`
                        : 'Go online once to see which maps cover it.'}
                </Text>
            )}
            {idsOf(plans.cheapest) !== idsOf(plans.detailed) && (
                <Chips
                    label="Maps to offer"
                    options={AIMS}
                    value={aim}
                    onChange={(chosen) => dispatch(routeOfferChosen(chosen))}
                />
            )}
            {rows.slice(0, showsAll ? undefined : ROWS_AT_FIRST).map((row) => (
                <OfferRow key={row.product.id} {...row} />
            ))}
            {!showsAll && rows.length > ROWS_AT_FIRST && (
                <Button
                    look="quiet"
                    label={`Show all ${rows.length}`}
                    onPress={() => setShowsAll(true)}
                />
            )}
            {toBuy.length > 0 ? (
                <>
                    <DataGaps sheets={toBuy.flatMap(({ sheets }) => sheets)} />
                    <Checkout orders={toBuy} alsoDownload={toDownload} />
                </>
            ) : (
                <DownloadButton sheets={toDownload} />
            )}
        </>
    );
}
