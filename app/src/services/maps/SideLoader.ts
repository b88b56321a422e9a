import {
    type OpenPackage,
    openPackage,
    type RandomAccess,
    type Sheet,
    type SheetManifest,
    sheetOf,
    verifyPart,
} from '@hachure/core';
import { selectUserId } from '../../reducer/account.reducer';
import { yieldToUi, withYields } from '../yieldToUi';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Entitlements } from '../shop/Entitlements';
import { type Installer, Stopped } from './Installer';
import type { InstalledMaps } from './InstalledMaps';
import type { MapLocks } from './MapLocks';
import type { SheetInstaller } from './SheetInstaller';
import { requireSpace } from './space';

/** Installs a package from a file that the user picks. It needs no network. */
export class SideLoader {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly locks: MapLocks,
        private readonly sheetInstaller: SheetInstaller,
        private readonly installer: Installer,
        private readonly entitlements: Entitlements,
    ) {}

    /** Gives the installed sheet, or null if the user backed out. */
    async importPicked(): Promise<Sheet | null> {
        const file = await this.context.device.pickFile();
        if (!file) return null;
        try {
            return await this.importFrom(withYields(file));
        } catch (error) {
            if (error instanceof Stopped) return null;
            throw error;
        } finally {
            await file.close();
        }
    }

    private async importFrom(file: RandomAccess): Promise<Sheet> {
        const { manifest, readPart } = await openPackage(file);
        if (manifest.kind !== 'sheet' || !(await this.entitlements.includes(manifest.id))) {
            const signedIn = selectUserId(this.context.store.getState()) !== null;
            throw new UserError(
                'This map is not on your account',
                signedIn
                    ? `Buy ${manifest.name} in the shop, or sign in to the account that bought it.`
                    : `Sign in to the account that bought ${manifest.name}, then import it again.`,
            );
        }
        await this.locks.preempt(manifest.id, (signal) =>
            this.install({ manifest, readPart }, signal),
        );
        return sheetOf(manifest);
    }

    private async install(
        source: Pick<OpenPackage, 'readPart'> & { manifest: SheetManifest },
        signal: AbortSignal,
    ): Promise<void> {
        const { manifest } = source;
        const { id } = manifest;
        const before = this.installedMaps.get(id);
        if (before && manifest.version < before.version) {
            throw new UserError(
                'This is an older edition',
                `The file holds edition ${manifest.version} of ${manifest.name}, and you already have edition ${before.version}.`,
            );
        }
        await requireSpace(this.context, [manifest]);
        await this.installedMaps.request(sheetOf(manifest), {
            state: 'downloading',
            source: 'sideload',
            mobile_data_agreed: false,
        });
        try {
            if (before) await this.validate(source, signal);
            await this.sheetInstaller.install(source, { signal });
        } catch (error) {
            const { bytes_done, damaged } = this.installedMaps.get(id)!;
            if (before)
                await this.installedMaps.change(id, {
                    ...before,
                    bytes_done,
                    damaged,
                    ...(damaged && { state: 'failed' }),
                });
            else await this.sheetInstaller.erase(id);
            throw error;
        }
    }

    /** Reads all that would be written, first, so that a bad file changes no tile of a good map. */
    private async validate(
        { manifest, readPart }: Omit<OpenPackage, 'readFile'>,
        signal: AbortSignal,
    ): Promise<void> {
        // With no signal, importing the same file again is the only way to repair a map.
        await this.sheetInstaller.inspect(manifest.id, 'full');
        for (const part of await this.installer.partsNeeded(manifest)) {
            if (signal.aborted) throw new Stopped();
            const contents = await readPart(part);
            await yieldToUi();
            await verifyPart(part, contents, this.context.device.sha256);
        }
    }
}
