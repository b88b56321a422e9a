import {
    type Manifest,
    PackageError,
    type PackageFile,
    type Part,
    totalBytes,
    verifyPart,
} from '@hachure/core';
import type { PartRecord, PartRecords } from '../../storage/PartRecords';
import { createMutex } from '../../concurrency/mutex';
import { yieldToUi } from '../../concurrency/yieldToUi';
import type { Context } from '../Context';
import { STAGING_FOLDER } from './folders';
import { makeParentFolders } from './packageFiles';
import { inUsefulOrder } from './partOrder';
import { filePaths } from './sharedFolders';

const PARTS_IN_FLIGHT = 4;

export interface PartRequest {
    /** A folder for the source's own use, which is cleared after it. */
    scratchFolder: string;
    signal: AbortSignal;
    onProgress(receivedBytes: number): void;
}

/** Where a map's bytes come from: the server, a picked file or the app's own bundle. */
export interface PartSource {
    manifest: Manifest;
    readPart(part: Part, request: PartRequest): Promise<PackageFile[]>;
    /** How much of a part it has kept from an earlier try. */
    keptBytes?(part: Part): number;
    /** What it has kept of a part is of no more use: the part is installed, or has failed its hash. */
    discard?(part: Part): Promise<void>;
}

export interface InstallOptions {
    signal?: AbortSignal;
    /** Counts only the parts that this run has to get. */
    onProgress?(doneBytes: number, neededBytes: number): void;
    onPartInstalled?(part: Part): Promise<void> | void;
}

export class Stopped extends Error {}

/**
 * Brings a map's folder up to a manifest. Downloading, resuming, updating, repairing, side-loading
 * and unpacking the basic map are all this, and it may be cut off anywhere and run again.
 */
export class Installer {
    constructor(
        private readonly context: Context,
        private readonly records: PartRecords,
    ) {}

    async partsNeeded(manifest: Manifest): Promise<Part[]> {
        const held = new Map(
            (await this.records.of(manifest.id)).map(({ id, sha256 }) => [id, sha256]),
        );
        return manifest.parts.filter((part) => held.get(part.id) !== part.sha256);
    }

    async install(source: PartSource, options: InstallOptions): Promise<void> {
        const { device, store } = this.context;
        const { manifest } = source;
        const { signal = new AbortController().signal } = options;
        const before = new Map(
            (await this.records.of(manifest.id)).map((record) => [record.id, record]),
        );
        const needed = await this.partsNeeded(manifest);
        const neededBytes = totalBytes(needed);
        const queue = inUsefulOrder(
            needed,
            manifest.max_zoom,
            () => store.getState().map.saved.restingCamera,
        );
        const failures: unknown[] = [];
        const keptBytes = (part: Part) => source.keptBytes?.(part) ?? 0;
        let doneBytes = needed.reduce((sum, part) => sum + keptBytes(part), 0);

        const stage = this.stager();
        const fetchAndPlace = async (part: Part, scratchFolder: string) => {
            let countedBytes = keptBytes(part);
            const onProgress = (receivedBytes: number) => {
                doneBytes += receivedBytes - countedBytes;
                countedBytes = receivedBytes;
                options.onProgress?.(doneBytes, neededBytes);
            };
            try {
                const contents = await source.readPart(part, { scratchFolder, signal, onProgress });
                await stage(part, contents, scratchFolder);
                await this.place(manifest.id, part, contents, scratchFolder, before.get(part.id));
            } catch (error) {
                if (error instanceof PackageError) await source.discard?.(part);
                throw error;
            }
            await source.discard?.(part);
            onProgress(part.length_bytes);
            await options.onPartInstalled?.(part);
        };
        // After a failure no part is begun, but those that have been downloaded are placed.
        const work = async () => {
            const scratchFolder = `${STAGING_FOLDER}/${device.newId()}`;
            try {
                await device.files.makeFolder(scratchFolder);
                while (failures.length === 0 && !signal.aborted) {
                    const next = queue.next();
                    if (next.done) return;
                    await fetchAndPlace(next.value, scratchFolder);
                }
            } catch (error) {
                failures.push(error);
            } finally {
                await device.files.remove(scratchFolder).catch((error) => failures.push(error));
            }
        };
        await Promise.all(needed.slice(0, PARTS_IN_FLIGHT).map(work));
        if (signal.aborted) throw new Stopped();
        if (failures.length > 0) throw failures[0];

        for (const part of manifest.parts) before.delete(part.id);
        for (const obsolete of before.values()) await this.removePart(manifest.id, obsolete);
    }

    /** The record goes last, so that a kill part of the way through orphans nothing. */
    private async removePart(productId: string, record: PartRecord): Promise<void> {
        await this.records.save(productId, { ...record, sha256: null });
        await this.removeFiles(productId, record.names);
        await this.records.delete(productId, record.id);
    }

    /**
     * Verifies a part and writes it to the scratch folder, one part at a time: side by side they
     * would all finish together, and the network would be idle until they had.
     */
    private stager() {
        const { files, sha256 } = this.context.device;
        const mutex = createMutex();
        const hashSpace = {};
        return (part: Part, contents: PackageFile[], scratchFolder: string) =>
            mutex(async () => {
                await yieldToUi();
                await verifyPart(part, contents, sha256, hashSpace);
                for (const [index, { bytes }] of contents.entries()) {
                    await yieldToUi();
                    await files.write(`${scratchFolder}/${index}`, bytes);
                }
            });
    }

    /** Files are written aside and then moved, because Android crashes on a half-written tile. */
    private async place(
        productId: string,
        part: Part,
        contents: PackageFile[],
        scratchFolder: string,
        old?: PartRecord,
    ) {
        const { files } = this.context.device;
        const names = contents.map(({ name }) => name);
        const dropped = old?.names.filter((name) => !names.includes(name)) ?? [];

        await this.records.save(productId, {
            ...part,
            sha256: null,
            names: [...names, ...dropped],
        });
        const paths = this.pathsOf(productId, names);
        await makeParentFolders(files, paths);
        await Promise.all(
            paths.map((path, index) => files.replace(`${scratchFolder}/${index}`, path)),
        );
        await this.removeFiles(productId, dropped);
        await this.records.save(productId, { ...part, names });
    }

    private async removeFiles(productId: string, names: string[]): Promise<void> {
        for (const path of this.pathsOf(productId, names))
            await this.context.device.files.remove(path);
    }

    private pathsOf(productId: string, names: string[]): string[] {
        const map = this.context.store.getState().installs.maps[productId];
        return names.map(filePaths(productId, map));
    }
}
