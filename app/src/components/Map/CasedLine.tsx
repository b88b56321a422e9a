import type { Position } from '@hachure/core';
import { memo } from 'react';
import { useMapView } from '../../providers/services';
import { useTheme } from '../../theme/theme';

export const LINE_LOOKS = {
    route: { core: 'route', casing: 'routeCasing', level: 1 },
    track: { core: 'raspberry', casing: 'mapHalo', level: 3 },
} as const;

export type LineKind = keyof typeof LINE_LOOKS;

/** A route or a track, edged so that it stands clear of the map's own paths. */
export const CasedLine = memo(function CasedLine({
    kind,
    points,
}: {
    kind: LineKind;
    points: Position[];
}) {
    const { Line } = useMapView();
    const { colors, lineWidthPt } = useTheme();
    const { core, casing, level } = LINE_LOOKS[kind];
    if (points.length < 2) return null;
    return (
        <>
            <Line points={points} color={colors[casing]} widthPt={lineWidthPt + 3} level={level} />
            <Line points={points} color={colors[core]} widthPt={lineWidthPt} level={level + 1} />
        </>
    );
});
