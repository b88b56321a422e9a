import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { LibraryTabs } from '../../navigation/routes';
import { SquareButton } from '../Common/Button';
import { Page } from '../Common/Page';
import { TabStrip } from '../Common/TabStrip';
import { useSync } from '../Sync/useSync';
import { RecordList } from './RecordList';

const Tab = createMaterialTopTabNavigator<LibraryTabs>();

export function LibraryScreen() {
    return (
        <Page isTab title="Routes & Tracks" action={<SquareButton {...useSync()} />}>
            <Tab.Navigator
                tabBar={(props) => <TabStrip {...props} />}
                screenOptions={{ lazy: true }}
            >
                <Tab.Screen name="Routes">{() => <RecordList kind="route" />}</Tab.Screen>
                <Tab.Screen name="Tracks">{() => <RecordList kind="track" />}</Tab.Screen>
            </Tab.Navigator>
        </Page>
    );
}
