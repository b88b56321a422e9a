import type { NavigatorScreenParams } from '@react-navigation/native';

export type MyMapsTabs = { Bought: undefined; Shop: undefined };

export type Tabs = {
    Map: undefined;
    Find: undefined;
    MyMaps: NavigatorScreenParams<MyMapsTabs> | undefined;
};

export type Pages = {
    Tabs: NavigatorScreenParams<Tabs>;
    Product: { id: string };
    Legend: undefined;
    Compass: undefined;
    Account: undefined;
    /** `reason` says why the user is being asked. */
    SignIn: { reason?: string } | undefined;
};
