import { formatMoment } from '../../services/format/dates';
import { formatWhole } from '../../services/format/quantities';
import type { State } from '../../store/store';

type Sync = State['sync'];

export function describeProgress({ phase, counts: { sent, toSend, received } }: Sync): string {
    if (phase === 'pushing' && toSend > 0)
        return `Sent ${formatWhole(sent)} of ${formatWhole(Math.max(sent, toSend))}`;
    return received > 0 ? `Received ${formatWhole(received)}` : 'Checking for changes';
}

/** Empty if the run moved nothing. */
export function describeCounts({ counts }: Sync): string {
    return (['sent', 'received', 'refused'] as const)
        .filter((what) => counts[what] > 0)
        .map((what) => `${formatWhole(counts[what])} ${what}`)
        .join(', ');
}

export function describeLastRun({ lastSyncedAtMs }: Sync): string {
    return lastSyncedAtMs === null
        ? 'Not synced yet'
        : `Last synced ${formatMoment(lastSyncedAtMs)}`;
}
