import type { Sheet } from '@hachure/core';
import { mapsChanged } from '../../reducer/installs.reducer';
import { noticed } from '../../reducer/notice.reducer';
import { type InstalledMap, loadInstalledMaps } from '../../storage/installedMaps';
import type { Context } from '../Context';
import { BASIC_IDS, mapFolder, MAPS_FOLDER } from './folders';
import type { Inspection } from './Inspector';
import { isUnderWay, stoppedState } from './mapStatus';
import type { Shelf } from './Shelf';
import { demandRoom } from './space';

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
        private readonly shelf: Shelf,
    ) {}

    /** Mounts all but the `unsettled`, which wait for `recover`. */
    async load(unsettled: string[]): Promise<void> {
        const maps = (await loadInstalledMaps(this.context.database)).map(afterRestart);
        this.context.store.dispatch(mapsChanged(maps));
        this.shelf.mount(maps.filter((map) => !unsettled.includes(map.product_id)));
    }

    async recover(unsettled: string[]): Promise<void> {
        const check = (id: string) =>
            this.shelf.whenFree(id, async () => {
                await this.mendIfDamaged(id, 'recent').finally(() =>
                    this.shelf.mount([this.shelf.get(id)!]),
                );
            });
        await Promise.all(unsettled.filter((id) => this.shelf.get(id)).map(check));
    }

    /** Squares the disk with the records, without reading every tile. */
    async reconcile(): Promise<void> {
        const { device, store } = this.context;
        const basic: string[] = Object.values(BASIC_IDS);
        const ids = new Set([
            ...(await device.files.list(MAPS_FOLDER)),
            ...Object.keys(store.getState().installs.maps),
        ]);
        for (const id of ids) {
            const map = this.shelf.get(id);
            if (basic.includes(id) || map?.state === 'downloading') continue;
            await this.shelf.whenFree(id, async () => {
                if (this.shelf.get(id)) await this.mendIfDamaged(id, 'glance');
                else await device.files.remove(mapFolder(id));
            });
        }
    }

    /** Queues a first download, an update, a retry or a resumption: they are all one thing. */
    async download(sheets: Sheet[], { mobileDataAgreed = false } = {}): Promise<void> {
        await demandRoom(this.context, sheets);
        const waiting = sheets.filter(({ id }) => this.shelf.get(id)?.state !== 'downloading');
        await Promise.all(waiting.map((sheet) => this.queue(sheet, mobileDataAgreed)));
    }

    /** Gives another go to downloads whose obstacle may have gone. */
    async retryInterrupted(): Promise<void> {
        const { installs, shop } = this.context.store.getState();
        for (const { product_id, problem } of Object.values(installs.maps)) {
            const nowOwned = problem === 'not_owned' && product_id in shop.owned;
            if (problem !== 'connection' && problem !== 'server' && !nowOwned) continue;
            await this.shelf.change(product_id, { state: 'queued', problem: null });
        }
    }

    pause(id: string): Promise<void> {
        return this.shelf.change(id, { paused: true });
    }

    /** A first install goes whole. An update leaves the map that was there. */
    cancel(id: string): Promise<void> {
        return this.shelf.takeOver(id, async () => {
            const map = this.shelf.get(id);
            if (map?.version === 0) await this.shelf.erase(id);
            else if (map && isUnderWay(map))
                await this.shelf.change(id, { state: stoppedState(map) });
        });
    }

    delete(id: string): Promise<void> {
        return this.shelf.takeOver(id, () => this.shelf.erase(id));
    }

    repair(id: string): Promise<void> {
        return this.shelf.takeOver(id, async () => {
            if (await this.mendIfDamaged(id, 'full')) return;
            this.context.store.dispatch(
                noticed(`Every file of ${this.shelf.get(id)?.sheet.name} is sound.`),
            );
        });
    }

    private async mendIfDamaged(id: string, inspection: Inspection): Promise<boolean> {
        await this.shelf.inspect(id, inspection);
        const map = this.shelf.get(id);
        if (!map?.damaged) return false;
        if (!isUnderWay(map)) await this.queue(map.sheet, false);
        this.context.store.dispatch(
            noticed(
                `Part of ${map.sheet.name} is missing or damaged. It will be downloaded again.`,
            ),
        );
        return true;
    }

    private queue(sheet: Sheet, mobileDataAgreed: boolean): Promise<void> {
        return this.shelf.want(sheet, {
            state: 'queued',
            source: 'cloud',
            mobile_data_agreed: mobileDataAgreed,
        });
    }
}
