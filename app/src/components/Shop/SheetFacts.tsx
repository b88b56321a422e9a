import { areaKm2, type Bbox, type Sheet } from '@hachure/core';
import { View } from 'react-native';
import { useAppSelector } from '../../providers/services';
import { BASIC_MAP } from '../../reducer/map.reducer';
import { formatBytes, formatList, formatScale } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { COUNTRY_NAMES, describeNeighbours, selectMySheets } from '../../services/shop/browse';
import { selectCollectionsOf } from '../../services/shop/collections';
import { Card } from '../Common/Card';
import { Figure, Figures } from '../Common/Figures';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { InsetMap } from '../Map/InsetMap';
import { SheetOutline } from '../Map/SheetOutline';
import { DataGaps } from './DataGaps';
import { useOwnership } from './ownership';
import { PriceOrStatus, ProductRow } from './ProductRow';
import { RoutesCompleted } from './RoutesCompleted';

/** The sheet and half as much again on each side. */
function surroundings([west, south, east, north]: Bbox): Bbox {
    const [acrossDeg, upDeg] = [(east - west) / 2, (north - south) / 2];
    return [west - acrossDeg, south - upDeg, east + acrossDeg, north + upDeg];
}

export function SheetFacts({ sheet }: { sheet: Sheet }) {
    const units = useUnits();
    const neighbours = describeNeighbours(sheet, useAppSelector(selectMySheets));
    // Until it is bought, what its data lacks is shown beside the price instead.
    const isBought = useOwnership(sheet.id) !== 'forSale';
    const extras = [
        sheet.has_paths && 'paths for routes to follow',
        sheet.has_heights && 'heights for ascent',
        sheet.has_names && 'names to find offline',
    ].filter((extra) => typeof extra === 'string');
    const collections = useAppSelector((state) => selectCollectionsOf(state, sheet));
    return (
        <>
            <Card>
                <View>
                    <Text type="detail" tone="muted">
                        {dotted(
                            COUNTRY_NAMES[sheet.country],
                            sheet.code,
                            `Edition ${sheet.version}`,
                        )}
                    </Text>
                    <Text role="heading" type="heading">
                        {sheet.name}
                    </Text>
                </View>
                <Figures>
                    <Figure label="Scale" value={formatScale(sheet.scale)} />
                    <Figure label="Area" value={units.area(areaKm2(sheet.outline))} />
                    <Figure label="Download" value={formatBytes(sheet.size_bytes)} />
                </Figures>
                <Text type="detail" tone="muted">
                    Works with no signal, and merges with your other maps.
                    {extras.length > 0 && ` Carries ${formatList(extras)}.`} Yours to keep, on all
                    your devices.
                </Text>
                {isBought && <DataGaps sheets={[sheet]} />}
                <RoutesCompleted sheet={sheet} />
                {neighbours.map((line) => (
                    <Status key={line} icon="puzzle-outline" tone="good" text={line} />
                ))}
            </Card>
            {collections.length > 0 && (
                <Card title="Part of">
                    {collections.map((collection) => (
                        <ProductRow key={collection.id} inset product={collection}>
                            <PriceOrStatus product={collection} />
                        </ProductRow>
                    ))}
                </Card>
            )}
            {sheet.landmarks.length > 0 && (
                <Card title="On this map">
                    <Text tone="muted">{sheet.landmarks.join(', ')}</Text>
                </Card>
            )}
            <Card title="Where it lies">
                <InsetMap heightPt={190} bbox={surroundings(sheet.bbox)} chosenLayer={BASIC_MAP}>
                    <SheetOutline outline={sheet.outline} ownership="installed" />
                </InsetMap>
            </Card>
            <Text type="label" tone="muted">
                {sheet.attribution}
            </Text>
        </>
    );
}
