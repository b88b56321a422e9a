import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './style';

interface ListProps<Item> {
    items: readonly Item[];
    renderRow(item: Item): ReactNode;
    header?: ReactNode;
    empty?: ReactNode;
    footer?: ReactNode;
    onEndReached?(): void;
}

/** Cards that stay smooth by the thousand. */
export function List<Item extends { id: string }>({
    items,
    renderRow,
    header,
    empty,
    footer,
    onEndReached,
}: ListProps<Item>) {
    const styles = useStyles();
    return (
        <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <View style={styles.listItem}>{renderRow(item)}</View>}
            ListHeaderComponent={header ? <View style={styles.listItem}>{header}</View> : null}
            ListEmptyComponent={<View style={styles.listItem}>{empty}</View>}
            ListFooterComponent={<View style={styles.listEnd}>{footer}</View>}
            onEndReached={onEndReached}
            // Otherwise a new first row would arrive above the top of the list, unseen.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
}
