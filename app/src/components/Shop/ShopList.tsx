import type { MapProduct, Position } from '@hachure/core';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { formatPrice } from '../../services/format/quantities';
import {
    nearestFirst,
    prepareSearch,
    searchSheets,
    type SheetQuery,
} from '../../services/shop/browse';
import { Button, SquareButton } from '../Common/Button';
import { Chips } from '../Common/Chips';
import { EmptyState } from '../Common/EmptyState';
import { SearchBox } from '../Common/Input';
import { List } from '../Common/List';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { ProductRow } from './ProductRow';
import { SCALES, OWNERSHIP_LABELS, useOwnership } from './ownership';
import { useStyles } from './style';

const EVERYTHING: SheetQuery = { text: '', scale: null, country: null };
const COUNTRIES = [
    ['GB', 'Britain'],
    ['FR', 'France'],
] as const;

function PriceOrStanding({ product }: { product: MapProduct }) {
    const ownership = useOwnership(product.id);
    if (ownership === 'forSale')
        return (
            <Text type="strong" tone="link">
                {formatPrice(product.price)}
            </Text>
        );
    return (
        <Status
            tone="good"
            icon={ownership === 'installed' ? 'check-circle' : 'cloud-check-outline'}
            text={OWNERSHIP_LABELS[ownership]}
        />
    );
}

export interface ShopViewProps {
    products: MapProduct[];
    origin: Position;
    /** Says that this is the saved catalogue, when it is. */
    notice: ReactNode;
    onSwitchView(): void;
}

export function ShopList({ products, origin, notice, onSwitchView }: ShopViewProps) {
    const styles = useStyles();
    const [query, setQuery] = useState(EVERYTHING);
    const settledQuery = useDeferredValue(query);
    const sorted = useMemo(() => nearestFirst(products, origin), [products, origin]);
    const found = useMemo(() => searchSheets(sorted, settledQuery), [sorted, settledQuery]);
    useEffect(() => void prepareSearch(products), [products]);
    // Choosing a filter a second time lifts it.
    const toggle =
        <Key extends 'scale' | 'country'>(key: Key) =>
        (value: SheetQuery[Key]) =>
            setQuery({ ...query, [key]: query[key] === value ? null : value });

    const header = (
        <>
            <View style={styles.bar}>
                <View style={styles.fill}>
                    <SearchBox
                        label="Search maps"
                        placeholder="Place or grid square"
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
        </>
    );
    const empty = (
        <EmptyState
            icon="map-search-outline"
            title="No maps match"
            message="Try a nearby hill or town, or a grid square such as NY20."
        >
            <Button label="Show all maps" onPress={() => setQuery(EVERYTHING)} />
        </EmptyState>
    );
    return (
        <List
            items={found}
            header={header}
            empty={empty}
            renderRow={(product) => (
                <ProductRow sheet={product}>
                    <PriceOrStanding product={product} />
                </ProductRow>
            )}
        />
    );
}
