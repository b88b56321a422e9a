// Each sheet's folder holds a copy of its record, from which a lost database row is rebuilt.
import { type InstalledMap, installedMapSchema } from '../../storage/installedMaps';
import { parseStored } from '../../storage/parseStored';
import type { Context } from '../Context';
import { mapFolder, STAGING_FOLDER } from './folders';

const pathOf = (id: string) => `${mapFolder(id)}/record.json`;

export async function writeRecordCopy({ device }: Context, map: InstalledMap): Promise<void> {
    const { files } = device;
    const staged = `${STAGING_FOLDER}/${device.newId()}`;
    await files.makeFolder(STAGING_FOLDER);
    await files.makeFolder(mapFolder(map.product_id));
    await files.write(staged, new TextEncoder().encode(JSON.stringify(map)));
    await files.replace(staged, pathOf(map.product_id));
}

export async function readRecordCopy({ device, log }: Context, id: string) {
    const bytes = await device.files.read(pathOf(id));
    return bytes && parseStored(log, installedMapSchema, new TextDecoder().decode(bytes));
}

export async function hasRecordCopy({ device }: Context, id: string): Promise<boolean> {
    return Boolean(await device.files.sizeBytes(pathOf(id)));
}
