import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { LibraryTabs } from '../../navigation/routes';
import { useAppSelector } from '../../providers/services';
import { selectUserId } from '../../reducer/account.reducer';
import { SquareButton } from '../Common/Button';
import { Page } from '../Common/Page';
import { TabStrip } from '../Common/TabStrip';
import { useTabsKeyboardMode } from '../Common/useTabsKeyboardMode';
import { useSync } from '../Sync/useSync';
import { RecordList } from './RecordList';

const Tab = createMaterialTopTabNavigator<LibraryTabs>();

export function LibraryScreen() {
    // The next account must not inherit this one's search.
    const userId = useAppSelector(selectUserId);
    const sync = useSync({ besideReport: true });
    return (
        <Page isTab title="Routes & Tracks" action={<SquareButton {...sync} />}>
            <Tab.Navigator
                keyboardDismissMode={useTabsKeyboardMode()}
                tabBar={(props) => <TabStrip {...props} />}
                screenOptions={{ lazy: true }}
            >
                <Tab.Screen name="Routes">
                    {() => <RecordList key={userId} kind="route" />}
                </Tab.Screen>
                <Tab.Screen name="Tracks">
                    {() => <RecordList key={userId} kind="track" />}
                </Tab.Screen>
            </Tab.Navigator>
        </Page>
    );
}
