import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './style';

interface ListProps<Item> {
    items: readonly Item[];
    renderRow(item: Item): ReactNode;
    header?: ReactNode;
    empty?: ReactNode;
    footer?: ReactNode;
    onEndReached?(): void;
}

/** A browser reports a row's layout late, and FlashList throws if that row has gone or moved since. */
function Row({ onLayout, ...props }: ViewProps) {
    const latest = useRef(onLayout);
    useLayoutEffect(() => {
        latest.current = onLayout;
        return () => void (latest.current = undefined);
    }, [onLayout]);
    return <View {...props} onLayout={(event) => latest.current?.(event)} />;
}

/**
 * Cards that stay smooth by the thousand. Never give it deferred items: FlashList changes its own
 * state while rendering, and crashes after a render that React has abandoned.
 */
export function List<Item>({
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
            // A row that is keyed by its item keeps its old turn in the tab order after a sort.
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => <View style={styles.listItem}>{renderRow(item)}</View>}
            CellRendererComponent={Row}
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
