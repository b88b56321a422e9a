import { bboxOf, type Collection, outlineOf, type Position } from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useRef, useState } from 'react';
import type { Pages } from '../../navigation/routes';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { UserError } from '../../services/errors';
import { formatScale } from '../../services/format/quantities';
import { covers } from '../../services/maps/covers';
import { selectCollection, selectSheetsOf } from '../../services/shop/collections';
import { Button, ButtonRow } from '../Common/Button';
import { Card } from '../Common/Card';
import { Chips } from '../Common/Chips';
import { EmptyState } from '../Common/EmptyState';
import { Page } from '../Common/Page';
import { Attribution } from '../Map/Attribution';
import { MapLine } from '../Map/MapLine';
import { Covering } from '../Map/Covering';
import { LayeredMap, type LayeredMapHandle } from '../Map/LayeredMap';
import { MapOverlay } from '../Map/MapFrame';
import { usePrompts } from '../Prompts/usePrompts';
import { useShopTiles } from '../Shop/useShopTiles';
import { ChoiceSummary } from './ChoiceSummary';
import { ChoosableSheets, tappableZoom } from './ChoosableSheets';
import { RouteChoice } from './RouteChoice';
import { useStyles } from './style';
import { useDownload } from './useDownload';
import { useSheetChoice } from './useSheetChoice';

function SheetPicker({ collection, forRoute }: { collection: Collection; forRoute: boolean }) {
    const styles = useStyles();
    const go = useGo();
    const download = useDownload();
    const { attempt } = usePrompts();
    const { library } = useServices();
    const map = useRef<LayeredMapHandle>(null);
    const all = useAppSelector((state) => selectSheetsOf(state, collection));
    const scales = useMemo(() => [...new Set(all.map((sheet) => sheet.scale))].sort(), [all]);
    const [scale, setScale] = useState(scales[0]);
    const sheets = useMemo(() => all.filter((sheet) => sheet.scale === scale), [all, scale]);
    const leastZoom = useMemo(() => tappableZoom(sheets), [sheets]);
    const [isTappable, setTappable] = useState(true);
    const [asksRoute, setAsksRoute] = useState(forRoute);
    const choice = useSheetChoice(all);
    const { chosen, route, toggle } = choice;

    function press(at: Position) {
        const sheet = sheets.find((each) => covers(each, at));
        if (!isTappable) map.current?.show({ centre: at, zoom: leastZoom + 1 });
        else if (sheet) toggle(sheet);
    }
    async function chooseRoute(id: string) {
        setAsksRoute(false);
        const item = (await library.open(id))?.item;
        if (item?.kind !== 'route')
            throw new UserError(
                'This route cannot be read',
                'Choose its sheets on the map instead.',
            );
        const corners = choice.chooseFor(item.record).flatMap(({ outline }) => outline);
        map.current?.show({ bbox: bboxOf([...corners, ...outlineOf(item.record.points)]) });
    }

    const overlay = (
        <MapOverlay edges={[]}>
            {scales.length > 1 && (
                <Covering style={styles.scales}>
                    <Chips
                        on="map"
                        label="Scale"
                        options={scales.map((each) => [each, formatScale(each)])}
                        value={scale}
                        onChange={setScale}
                    />
                </Covering>
            )}
            <Covering style={styles.foot}>
                <Attribution />
                <Card overMap style={styles.choice}>
                    <ChoiceSummary {...choice} isTappable={isTappable} />
                    <ButtonRow>
                        <Button
                            look="quiet"
                            label="For a route"
                            onPress={() => setAsksRoute(true)}
                        />
                        <Button
                            label="Download"
                            disabled={chosen.length === 0}
                            onPress={() => download(chosen, go.back)}
                        />
                    </ButtonRow>
                </Card>
            </Covering>
        </MapOverlay>
    );
    return (
        <>
            <LayeredMap
                ref={map}
                gridless
                opensOn={{ bbox: collection.bbox }}
                overlay={overlay}
                onMove={({ zoom }) => setTappable(zoom >= leastZoom)}
                onPress={press}
                {...useShopTiles(sheets[0])}
            >
                <ChoosableSheets
                    collection={collection}
                    sheets={sheets}
                    chosenIds={new Set(chosen.map(({ id }) => id))}
                    onToggle={toggle}
                />
                {route && <MapLine kind="route" points={route.points} />}
            </LayeredMap>
            {asksRoute && (
                <RouteChoice
                    collection={collection}
                    onChoose={(id) => attempt('The route did not open', () => chooseRoute(id))}
                    onClose={() => setAsksRoute(false)}
                />
            )}
        </>
    );
}

export function ChooseSheetsScreen({ route }: NativeStackScreenProps<Pages, 'ChooseSheets'>) {
    const { id, forRoute = false } = route.params;
    const collection = useAppSelector((state) => selectCollection(state, id));
    return (
        <Page title="Choose sheets">
            {collection ? (
                <SheetPicker collection={collection} forRoute={forRoute} />
            ) : (
                <EmptyState
                    icon="account-alert-outline"
                    title="This collection is not on your account"
                    message="Sign in to the account that bought it."
                />
            )}
        </Page>
    );
}
