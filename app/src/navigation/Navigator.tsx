import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { AccountScreen } from '../components/Account/AccountScreen';
import { DeletionScreen } from '../components/Account/DeletionScreen';
import { SignInScreen } from '../components/Account/SignInScreen';
import { useSignInFlow } from '../components/Account/useSignInFlow';
import { ScreenBoundary } from '../components/Common/ScreenBoundary';
import { CompassScreen } from '../components/Compass/CompassScreen';
import { FindScreen } from '../components/Find/FindScreen';
import { MapScreen } from '../components/Home/MapScreen';
import { ImportScreen } from '../components/Import/ImportScreen';
import { useOpenedFiles } from '../components/Import/useImportFlow';
import { RepairNotice } from '../components/Launch/RepairNotice';
import { LegendScreen } from '../components/Legend/LegendScreen';
import { DetailScreen } from '../components/Library/DetailScreen';
import { LibraryScreen } from '../components/Library/LibraryScreen';
import { ChooseSheetsScreen } from '../components/MyMaps/ChooseSheetsScreen';
import { MyMapsScreen } from '../components/MyMaps/MyMapsScreen';
import { Notices } from '../components/Prompts/Notices';
import { PromptProvider } from '../components/Prompts/PromptProvider';
import { EditorFindScreen } from '../components/RouteEditor/EditorFindScreen';
import { RouteEditorScreen } from '../components/RouteEditor/RouteEditorScreen';
import { AboutScreen } from '../components/Settings/AboutScreen';
import { SettingsScreen } from '../components/Settings/SettingsScreen';
import { PreviewScreen } from '../components/Shop/PreviewScreen';
import { ProductScreen } from '../components/Shop/ProductScreen';
import { StatisticsScreen } from '../components/Statistics/StatisticsScreen';
import { ConflictScreen } from '../components/Sync/ConflictScreen';
import { TrimScreen } from '../components/Trim/TrimScreen';
import { useFrame } from '../providers/FrameProvider';
import { useAppSelector } from '../providers/services';
import { selectUserId } from '../reducer/account.reducer';
import { navigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import { DrawerMenu } from './DrawerMenu';
import type { Pages, Tabs } from './routes';
import { useStyles } from './style';
import { TabBar } from './TabBar';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator<Pages>();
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
    useSignInFlow();
    useOpenedFiles();

    return (
        <Stack.Navigator
            screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
            screenOptions={{ headerShown: false }}
        >
            <Stack.Screen name="Tabs" component={TabScreens} />
            <Stack.Screen
                name="Product"
                component={ProductScreen}
                getId={({ params }) => params.id}
            />
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen name="ChooseSheets" component={ChooseSheetsScreen} />
            <Stack.Screen name="Legend" component={LegendScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="Trim" component={TrimScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="RouteEditor" component={RouteEditorScreen} />
            <Stack.Screen name="EditorFind" component={EditorFindScreen} />
            <Stack.Screen name="Statistics" component={StatisticsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Compass" component={CompassScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Conflict" component={ConflictScreen} />
            <Stack.Screen name="Deletion" component={DeletionScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
    );
}

export function Navigator() {
    const styles = useStyles();
    const theme = useTheme();
    const { isTablet } = useFrame();
    const hand = useAppSelector((state) => state.settings.hand);
    return (
        <NavigationContainer
            theme={useMemo(() => navigationTheme(theme), [theme])}
            documentTitle={{ enabled: false }}
        >
            <Portal.Host>
                <PromptProvider>
                    <Portal.Host>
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
                    </Portal.Host>
                </PromptProvider>
                <RepairNotice />
            </Portal.Host>
            <Notices />
        </NavigationContainer>
    );
}
