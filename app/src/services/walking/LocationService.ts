import { type Cancel, onAbort } from '../../ports/Clock';
import type { Fix, LocationAccess } from '../../ports/Sensors';
import { positionChanged } from '../../reducer/position.reducer';
import { createMutex } from '../../concurrency/mutex';
import { type State, watch } from '../../store/store';
import type { Context } from '../Context';
import { dotted } from '../format/text';

const STALE_AFTER_MS = 30_000;
/** Fixes this close together are live, however wrong the device's clock makes them look. */
const LIVE_WITHIN_MS = 3000;

export interface LocationSubscriber {
    /** What Android's lasting notification says that the app is doing. */
    activity: string;
    /** How long the system may hold fixes back, to deliver several at once. */
    maxDelayS: number;
    /** How often it needs a fix, or null while it needs none. */
    selectIntervalS(state: State): number | null;
    onFixes(fixes: Fix[]): Promise<void>;
}

export const selectCanSense = ({ device, position }: State) =>
    device.inForeground && position.access === 'granted';

/**
 * The only owner of the GPS. It gives redux the position while the app is in view, and runs the
 * background task for as long as any subscriber needs fixes.
 */
export class LocationService {
    /** The newest fix that came while the app was in view, with the GPS's own time. */
    latestFix?: Fix;
    private readonly mutex = createMutex();
    private readonly subscribers = new Set<LocationSubscriber>();
    private isRunning = false;
    private stopWatching?: Cancel;
    private cancelAgeing?: Cancel;

    constructor(private readonly context: Context) {}

    /** Prompts for nothing: permission is asked for when the user first needs it. */
    async start(signal: AbortSignal): Promise<void> {
        const { store, reportFailure } = this.context;
        this.isRunning = true;
        onAbort(signal, () => {
            this.isRunning = false;
            reportFailure(this.update());
        });
        watch(store, selectCanSense, () => reportFailure(this.update()), signal);
        // The user may have been to the system's settings.
        const recheck = () => reportFailure(this.checkAccess());
        watch(store, (state) => state.device.inForeground, recheck, signal);
        await this.checkAccess();
        await this.update();
    }

    subscribe(subscriber: LocationSubscriber, signal: AbortSignal): void {
        const update = () => this.isRunning && this.context.reportFailure(this.update());
        this.subscribers.add(subscriber);
        watch(this.context.store, subscriber.selectIntervalS, update, signal);
        onAbort(signal, () => this.subscribers.delete(subscriber) && update());
        update();
    }

    async ask(): Promise<LocationAccess> {
        await this.context.device.gps.ask();
        return this.checkAccess();
    }

    /** Whether the subscribers' present needs will be met with the screen off. */
    runsInBackground(): Promise<boolean> {
        return this.mutex(async () => !this.context.store.getState().position.screenOnOnly);
    }

    /** Hands fixes to each subscriber that needs them. One's failure does not affect another. */
    async deliver(fixes: Fix[]): Promise<void> {
        const deliveries = this.needs().map(({ onFixes }) => onFixes(fixes));
        deliveries.forEach(this.context.reportFailure);
        await Promise.allSettled(deliveries);
        // The system may end a background launch once this resolves, so stop the task first.
        if (this.needs().length === 0) await this.update();
    }

    private needs() {
        const state = this.context.store.getState();
        return [...this.subscribers].flatMap((subscriber) => {
            const intervalS = subscriber.selectIntervalS(state);
            return intervalS === null ? [] : { ...subscriber, intervalS };
        });
    }

    private async checkAccess(): Promise<LocationAccess> {
        const access = await this.context.device.gps.access();
        this.context.store.dispatch(positionChanged({ access }));
        return access;
    }

    private update(): Promise<unknown> {
        return Promise.all([
            this.mutex(() => this.updateBackground()),
            this.mutex(() => this.updateForeground()),
        ]);
    }

    private async updateBackground(): Promise<void> {
        const { device, store, log } = this.context;
        const needs = this.isRunning ? this.needs() : [];
        // The system keeps the task after the app is killed, so this run may not have started it.
        if (needs.length === 0) return device.gps.stopBackground();
        // Android starts or changes the task only for an app that is in view.
        if (!selectCanSense(store.getState())) return;
        let screenOnOnly = false;
        try {
            await device.gps.startBackground({
                activity: dotted(...needs.map(({ activity }) => activity)),
                intervalS: Math.min(...needs.map(({ intervalS }) => intervalS)),
                maxDelayS: Math.min(...needs.map(({ maxDelayS }) => maxDelayS)),
            });
        } catch (error) {
            log.error('Starting background location', error);
            screenOnOnly = true;
        }
        store.dispatch(positionChanged({ screenOnOnly }));
    }

    private async updateForeground(): Promise<void> {
        const { device, store } = this.context;
        if (this.isRunning && selectCanSense(store.getState())) {
            // Timers do not run in the background, so the last fix may have gone stale unnoticed.
            const { fix } = store.getState().position;
            if (fix) this.showFix(fix);
            this.stopWatching ??= await device.gps.watch((next) => this.onForegroundFix(next));
        } else {
            this.stopWatching?.();
            if (!this.isRunning) this.cancelAgeing?.();
            this.stopWatching = this.latestFix = undefined;
        }
    }

    private onForegroundFix(fix: Fix): void {
        const { device, store, reportFailure } = this.context;
        const sinceMs = fix.t - (this.latestFix?.t ?? -Infinity);
        const isLive = sinceMs > 0 && sinceMs <= LIVE_WITHIN_MS;
        this.latestFix = fix;
        this.showFix(isLive ? { ...fix, t: device.clock.nowMs() } : fix);
        if (store.getState().position.screenOnOnly && this.needs().length > 0)
            reportFailure(this.deliver([fix]));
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
}
