import { FLUSHED_AFTER_MS } from '../../storage/PartRecords';
import { watch } from '../../store/store';
import type { Context } from '../Context';
import { checkSheets } from './checks/checkSheets';
import { confirmInferred, recoverMaps } from './checks/recoverMaps';
import type { MapServices } from './createMapServices';
import { STAGING_FOLDER } from './folders';
import { repeat } from './repeat';

type Services = Context & MapServices;

export async function loadMaps(services: Services): Promise<void> {
    const { device, log, basicMap, installedMaps, tilePlacement, unflushedParts } = services;
    await device.files.remove(STAGING_FOLDER);
    await basicMap.writeBackdrop();
    await basicMap.load();

    await installedMaps.load();
    // Both come before any download, which could otherwise claim a lost sheet's place in a folder.
    await recoverMaps(services).catch((error) => log.error('Recovering maps', error));
    for (const { product_id } of installedMaps.all().filter((map) => map.moving_tiles))
        await tilePlacement
            .finishMove(product_id)
            .catch((error) => log.error('Moving tiles', error));
    const kept = installedMaps.all().filter(({ state }) => state !== 'deleting');
    installedMaps.redraw(kept.map((map) => map.product_id));
    await unflushedParts.load();
}

/** Spares the next launch from reading back parts that have had time to reach the disk. */
function markFlushedParts({ device, log, partRecords }: Services, signal: AbortSignal): void {
    const mark = () =>
        partRecords.markFlushed().catch((error) => log.error('Marking parts flushed', error));
    repeat(device.clock, FLUSHED_AFTER_MS / 4, mark, signal);
}

/** The maps' start-up services. None waits on another. */
export function mapStartupServices(services: Services) {
    const { store, reportFailure, basicMap, downloadQueue } = services;
    return {
        basicMap: () => basicMap.unpack(),
        async sheetChecks(signal: AbortSignal) {
            watch(
                store,
                (state) => state.shop.owned,
                () => reportFailure(confirmInferred(services)),
                signal,
            );
            await confirmInferred(services);
            await checkSheets(services, signal);
        },
        flushedParts: (signal: AbortSignal) => markFlushedParts(services, signal),
        downloads: (signal: AbortSignal) => downloadQueue.start(signal),
    };
}
