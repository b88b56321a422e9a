import { type Cancel, onAbort } from '../../ports/Clock';
import type { Heading } from '../../ports/Sensors';
import { positionChanged } from '../../reducer/position.reducer';
import { createMutex } from '../../concurrency/mutex';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import { selectCanSense } from './LocationService';

/** Gives redux the heading, but runs the sensors only while a screen in view shows it. */
export class CompassService {
    private readonly mutex = createMutex();
    private isRunning = false;
    private screenCount = 0;
    private stopWatching: Cancel | null = null;

    constructor(private readonly context: Context) {}

    start(signal: AbortSignal): void {
        this.isRunning = true;
        onAbort(signal, () => {
            this.isRunning = false;
            this.update();
        });
        watch(this.context.store, selectCanSense, () => this.update(), signal);
        this.update();
    }

    /** Keeps the heading fresh until it is cancelled. */
    subscribe(): Cancel {
        this.screenCount++;
        this.update();
        return () => {
            this.screenCount--;
            this.update();
        };
    }

    private update(): void {
        this.context.reportFailure(this.mutex(() => this.switchSensors()));
    }

    private async switchSensors(): Promise<void> {
        const { device, store } = this.context;
        if (this.isRunning && this.screenCount > 0 && selectCanSense(store.getState())) {
            this.stopWatching ??= await device.compass.watch((heading) => this.show(heading));
            const hasCompass = this.stopWatching !== null;
            store.dispatch(positionChanged({ hasCompass, ...(!hasCompass && { heading: null }) }));
        } else {
            this.stopWatching?.();
            this.stopWatching = null;
        }
    }

    private show(heading: Heading): void {
        const last = this.context.store.getState().position.heading;
        const same =
            last?.reliable === heading.reliable &&
            Math.round(last.magneticDeg) === Math.round(heading.magneticDeg) &&
            (last.trueDeg === null) === (heading.trueDeg === null);
        if (!same) this.context.store.dispatch(positionChanged({ heading }));
    }
}
