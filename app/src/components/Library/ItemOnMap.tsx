import {
    bboxContains,
    bearingDeg,
    distanceM,
    distancesAlong,
    metresPerPoint,
    type Position,
    stretchesOf,
    type SyncItem,
} from '@hachure/core';
import { memo, useCallback, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useMapView } from '../../providers/services';
import { spacedOut } from '../../services/maps/spacedOut';
import { linesOf } from '../../storage/recordLines';
import { simplifiedLines } from '../../storage/sketch';
import { useTheme } from '../../theme/theme';
import { useSteps } from '../Common/useSteps';
import { MapLine } from '../Map/MapLine';
import { EndMark } from '../Map/EndMark';
import { useScene } from '../Map/scene';
import { WaypointFlag } from '../Points/PointsOnMap';
import { HazardMarks } from '../Route/HazardMarks';

const DRAWN_POINTS = 4000;
const ARROW_ROOM = { acrossPt: 80, downPt: 80, most: 30 };
const ARROW_STEP_M = 100;
const END_PT = 26;

const Arrow = memo(function Arrow({ lat, lon, turnDeg }: Position & { turnDeg: number }) {
    const { Marker } = useMapView();
    const { colors } = useTheme();
    return (
        <Marker at={{ lat, lon }} level={1}>
            <Svg viewBox="-11 -11 22 22" width={22} height={22} testID="direction">
                <Path
                    d="M0 -8L7 6L0 3L-7 6Z"
                    transform={`rotate(${turnDeg})`}
                    fill={colors.mapHalo}
                    stroke={colors.routeCasing}
                    strokeWidth={2}
                    strokeLinejoin="round"
                />
            </Svg>
        </Marker>
    );
});

/** Arrows along a line, from `fromM` along it to its end. */
export function Direction({ points, fromM = 0 }: { points: Position[]; fromM?: number }) {
    const { view } = useScene();
    const arrows = useMemo(() => {
        // Long legs are divided, so that one is in view however closely the map is zoomed.
        const stretches = [...stretchesOf(points, ARROW_STEP_M, DRAWN_POINTS)];
        const alongM = distancesAlong(stretches.map(({ from }) => from));
        return stretches.map(({ lat, lon, from, to }, index) => ({
            lat,
            lon,
            index,
            alongM: alongM[index]!,
            turnDeg: bearingDeg(from, to),
        }));
    }, [points]);
    const inView = arrows.filter(
        (arrow) => arrow.alongM >= fromM && bboxContains(view.bbox, arrow),
    );
    return spacedOut(inView, view.zoom, ARROW_ROOM).map(({ index, alongM, ...arrow }) => (
        <Arrow key={index} {...arrow} />
    ));
}

export function Ends({ start, finish }: { start: Position; finish: Position }) {
    const { Marker } = useMapView();
    const together = distanceM(start, finish) < END_PT * metresPerPoint(useScene().view);
    return (
        <>
            {!together && (
                <Marker at={finish} level={2}>
                    <EndMark finish />
                </Marker>
            )}
            <Marker key={String(together)} at={start} level={2}>
                <EndMark start finish={together} />
            </Marker>
        </>
    );
}

export function useDrawnLines(item: SyncItem): Position[][] {
    const simplify = useCallback(() => simplifiedLines(linesOf(item), DRAWN_POINTS), [item]);
    return useSteps(simplify) ?? [];
}

/** A route or a track, with its start and finish, and a route's direction and hazards. */
export function ItemOnMap({ item }: { item: SyncItem }) {
    const { Marker } = useMapView();
    const lines = useDrawnLines(item);
    if (item.kind === 'waypoint') {
        return (
            <Marker at={item.record}>
                <WaypointFlag />
            </Marker>
        );
    }
    return (
        <>
            {lines.map((points, index) => (
                <MapLine key={index} kind={item.kind} points={points} />
            ))}
            {item.kind === 'route' && <HazardMarks points={item.record.points} />}
            {item.kind === 'route' && <Direction points={item.record.points} />}
            {lines[0] && <Ends start={lines[0][0]!} finish={lines.at(-1)!.at(-1)!} />}
        </>
    );
}
