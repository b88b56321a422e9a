import { PackageError } from '@hachure/core';
import { createSelector } from '@reduxjs/toolkit';
import { isApiError } from '../../ports/Api';
import { onAbort } from '../../ports/Clock';
import { noticeShown } from '../../reducer/notice.reducer';
import type { InstalledMap, MapProblem } from '../../storage/installedMaps';
import { watch } from '../../store/store';
import type { Prompted, Session } from '../account/Session';
import type { Context } from '../Context';
import { cloudSource } from './cloudSource';
import { waitReasonOf, selectConditions, selectUnderWay, stoppedState } from './mapStatus';
import type { InstalledMaps } from './InstalledMaps';
import type { MapLocks } from './MapLocks';
import type { SheetInstaller } from './SheetInstaller';
import { hasSpaceFor } from './space';

/** The waits between tries that get nowhere. Any progress starts the list again. */
const RETRY_DELAYS_MS = [500, 2000, 5000, 15_000];
/** A refusal this soon after a tap is the answer to that tap. */
const ASKED_WITHIN_MS = 2000;

const selectRunnable = createSelector([selectUnderWay, selectConditions], (maps, conditions) =>
    maps
        .filter((map) => map.source === 'cloud' && !waitReasonOf(map, conditions))
        .map((map) => map.product_id),
);

function describeOutcome(before: InstalledMap): string {
    if (before.version === 0) return 'ready to use offline';
    return before.damaged ? 'repaired' : 'up to date';
}

/** Downloads queued maps one at a time, whenever the network, the settings and the session allow. */
export class DownloadQueue {
    private running: { id: string; stop: AbortController } | null = null;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly installedMaps: InstalledMaps,
        private readonly locks: MapLocks,
        private readonly sheetInstaller: SheetInstaller,
    ) {}

    start(signal: AbortSignal): void {
        watch(this.context.store, selectRunnable, () => this.advance(signal), signal);
        onAbort(signal, () => this.running?.stop.abort());
        this.advance(signal);
    }

    private advance(signal: AbortSignal): void {
        const { store } = this.context;
        const runnable = selectRunnable(store.getState());
        const id = runnable[0];
        if (this.running && !runnable.includes(this.running.id)) this.running.stop.abort();
        if (this.running || !id || signal.aborted) return;

        const stop = new AbortController();
        this.running = { id, stop };
        const turn = this.locks.whenFree(id, async (takenOver) => {
            takenOver.addEventListener('abort', () => stop.abort());
            if (!takenOver.aborted && !stop.signal.aborted)
                await this.download(this.installedMaps.get(id)!, stop.signal);
        });
        const next = () => {
            this.running = null;
            this.advance(signal);
        };
        this.context.reportFailure(turn.finally(next));
    }

    private async download(map: InstalledMap, signal: AbortSignal): Promise<void> {
        const id = map.product_id;
        // Only the database fails here, and only on a disk with nothing left.
        const outcome = await this.downloadWithRetries(map, signal).catch(
            () => 'no_space' as const,
        );
        if (outcome === 'done') {
            this.context.store.dispatch(
                noticeShown(`${map.sheet.name} is ${describeOutcome(map)}.`),
            );
        } else if (outcome === 'stopped') {
            await this.installedMaps.change(id, { state: 'queued' });
        } else {
            this.context.store.dispatch(
                noticeShown(`${map.sheet.name} did not finish downloading.`),
            );
            await this.installedMaps.change(id, {
                state: stoppedState(this.installedMaps.get(id)!),
                problem: outcome,
            });
        }
    }

    /** Each try asks for the manifest afresh, so a new edition is picked up part of the way through. */
    private async downloadWithRetries(
        map: InstalledMap,
        signal: AbortSignal,
    ): Promise<'done' | 'stopped' | MapProblem> {
        const { device } = this.context;
        const id = map.product_id;
        await this.installedMaps.change(id, { state: 'downloading' });
        await this.sheetInstaller.inspect(id, 'glance');

        for (
            let tries = 0, triesWithoutProgress = 0;
            !signal.aborted;
            tries++, triesWithoutProgress++
        ) {
            if (!(await hasSpaceFor(this.context, this.installedMaps.get(id)!))) return 'no_space';
            const justAsked =
                !map.damaged && device.clock.nowMs() - map.queued_at_ms < ASKED_WITHIN_MS;
            const prompted: Prompted = justAsked ? 'asked' : 'unasked';
            try {
                const manifest = await this.session.call(prompted, (token) =>
                    device.api.manifest(token, id, signal),
                );
                await this.sheetInstaller.install(cloudSource(device, this.session, manifest), {
                    signal,
                    oneAtATime: tries > 0,
                    onPartInstalled: () => void (triesWithoutProgress = 0),
                });
                return 'done';
            } catch (error) {
                if (signal.aborted) break;
                if (isApiError(error, 'not_owned', 'not_found')) return 'not_owned';
                if (error instanceof PackageError && error.fault === 'newer_format')
                    return 'newer_format';
                const delayMs = RETRY_DELAYS_MS[triesWithoutProgress];
                if (delayMs === undefined)
                    return isApiError(error, 'server_error') ? 'server' : 'connection';
                await new Promise<void>((resume) => {
                    device.clock.after(delayMs, resume);
                    signal.addEventListener('abort', () => resume());
                });
            }
        }
        return 'stopped';
    }
}
