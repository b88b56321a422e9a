import { useFocusEffect } from '@react-navigation/native';
import type { Sheet } from '@hachure/core';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useIsDesktop, useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { selectOpenPurchases } from '../../reducer/shop.reducer';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { totalSizeBytes } from '../../services/maps/collectionStatus';
import { measureFreeBytes } from '../../services/maps/space';
import { selectMySheets } from '../../services/shop/browse';
import { Button, LinkButton } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { SearchBox } from '../Common/Input';
import { List } from '../Common/List';
import { usePrompts, useTask } from '../Prompts/usePrompts';
import { OpenPurchases } from '../Shop/OpenPurchases';
import { type BoughtItem, groupedItems, matchingItems, outsideCollections } from './boughtItems';
import { BoughtRow } from './BoughtRow';
import { CollectionRow } from './CollectionRow';
import { RemoveUnowned } from './RemoveUnowned';
import { StorageCard } from './StorageCard';
import { useStyles } from './style';
import { useDownload } from './useDownload';

/** With more sheets than this, the list can be searched. */
const SEARCH_FROM_SHEETS = 20;

/** For the sheets that are in no collection. Each collection has its own buttons. */
function DownloadAll({ sheets }: { sheets: Sheet[] }) {
    const download = useDownload();
    const maps = useAppSelector((state) => state.installs.maps);
    const collections = Object.values(useAppSelector((state) => state.shop.ownedCollections));
    const missing = outsideCollections(sheets, collections).filter(({ id }) => !maps[id]);
    if (missing.length < 2) return null;
    const what = collections.length > 0 ? formatCount(missing.length, 'single sheet') : 'all';
    const size = formatBytes(totalSizeBytes(missing));
    return (
        <Button
            icon="download"
            label={`Download ${what} · ${size}`}
            onPress={() => download(missing)}
        />
    );
}

function NoMaps() {
    const go = useGo();
    const signedIn = useAppSelector(selectSignedIn);
    return (
        <EmptyState
            icon="map-outline"
            title="No maps yet"
            message="Maps that you buy appear here, and work with no signal once downloaded."
        >
            <Button label="Browse the shop" onPress={() => go.tab('MyMaps', { screen: 'Shop' })} />
            {!signedIn && (
                <Button
                    look="plain"
                    label="Sign in to see yours"
                    onPress={() => go.page('SignIn')}
                />
            )}
        </EmptyState>
    );
}

function ImportAndRestore() {
    const { sideLoader, purchases, store } = useServices();
    const { tell } = usePrompts();
    const importFile = useTask('The map was not imported', async () => {
        const sheet = await sideLoader.importPicked();
        if (sheet) store.dispatch(noticeShown(`${sheet.name} is ready to use offline.`));
    });
    const restore = useTask('Purchases were not restored', async () => {
        const { addedCount, problems } = await purchases.restore();
        const added = addedCount > 0 ? `${formatCount(addedCount, 'map')} restored.` : null;
        if (problems.length > 0)
            void tell('Not all were restored', [added, ...problems].join(' ').trim());
        else store.dispatch(noticeShown(added ?? 'There were no other purchases to restore.'));
    });
    return (
        <View style={useStyles().links}>
            <LinkButton icon="plus" label="Import from file" {...importFile} />
            {!useIsDesktop() && (
                <LinkButton icon="refresh" label="Restore purchases" {...restore} />
            )}
        </View>
    );
}

export function BoughtTab() {
    const services = useServices();
    const styles = useStyles();
    const sheets = useAppSelector(selectMySheets);
    const owned = useAppSelector((state) => state.shop.ownedCollections);
    const hasOpenPurchases = useAppSelector(selectOpenPurchases).length > 0;
    const [expandedId, setExpandedId] = useState<string | null>(null);
    const [typed, setTyped] = useState('');
    const searchable = sheets.length > SEARCH_FROM_SHEETS;
    const query = searchable ? typed.trim() : '';
    const items = useMemo(
        () =>
            query
                ? matchingItems(sheets, query)
                : groupedItems(sheets, Object.values(owned), expandedId),
        [sheets, owned, expandedId, query],
    );
    useFocusEffect(
        useCallback(() => {
            services.reportFailure(
                Promise.all([measureFreeBytes(services), services.entitlements.refresh('unasked')]),
            );
        }, [services]),
    );

    const renderRow = (item: BoughtItem) =>
        'collection' in item ? (
            <CollectionRow
                collection={item.collection}
                expanded={item.id === expandedId}
                onToggle={() => setExpandedId(item.id === expandedId ? null : item.id)}
            />
        ) : (
            <View style={item.nested && styles.nested}>
                <BoughtRow sheet={item.sheet} />
            </View>
        );
    const header = (
        <>
            {searchable && (
                <SearchBox
                    label="Search your maps"
                    placeholder="Sheet name or code"
                    value={typed}
                    onChangeText={setTyped}
                />
            )}
            {sheets.length > 0 && !query && <StorageCard />}
            <OpenPurchases />
            {!query && <DownloadAll sheets={sheets} />}
            {!query && <RemoveUnowned />}
        </>
    );
    const noMatch = (
        <EmptyState
            icon="magnify"
            title="No such sheet"
            message="None of your sheets has that name or code."
        />
    );
    return (
        <List
            items={items}
            renderRow={renderRow}
            header={(sheets.length > 0 || hasOpenPurchases) && header}
            empty={query ? noMatch : !hasOpenPurchases && <NoMaps />}
            footer={<ImportAndRestore />}
        />
    );
}
