import type { Change } from './record.repository';

/** A reply whose points are not read until there is memory for them. */
export interface PlannedReply<Body> {
    sizeBytes: number;
    read(): Promise<Body>;
}

export function totalBytes(changes: Change[]): number {
    return changes.reduce((sum, { size_bytes }) => sum + size_bytes, 0);
}

/** The first is always included, so a record with more than `maxBytes` of points goes alone. */
export function fitReply(changes: Change[], maxBytes: number): Change[] {
    let sumBytes = 0;
    return changes.filter(({ size_bytes }, index) => {
        sumBytes += size_bytes;
        return index === 0 || sumBytes <= maxBytes;
    });
}
