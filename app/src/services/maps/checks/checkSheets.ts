import { gapM } from '@hachure/core';
import type { InstalledMap } from '../../../storage/installedMaps';
import type { Context } from '../../Context';
import type { MapServices } from '../createMapServices';
import { hasRecordCopy, writeRecordCopy } from '../recordCopies';

/** This many of the sheets nearest the view have every file's length checked. The rest are sampled. */
const NEAREST_SHEETS = 12;

const hasFiles = (map: InstalledMap) =>
    map.version > 0 || map.bytes_done > 0 || !!map.shared_folder;

/** The launch's check that the disk holds what the records say, without reading every tile. */
export async function checkSheets(services: Context & MapServices, signal: AbortSignal) {
    const {
        store,
        log,
        installedMaps,
        unflushedParts,
        mapLocks,
        myMaps,
        sheetInstaller,
        tilePlacement,
    } = services;
    await unflushedParts.readBackAll(signal);

    async function check(id: string, isNear: boolean): Promise<void> {
        const map = installedMaps.get(id);
        if (!map) return;
        if (map.state === 'deleting') return sheetInstaller.erase(id);
        await myMaps.repairIfDamaged(id, isNear ? 'lengths' : 'sample');
        if (!(await hasRecordCopy(services, id)))
            await writeRecordCopy(services, installedMaps.get(id)!);
    }

    const { centre } = store.getState().map.saved.restingCamera;
    const nearestFirst = installedMaps
        .all()
        .filter((map) => hasFiles(map) || map.state === 'deleting')
        .map((map) => ({ id: map.product_id, awayM: gapM(map.sheet.bbox, centre) }))
        .sort((a, b) => a.awayM - b.awayM);
    async function withLock(id: string, work: () => Promise<void>): Promise<void> {
        // A download inspects its own sheet, and could hold the lock for an hour.
        if (signal.aborted || installedMaps.get(id)?.state === 'downloading') return;
        await mapLocks.whenFree(id, work).catch((error) => log.error('Checking a sheet', error));
    }
    for (const [index, { id }] of nearestFirst.entries())
        await withLock(id, () => check(id, index < NEAREST_SHEETS));
    // A sheet has holes while it is moved, so those in view are the ones to stay.
    for (const { id } of nearestFirst.reverse())
        await withLock(id, () => tilePlacement.shareIfCrowded(id));
}
