import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { ScreenBoundary } from '../components/Common/ScreenBoundary';
import { CompassScreen } from '../components/Compass/CompassScreen';
import { FindScreen } from '../components/Find/FindScreen';
import { MapScreen } from '../components/Home/MapScreen';
import { LibraryScreen } from '../components/Library/LibraryScreen';
import { MyMapsScreen } from '../components/MyMaps/MyMapsScreen';
import { useFrame } from '../providers/FrameProvider';
import { useAppSelector } from '../providers/services';
import { selectUserId } from '../reducer/account.reducer';
import { useTheme } from '../theme/theme';
import { DrawerMenu } from './DrawerMenu';
import { NavigationRoot } from './NavigationRoot';
import { PageStack, Stack } from './PageStack';
import type { Tabs } from './routes';
import { useStyles } from './style';
import { TabBar } from './TabBar';

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator<Tabs>();

function TabScreens() {
    const styles = useStyles();
    const { isTablet } = useFrame();
    // A new key empties the screen, so that nobody sees the last account's search.
    const userKey = useAppSelector(selectUserId) ?? 'guest';
    return (
        <Tab.Navigator
            screenLayout={({ children }) => <ScreenBoundary isTab>{children}</ScreenBoundary>}
            tabBar={(props) => !isTablet && <TabBar {...props} />}
            screenOptions={{ headerShown: false, sceneStyle: !isTablet && styles.underTabBar }}
        >
            <Tab.Screen name="Map" component={MapScreen} />
            <Tab.Screen name="Find" component={FindScreen} navigationKey={userKey} />
            <Tab.Screen name="Library" component={LibraryScreen} />
            <Tab.Screen name="MyMaps" component={MyMapsScreen} />
        </Tab.Navigator>
    );
}

function PageScreens() {
    return (
        <PageStack tabs={TabScreens}>
            <Stack.Screen name="Compass" component={CompassScreen} />
        </PageStack>
    );
}

export function Navigator() {
    const styles = useStyles();
    const theme = useTheme();
    const { isTablet } = useFrame();
    const hand = useAppSelector((state) => state.settings.hand);
    return (
        <NavigationRoot>
            <Drawer.Navigator
                drawerContent={(props) => <DrawerMenu {...props} />}
                screenOptions={{
                    headerShown: false,
                    drawerPosition: hand,
                    drawerType: isTablet ? 'permanent' : 'front',
                    drawerStyle: styles.drawer,
                    overlayColor: theme.colors.scrim,
                    // A swipe from the edge is a pan of the map.
                    swipeEnabled: false,
                }}
            >
                <Drawer.Screen name="Pages" component={PageScreens} />
            </Drawer.Navigator>
        </NavigationRoot>
    );
}
