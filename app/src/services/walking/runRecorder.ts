import { type Cancel, onAbort } from '../../ports/Clock';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import type { LocationService } from './LocationService';
import type { Recorder } from './Recorder';
import { endsAtMs } from './recordingSteps';

/** The system holds fixes in memory meanwhile, so this is the most that a flat battery loses. */
const BATCH_S = 30;

/** Feeds the recorder with fixes, and tells it when time has passed without any. */
export async function runRecorder(
    services: Context & { location: LocationService; recorder: Recorder },
    signal: AbortSignal,
): Promise<void> {
    const { device, store, reportFailure, location, recorder } = services;
    const checkClock = () => reportFailure(recorder.checkClock());
    let cancelLimit: Cancel | undefined;

    function scheduleLimit() {
        const { current } = store.getState().recording;
        cancelLimit?.();
        if (current)
            cancelLimit = device.clock.after(endsAtMs(current) - device.clock.nowMs(), checkClock);
    }

    location.subscribe(
        {
            activity: 'Recording a track',
            maxDelayS: BATCH_S,
            selectIntervalS: ({ recording, settings }) =>
                recording.current?.state === 'recording' ? settings.gps_interval_s : null,
            onFixes: (fixes) => recorder.addFixes(fixes).then(() => recorder.checkClock()),
        },
        signal,
    );
    watch(store, (state) => state.recording.current?.started_at_ms, scheduleLimit, signal);
    watch(store, (state) => state.device.inForeground, checkClock, signal);
    onAbort(signal, () => cancelLimit?.());
    scheduleLimit();
    await recorder.checkClock();
}
