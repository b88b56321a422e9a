import { type DrawerContentComponentProps, useDrawerStatus } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../assets/images/mark.png';
import { Icon } from '../components/Common/Icon';
import { Text } from '../components/Common/Text';
import { Touchable } from '../components/Common/Touchable';
import { useFrame } from '../providers/FrameProvider';
import { useAppSelector } from '../providers/services';
import { type Destination, PAGE_DESTINATIONS, TAB_DESTINATIONS } from './destinations';
import { useStyles } from './style';
import { useGo } from './useGo';

/** The uppermost of the open screens that the menu lists. */
function currentName({ routes }: DrawerContentComponentProps['state']): string {
    const [tabs, ...above] = routes[0]?.state?.routes ?? [];
    const page = above
        .reverse()
        .find((route) => PAGE_DESTINATIONS.some(({ name }) => name === route.name));
    return page?.name ?? (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Map';
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps) {
    const styles = useStyles();
    const go = useGo();
    const { top, bottom } = useSafeAreaInsets();
    const { isTablet } = useFrame();
    const hidden = useDrawerStatus() === 'closed' && !isTablet;
    const email = useAppSelector(({ account }) => account.user?.email);
    const current = currentName(state);

    const item = ({ name, label, icon }: Destination, open: () => void) => {
        const selected = name === current;
        const tone = selected ? 'mint' : 'onSlate';
        const onPress = () => {
            open();
            navigation.closeDrawer();
        };
        return (
            <Touchable
                key={name}
                tabIndex={hidden ? -1 : 0}
                accessibilityState={{ selected }}
                onPress={onPress}
                style={[styles.item, selected && styles.current]}
            >
                <Icon name={icon} tone={tone} />
                <Text type={selected ? 'strong' : 'body'} tone="onSlate" style={styles.label}>
                    {label}
                </Text>
            </Touchable>
        );
    };

    return (
        <ScrollView
            role="navigation"
            aria-label="Menu"
            aria-hidden={hidden}
            style={{ marginTop: top, marginBottom: bottom }}
            contentContainerStyle={styles.menu}
        >
            <View style={styles.brand}>
                <Image aria-hidden source={mark} style={styles.mark} />
                <Text type="heading" tone="onSlate">
                    Hachure
                </Text>
            </View>
            {TAB_DESTINATIONS.map((tab) => item(tab, () => go.tab(tab.name)))}
            <View style={styles.divider} />
            {PAGE_DESTINATIONS.map((page) => item(page, () => go.page(page.name)))}
            <Text type="detail" tone="onSlate" numberOfLines={1} style={styles.who}>
                {email ?? 'Not signed in'}
            </Text>
        </ScrollView>
    );
}
