import { openPackage, type SheetFiles, type SheetManifest, verifyPart } from '@hachure/core';
import { sha256 } from '@hachure/core/node';
import { InputError } from '../InputError';
import { withPackageFile } from './withPackageFile';

/** A sheet's heights and paths, verified and held in memory, as the router reads them. */
export function readSheetFiles(path: string): Promise<SheetFiles & SheetManifest> {
    return withPackageFile(path, async (zip) => {
        const { manifest, readPart } = await openPackage(zip);
        if (manifest.kind !== 'sheet') throw new InputError(`${path} is a basic map, not a sheet.`);
        const files = new Map<string, Uint8Array>();
        for (const part of manifest.parts.filter(({ id }) => /^(heights|paths)\//.test(id))) {
            const contents = await readPart(part);
            await verifyPart(part, contents, sha256);
            for (const { name, bytes } of contents) files.set(name, bytes);
        }
        return { ...manifest, read: async (name) => files.get(name) ?? null };
    });
}
