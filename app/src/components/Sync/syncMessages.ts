import { formatMoment } from '../../services/format/dates';
import { formatCount, formatWhole, GLUE } from '../../services/format/quantities';
import type { State } from '../../store/store';

type Sync = State['sync'];

export function describeProgress({ phase, counts: { sent, toSend, received } }: Sync): string {
    if (phase === 'pushing' && toSend > 0)
        return `Sending ${formatWhole(Math.min(sent + 1, toSend))} of ${formatWhole(toSend)}`;
    return received > 0 ? `Received ${formatWhole(received)}` : 'Checking for changes';
}

/** Empty if the run moved nothing. */
export function describeCounts({ counts }: Sync): string {
    return (['sent', 'received'] as const)
        .filter((what) => counts[what] > 0)
        .map((what) => `${formatWhole(counts[what])}${GLUE}${what}`)
        .join(', ');
}

export function describeLastRun({ lastSyncedAtMs }: Sync): string {
    return lastSyncedAtMs === null
        ? 'Not synced yet'
        : `Last synced ${formatMoment(lastSyncedAtMs)}`;
}

/** Why the last run left something unsynced, if it did. */
export function describeFailure({ failure, counts: { refused } }: Sync): string | null {
    if (failure || refused === 0) return failure;
    return `${formatCount(refused, 'change')} could not be sent.`;
}

export function describeOutcome(
    sync: Sync,
    { hasConflicts, undecided }: { hasConflicts: boolean; undecided?: string },
): string {
    const failure = describeFailure(sync);
    if (failure) return `Not synced. ${failure}`;
    if (hasConflicts) return 'Choose between versions to finish syncing.';
    if (undecided) return `Synced, except for ${undecided} that you have not attached.`;
    return `Synced: ${describeCounts(sync) || 'everything is up to date'}.`;
}
