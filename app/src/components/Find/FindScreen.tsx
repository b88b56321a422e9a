import { classifyQuery } from '@hachure/core';
import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import { useWaypointsQuery } from '../../queries/library.queries';
import { pinChanged } from '../../reducer/map.reducer';
import { Button } from '../Common/Button';
import { RowCard } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { IconDisc } from '../Common/Icon';
import { SearchBox } from '../Common/Input';
import { List } from '../Common/List';
import { Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { type SearchResult, fromPlace, fromReference, fromWaypoints } from './searchResults';
import { useStyles } from './style';
import { usePlaces } from './usePlaces';

const EXAMPLES = 'SD 37142 07478\n30U 512345 5432100\n54.45, -3.21';
const OFFLINE_HELP =
    'Places and postcodes are looked up online. Grid references and your waypoints work anywhere.';
const CAVEATS = {
    district_only: 'Only the district of that postcode is known, so this may be some way off.',
    no_british_postcodes: 'This server has no British postcodes loaded.',
};

export function FindScreen() {
    const styles = useStyles();
    const go = useGo();
    const dispatch = useDispatch();
    const settings = useAppSelector((state) => state.settings);
    const [typed, setTyped] = useState('');
    const text = typed.trim();
    const query = classifyQuery(text);
    const { answer, retry } = usePlaces(
        text,
        text !== '' && (query.kind === 'words' || query.kind === 'referenceOrPostcode'),
    );
    const results = typeof answer === 'object' ? answer : null;
    const findings = [
        ...('at' in query ? [fromReference(query.at, settings)] : []),
        ...fromWaypoints(useWaypointsQuery().data?.sound ?? [], text, settings),
        ...(results?.places.map(fromPlace) ?? []),
    ];

    function show({ name, at, zoom, isWaypoint }: SearchResult) {
        Keyboard.dismiss();
        dispatch(pinChanged(isWaypoint ? null : { name, at, panelOpen: false }));
        go.map({ centre: at, zoom });
    }
    function whyEmpty() {
        if (!text)
            return (
                <EmptyState
                    icon="map-search-outline"
                    title="Where to?"
                    message={`Type a place, a postcode, one of your waypoints, or a reference such as\n${EXAMPLES}`}
                />
            );
        if (answer === 'waiting') return <EmptyState icon="busy" title="Searching" />;
        if (query.kind === 'malformed')
            return (
                <EmptyState
                    icon="grid-off"
                    title="Not a recognised reference"
                    message={`Check the letters and count the figures. These all work:\n${EXAMPLES}`}
                />
            );
        if (answer !== 'unreachable')
            return (
                <EmptyState
                    icon="map-marker-question-outline"
                    title="Nothing found"
                    message="Check the spelling, or try somewhere larger nearby."
                />
            );
        return (
            <EmptyState icon="cloud-off-outline" title="Needs a connection" message={OFFLINE_HELP}>
                <Button label="Try again" onPress={retry} />
            </EmptyState>
        );
    }

    return (
        <Page isTab title="Find Place">
            <View style={styles.search}>
                <SearchBox
                    label="Place, postcode or grid reference"
                    placeholder="Place, postcode or reference"
                    value={typed}
                    onChangeText={setTyped}
                    onSubmitEditing={() => text && findings[0] && show(findings[0])}
                />
            </View>
            <List
                items={findings}
                renderRow={(found) => (
                    <RowCard
                        picture={<IconDisc name={found.icon} />}
                        title={found.name}
                        detail={found.detail}
                        onPress={() => show(found)}
                    />
                )}
                header={
                    results?.caveat && (
                        <Status icon="information-outline" text={CAVEATS[results.caveat]} />
                    )
                }
                empty={whyEmpty()}
                footer={
                    findings.length > 0 &&
                    answer === 'unreachable' && (
                        <Status
                            icon="cloud-off-outline"
                            text="Needs a connection to find places and postcodes too."
                        />
                    )
                }
            />
        </Page>
    );
}
