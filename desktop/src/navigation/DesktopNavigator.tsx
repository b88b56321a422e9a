import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ScreenBoundary } from '../../../app/src/components/Common/ScreenBoundary';
import { FindScreen } from '../../../app/src/components/Find/FindScreen';
import { LibraryScreen } from '../../../app/src/components/Library/LibraryScreen';
import { MyMapsScreen } from '../../../app/src/components/MyMaps/MyMapsScreen';
import { NavigationRoot } from '../../../app/src/navigation/NavigationRoot';
import { PageStack, Stack } from '../../../app/src/navigation/PageStack';
import type { Tabs } from '../../../app/src/navigation/routes';
import { useAppSelector } from '../../../app/src/providers/services';
import { selectUserId } from '../../../app/src/reducer/account.reducer';
import { DesktopLayout } from '../components/Layout/DesktopLayout';
import { PrintScreen } from '../components/Print/PrintScreen';
import { linking } from './linking';

const Root = createNativeStackNavigator();
const Tab = createBottomTabNavigator<Tabs>();

function SidePanelTabs() {
    const userKey = useAppSelector(selectUserId) ?? 'guest';
    return (
        <Tab.Navigator
            backBehavior="fullHistory"
            screenLayout={({ children }) => <ScreenBoundary isTab>{children}</ScreenBoundary>}
            tabBar={() => null}
            screenOptions={{ headerShown: false }}
        >
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="Find" component={FindScreen} navigationKey={userKey} />
            <Tab.Screen name="MyMaps" component={MyMapsScreen} />
        </Tab.Navigator>
    );
}

function PageScreens() {
    return (
        <PageStack
            tabs={SidePanelTabs}
            layout={({ state, children }) => (
                <DesktopLayout state={state}>{children}</DesktopLayout>
            )}
        >
            <Stack.Screen name="Print" component={PrintScreen} />
        </PageStack>
    );
}

export function DesktopNavigator() {
    return (
        <NavigationRoot linking={linking}>
            <Root.Navigator screenOptions={{ headerShown: false }}>
                <Root.Screen name="Pages" component={PageScreens} />
            </Root.Navigator>
        </NavigationRoot>
    );
}
