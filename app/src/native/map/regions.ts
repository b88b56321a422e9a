import {
    type Camera,
    fromTilePoint,
    type Position,
    type Size,
    TILE_PT,
    toTilePoint,
    viewBbox,
} from '@hachure/core';
import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';

export const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
export const toPosition = ({ latitude, longitude }: LatLng): Position => ({
    lat: latitude,
    lon: longitude,
});

/** Apple's cameras ignore zoom, so it is given a region to fit: the width decides. */
export function toRegion(camera: Camera, size: Size): Region {
    const [west, south, east, north] = viewBbox(camera, size);
    return {
        ...toLatLng(camera.centre),
        longitudeDelta: Math.min(360, east - west),
        latitudeDelta: (north - south) / 2,
    };
}

export function toCamera(region: Region, size: Size): Camera {
    // Android's is negative across the antimeridian.
    const widthDeg =
        region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
    const zoom = Math.log2((360 * size.width) / (TILE_PT * widthDeg));
    if (Platform.OS === 'ios') return { centre: toPosition(region), zoom };
    // Android gives the mean of the edges' latitudes, which on Mercator is south of the crosshair.
    const edgeY = (side: number) =>
        toTilePoint({ lat: region.latitude + (side * region.latitudeDelta) / 2, lon: 0 }, 0).y;
    const { lat } = fromTilePoint({ x: 0, y: (edgeY(1) + edgeY(-1)) / 2 }, 0);
    return { centre: { lat, lon: region.longitude }, zoom };
}
