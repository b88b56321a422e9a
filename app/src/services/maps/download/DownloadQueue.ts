import { createSelector } from '@reduxjs/toolkit';
import { onAbort } from '../../../ports/Clock';
import { noticeShown } from '../../../reducer/notice.reducer';
import type { InstalledMap } from '../../../storage/installedMaps';
import { watch } from '../../../store/store';
import type { Context } from '../../Context';
import { formatCount } from '../../format/quantities';
import type { InstalledMaps } from '../InstalledMaps';
import type { MapLocks } from '../MapLocks';
import { selectConditions, selectUnderWay, stoppedState, waitReasonOf } from '../mapStatus';
import { repeat } from '../repeat';
import { isTransient, type Outcome, type SheetDownloader } from './SheetDownloader';

const REQUEUE_EVERY_MS = 60_000;

const isOutage = (outcome: Outcome | null) => outcome === 'connection' || outcome === 'server';

const selectRunnable = createSelector([selectUnderWay, selectConditions], (maps, conditions) =>
    maps
        .filter((map) => map.source === 'cloud' && !waitReasonOf(map, conditions))
        .map((map) => map.product_id),
);

/** Takes the maps' records as they were before their downloads. */
function describeFinished(maps: InstalledMap[]): string {
    if (maps.length > 1) return `${formatCount(maps.length, 'map')} are ready to use offline.`;
    const { sheet, version, damaged } = maps[0]!;
    if (version === 0) return `${sheet.name} is ready to use offline.`;
    return `${sheet.name} is ${damaged ? 'repaired' : 'up to date'}.`;
}

/** Downloads queued maps one at a time, whenever the network, the settings and the session allow. */
export class DownloadQueue {
    private running: { id: string; stop: AbortController } | null = null;
    /** Finished, but not yet announced: a collection gets one notice. */
    private readonly finished: InstalledMap[] = [];
    /** The user has been told of a failure, and the queue is trying again by itself. */
    private isFailing = false;

    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly locks: MapLocks,
        private readonly downloader: SheetDownloader,
    ) {}

    start(signal: AbortSignal): void {
        const { device, store, reportFailure } = this.context;
        const retry = () => reportFailure(this.requeueFailed((map) => this.mayHaveCleared(map)));
        // Waiting does not mend a corrupt package, which would be fetched again without end.
        const retryOutages = () =>
            reportFailure(this.requeueFailed(({ problem }) => isOutage(problem)));
        watch(store, selectConditions, retry, signal);
        watch(store, (state) => state.shop.owned, retry, signal);
        watch(
            store,
            (state) => state.device.inForeground,
            (shown) => shown && retryOutages(),
            signal,
        );
        watch(store, selectRunnable, () => this.advance(signal), signal);
        onAbort(signal, () => this.running?.stop.abort());
        repeat(device.clock, REQUEUE_EVERY_MS, retryOutages, signal);
        retry();
        this.advance(signal);
    }

    private requeueFailed(isWorthTrying: (map: InstalledMap) => boolean): Promise<void> {
        const ids = this.installedMaps
            .all()
            .filter((map) => map.state !== 'deleting' && isWorthTrying(map))
            .map((map) => map.product_id);
        return this.installedMaps.changeAll(ids, () => ({ state: 'queued', problem: null }));
    }

    private mayHaveCleared({ problem, product_id }: InstalledMap): boolean {
        const { owned } = this.context.store.getState().shop;
        return isTransient(problem) || (problem === 'not_owned' && product_id in owned);
    }

    private advance(signal: AbortSignal): void {
        const runnable = this.runnable();
        const id = runnable[0];
        if (this.running && !runnable.includes(this.running.id)) this.running.stop.abort();
        if (this.running || signal.aborted) return;
        if (!id) return this.announceFinished();

        const stop = new AbortController();
        this.running = { id, stop };
        const run = this.locks.whenFree(id, async (preempted) => {
            onAbort(preempted, () => stop.abort());
            if (stop.signal.aborted) return;
            const before = this.installedMaps.get(id)!;
            await this.conclude(before, await this.downloader.download(id, stop.signal));
        });
        const next = () => {
            this.running = null;
            this.advance(signal);
        };
        this.context.reportFailure(run.finally(next));
    }

    private async conclude(before: InstalledMap, outcome: Outcome): Promise<void> {
        const id = before.product_id;
        if (outcome === 'done') this.finished.push(before);
        this.isFailing &&= isOutage(outcome);
        if (outcome === 'done' || this.installedMaps.get(id)!.state !== 'downloading') return;
        if (outcome === 'stopped') return this.installedMaps.change(id, { state: 'queued' });

        const { dispatch } = this.context.store;
        if (outcome === 'mobile_data_spent') {
            dispatch(
                noticeShown(`${before.sheet.name} needs more mobile data than you agreed to.`),
            );
            return this.installedMaps.change(id, {
                state: 'queued',
                mobile_data_agreed: false,
                problem: outcome,
            });
        }
        const failed = this.runnable().filter(
            (other) => other === id || this.wouldFailToo(other, outcome),
        );
        const what = failed.length > 1 ? formatCount(failed.length, 'map') : before.sheet.name;
        // A later notice that others are ready would hide this one.
        this.finished.length = 0;
        if (!this.isFailing) dispatch(noticeShown(`${what} did not finish downloading.`));
        this.isFailing = isOutage(outcome);
        await this.installedMaps.changeAll([...new Set([id, ...failed])], (map) => ({
            state: stoppedState(map),
            problem: outcome,
        }));
    }

    /** Spares a long queue from failing in the same way, sheet after sheet. */
    private wouldFailToo(id: string, problem: Outcome): boolean {
        if (problem === 'not_owned') return !(id in this.context.store.getState().shop.owned);
        return isOutage(problem) || problem === 'no_space';
    }

    private announceFinished(): void {
        const finished = this.finished.splice(0);
        if (finished.length > 0)
            this.context.store.dispatch(noticeShown(describeFinished(finished)));
    }

    private runnable(): string[] {
        return selectRunnable(this.context.store.getState());
    }
}
