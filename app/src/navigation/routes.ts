import type { NavigatorScreenParams } from '@react-navigation/native';

export type MyMapsTabs = { Bought: undefined; Shop: undefined };

export type LibraryTabs = { Routes: undefined; Tracks: undefined };

export type StatisticsTabs = { Week: undefined; Month: undefined; Year: undefined };

export type Tabs = {
    Map: undefined;
    Find: undefined;
    Library: NavigatorScreenParams<LibraryTabs> | undefined;
    MyMaps: NavigatorScreenParams<MyMapsTabs> | undefined;
};

export type Pages = {
    Tabs: NavigatorScreenParams<Tabs>;
    /** A sheet or a collection. */
    Product: { id: string };
    Preview: { id: string };
    /** `id` is a collection's. `forRoute` opens on the choice of a route. */
    ChooseSheets: { id: string; forRoute?: boolean };
    Legend: undefined;
    Detail: { id: string };
    Import: undefined;
    Trim: { id: string };
    RouteEditor: undefined;
    EditorFind: undefined;
    Statistics: NavigatorScreenParams<StatisticsTabs> | undefined;
    Settings: undefined;
    About: undefined;
    Compass: undefined;
    /** Only on a desktop. */
    Print: undefined;
    Conflict: { id: string };
    Deletion: undefined;
    Account: undefined;
    /** `reason` says why the user is being asked. */
    SignIn: { reason?: string } | undefined;
};
