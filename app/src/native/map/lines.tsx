import { weakMapMemoize } from '@reduxjs/toolkit';
import {
    createContext,
    memo,
    type PropsWithChildren,
    use,
    useCallback,
    useLayoutEffect,
    useMemo,
    useState,
} from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';
import type { LineProps } from '../../ports/MapView';
import { RestackContext, useMountOrder } from './mountOrder';
import { toLatLng } from './regions';

function dashPattern(widthPt: number): number[] {
    // Android takes a line's width in points, but its pattern in pixels.
    const width = Platform.OS === 'android' ? widthPt * PixelRatio.get() : widthPt;
    return [width * 3, width * 1.5];
}

const NativeLine = memo(function NativeLine({ points, color, widthPt, level, dashed }: LineProps) {
    const coordinates = useMemo(() => points.map(toLatLng), [points]);
    return (
        <Polyline
            coordinates={coordinates}
            strokeColor={color}
            strokeWidth={widthPt}
            lineDashPattern={dashed ? dashPattern(widthPt) : undefined}
            // With round caps, Android draws each dash as a dot.
            lineCap={dashed ? 'butt' : 'round'}
            lineJoin="round"
            zIndex={level + 1}
        />
    );
});

let lastSerial = 0;
/** Numbers objects in the order in which they are first seen. */
const serialOf = weakMapMemoize((_: object) => ++lastSerial);

/**
 * Within a pair of levels the newest points go on top, casing and all. A live track's short tail
 * can then change without remounting the rest of the track.
 */
function lowerFirst(a: LineProps, b: LineProps): number {
    const pair = ({ level }: LineProps) => Math.ceil(level / 2);
    return pair(a) - pair(b) || serialOf(a.points) - serialOf(b.points) || a.level - b.level;
}

const AddLineContext = createContext<((line: LineProps) => () => void) | null>(null);

/**
 * iOS has no zIndex for lines: whichever was mounted or changed last is on top. So this collects
 * the lines among its children, and mounts them in order of level.
 */
export function OrderedLines({ children }: PropsWithChildren) {
    const [lines, setLines] = useState<LineProps[]>([]);
    const addLine = useCallback((line: LineProps) => {
        serialOf(line.points);
        setLines((before) => [...before, line]);
        return () => setLines((before) => before.filter((other) => other !== line));
    }, []);

    const sorted = [...lines].sort(lowerFirst);
    const keyOf = (line: LineProps) => `line ${serialOf(line)}`;
    const { serials } = useMountOrder([`tiles ${use(RestackContext)}`, ...sorted.map(keyOf)]);
    return (
        <>
            <AddLineContext value={addLine}>{children}</AddLineContext>
            {sorted.map((line) => (
                <NativeLine key={serials.get(keyOf(line))} {...line} />
            ))}
        </>
    );
}

export const Line = memo(function Line(line: LineProps) {
    const addLine = use(AddLineContext);
    useLayoutEffect(() => addLine?.(line), [addLine, line]);
    return addLine ? null : <NativeLine {...line} />;
});
