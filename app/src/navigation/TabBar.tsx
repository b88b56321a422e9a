import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { DrawerActions } from '@react-navigation/native';
import { View } from 'react-native';
import { Icon } from '../components/Common/Icon';
import { Text } from '../components/Common/Text';
import { Touchable } from '../components/Common/Touchable';
import { useFrame } from '../providers/FrameProvider';
import { type Destination, TAB_DESTINATIONS } from './destinations';
import { useStyles } from './style';

const MENU: Destination = { name: 'Menu', label: 'Menu', icon: 'menu' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const styles = useStyles();
    const { isShort } = useFrame();
    const clear = {
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
    };
    return (
        <View role="navigation" aria-label="Tabs" style={[styles.tabBar, clear]}>
            {[...TAB_DESTINATIONS, MENU].map(({ name, label, shortLabel = label, icon }) => {
                const current = name === state.routes[state.index]?.name;
                const tone = current ? 'mint' : 'onSlate';
                const open = () =>
                    name === MENU.name
                        ? navigation.dispatch(DrawerActions.openDrawer())
                        : navigation.navigate(name);
                return (
                    <Touchable
                        key={name}
                        accessibilityState={{ selected: current }}
                        onPress={open}
                        style={[styles.tab, isShort && styles.flatTab]}
                    >
                        <Icon name={icon} tone={tone} size={26} />
                        <Text
                            type={current ? 'currentLabel' : 'label'}
                            tone={tone}
                            numberOfLines={1}
                            maxFontSizeMultiplier={1.2}
                        >
                            {shortLabel}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}
