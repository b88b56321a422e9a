import { distanceM } from '@hachure/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useServices } from '../../providers/services';
import { pinChanged } from '../../reducer/map.reducer';
import { suitableZoom } from '../../services/places/suitableZoom';
import { RowCard } from '../Common/Card';
import { IconDisc } from '../Common/Icon';
import { SearchBox } from '../Common/Input';
import { List } from '../Common/List';
import { Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import { cautionOf, MissingResults, NoResults } from './SearchMessages';
import type { SearchResult } from './searchResults';
import { useStyles } from './style';
import { useSearchOrigin } from './usePlaces';
import { useSearch } from './useSearch';

interface FindPageProps {
    isTab?: boolean;
    onFound(result: SearchResult): void;
}

export function FindPage({ isTab, onFound }: FindPageProps) {
    const styles = useStyles();
    const units = useUnits();
    const { store, placeNames, reportFailure } = useServices();
    const [typed, setTyped] = useState('');
    const text = typed.trim();
    const search = useSearch(text);
    const { results, destination } = search;
    const origin = useSearchOrigin(text !== '');
    const caution = cautionOf(search);
    useFocusEffect(
        useCallback(() => reportFailure(placeNames.prepare()), [placeNames, reportFailure]),
    );

    // The text for which the search key was pressed before its results had come.
    const awaited = useRef<string>(null);
    function choose(result: SearchResult) {
        awaited.current = null;
        Keyboard.dismiss();
        onFound({ ...result, zoom: suitableZoom(store.getState(), result.at, result.zoom) });
    }
    function submit() {
        awaited.current = destination === undefined ? text : null;
        if (text && destination) choose(destination);
    }
    const submitIfAwaited = useEffectEvent(() => awaited.current === text && submit());
    const isDecided = destination !== undefined;
    useEffect(() => void (isDecided && submitIfAwaited()), [isDecided]);

    function type(newText: string) {
        awaited.current = null;
        setTyped(newText);
    }

    return (
        <Page isTab={isTab} title="Find Place">
            <View style={styles.search}>
                <SearchBox
                    label="Place, postcode or grid reference"
                    placeholder="Place, postcode or reference"
                    value={typed}
                    onChangeText={type}
                    onSubmitEditing={submit}
                />
            </View>
            <List
                items={results}
                renderRow={(result) => (
                    <RowCard
                        picture={<IconDisc name={result.icon} />}
                        title={result.name}
                        detail={result.detail}
                        onPress={() => choose(result)}
                    >
                        {origin && (
                            <Text type="detail" tone="muted">
                                {`${units.distance(distanceM(origin, result.at))} ${origin.isWalker ? 'from you' : 'from map centre'}`}
                            </Text>
                        )}
                    </RowCard>
                )}
                header={caution && <Status icon="information-outline" text={caution} />}
                empty={<NoResults search={search} />}
                footer={results.length > 0 && <MissingResults search={search} />}
            />
        </Page>
    );
}

export function FindScreen() {
    const go = useGo();
    const dispatch = useDispatch();
    function show({ name, at, zoom, waypointId }: SearchResult) {
        dispatch(pinChanged({ name, at, waypointId, panelOpen: false }));
        go.map({ centre: at, zoom });
    }
    return <FindPage isTab onFound={show} />;
}
