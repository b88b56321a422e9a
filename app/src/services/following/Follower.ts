import {
    followRoute,
    heightProfile,
    isAccurateFix,
    lineToRoute,
    measureRoute,
    restartLoop,
    type Route,
    routeFigures,
    type RoutePoint,
    runStepsAsync,
    type Track,
    travelOf,
} from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import { followingChanged, NO_GUIDANCE, selectIsGuiding } from '../../reducer/following.reducer';
import { selectFreshFix } from '../../reducer/position.reducer';
import { isDiskFull } from '../../storage/diskErrors';
import {
    type FollowedRoute,
    followedRouteDocument,
    type Guidance,
    guidanceDocument,
    writeFollowedRoute,
} from '../../storage/following';
import { createMutex } from '../../concurrency/mutex';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Terrain } from '../routes/Terrain';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { GPS_LOST, ROUTE_ALERT_ID, routeAlert } from './alerts';
import { nextPace } from './arrival';

const PROFILE_SAMPLES = 120;
/** Postponing the lost-GPS alert on every fix would waste the battery. */
const POSTPONE_EVERY_MS = 30_000;

type NamedLine = Pick<FollowedRoute, 'id' | 'name'> & Pick<Route, 'points' | 'stops'>;

const lineAlong = (segments: RoutePoint[][]) => runStepsAsync(lineToRoute(segments), yieldToUi);

/** Guides the walker along a route, and alerts them. None of it needs a screen. */
export class Follower {
    private readonly mutex = createMutex();
    private matcher?: { offRouteM: number; current: ReturnType<typeof followRoute> };

    constructor(
        private readonly context: Context,
        private readonly terrain: Terrain,
    ) {}

    async load(): Promise<void> {
        const { database, store } = this.context;
        const route = await followedRouteDocument(database).read();
        const guidance = (route && (await guidanceDocument(database).read())) ?? NO_GUIDANCE;
        store.dispatch(followingChanged({ route, guidance }));
    }

    /** Partway round a loop, the walker may have parked here or at its start, so they are asked. */
    async follow(record: Route | Track, askToFinishHere?: () => Promise<unknown>): Promise<void> {
        const drawn = 'segments' in record ? await lineAlong(record.segments) : record;
        const fix = selectFreshFix(this.context.store.getState());
        const fromHere =
            fix && isAccurateFix(fix) && drawn.points.length > 1 && restartLoop(drawn, fix);
        const line = fromHere && (await askToFinishHere?.()) ? fromHere : drawn;
        await this.begin({ ...line, id: record.id, name: record.name });
    }

    async retrace(segments: RoutePoint[][]): Promise<void> {
        const { points } = await lineAlong(segments);
        await this.begin({ id: null, name: 'The way back', points: points.reverse() });
    }

    stop(): Promise<void> {
        return this.mutex(() => this.replace(null));
    }

    /** Stops the off-route alert's repeats, until the walker is back on the route. */
    silence(): Promise<void> {
        return this.mutex(async () => {
            this.update({ silenced: true });
            await this.context.device.notifications.cancel(ROUTE_ALERT_ID);
            await this.saveGuidance();
        });
    }

    async checkNotifications(): Promise<boolean> {
        const canNotify = await this.context.device.notifications.allowed();
        this.context.store.dispatch(followingChanged({ canNotify }));
        return canNotify;
    }

    addFixes(fixes: Fix[]): Promise<void> {
        return this.mutex(async () => {
            const isGuiding = () => selectIsGuiding(this.context.store.getState());
            if (!isGuiding()) return;
            for (const fix of fixes) if (isGuiding()) await this.advance(fix);
            if (!isGuiding()) await this.context.device.notifications.cancel(GPS_LOST.id);
            else if (fixes.some(isAccurateFix)) await this.postponeLostAlert();
            await this.saveGuidance();
        });
    }

    private async begin({ id, name, ...line }: NamedLine): Promise<void> {
        if (line.points.length < 2)
            throw new UserError('Nothing to follow', 'A line needs at least two points.');
        const withHeights = await this.terrain.heightsAlong(line.points);
        const route = {
            id,
            name,
            points: line.points,
            travel: travelOf(line),
            ...measureRoute(line, withHeights),
            ascentPartial: routeFigures(withHeights).ascent_partial,
            profile: heightProfile([withHeights], PROFILE_SAMPLES),
        };
        await this.mutex(() => this.replace(route).then(() => this.postponeLostAlert()));
    }

    private async replace(route: FollowedRoute | null): Promise<void> {
        const { database, reserve, store } = this.context;
        await reserve.use(() => database.transaction((sql) => writeFollowedRoute(sql, route)));
        this.matcher = undefined;
        store.dispatch(followingChanged({ route, guidance: NO_GUIDANCE }));
        await this.cancelAlerts();
    }

    private async advance(fix: Fix): Promise<void> {
        const { device, store } = this.context;
        const state = store.getState();
        const { route, guidance } = state.following;
        const offRouteM = state.settings.off_route_m;
        if (this.matcher?.offRouteM !== offRouteM) {
            const options = { offRouteM, progress: guidance.progress ?? undefined };
            this.matcher = { offRouteM, current: followRoute(route!.points, options) };
        }
        this.matcher.current.take(fix);

        const { progress } = this.matcher.current;
        const nowMs = device.clock.nowMs();
        const pace = nextPace(route!, guidance.pace, progress, fix.t);
        const alert = routeAlert(state, progress, fix, nowMs);
        const silenced = guidance.silenced && !alert;
        this.update({ progress, pace, silenced, ...(alert && { warnedAtMs: nowMs }) });
        if (alert) await device.notifications.show(alert);
    }

    private async postponeLostAlert(): Promise<void> {
        const { clock, notifications } = this.context.device;
        const lostAlertAtMs = clock.nowMs() + GPS_LOST.delayS * 1000;
        const beforeMs = this.guidance.lostAlertAtMs;
        if (Math.abs(lostAlertAtMs - beforeMs) < POSTPONE_EVERY_MS) return;
        if (beforeMs <= clock.nowMs()) await notifications.cancel(GPS_LOST.id);
        await notifications.show(GPS_LOST);
        this.update({ lostAlertAtMs });
    }

    private async cancelAlerts(): Promise<void> {
        for (const id of [ROUTE_ALERT_ID, GPS_LOST.id])
            await this.context.device.notifications.cancel(id);
    }

    /** On a full disk, guidance carries on from memory. */
    private async saveGuidance(): Promise<void> {
        try {
            await guidanceDocument(this.context.database).write(this.guidance);
        } catch (error) {
            if (!isDiskFull(error)) throw error;
        }
    }

    private get guidance(): Guidance {
        return this.context.store.getState().following.guidance;
    }

    private update(changes: Partial<Guidance>): void {
        this.context.store.dispatch(
            followingChanged({ guidance: { ...this.guidance, ...changes } }),
        );
    }
}
