import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { Pages } from '../../../app/src/navigation/routes';

/** Each page's address. None may be one of the API's, such as /maps or /account. */
export const linking: LinkingOptions<{ Pages: NavigatorScreenParams<Pages> }> = {
    prefixes: [],
    config: {
        screens: {
            Pages: {
                initialRouteName: 'Tabs',
                screens: {
                    Tabs: {
                        screens: {
                            Library: { screens: { Routes: 'routes', Tracks: 'tracks' } },
                            Find: 'find',
                            MyMaps: { screens: { Bought: 'my-maps', Shop: 'shop' } },
                        },
                    },
                    Detail: 'library/:id',
                    Trim: 'library/:id/trim',
                    Conflict: 'library/:id/conflict',
                    Import: 'import',
                    RouteEditor: 'plan',
                    EditorFind: 'plan/find',
                    Product: 'shop/:id',
                    Preview: 'shop/:id/preview',
                    ChooseSheets: 'my-maps/:id',
                    Print: 'print',
                    Statistics: {
                        path: 'statistics',
                        screens: { Week: '', Month: 'month', Year: 'year' },
                    },
                    Legend: 'legend',
                    Settings: 'settings',
                    About: 'about',
                    Account: 'my-account',
                    Deletion: 'my-account/deletion',
                    SignIn: 'sign-in',
                },
            },
        },
    },
};
