import type { InstalledMap } from '../../../storage/installedMaps';
import type { Context } from '../../Context';
import type { MapServices } from '../createMapServices';
import { isBasicId, MAPS_FOLDER } from '../folders';
import { isUnderWay } from '../mapStatus';
import { readRecordCopy } from '../recordCopies';
import { inferRecord } from './inferRecord';

/** Gives a record back to each sheet on the disk that the database has lost. It needs no network. */
export async function recoverMaps(services: Context & MapServices): Promise<void> {
    const {
        installedMaps,
        device: { files },
    } = services;
    const recovered: InstalledMap[] = [];
    for (const id of await files.list(MAPS_FOLDER)) {
        if (isBasicId(id) || installedMaps.get(id)) continue;
        const map = (await readRecordCopy(services, id)) ?? (await inferRecord(files, id));
        if (map) recovered.push(map);
    }
    await installedMaps.addRecovered(recovered);
}

/** Replaces guessed descriptions with the account's. A sheet of another size is brought up to date. */
export async function confirmInferred(services: Context & MapServices): Promise<void> {
    const { store, installedMaps, mapLocks, tilePlacement, myMaps } = services;
    for (const { product_id: id } of installedMaps
        .all()
        .filter((map) => map.inferred && !isUnderWay(map))) {
        await mapLocks.whenFree(id, async () => {
            const [map, sheet] = [installedMaps.get(id), store.getState().shop.owned[id]];
            if (!map?.inferred || !sheet) return;
            if (sheet.size_bytes === map.sheet.size_bytes) {
                const { version } = sheet;
                await tilePlacement.prepare(sheet);
                await installedMaps.change(id, {
                    inferred: false,
                    sheet,
                    version,
                    wanted_version: version,
                });
                installedMaps.redraw([id]);
            } else if (sheet.size_bytes !== map.size_bytes) await myMaps.queue([sheet]);
        });
    }
}
