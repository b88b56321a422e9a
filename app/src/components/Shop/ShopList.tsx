import { gapM, type MapProduct } from '@hachure/core';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { isNear, type ShopOrigin } from '../../services/shop/browse';
import { Button, SquareButton } from '../Common/Button';
import { Chips } from '../Common/Chips';
import { EmptyState } from '../Common/EmptyState';
import { SearchBox } from '../Common/Input';
import { List } from '../Common/List';
import { Status } from '../Common/Status';
import { useUnits } from '../Common/useUnits';
import { SCALES } from './ownership';
import { PriceOrStatus, ProductRow } from './ProductRow';
import { useStyles } from './style';
import { type ShopQuery, useShopSearch } from './useShopSearch';

const EVERYTHING: ShopQuery = { text: '', scale: null, country: null };
const COUNTRIES = [
    ['GB', 'Britain'],
    ['FR', 'France'],
] as const;

const NO_MATCH = {
    done: 'Try a nearby hill or town, or a grid reference such as NY20.',
    offline: 'More places can be found with a connection. A grid reference works without one.',
    failed: 'Places could not be looked up just now. Try a grid reference such as NY20.',
};

export interface ShopViewProps {
    products: MapProduct[];
    origin: ShopOrigin;
    /** Says that this is the saved catalogue, or that the user's place is unknown. */
    notice: ReactNode;
    onSwitchView(): void;
}

export function ShopList({ products, origin, notice, onSwitchView }: ShopViewProps) {
    const styles = useStyles();
    const [query, setQuery] = useState(EVERYTHING);
    const units = useUnits();
    const { results, nearest, placeName, status } = useShopSearch(query, products, origin);
    // Choosing a filter a second time lifts it.
    const toggle =
        <Key extends 'scale' | 'country'>(key: Key) =>
        (value: ShopQuery[Key]) =>
            setQuery({ ...query, [key]: query[key] === value ? null : value });

    const header = (
        <>
            <View style={styles.bar}>
                <View style={styles.fill}>
                    <SearchBox
                        label="Search maps"
                        placeholder="Place or grid ref"
                        value={query.text}
                        onChangeText={(text) => setQuery({ ...query, text })}
                    />
                </View>
                <SquareButton label="Show as a map" icon="map" onPress={onSwitchView} />
            </View>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.filters}
            >
                <Chips
                    on="page"
                    label="Scale"
                    options={SCALES}
                    value={query.scale}
                    onChange={toggle('scale')}
                />
                <Chips
                    on="page"
                    label="Country"
                    options={COUNTRIES}
                    value={query.country}
                    onChange={toggle('country')}
                />
            </ScrollView>
            {notice}
            {query === EVERYTHING && origin.isKnown && nearest && !isNear(nearest, origin) && (
                <Status
                    icon="map-marker-off-outline"
                    text={`Nothing is on sale near here yet. The nearest map is ${units.distance(gapM(nearest.bbox, origin))} away.`}
                />
            )}
        </>
    );
    const empty =
        status === 'searching' ? (
            <EmptyState icon="busy" title="Searching" />
        ) : (
            <EmptyState
                icon="map-search-outline"
                title="No maps match"
                message={placeName ? `None of these maps covers ${placeName}.` : NO_MATCH[status]}
            >
                <Button label="Show all maps" onPress={() => setQuery(EVERYTHING)} />
            </EmptyState>
        );
    return (
        <List
            items={results}
            header={header}
            empty={empty}
            renderRow={(product) => (
                <ProductRow product={product}>
                    <PriceOrStatus product={product} />
                </ProductRow>
            )}
        />
    );
}
