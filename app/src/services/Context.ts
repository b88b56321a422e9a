import type { Device } from '../ports/Device';
import { noticeShown } from '../reducer/notice.reducer';
import type { Database } from '../storage/Database';
import type { ReduxStore } from '../store/store';
import { errorMessage } from './errors';

/** What every service is built on. */
export interface Context {
    device: Device;
    database: Database;
    store: ReduxStore;
}

/** For work that nobody awaits: the user still hears if it fails. */
export function reportFailure(store: ReduxStore, work: Promise<unknown>): void {
    work.catch((error) => store.dispatch(noticeShown(errorMessage(error))));
}
