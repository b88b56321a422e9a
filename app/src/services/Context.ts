import type { Device } from '../ports/Device';
import { deviceChanged } from '../reducer/device.reducer';
import { noticeShown } from '../reducer/notice.reducer';
import { Database } from '../storage/Database';
import { DeviceLog } from '../storage/DeviceLog';
import { createStore, type ReduxStore } from '../store/store';
import { DiskReserve } from './DiskReserve';
import { knownMessage, UNKNOWN_ERROR } from './errors';

const RESERVE_USED =
    'This device is full. Your walks can still be saved, but free some space soon.';

/** What every service is built on. */
export interface Context {
    device: Device;
    database: Database;
    reserve: DiskReserve;
    store: ReduxStore;
    log: DeviceLog;
    /** What to tell the user. An unknown error is logged, and called unknown. */
    errorMessage(error: unknown): string;
    /** For work that nobody awaits: if it fails, a notice says so. */
    reportFailure(work: Promise<unknown>): void;
}

export function createContext(device: Device, getServices: () => unknown): Context {
    const store = createStore(getServices);
    const log = new DeviceLog(device.preferences, device.clock);

    function errorMessage(error: unknown): string {
        const message = knownMessage(error);
        if (message === null) log.error('Unknown error', error);
        return message ?? UNKNOWN_ERROR;
    }
    function reportFailure(work: Promise<unknown>): void {
        work.catch((error) => store.dispatch(noticeShown(errorMessage(error))));
    }
    const database = new Database(device, log, (nothingLost) =>
        store.dispatch(deviceChanged({ databaseRepair: nothingLost ? 'whole' : 'partial' })),
    );
    const reserve = new DiskReserve(device, () => store.dispatch(noticeShown(RESERVE_USED)));
    return { device, database, reserve, store, log, errorMessage, reportFailure };
}
