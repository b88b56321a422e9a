import type { Clock } from '../../app/src/ports/Clock';
import type { Notification, Notifications } from '../../app/src/ports/Notifications';

type Timed = Notification & { atMs: number };

/** The system's notifications. Those that wait are shown when their time comes, app or no app. */
export class FakeNotifications implements Notifications {
    isAllowed = true;
    private all: Timed[] = [];

    constructor(private readonly clock: Pick<Clock, 'nowMs'>) {}

    /** Every one that has sounded, oldest first. */
    get sounded(): Timed[] {
        return this.all
            .filter(({ atMs }) => atMs <= this.clock.nowMs())
            .sort((a, b) => a.atMs - b.atMs);
    }

    allowed = async () => this.isAllowed;
    ask = async () => undefined;

    async show(notification: Notification): Promise<void> {
        await this.cancel(notification.id);
        const atMs = this.clock.nowMs() + 1000 * (notification.delayS ?? 0);
        if (await this.allowed()) this.all.push({ ...notification, atMs });
    }

    async cancel(id: string): Promise<void> {
        this.all = this.all.filter((each) => each.id !== id || each.atMs <= this.clock.nowMs());
    }
}
