import type { Fix, Gps } from '../../app/src/ports/Sensors';
import { Signal } from './memory';

export class FakeGps implements Gps {
    allowsBackground = true;
    /** Null while the background task is stopped. */
    backgroundIntervalS: number | null = null;
    readonly foreground = new Signal<Fix>();

    access = async () => 'granted' as const;
    ask = async () => undefined;
    openSettings = async () => undefined;
    watch = async (listener: (fix: Fix) => void) => this.foreground.watch(listener);
    stopBackground = async () => void (this.backgroundIntervalS = null);

    async startBackground(intervalS: number): Promise<boolean> {
        if (this.allowsBackground) this.backgroundIntervalS = intervalS;
        return this.allowsBackground;
    }
}
