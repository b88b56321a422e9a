import type { BackgroundRequest, Fix, Gps } from '../../app/src/ports/Sensors';
import { Signal } from './memory';

export class FakeGps implements Gps {
    allowsBackground = true;
    /** Null while the background task is stopped. Like the system's, it outlives the app. */
    background: BackgroundRequest | null = null;
    /** The running app's background task. */
    send: (fixes: Fix[]) => Promise<void> = async () => undefined;
    readonly foreground = new Signal<Fix>();

    access = async () => 'granted' as const;
    ask = async () => undefined;
    lacksAlways = async () => false;
    askAlways = async () => undefined;
    openSettings = async () => undefined;
    watch = async (listener: (fix: Fix) => void) => this.foreground.watch(listener);
    stopBackground = async () => void (this.background = null);

    async startBackground(request: BackgroundRequest): Promise<void> {
        if (!this.allowsBackground) throw new Error('Not authorized to use background location');
        this.background = request;
    }
}
