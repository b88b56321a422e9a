import {
    type OpenPackage,
    openPackage,
    PackageError,
    PREVIEW_FILE,
    type Sheet,
    type SheetManifest,
    THUMBNAIL_FILE,
    verifyPackage,
} from '@hachure/core';
import { openFile, sha256 } from '@hachure/core/node';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { copyFile, mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { StorageSettings } from '../config/settings';
import { ApiException } from '../http/ApiException';
import type { Edition } from './interfaces/product.entity';

const STORED_FILES = ['package.zip', 'manifest.json', 'preview.jpg', 'thumbnail.jpg'] as const;
const PICTURES = { 'preview.jpg': PREVIEW_FILE, 'thumbnail.jpg': THUMBNAIL_FILE };

export type StoredFile = (typeof STORED_FILES)[number];
export type OpenSheet = OpenPackage & { manifest: SheetManifest };

const remove = (path: string) => rm(path, { recursive: true, force: true });

async function withZip<Result>(
    path: string,
    work: (zip: Awaited<ReturnType<typeof openFile>>) => Promise<Result>,
): Promise<Result> {
    const zip = await openFile(path);
    return work(zip).finally(() => zip.close());
}

/** Puts beside a package the pieces that are served by themselves. */
async function unpack({ manifest, readFile }: OpenSheet, folder: string): Promise<void> {
    for (const [file, packedAs] of Object.entries(PICTURES)) {
        const picture = await readFile(packedAs);
        if (!picture) throw new Error(`The package has no ${packedAs}, which the shop shows.`);
        await writeFile(join(folder, file), picture);
    }
    await writeFile(join(folder, 'manifest.json'), JSON.stringify(manifest));
}

/** The published files, a folder for each edition. A folder never changes once it is in place. */
@Injectable()
export class PackageStorage implements OnModuleInit {
    /** The sheets that were missing a file when this instance last looked. */
    readonly lostIds = new Set<string>();
    private readonly logger = new Logger(PackageStorage.name);

    constructor(private readonly settings: StorageSettings) {}

    async onModuleInit(): Promise<void> {
        await mkdir(this.settings.mapsDir, { recursive: true });
    }

    pathOf(edition: Edition, file: StoredFile): string {
        return join(this.folderOf(edition), file);
    }

    /** The file's path, or a refusal if it is lost. */
    async require(sheet: Sheet, file: StoredFile): Promise<string> {
        if (await this.has(sheet, file)) return this.pathOf(sheet, file);
        throw new ApiException(
            'map_unavailable',
            `${sheet.name} is unavailable just now, through a fault of ours. Try again later.`,
        );
    }

    /** Looks at the files' sizes only. */
    async isPresent(sheet: Sheet): Promise<boolean> {
        for (const file of STORED_FILES) if (!(await this.has(sheet, file))) return false;
        this.lostIds.delete(sheet.id);
        return true;
    }

    /** Reads the whole package back. */
    async isSound(sheet: Sheet): Promise<boolean> {
        if (!(await this.isPresent(sheet))) return false;
        return withZip(this.pathOf(sheet, 'package.zip'), (zip) => verifyPackage(zip, sha256)).then(
            () => true,
            (error) => (error instanceof PackageError ? false : Promise.reject(error)),
        );
    }

    /** One file from inside the package, or null if it has none of that name. */
    async readPacked(sheet: Sheet, name: string): Promise<Uint8Array | null> {
        const path = await this.require(sheet, 'package.zip');
        return withZip(path, async (zip) => (await openPackage(zip)).readFile(name));
    }

    /** Copies a package in and verifies the copy. It is kept only if `register` moves it. */
    async stage<Result>(
        zipPath: string,
        register: (opened: OpenSheet, moveIntoPlace: () => Promise<void>) => Promise<Result>,
    ): Promise<Result> {
        const incoming = join(this.settings.mapsDir, `incoming-${randomUUID()}`);
        await mkdir(incoming, { recursive: true });
        try {
            await copyFile(zipPath, join(incoming, 'package.zip'));
            return await withZip(join(incoming, 'package.zip'), async (zip) => {
                const { manifest, ...readers } = await verifyPackage(zip, sha256);
                if (manifest.kind !== 'sheet')
                    throw new Error('The basic map ships in the app, not here.');
                const opened = { manifest, ...readers };
                await unpack(opened, incoming);
                return register(opened, () => this.moveIntoPlace(incoming, manifest));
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

    private async moveIntoPlace(incoming: string, edition: Edition): Promise<void> {
        const folder = this.folderOf(edition);
        // The folder may hold a damaged copy, or one left by a publish killed before it committed.
        await remove(folder);
        await mkdir(dirname(folder), { recursive: true });
        await rename(incoming, folder);
    }

    private async has(sheet: Sheet, file: StoredFile): Promise<boolean> {
        const path = this.pathOf(sheet, file);
        const { size } = await stat(path).catch((error: NodeJS.ErrnoException) =>
            error.code === 'ENOENT' ? { size: 0 } : Promise.reject(error),
        );
        if (size > (file === 'package.zip' ? sheet.size_bytes : 0)) return true;
        if (!this.lostIds.has(sheet.id)) this.logger.error(`${path} is missing or cut short`);
        this.lostIds.add(sheet.id);
        return false;
    }

    private folderOf({ id, version }: Edition): string {
        return resolve(this.settings.mapsDir, id, String(version));
    }
}
