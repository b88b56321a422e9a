import type { Cancel } from '../../ports/Clock';
import type { Fix, Heading, LocationAccess } from '../../ports/Sensors';
import { positionChanged } from '../../reducer/position.reducer';
import { createMutex } from '../../storage/mutex';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import { followsOn } from './intake';

const STALE_AFTER_MS = 30_000;
const LIVE_WITHIN_MS = 3000;

/** Listens to the GPS and the compass while the app is in view, and not a moment longer. */
export class LocationService {
    private readonly mutex = createMutex();
    private stops: Cancel[] = [];
    private lastFix?: Fix;
    private cancelAgeing?: Cancel;

    constructor(private readonly context: Context) {}

    /** Prompts for nothing: permission is asked for when the user first needs it. */
    async start(): Promise<void> {
        const { store } = this.context;
        watch(
            store,
            ({ device, position }) => device.inForeground && position.access === 'granted',
            (wanted) => this.context.reportFailure(this.mutex(() => this.sense(wanted))),
        );
        // The user may have been to the system's settings.
        watch(
            store,
            (state) => state.device.inForeground,
            () => this.context.reportFailure(this.checkAccess()),
        );
        await this.checkAccess();
    }

    async ask(): Promise<LocationAccess> {
        await this.context.device.gps.ask();
        return this.checkAccess();
    }

    private async checkAccess(): Promise<LocationAccess> {
        const access = await this.context.device.gps.access();
        this.context.store.dispatch(positionChanged({ access }));
        return access;
    }

    private async sense(wanted: boolean): Promise<void> {
        const { device, store } = this.context;
        for (const stop of this.stops.splice(0)) stop();
        this.lastFix = undefined;
        if (!wanted) return;
        // No timer runs in a pocket, so the last fix may have gone stale unnoticed.
        const { fix } = store.getState().position;
        if (fix) this.showFix(fix);
        this.stops.push(await device.gps.watch((heard) => this.onFix(heard)));
        const stopCompass = await device.compass.watch((heading) => this.onHeading(heading));
        if (stopCompass) this.stops.push(stopCompass);
        store.dispatch(
            positionChanged(
                stopCompass ? { hasCompass: true } : { hasCompass: false, heading: null },
            ),
        );
    }

    private onFix(heard: Fix): void {
        const { device } = this.context;
        const fix = followsOn(heard, this.lastFix, LIVE_WITHIN_MS)
            ? { ...heard, t: device.clock.nowMs() }
            : heard;
        this.lastFix = heard;
        this.showFix(fix);
    }

    private showFix(fix: Fix): void {
        const { device, store } = this.context;
        const freshForMs = fix.t + STALE_AFTER_MS - device.clock.nowMs();
        store.dispatch(positionChanged({ fix, stale: freshForMs <= 0 }));
        this.cancelAgeing?.();
        this.cancelAgeing = device.clock.after(Math.min(freshForMs, STALE_AFTER_MS), () =>
            store.dispatch(positionChanged({ stale: true })),
        );
    }

    private onHeading(heading: Heading): void {
        const last = this.context.store.getState().position.heading;
        const same =
            last?.reliable === heading.reliable &&
            Math.round(last.magneticDeg) === Math.round(heading.magneticDeg);
        if (!same || last.trueDeg === null)
            this.context.store.dispatch(positionChanged({ heading }));
    }
}
