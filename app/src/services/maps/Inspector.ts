import { hashPart, type PackageFile, partOf } from '@hachure/core';
import type { PartRecord, PartRecords } from '../../storage/PartRecords';
import { isDiskFull } from '../../storage/diskErrors';
import type { Context } from '../Context';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { isTruncatedTile } from './checks/isTruncatedTile';
import { packedBytes } from './packageFiles';
import { filePaths } from './sharedFolders';

/**
 * `sample` looks for one file of each part, and adds up the lengths of one part's files. `lengths`
 * adds up those of every part. Both read back a part that fails. `full` reads back everything.
 */
export type Inspection = 'sample' | 'lengths' | 'full';

/** Checks a package's files against its records, and clears the hash of any part that is bad. */
export class Inspector {
    constructor(
        private readonly context: Context,
        private readonly records: PartRecords,
    ) {}

    async findsDamage(id: string, inspection: Inspection): Promise<boolean> {
        const records = await this.records.of(id);
        if (inspection === 'sample' && (await this.passesSample(id, records))) return false;
        let damaged = false;
        for (const record of records) {
            if (inspection !== 'full' && (await this.hasRightLength(id, record))) continue;
            damaged = (await this.readBack(id, record)) === 'damaged' || damaged;
        }
        return damaged;
    }

    async readBack(id: string, record: PartRecord): Promise<'sound' | 'damaged'> {
        await yieldToUi();
        const found = await this.readFiles(id, record.names);
        if (record.sha256 === (await hashPart(found, this.context.device.sha256))) {
            // On a full disk the next launch merely reads it back again.
            await this.records
                .markReadBack(id, record.id)
                .catch((error) => isDiskFull(error) || Promise.reject(error));
            return 'sound';
        }
        // A truncated tile would crash Android. The rest stay: there may be no signal for days.
        const truncated = found.filter(isTruncatedTile);
        for (const { name } of truncated)
            await this.context.device.files.remove(this.pathsOf(id)(name));
        await this.records.save(id, { ...record, sha256: null });

        // An update that was cut off leaves a part with no hash, and whole tiles of both editions.
        const isMixed =
            record.sha256 === null &&
            truncated.length === 0 &&
            found.length === record.names.length;
        return isMixed ? 'sound' : 'damaged';
    }

    /**
     * Makes records again for files whose own were lost. Their true hashes are unknown, so where
     * damage is `suspected` each tile is judged by its form.
     */
    async recordFound(id: string, names: string[], suspected: boolean): Promise<void> {
        const namesByPart = new Map<string, string[]>();
        for (const name of names) {
            const partId = partOf(name)!;
            if (!namesByPart.get(partId)?.push(name)) namesByPart.set(partId, [name]);
        }
        for (const record of await this.records.of(id)) namesByPart.delete(record.id);

        const { files, sha256 } = this.context.device;
        for (const [partId, partNames] of namesByPart) {
            const found = await this.readFiles(id, partNames);
            const isBad = suspected && found.some(isTruncatedTile);
            await this.records.save(id, {
                id: partId,
                sha256: isBad ? null : await hashPart(found, sha256),
                length_bytes: await packedBytes(files, partNames, this.pathsOf(id)),
                names: partNames,
            });
        }
    }

    /** The sample differs from launch to launch, so that scattered losses come to light too. */
    private async passesSample(id: string, records: PartRecord[]): Promise<boolean> {
        const { files, clock } = this.context.device;
        const pathOf = this.pathsOf(id);
        const pick = <Item>(items: Item[]) => items[Math.floor(clock.nowMs()) % items.length]!;
        for (const { sha256, names } of records) {
            await yieldToUi();
            if (!sha256 || !(await files.sizeBytes(pathOf(pick(names))))) return false;
        }
        return records.length === 0 || this.hasRightLength(id, pick(records));
    }

    private async hasRightLength(id: string, { sha256, length_bytes, names }: PartRecord) {
        const { files } = this.context.device;
        return (
            sha256 !== null && length_bytes === (await packedBytes(files, names, this.pathsOf(id)))
        );
    }

    private async readFiles(id: string, names: string[]): Promise<PackageFile[]> {
        const pathOf = this.pathsOf(id);
        const contents = await Promise.all(
            names.map((name) => this.context.device.files.read(pathOf(name))),
        );
        return contents.flatMap((bytes, index) => (bytes ? { name: names[index]!, bytes } : []));
    }

    private pathsOf(id: string) {
        return filePaths(id, this.context.store.getState().installs.maps[id]);
    }
}
