import { gpxFileName, type GpxItems, gpxPieces, GpxZipWriter } from '@hachure/core';
import { format } from 'date-fns/format';
import type { Services } from '../createServices';
import { yieldToUi } from '../../concurrency/yieldToUi';
import type { NewItem } from './writeEdit';

type ExportServices = Pick<Services, 'device' | 'library' | 'recordLists'>;

/** Compressing this much takes about a frame with no JIT. */
const WRITE_BYTES = 32_000;

const itemsOf = ({ kind, record }: NewItem): Partial<GpxItems> => ({ [`${kind}s`]: [record] });

async function writeInSlices(items: Partial<GpxItems>, write: (bytes: Uint8Array) => void) {
    const encoder = new TextEncoder();
    for (const piece of gpxPieces(items)) {
        const bytes = encoder.encode(piece);
        for (let start = 0; start < bytes.length; start += WRITE_BYTES) {
            write(bytes.subarray(start, start + WRITE_BYTES));
            await yieldToUi();
        }
    }
}

export function exportGpx({ device }: Pick<Services, 'device'>, item: NewItem): Promise<void> {
    return device.shareFile(gpxFileName(item.record.name), (write) =>
        writeInSlices(itemsOf(item), write),
    );
}

/** Gives the count of damaged ones left out. */
export async function exportWaypoints({ device, recordLists }: ExportServices): Promise<number> {
    const { sound: waypoints, damaged } = await recordLists.waypoints();
    await device.shareFile('Waypoints.gpx', (write) => writeInSlices({ waypoints }, write));
    return damaged.length;
}

/** Shares a zip with a GPX file for each route and track. Gives the count of damaged ones left out. */
export async function exportEverything(
    { device, library, recordLists }: ExportServices,
    onProgress?: (shareDone: number) => void,
): Promise<number> {
    const day = (time: number | string) => format(time, 'yyyy-MM-dd');
    const { sound: waypoints, damaged } = await recordLists.waypoints();
    const ids = [
        ...(await recordLists.idsOldestFirst('route')),
        ...(await recordLists.idsOldestFirst('track')),
    ];
    let damagedCount = damaged.length;
    await device.shareFile(`Hachure ${day(device.clock.nowMs())}.zip`, async (write) => {
        const zip = new GpxZipWriter(write);
        const add = (prefix: string, name: string, items: Partial<GpxItems>) =>
            zip.add(prefix, name, (writeEntry) => writeInSlices(items, writeEntry));
        if (waypoints.length > 0) await add('', 'Waypoints', { waypoints });
        for (const [index, id] of ids.entries()) {
            onProgress?.(index / ids.length);
            const item = (await library.open(id))?.item;
            if (item === null) damagedCount++;
            if (!item || item.record.deleted) continue;
            if (item.kind === 'track')
                await add(
                    `Tracks/${day(item.record.started_at)} `,
                    item.record.name,
                    itemsOf(item),
                );
            else await add('Routes/', item.record.name, itemsOf(item));
        }
        zip.end();
    });
    return damagedCount;
}
