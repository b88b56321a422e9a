import type { IconName } from '../components/Common/Icon';
import type { Pages, Tabs } from './routes';

export interface Destination<Name = string> {
    name: Name;
    label: string;
    /** For the tab bar, where there is less room. */
    shortLabel?: string;
    icon: IconName;
}

export const TAB_DESTINATIONS: Destination<keyof Tabs>[] = [
    { name: 'Map', label: 'Map', icon: 'map' },
    { name: 'Find', label: 'Find Place', shortLabel: 'Find', icon: 'magnify' },
    { name: 'Library', label: 'Routes & Tracks', shortLabel: 'Routes', icon: 'hiking' },
    { name: 'MyMaps', label: 'My Maps', icon: 'layers-triple' },
];

export const PAGE_DESTINATIONS: Destination<keyof Pages>[] = [
    { name: 'Compass', label: 'Compass & GPS', icon: 'compass' },
    { name: 'Statistics', label: 'Statistics', icon: 'poll' },
    { name: 'Legend', label: 'Legend', icon: 'map-legend' },
    { name: 'Account', label: 'Account', icon: 'account-circle' },
    { name: 'Settings', label: 'Settings', icon: 'cog' },
];
