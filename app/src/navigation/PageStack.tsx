import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ComponentType, PropsWithChildren } from 'react';
import { AccountScreen } from '../components/Account/AccountScreen';
import { DeletionScreen } from '../components/Account/DeletionScreen';
import { SignInScreen } from '../components/Account/SignInScreen';
import { useSignInFlow } from '../components/Account/useSignInFlow';
import { ScreenBoundary } from '../components/Common/ScreenBoundary';
import { ImportScreen } from '../components/Import/ImportScreen';
import { useOpenedFiles } from '../components/Import/useImportFlow';
import { LegendScreen } from '../components/Legend/LegendScreen';
import { DetailScreen } from '../components/Library/DetailScreen';
import { ChooseSheetsScreen } from '../components/MyMaps/ChooseSheetsScreen';
import { EditorFindScreen } from '../components/RouteEditor/EditorFindScreen';
import { RouteEditorScreen } from '../components/RouteEditor/RouteEditorScreen';
import { AboutScreen } from '../components/Settings/AboutScreen';
import { SettingsScreen } from '../components/Settings/SettingsScreen';
import { PreviewScreen } from '../components/Shop/PreviewScreen';
import { ProductScreen } from '../components/Shop/ProductScreen';
import { StatisticsScreen } from '../components/Statistics/StatisticsScreen';
import { ConflictScreen } from '../components/Sync/ConflictScreen';
import { TrimScreen } from '../components/Trim/TrimScreen';
import { useProductLinks } from './productLinks';
import type { Pages } from './routes';

export const Stack = createNativeStackNavigator<Pages>();

interface PageStackProps extends PropsWithChildren {
    /** What lies under every page. */
    tabs: ComponentType;
    layout?: ComponentProps<typeof Stack.Navigator>['layout'];
}

/** The pages that the phone and the desktop share. Its children are any further screens. */
export function PageStack({ tabs, layout, children }: PageStackProps) {
    useSignInFlow();
    useOpenedFiles();
    useProductLinks();

    return (
        <Stack.Navigator
            layout={layout}
            screenLayout={(screen) => <ScreenBoundary>{screen.children}</ScreenBoundary>}
            screenOptions={{ headerShown: false }}
        >
            <Stack.Screen name="Tabs" component={tabs} />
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
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Conflict" component={ConflictScreen} />
            <Stack.Screen name="Deletion" component={DeletionScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            {children}
        </Stack.Navigator>
    );
}
