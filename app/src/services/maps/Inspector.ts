import { hashPart, type PackageFile } from '@hachure/core';
import type { PartRecord, PartRecords } from '../../storage/PartRecords';
import { yieldToUi } from '../yieldToUi';
import type { Context } from '../Context';
import { mapFolder } from './folders';

/**
 * `glance` looks for one file of each part. `recent` reads back what may not have reached the disk
 * before the app last stopped. `full` reads back everything.
 */
export type Inspection = 'glance' | 'recent' | 'full';

/** How a JPEG ends, and how a PNG does. */
const IMAGE_ENDINGS = [0xffd9, 0x6082];

function endsAsImage(bytes: Uint8Array): boolean {
    return IMAGE_ENDINGS.includes((bytes[bytes.length - 2]! << 8) | bytes[bytes.length - 1]!);
}

/** Checks a map's files against its records, and unrecords what is bad so that it is got again. */
export class Inspector {
    constructor(
        private readonly context: Context,
        private readonly records: PartRecords,
    ) {}

    async findsDamage(productId: string, inspection: Inspection): Promise<boolean> {
        let damaged = false;
        for (const record of await this.records.of(productId)) {
            await yieldToUi();
            if (inspection === 'recent' && !record.maybeUnflushed) continue;
            if (inspection === 'glance' && (await this.passesGlance(productId, record))) continue;
            damaged = (await this.readBack(productId, record)) === 'damaged' || damaged;
        }
        return damaged;
    }

    private passesGlance(productId: string, { names }: PartRecord): Promise<boolean> {
        const { files, clock } = this.context.device;
        // A different file each time, so that scattered losses come to light too.
        return files.exists(
            `${mapFolder(productId)}/${names[Math.floor(clock.nowMs()) % names.length]}`,
        );
    }

    private async readBack(productId: string, record: PartRecord): Promise<'sound' | 'damaged'> {
        const { files, sha256 } = this.context.device;
        const folder = mapFolder(productId);
        const found: PackageFile[] = [];
        for (const name of record.names) {
            const bytes = await files.read(`${folder}/${name}`);
            if (bytes) found.push({ name, bytes });
        }
        if (record.sha256 === (await hashPart(found, sha256))) return 'sound';

        // A torn tile would crash Android, so it goes. The rest stay: there may be no signal for days.
        await this.records.save(
            productId,
            { id: record.id, length_bytes: 0 },
            { sha256: null, names: record.names },
        );
        const torn = found.filter(
            ({ name, bytes }) => name.startsWith('tiles/') && !endsAsImage(bytes),
        );
        for (const { name } of torn) await files.remove(`${folder}/${name}`);

        // An update that was cut off leaves a part with no hash, and whole tiles of both editions.
        const merelyMixed =
            record.sha256 === null && torn.length === 0 && found.length === record.names.length;
        return merelyMixed ? 'sound' : 'damaged';
    }
}
