import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { MyMapsTabs } from '../../navigation/routes';
import { Page } from '../Common/Page';
import { TabStrip } from '../Common/TabStrip';
import { useTabsKeyboardMode } from '../Common/useTabsKeyboardMode';
import { BehindTabBar } from '../Map/MapFrame';
import { ShopTab } from '../Shop/ShopTab';
import { BoughtTab } from './BoughtTab';

const Tab = createMaterialTopTabNavigator<MyMapsTabs>();

export function MyMapsScreen() {
    return (
        <Page isTab title="My Maps">
            <BehindTabBar>
                {/* A swipe in the shop is a pan of its map. */}
                <Tab.Navigator
                    keyboardDismissMode={useTabsKeyboardMode()}
                    tabBar={(props) => <TabStrip {...props} />}
                    screenOptions={{ lazy: true, swipeEnabled: false }}
                >
                    <Tab.Screen name="Bought" component={BoughtTab} />
                    <Tab.Screen name="Shop" component={ShopTab} />
                </Tab.Navigator>
            </BehindTabBar>
        </Page>
    );
}
