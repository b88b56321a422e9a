import { cornersOf, type Outline } from '@hachure/core';
import { useMemo } from 'react';
import { useMapView } from '../../providers/services';
import { useTheme } from '../../theme/theme';

export type OwnershipStatus = 'forSale' | 'bought' | 'installed';

export function SheetOutline({
    outline,
    ownership,
    selected,
}: {
    outline: Outline;
    ownership: OwnershipStatus;
    selected?: boolean;
}) {
    const { Area } = useMapView();
    const { colors } = useTheme();
    const points = useMemo(() => cornersOf(outline), [outline]);
    return (
        <Area
            points={points}
            color={colors[ownership]}
            fillColor={colors[`${ownership}Tint`]}
            widthPt={selected ? 5 : 1.5}
        />
    );
}
