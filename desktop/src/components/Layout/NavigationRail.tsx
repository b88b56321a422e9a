import { Image, ScrollView, View } from 'react-native';
import mark from '../../../../app/assets/images/mark.png';
import { Icon } from '../../../../app/src/components/Common/Icon';
import { Text } from '../../../../app/src/components/Common/Text';
import { Touchable } from '../../../../app/src/components/Common/Touchable';
import {
    type Destination,
    PAGE_DESTINATIONS,
    TAB_DESTINATIONS,
} from '../../../../app/src/navigation/destinations';
import { useGo } from '../../../../app/src/navigation/useGo';
import { useStyles } from './style';

const TABS = TAB_DESTINATIONS.filter(({ name }) => name !== 'Map');
const PAGES: typeof PAGE_DESTINATIONS = [
    { name: 'Print', label: 'Print', icon: 'printer' },
    ...PAGE_DESTINATIONS.filter(({ name }) => name !== 'Compass'),
];
export const RAIL_DESTINATIONS = [...TABS, ...PAGES];

/** `openScreens` runs from the tab at the bottom of the stack to the page on top. */
export function NavigationRail({ openScreens }: { openScreens: string[] }) {
    const styles = useStyles();
    const go = useGo();
    const current = openScreens.findLast((open) =>
        RAIL_DESTINATIONS.some(({ name }) => name === open),
    );
    const item = ({ name, label, shortLabel = label, icon }: Destination, open: () => void) => (
        <Touchable
            key={name}
            aria-current={name === current ? 'page' : undefined}
            onPress={open}
            style={[styles.railItem, name === current && styles.currentItem]}
        >
            <Icon name={icon} tone={name === current ? 'mint' : 'onSlate'} />
            <Text type={name === current ? 'currentLabel' : 'label'} tone="onSlate">
                {shortLabel}
            </Text>
        </Touchable>
    );
    return (
        <ScrollView
            role="navigation"
            aria-label="Menu"
            style={styles.rail}
            contentContainerStyle={styles.railItems}
        >
            <Image aria-label="Hachure" source={mark} style={styles.mark} />
            {TABS.map((tab) => item(tab, () => go.tab(tab.name)))}
            <View style={styles.fill} />
            {PAGES.map((page) => item(page, () => go.page(page.name)))}
        </ScrollView>
    );
}
