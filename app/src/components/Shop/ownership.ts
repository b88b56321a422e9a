import { useAppSelector } from '../../providers/services';
import { selectOwns } from '../../reducer/shop.reducer';
import type { OwnershipStatus } from '../Map/SheetOutline';

export const SCALES = [
    [25000, '1:25,000'],
    [50000, '1:50,000'],
] as const;

export const OWNERSHIP_LABELS: Record<OwnershipStatus, string> = {
    forSale: 'For sale',
    bought: 'Bought',
    installed: 'Installed',
};

export function useOwnership(id: string): OwnershipStatus {
    return useAppSelector((state) => {
        if (state.installs.maps[id]?.version) return 'installed';
        return selectOwns(state, id) ? 'bought' : 'forSale';
    });
}
