import { useAppSelector } from '../../providers/services';
import type { Standing } from '../Map/SheetOutline';

export const SCALES = [
    [25000, '1:25,000'],
    [50000, '1:50,000'],
] as const;

export const STANDING_NAMES: Record<Standing, string> = {
    forSale: 'For sale',
    bought: 'Bought',
    installed: 'Installed',
};

export function useStanding(id: string): Standing {
    return useAppSelector(({ installs, shop }) => {
        if (installs.maps[id]?.version) return 'installed';
        return id in shop.owned ? 'bought' : 'forSale';
    });
}
