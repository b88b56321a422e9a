import {
    PREVIEW_FILE,
    partOf,
    type SheetManifest,
    THUMBNAIL_FILE,
    verifyPackage,
} from '@hachure/core';
import { openFile, sha256 } from '@hachure/core/node';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { StorageSettings } from '../config/settings';
import type { Edition } from './interfaces/product.entity';

export type StoredFile = 'package.zip' | 'manifest.json' | 'preview.jpg' | 'thumbnail.jpg';

const PICTURES = { 'preview.jpg': PREVIEW_FILE, 'thumbnail.jpg': THUMBNAIL_FILE };

const remove = (path: string) => rm(path, { recursive: true, force: true });

/** Verifies the folder's package, and puts beside it the pieces that are served by themselves. */
async function unpack(folder: string): Promise<SheetManifest> {
    const zip = await openFile(join(folder, 'package.zip'));
    try {
        const { manifest, readPart } = await verifyPackage(zip, sha256);
        if (manifest.kind !== 'sheet') throw new Error('The basic map ships in the app, not here.');
        const part = manifest.parts.find(({ id }) => id === partOf(PREVIEW_FILE));
        const pictures = part ? await readPart(part) : [];
        for (const [file, packedAs] of Object.entries(PICTURES)) {
            const picture = pictures.find(({ name }) => name === packedAs);
            if (!picture) throw new Error(`The package has no ${packedAs}, which the shop shows.`);
            await writeFile(join(folder, file), picture.bytes);
        }
        await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
        return manifest;
    } finally {
        await zip.close();
    }
}

/** The published files, a folder for each edition. A folder never changes once it is in place. */
@Injectable()
export class PackageStorage implements OnModuleInit {
    constructor(private readonly settings: StorageSettings) {}

    async onModuleInit(): Promise<void> {
        await mkdir(this.settings.mapsDir, { recursive: true });
    }

    pathOf(edition: Edition, file: StoredFile): string {
        return join(this.folderOf(edition), file);
    }

    /** Copies a package in and verifies the copy. It is kept only if `register` calls `moveIntoPlace`. */
    async stage<Result>(
        zipPath: string,
        register: (manifest: SheetManifest, moveIntoPlace: () => Promise<void>) => Promise<Result>,
    ): Promise<Result> {
        const incoming = join(this.settings.mapsDir, `incoming-${randomUUID()}`);
        await mkdir(incoming);
        try {
            await copyFile(zipPath, join(incoming, 'package.zip'));
            const manifest = await unpack(incoming);
            return await register(manifest, async () => {
                const folder = this.folderOf(manifest);
                // An earlier attempt may have been killed before the database heard of it.
                await remove(folder);
                await mkdir(dirname(folder), { recursive: true });
                await rename(incoming, folder);
            });
        } finally {
            await remove(incoming);
        }
    }

    async discardBefore(edition: Edition): Promise<void> {
        const productFolder = dirname(this.folderOf(edition));
        for (const version of await readdir(productFolder)) {
            if (Number(version) < edition.version) await remove(join(productFolder, version));
        }
    }

    private folderOf({ id, version }: Edition): string {
        return resolve(this.settings.mapsDir, id, String(version));
    }
}
