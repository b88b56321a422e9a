import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { measureFreeBytes } from '../../services/maps/space';
import { selectMySheets } from '../../services/shop/browse';
import { Button, LinkButton } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { List } from '../Common/List';
import { usePrompts, useTask } from '../Prompts/usePrompts';
import { BoughtRow } from './BoughtRow';
import { StorageCard } from './StorageCard';
import { useStyles } from './style';
import { useDownload } from './useMapActions';

function DownloadAll() {
    const download = useDownload();
    const maps = useAppSelector((state) => state.installs.maps);
    const missing = useAppSelector(selectMySheets).filter(({ id }) => !maps[id]);
    if (missing.length < 2) return null;
    const size = formatBytes(missing.reduce((sum, sheet) => sum + sheet.size_bytes, 0));
    return (
        <Button
            icon="download"
            label={`Download all · ${size}`}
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

function OtherWaysIn() {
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
            <LinkButton icon="refresh" label="Restore purchases" {...restore} />
        </View>
    );
}

export function BoughtTab() {
    const services = useServices();
    const sheets = useAppSelector(selectMySheets);
    useFocusEffect(
        useCallback(() => {
            services.reportFailure(
                Promise.all([measureFreeBytes(services), services.entitlements.refresh('unasked')]),
            );
        }, [services]),
    );
    return (
        <List
            items={sheets}
            renderRow={(sheet) => <BoughtRow sheet={sheet} />}
            header={
                sheets.length > 0 && (
                    <>
                        <StorageCard />
                        <DownloadAll />
                    </>
                )
            }
            empty={<NoMaps />}
            footer={<OtherWaysIn />}
        />
    );
}
