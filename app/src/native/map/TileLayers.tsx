import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import type { SurfaceProps } from '../../ports/MapView';
import { OrderedLines } from './lines';
import { RestackContext, useMountOrder } from './mountOrder';

/** Stacks the tile layers in order, beneath its children. */
export function TileLayers({ layers, children }: Pick<SurfaceProps, 'layers' | 'children'>) {
    const order = useMountOrder(layers.map(({ key }) => key));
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
                    opacity={layer.opacity}
                    shouldReplaceMapContent={index === 0}
                    zIndex={stacksByMounting ? undefined : lowestZIndex + index}
                />
            ))}
            {stacksByMounting ? (
                <RestackContext value={order.latest}>
                    <OrderedLines>{children}</OrderedLines>
                </RestackContext>
            ) : (
                children
            )}
        </>
    );
}
