import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 50_000;
const POLL_MS = 10;

/** Waits until `find` gives something truthy, and gives it back. */
export async function until<Found>(find: () => Found): Promise<NonNullable<Awaited<Found>>> {
    const deadlineMs = Date.now() + PATIENCE_MS;
    while (Date.now() < deadlineMs) {
        const found = await find();
        if (found) return found;
        await setTimeout(POLL_MS);
    }
    throw new Error(`Gave up waiting for ${String(find)}`);
}
