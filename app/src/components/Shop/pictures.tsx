import { PREVIEW_FILE, type Sheet, THUMBNAIL_FILE } from '@hachure/core';
import { useCallback } from 'react';
import { Image, View } from 'react-native';
import { useAppSelector, useServices } from '../../providers/services';
import { mapFolder } from '../../services/maps/folders';
import { Icon } from '../Common/Icon';
import { useStyles as useCommonStyles } from '../Common/style';
import { useLoaded } from '../Common/useLoaded';
import { useStyles } from './style';

const FILES = { preview: PREVIEW_FILE, thumbnail: THUMBNAIL_FILE };

export function useImageUri(path: string | null) {
    const { files } = useServices().device;
    return useLoaded(useCallback(async () => (path ? files.imageUri(path) : null), [files, path]));
}

/** A sheet's picture from the device if it is there, and otherwise from the server. */
export function useSheetPicture(sheet: Sheet, kind: keyof typeof FILES) {
    const { api } = useServices().device;
    const isHere = useAppSelector((state) => (state.installs.maps[sheet.id]?.version ?? 0) > 0);
    const online = useAppSelector((state) => state.device.connection !== 'offline');
    const local = useImageUri(isHere || !online ? `${mapFolder(sheet.id)}/${FILES[kind]}` : null);
    return local === null && online ? api.urlOf(sheet, kind) : local;
}

export function Thumbnail({ uri }: { uri: string | null | undefined }) {
    const styles = useStyles();
    return (
        <View aria-hidden style={useCommonStyles().thumbnail}>
            <Icon name="map-outline" tone="stale" />
            {uri && <Image source={{ uri }} style={styles.picture} />}
        </View>
    );
}

export function SheetThumbnail({ sheet }: { sheet: Sheet }) {
    return <Thumbnail uri={useSheetPicture(sheet, 'thumbnail')} />;
}
