import { cornersOf, type Outline } from '@hachure/core';
import { useMemo } from 'react';
import { useMapView } from '../../providers/services';
import { useTheme } from '../../theme/theme';

export type Standing = 'forSale' | 'bought' | 'installed';

export function SheetOutline({
    outline,
    standing,
    selected,
}: {
    outline: Outline;
    standing: Standing;
    selected?: boolean;
}) {
    const { Area } = useMapView();
    const { colors } = useTheme();
    const points = useMemo(() => cornersOf(outline), [outline]);
    return (
        <Area
            points={points}
            color={colors[standing]}
            fillColor={colors[`${standing}Tint`]}
            widthPt={selected ? 5 : 1.5}
        />
    );
}
