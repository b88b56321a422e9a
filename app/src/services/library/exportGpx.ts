import { gpxFileName, type SyncItem, writeGpx } from '@hachure/core';
import type { Services } from '../createServices';

export function exportGpx(
    { device }: Pick<Services, 'device'>,
    { kind, record }: SyncItem,
): Promise<void> {
    return device.shareGpx(gpxFileName(record.name), writeGpx({ [`${kind}s`]: [record] }));
}
