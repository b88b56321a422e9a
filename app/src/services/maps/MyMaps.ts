import type { Sheet } from '@hachure/core';
import { mapsChanged } from '../../reducer/installs.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { type InstalledMap, loadInstalledMaps } from '../../storage/installedMaps';
import type { Context } from '../Context';
import { isBasicId, mapFolder, MAPS_FOLDER } from './folders';
import type { Inspection } from './Inspector';
import { isUnderWay, stoppedState } from './mapStatus';
import type { InstalledMaps } from './InstalledMaps';
import type { MapLocks } from './MapLocks';
import type { SheetInstaller } from './SheetInstaller';
import { requireSpace } from './space';

/** Where a map stands after the app was killed while working on it. */
function afterRestart(map: InstalledMap): InstalledMap {
    if (map.state !== 'downloading') return map;
    if (map.source === 'cloud') return { ...map, state: 'queued' };
    return { ...map, state: stoppedState(map), problem: 'import_stopped' };
}

/** What the user can do with their maps, and the upkeep that the app does unasked. */
export class MyMaps {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly locks: MapLocks,
        private readonly sheetInstaller: SheetInstaller,
    ) {}

    /** Mounts all but the `unsettled`, which wait for `recover`. */
    async load(maybeUnflushed: string[]): Promise<void> {
        const maps = (await loadInstalledMaps(this.context.database)).map(afterRestart);
        this.context.store.dispatch(mapsChanged(maps));
        this.installedMaps.publishTileSources(
            maps.filter((map) => !maybeUnflushed.includes(map.product_id)),
        );
    }

    async recover(maybeUnflushed: string[]): Promise<void> {
        const check = (id: string) =>
            this.locks.whenFree(id, async () => {
                await this.repairIfDamaged(id, 'recent').finally(() =>
                    this.installedMaps.publishTileSources([this.installedMaps.get(id)!]),
                );
            });
        await Promise.all(maybeUnflushed.filter((id) => this.installedMaps.get(id)).map(check));
    }

    /** Squares the disk with the records, without reading every tile. */
    async reconcile(): Promise<void> {
        const { device, store } = this.context;
        const ids = new Set([
            ...(await device.files.list(MAPS_FOLDER)),
            ...Object.keys(store.getState().installs.maps),
        ]);
        for (const id of ids) {
            const map = this.installedMaps.get(id);
            if (isBasicId(id) || map?.state === 'downloading') continue;
            await this.locks.whenFree(id, async () => {
                if (this.installedMaps.get(id)) await this.repairIfDamaged(id, 'glance');
                else await device.files.remove(mapFolder(id));
            });
        }
    }

    /** Queues a first download, an update, a retry or a resumption: they are all one thing. */
    async download(sheets: Sheet[], { mobileDataAgreed = false } = {}): Promise<void> {
        await requireSpace(this.context, sheets);
        const waiting = sheets.filter(
            ({ id }) => this.installedMaps.get(id)?.state !== 'downloading',
        );
        await Promise.all(waiting.map((sheet) => this.queue(sheet, mobileDataAgreed)));
    }

    /** Gives another go to downloads whose obstacle may have gone. */
    async retryInterrupted(): Promise<void> {
        const { installs, shop } = this.context.store.getState();
        for (const { product_id, problem } of Object.values(installs.maps)) {
            const nowOwned = problem === 'not_owned' && product_id in shop.owned;
            if (problem !== 'connection' && problem !== 'server' && !nowOwned) continue;
            await this.installedMaps.change(product_id, { state: 'queued', problem: null });
        }
    }

    pause(id: string): Promise<void> {
        return this.installedMaps.change(id, { paused: true });
    }

    /** A first install goes whole. An update leaves the map that was there. */
    cancel(id: string): Promise<void> {
        return this.locks.preempt(id, async () => {
            const map = this.installedMaps.get(id);
            if (map?.version === 0) await this.sheetInstaller.erase(id);
            else if (map && isUnderWay(map))
                await this.installedMaps.change(id, { state: stoppedState(map) });
        });
    }

    delete(id: string): Promise<void> {
        return this.locks.preempt(id, () => this.sheetInstaller.erase(id));
    }

    repair(id: string): Promise<void> {
        return this.locks.preempt(id, async () => {
            if (await this.repairIfDamaged(id, 'full')) return;
            this.context.store.dispatch(
                noticeShown(`Every file of ${this.installedMaps.get(id)?.sheet.name} is sound.`),
            );
        });
    }

    private async repairIfDamaged(id: string, inspection: Inspection): Promise<boolean> {
        await this.sheetInstaller.inspect(id, inspection);
        const map = this.installedMaps.get(id);
        if (!map?.damaged) return false;
        if (!isUnderWay(map)) await this.queue(map.sheet, false);
        this.context.store.dispatch(
            noticeShown(
                `Part of ${map.sheet.name} is missing or damaged. It will be downloaded again.`,
            ),
        );
        return true;
    }

    private queue(sheet: Sheet, mobileDataAgreed: boolean): Promise<void> {
        return this.installedMaps.request(sheet, {
            state: 'queued',
            source: 'cloud',
            mobile_data_agreed: mobileDataAgreed,
        });
    }
}
