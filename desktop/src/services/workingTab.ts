// Only one tab can have the database open, so the newest takes over from the one before.
const NAME = 'working-tab';
const HANDED_OVER_KEY = 'handed-over';
const ASK_EVERY_MS = 500;

const channel = new BroadcastChannel(NAME);

/** Resolves once no other tab is using the app's storage. This one has it until it unloads. */
export async function becomeWorkingTab(ask: (why: 'elsewhere') => Promise<void>): Promise<void> {
    if (sessionStorage.getItem(HANDED_OVER_KEY)) {
        await ask('elsewhere');
        sessionStorage.removeItem(HANDED_OVER_KEY);
        // The other tab may have brought a new version meanwhile, and upgraded the storage.
        return new Promise(() => location.reload());
    }
    // More than once, since the other tab may still be starting.
    const asking = setInterval(() => channel.postMessage(null), ASK_EVERY_MS);
    await new Promise((granted) =>
        navigator.locks.request(NAME, (lock) => new Promise(() => granted(lock))),
    );
    clearInterval(asking);
}

/** When another tab asks, runs `finish` and then reloads, which frees the lock and the database. */
export function onHandOver(finish: () => Promise<void>): void {
    channel.onmessage = async () => {
        channel.onmessage = null;
        await finish();
        sessionStorage.setItem(HANDED_OVER_KEY, 'true');
        location.reload();
    };
}
