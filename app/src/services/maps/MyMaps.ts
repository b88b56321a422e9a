import type { Sheet } from '@hachure/core';
import { noticeShown } from '../../reducer/notice.reducer';
import type { Context } from '../Context';
import type { SheetChecks } from './checks/SheetChecks';
import { KeptRanges } from './download/KeptRanges';
import { allowMobileData } from './download/mobileData';
import type { Inspection } from './Inspector';
import type { InstalledMaps } from './InstalledMaps';
import type { MapLocks } from './MapLocks';
import { isUnderWay, stoppedState } from './mapStatus';
import type { SheetInstaller } from './SheetInstaller';
import { measureFreeBytes, requireSpace } from './space';

/** Removing records one at a time would redraw the list thousands of times for a country. */
const DELETE_BATCH_MS = 2000;

/** What the user can do with their sheets, one or a collection at a time. */
export class MyMaps {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly locks: MapLocks,
        private readonly sheetInstaller: SheetInstaller,
        private readonly checks: SheetChecks,
    ) {}

    /** Queues first downloads, updates, retries and resumptions alike, if there is room for all. */
    async download(sheets: Sheet[], { mobileDataAgreed = false } = {}): Promise<void> {
        await requireSpace(this.context, sheets);
        if (mobileDataAgreed) await allowMobileData(this.context, sheets);
        await this.queue(sheets, mobileDataAgreed);
    }

    queue(sheets: Sheet[], mobile_data_agreed = false): Promise<void> {
        const idle = sheets.filter(({ id }) => {
            const state = this.installedMaps.get(id)?.state;
            return state !== 'downloading' && state !== 'deleting';
        });
        return this.installedMaps.request(idle, {
            state: 'queued',
            source: 'cloud',
            mobile_data_agreed,
        });
    }

    pause(...ids: string[]): Promise<void> {
        return this.installedMaps.changeAll(this.underWay(ids), () => ({ paused: true }));
    }

    /** A first install is removed. An update leaves the map that was there. */
    async cancel(...ids: string[]): Promise<void> {
        const underWay = this.underWay(ids);
        const isUpdate = (id: string) => this.installedMaps.get(id)!.version > 0;
        const [updates, firsts] = [
            underWay.filter(isUpdate),
            underWay.filter((id) => !isUpdate(id)),
        ];
        await Promise.all([this.pause(...updates), this.delete(...firsts)]);
        for (const id of updates)
            await this.locks.preempt(id, async () => {
                await this.installedMaps.changeAll([id], (map) => ({
                    state: stoppedState(map),
                    problem: null,
                }));
                await KeptRanges.removeAll(this.context.device.files, id);
                await this.sheetInstaller.recount(id);
            });
    }

    async delete(...ids: string[]): Promise<void> {
        await this.installedMaps.markDeleting(ids);
        const { clock } = this.context.device;
        for (let next = 0; next < ids.length;) {
            const [first, untilMs] = [next, clock.nowMs() + DELETE_BATCH_MS];
            do {
                const id = ids[next++]!;
                await this.locks.preempt(id, () => this.sheetInstaller.removeFiles(id));
            } while (next < ids.length && clock.nowMs() < untilMs);
            await this.installedMaps.removeDeleted(ids.slice(first, next));
        }
        await measureFreeBytes(this.context);
    }

    repair(id: string): Promise<void> {
        return this.locks.preempt(id, async () => {
            if (await this.repairIfDamaged(id, 'full')) return;
            this.context.store.dispatch(
                noticeShown(`Every file of ${this.installedMaps.get(id)!.sheet.name} is sound.`),
            );
        });
    }

    /** The caller holds the sheet's lock. */
    async repairIfDamaged(id: string, inspection: Inspection): Promise<boolean> {
        await this.checks.inspect(id, inspection);
        const map = this.installedMaps.get(id)!;
        if (!map.damaged) return false;
        if (!isUnderWay(map)) await this.queue([map.sheet]);
        this.context.store.dispatch(
            noticeShown(
                `Part of ${map.sheet.name} is missing or damaged. It will be downloaded again.`,
            ),
        );
        return true;
    }

    private underWay(ids: string[]): string[] {
        return ids.filter((id) => {
            const map = this.installedMaps.get(id);
            return map && isUnderWay(map);
        });
    }
}
