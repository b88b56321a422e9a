import { isAccurateFix } from '@hachure/core';
import { useAppSelector, useServices } from '../../providers/services';
import { selectIsGuiding } from '../../reducer/following.reducer';
import { selectFreshFix } from '../../reducer/position.reducer';
import type { State } from '../../store/store';
import { PanelWarning } from './PanelRow';

function selectHasGoodFix(state: State): boolean {
    const fix = selectFreshFix(state);
    return fix !== null && isAccurateFix(fix);
}

/** Everything that is keeping a recording or a followed route from working. None hides another. */
export function LocationWarnings() {
    const { device, reportFailure } = useServices();
    const isRecording = useAppSelector((state) => state.recording.current?.state === 'recording');
    const isGuiding = useAppSelector(selectIsGuiding);
    const isAllowed = useAppSelector((state) => state.position.access === 'granted');
    const hasGoodFix = useAppSelector(selectHasGoodFix);
    const screenOnOnly = useAppSelector((state) => state.position.screenOnOnly);
    if (!isRecording && !isGuiding) return null;

    const activity = isRecording ? 'recording' : 'following';
    const settings = { label: 'Settings', onPress: () => reportFailure(device.gps.openSettings()) };
    if (!isAllowed)
        return (
            <PanelWarning text={`Location is off, so ${activity} has stopped.`} action={settings} />
        );
    return (
        <>
            {!hasGoodFix && <PanelWarning text="Waiting for a good GPS signal." />}
            {screenOnOnly && (
                <PanelWarning
                    text={`Background location is refused, so ${activity} continues only while the screen is on.`}
                    action={settings}
                />
            )}
        </>
    );
}
