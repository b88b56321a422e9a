import type { BuiltServices } from '../createServices';
import { STAGING_FOLDER } from './folders';

export async function loadMaps({ device, partRecords, basicMap, myMaps }: BuiltServices) {
    const [maybeUnflushed] = await Promise.all([
        partRecords.maybeUnflushedProducts(),
        device.files.remove(STAGING_FOLDER).then(() => basicMap.writeBackdrop()),
    ]);
    await Promise.all([basicMap.load(maybeUnflushed), myMaps.load(maybeUnflushed)]);
}

/** Unpacks the basic map and checks the bought ones. Neither waits on the other. */
export async function checkMaps(services: BuiltServices, signal: AbortSignal): Promise<void> {
    const { partRecords, basicMap, myMaps, reportFailure } = services;
    const recovered = myMaps.recover(await partRecords.maybeUnflushedProducts());
    const checks = [
        recovered.then(() => myMaps.reconcile()),
        Promise.all([recovered, basicMap.unpack()]).then(() => partRecords.markFlushed(signal)),
    ];
    checks.forEach(reportFailure);
    await Promise.allSettled(checks);
}
