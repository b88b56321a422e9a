import type { Change } from './record.repository';

/** Of points. A record that is larger still has a reply to itself. */
const REPLY_MAX_BYTES = 1_000_000;

/** A reply whose points are not read until there is memory for them. */
export interface PlannedReply<Body> {
    sizeBytes: number;
    read(): Promise<Body>;
}

export function totalBytes(changes: Change[]): number {
    return changes.reduce((sum, { size_bytes }) => sum + size_bytes, 0);
}

export function fitReply(changes: Change[]): Change[] {
    let sumBytes = 0;
    return changes.filter(({ size_bytes }, index) => {
        sumBytes += size_bytes;
        return index === 0 || sumBytes <= REPLY_MAX_BYTES;
    });
}
