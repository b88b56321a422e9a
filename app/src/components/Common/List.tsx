import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';
import { useStyles } from './style';

interface ListProps<Item> {
    items: readonly Item[];
    renderRow(item: Item): ReactNode;
    header?: ReactNode;
    empty?: ReactNode;
    footer?: ReactNode;
    onEndReached?(): void;
}

/**
 * A key that changes when a list is shown again after its length changed. While hidden, FlashList
 * measures rows at no height, and its estimate for new ones can round below zero, so none is drawn.
 */
function useRemountAfterHidden(length: number) {
    const [key, setKey] = useState(0);
    const isHidden = useRef(false);
    const isStale = useRef(false);
    useEffect(() => {
        isStale.current ||= isHidden.current;
    }, [length]);
    function onLayout({ nativeEvent }: LayoutChangeEvent) {
        isHidden.current = nativeEvent.layout.height === 0;
        if (isHidden.current || !isStale.current) return;
        isStale.current = false;
        setKey(key + 1);
    }
    return { key, onLayout };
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
export function List<Item extends { id: string }>({
    items,
    renderRow,
    header,
    empty,
    footer,
    onEndReached,
}: ListProps<Item>) {
    const styles = useStyles();
    const { key, onLayout } = useRemountAfterHidden(items.length);
    return (
        <View style={styles.fill} onLayout={onLayout}>
            <FlashList
                key={key}
                data={items}
                keyExtractor={({ id }) => id}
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
        </View>
    );
}
