import type { Position } from '@hachure/core';
import { memo } from 'react';
import { useMapView } from '../../providers/services';
import { useTheme } from '../../theme/theme';

export type LineKind = 'route' | 'track';

/**
 * A route is a translucent band, so that the path and the names beneath it can still be read. A
 * track is a cased line, in a colour that the maps use for nothing.
 */
export const MapLine = memo(function MapLine({
    kind,
    points,
}: {
    kind: LineKind | 'walked';
    points: Position[];
}) {
    const { Line } = useMapView();
    const { colors, lineWidthPt } = useTheme();
    if (points.length < 2) return null;
    if (kind !== 'track') {
        const color = kind === 'route' ? colors.routeBand : colors.walkedBand;
        return <Line points={points} color={color} widthPt={lineWidthPt + 8} level={1} />;
    }
    return (
        <>
            <Line points={points} color={colors.mapHalo} widthPt={lineWidthPt + 2} level={3} />
            <Line points={points} color={colors.track} widthPt={lineWidthPt} level={4} />
        </>
    );
});
