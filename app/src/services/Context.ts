import type { Device } from '../ports/Device';
import { noticed } from '../reducer/notice.reducer';
import type { Database } from '../storage/Database';
import type { Store } from '../store/store';
import { explain } from './explain';

/** What every service is built on. */
export interface Context {
    device: Device;
    database: Database;
    store: Store;
}

/** For work that nobody awaits: the user still hears if it fails. */
export function unattended(store: Store, work: Promise<unknown>): void {
    work.catch((error) => store.dispatch(noticed(explain(error))));
}
