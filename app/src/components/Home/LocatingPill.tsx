import { useEffect, useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { selectIsGuiding } from '../../reducer/following.reducer';
import { selectFreshFix } from '../../reducer/position.reducer';
import type { State } from '../../store/store';
import { Pill } from './Pills';

const NO_SIGNAL_AFTER_MS = 20_000;

function Waiting() {
    const go = useGo();
    const { clock } = useServices().device;
    const hadFix = useAppSelector((state) => state.position.fix !== null);
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => clock.after(NO_SIGNAL_AFTER_MS, () => setIsSlow(true)), [clock]);
    return (
        <Pill
            icon="crosshairs-question"
            tone={isSlow ? 'danger' : 'muted'}
            title={isSlow ? 'No GPS signal' : 'Finding your position'}
            detail={hadFix ? 'The grey dot is where you last were' : 'It needs a view of the sky'}
            onPress={() => go.page('Compass')}
        />
    );
}

/** False while recording or following, when the walk's panel reports the missing fix instead. */
const selectIsLocating = (state: State) =>
    state.map.centredOnUser &&
    !selectFreshFix(state) &&
    state.recording.current?.state !== 'recording' &&
    !selectIsGuiding(state);

export function LocatingPill() {
    return useAppSelector(selectIsLocating) && <Waiting />;
}
