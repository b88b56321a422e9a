import type { Cancel } from '../../ports/Clock';
import { recordingChanged } from '../../reducer/recording.reducer';
import { createMutex } from '../../storage/mutex';
import { type State, watch } from '../../store/store';
import type { Context } from '../Context';
import { endsAtMs } from './intake';
import type { Recorder } from './Recorder';

const selectWantedIntervalS = ({ recording: { current } }: State) =>
    current?.state === 'recording' ? current.interval_s : null;

/** Keeps the GPS running for as long as there is a recording that wants it. */
export async function feedRecorder(
    { device, store, reportFailure }: Context,
    recorder: Recorder,
): Promise<void> {
    const mutex = createMutex();
    let cancelLimit: Cancel | undefined;

    async function switchGps() {
        const state = store.getState();
        const intervalS = selectWantedIntervalS(state);
        const { current } = state.recording;
        cancelLimit?.();
        if (current)
            cancelLimit = device.clock.after(
                endsAtMs(current) - device.clock.nowMs(),
                () => void recorder.addFixes([]),
            );
        if (intervalS === null) return device.gps.stopBackground();
        // Android starts a location service only for an app that is in view.
        if (state.device.inForeground)
            store.dispatch(
                recordingChanged({ screenOnOnly: !(await device.gps.startBackground(intervalS)) }),
            );
    }
    const reconsider = () => reportFailure(mutex(switchGps));

    await recorder.redraw();
    watch(store, selectWantedIntervalS, reconsider);
    watch(store, (state) => state.device.inForeground, reconsider);
    watch(
        store,
        (state) => state.settings.gps_interval_s,
        (intervalS) => reportFailure(recorder.setInterval(intervalS)),
    );
    watch(
        store,
        (state) => state.position.fix,
        (fix) => {
            const state = store.getState();
            if (fix && state.recording.screenOnOnly && selectWantedIntervalS(state))
                void recorder.addFixes([fix]);
        },
    );
    reconsider();
}
