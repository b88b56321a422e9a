import { PREVIEW_FILE, type Sheet, THUMBNAIL_FILE } from '@hachure/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { Image, View } from 'react-native';
import { useAppSelector, useServices } from '../../providers/services';
import { useImageUriQuery } from '../../queries/maps.queries';
import { mapFolder } from '../../services/maps/folders';
import { Icon } from '../Common/Icon';
import { useStyles as useCommonStyles } from '../Common/style';
import { useStyles } from './style';

const FILES = { preview: PREVIEW_FILE, thumbnail: THUMBNAIL_FILE };

/** Undefined until it is read. Null if there is no such picture, or it cannot be read. */
export function useImageUri(path: string | null) {
    const { currentData, isError } = useImageUriQuery(path ?? skipToken, {
        refetchOnMountOrArgChange: true,
    });
    return path === null || isError ? null : currentData;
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
