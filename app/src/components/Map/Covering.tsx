import type { Rect } from '@hachure/core';
import {
    createContext,
    type PropsWithChildren,
    type Ref,
    use,
    useEffect,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './style';

const CoveringContext = createContext<{ views: Set<View>; onChange(): void } | null>(null);

export interface Coverings {
    /** Where the controls are now, from the map's top left corner. */
    measure(): Rect[];
}

/** Lies over a whole map, and keeps track of the `Covering`s within it. */
export function CoveringFrame({
    ref,
    onChange,
    children,
}: PropsWithChildren<{ ref: Ref<Coverings>; onChange(): void }>) {
    const styles = useStyles();
    const frame = useRef<View>(null);
    const [views] = useState(() => new Set<View>());
    useImperativeHandle(ref, () => ({
        measure: () =>
            [...views].map((view) => {
                const corner = frame.current!.getBoundingClientRect();
                const { x, y, width, height } = view.getBoundingClientRect();
                return { x: x - corner.x, y: y - corner.y, width, height };
            }),
    }));
    return (
        <View ref={frame} collapsable={false} pointerEvents="box-none" style={styles.overlay}>
            <CoveringContext value={{ views, onChange }}>{children}</CoveringContext>
        </View>
    );
}

/** A view that hides the map beneath it. Whatever is fitted to the map keeps clear of it. */
export function Covering(props: ViewProps) {
    const { views, onChange } = use(CoveringContext)!;
    const ref = useRef<View>(null);
    useEffect(() => {
        const view = ref.current!;
        views.add(view);
        return () => void views.delete(view);
    }, [views]);
    return <View ref={ref} collapsable={false} onLayout={onChange} {...props} />;
}
