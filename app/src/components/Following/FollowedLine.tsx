import { splitRoute } from '@hachure/core';
import { useMemo } from 'react';
import { useAppSelector } from '../../providers/services';
import type { FollowedRoute } from '../../storage/following';
import type { State } from '../../store/store';
import { Direction, Ends } from '../Library/ItemOnMap';
import { MapLine } from '../Map/MapLine';
import { HazardMarks } from '../Route/HazardMarks';

/** iOS rebuilds a whole line on any change, so the fade advances in steps. */
const FADE_STEP_M = 25;

const selectPlace = (state: State) => state.following.guidance.progress?.place;

function SplitLine({ route: { points, lengthM } }: { route: FollowedRoute }) {
    const reversed = useAppSelector((state) => selectPlace(state)?.reversed ?? false);
    const alongM = useAppSelector(
        (state) => Math.round((selectPlace(state)?.alongM ?? 0) / FADE_STEP_M) * FADE_STEP_M,
    );
    const { behind, ahead } = useMemo(
        () => splitRoute(points, { alongM, reversed }),
        [points, alongM, reversed],
    );
    const inOrder = useMemo(() => (reversed ? [...points].reverse() : points), [points, reversed]);
    return (
        <>
            <MapLine kind="walked" points={behind} />
            <MapLine kind="route" points={ahead} />
            <HazardMarks points={points} />
            <Direction points={inOrder} fromM={reversed ? lengthM - alongM : alongM} />
            <Ends start={inOrder[0]!} finish={inOrder.at(-1)!} />
        </>
    );
}

/** The route being followed, faded as far as it has been walked. */
export function FollowedLine() {
    const route = useAppSelector((state) => state.following.route);
    return route && <SplitLine route={route} />;
}
