import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useIsDesktop } from '../providers/services';
import { type MapRequest, mapRequested } from '../reducer/map.reducer';
import type { Pages, Tabs } from './routes';

/** Ways to any screen that work alike from a page, the drawer or a prompt. */
export function useGo() {
    const navigation = useNavigation();
    const dispatch = useDispatch();
    const isDesktop = useIsDesktop();
    return useMemo(() => {
        function page<Name extends keyof Pages>(screen: Name, params?: Pages[Name]) {
            navigation.dispatch(CommonActions.navigate('Pages', { screen, params, pop: true }));
        }
        function tab<Name extends keyof Tabs>(name: Name, params?: Tabs[Name]) {
            // A desktop's map has no tab: it lies beside the others.
            const screen = isDesktop && name === 'Map' ? 'Find' : name;
            page('Tabs', { screen, params } as Pages['Tabs']);
        }
        function map(request: MapRequest) {
            dispatch(mapRequested(request));
            tab('Map');
        }
        return { page, tab, map, back: () => navigation.goBack() };
    }, [navigation, dispatch, isDesktop]);
}
