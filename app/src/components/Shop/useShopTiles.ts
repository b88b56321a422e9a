import { overviewZoomOf, type Sheet } from '@hachure/core';
import { useMemo } from 'react';
import { useAppSelector, useServices } from '../../providers/services';
import { BASIC_MAP } from '../../reducer/map.reducer';
import type { State } from '../../store/store';

const TILE_PX = 512;

export function selectShopTilesReachable({ device, shop }: State): boolean {
    return device.connection !== 'offline' && ['loading', 'fresh'].includes(shop.catalogueStatus);
}

/**
 * Props that make a `LayeredMap` draw all that is on sale at this sheet's scale, from the server.
 * Installed sheets are left out, since one of the other scale would hide it. Offline, they are drawn.
 */
export function useShopTiles(sheet: Sheet | undefined, { withPreviews = false } = {}) {
    const { api } = useServices().device;
    const isReachable = useAppSelector(selectShopTilesReachable);
    return useMemo(() => {
        if (!sheet || !isReachable) return {};
        const depths = [overviewZoomOf(sheet), ...(withPreviews ? [sheet.max_zoom] : [])];
        const layers = depths.map((deepestZoom) => ({
            key: `shop/${sheet.scale}/${deepestZoom}`,
            urlTemplate: api.shopTilesUrl(sheet.scale),
            tileSizePx: TILE_PX,
            deepestZoom,
        }));
        return { chosenLayer: BASIC_MAP, underSheets: { layers, credit: sheet.attribution } };
    }, [api, sheet, isReachable, withPreviews]);
}
