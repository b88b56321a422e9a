import { createContext, useState } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import type { SurfaceProps } from '../../ports/MapView';
import { NOTHING_MOUNTED, reorder } from './mountOrder';

/** Changes when shapes must be remounted to get back on top of the tiles. */
export const RestackContext = createContext(0);

/** Stacks the tile layers in order, beneath its children. */
export function TileLayers({ layers, children }: Pick<SurfaceProps, 'layers' | 'children'>) {
    const [lastOrder, setLastOrder] = useState(NOTHING_MOUNTED);
    const order = reorder(
        lastOrder,
        layers.map(({ key }) => key),
    );
    if (order !== lastOrder) setLastOrder(order);
    const stacksByMounting = Platform.OS === 'ios';
    // Negative, because Android's polygons ignore their zIndex and stay at 0. It shifts with every
    // reordering, because a layer that is moved goes back to its first zIndex unless told a new one.
    const lowestZIndex = -100 * order.latest;

    return (
        <>
            {layers.map((layer, index) => (
                // Never `minimumZ`: with `maximumNativeZ`, Android crashes below it.
                <UrlTile
                    key={stacksByMounting ? order.serials.get(layer.key) : layer.key}
                    urlTemplate={layer.urlTemplate}
                    tileSize={layer.tileSizePx}
                    maximumNativeZ={layer.deepestZoom}
                    shouldReplaceMapContent={index === 0}
                    zIndex={stacksByMounting ? undefined : lowestZIndex + index}
                />
            ))}
            <RestackContext value={stacksByMounting ? order.latest : 0}>{children}</RestackContext>
        </>
    );
}
