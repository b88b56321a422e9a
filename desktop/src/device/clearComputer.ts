import { deleteDB } from 'idb';
import { FILES_DATABASE } from './filesDatabase';

const REQUEST_KEY = 'clear-computer';

/** Storage that is open cannot be deleted, so this reloads and leaves it to `clearIfRequested`. */
export function requestClear(): void {
    localStorage.setItem(REQUEST_KEY, 'true');
    location.replace('/');
}

/** The request goes last, so that a tab closed part of the way through finishes next time. */
export async function clearIfRequested(): Promise<void> {
    if (!localStorage.getItem(REQUEST_KEY)) return;
    const root = await navigator.storage.getDirectory();
    for await (const name of root.keys()) await root.removeEntry(name, { recursive: true });
    await deleteDB(FILES_DATABASE);
    localStorage.clear();
}
