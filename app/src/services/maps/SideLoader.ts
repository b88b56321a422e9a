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
import { breathe, breathing } from '../breathe';
import type { Context } from '../Context';
import { Refusal } from '../explain';
import type { Entitlements } from '../shop/Entitlements';
import { type Installer, Stopped } from './Installer';
import type { Shelf } from './Shelf';
import { demandRoom } from './space';

/** Installs a package from a file that the user picks. It needs no network. */
export class SideLoader {
    constructor(
        private readonly context: Context,
        private readonly shelf: Shelf,
        private readonly installer: Installer,
        private readonly entitlements: Entitlements,
    ) {}

    /** Gives the installed sheet, or null if the user backed out. */
    async importPicked(): Promise<Sheet | null> {
        const file = await this.context.device.pickFile();
        if (!file) return null;
        try {
            return await this.importFrom(breathing(file));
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
            throw new Refusal(
                'This map is not on your account',
                signedIn
                    ? `Buy ${manifest.name} in the shop, or sign in to the account that bought it.`
                    : `Sign in to the account that bought ${manifest.name}, then import it again.`,
            );
        }
        await this.shelf.takeOver(manifest.id, (signal) =>
            this.install({ manifest, readPart }, signal),
        );
        return sheetOf(manifest);
    }

    private async install(
        source: OpenPackage & { manifest: SheetManifest },
        signal: AbortSignal,
    ): Promise<void> {
        const { manifest } = source;
        const { id } = manifest;
        const before = this.shelf.get(id);
        if (before && manifest.version < before.version) {
            throw new Refusal(
                'This is an older edition',
                `The file holds edition ${manifest.version} of ${manifest.name}, and you already have edition ${before.version}.`,
            );
        }
        await demandRoom(this.context, [manifest]);
        await this.shelf.want(sheetOf(manifest), {
            state: 'downloading',
            source: 'sideload',
            mobile_data_agreed: false,
        });
        try {
            if (before) await this.vet(source, signal);
            await this.shelf.install(source, { signal });
        } catch (error) {
            const { bytes_done, damaged } = this.shelf.get(id)!;
            if (before)
                await this.shelf.change(id, {
                    ...before,
                    bytes_done,
                    damaged,
                    ...(damaged && { state: 'failed' }),
                });
            else await this.shelf.erase(id);
            throw error;
        }
    }

    /** Reads all that would be written, first, so that a bad file changes no tile of a good map. */
    private async vet({ manifest, readPart }: OpenPackage, signal: AbortSignal): Promise<void> {
        // With no signal, importing the same file again is the only way to repair a map.
        await this.shelf.inspect(manifest.id, 'full');
        for (const part of await this.installer.partsNeeded(manifest)) {
            if (signal.aborted) throw new Stopped();
            const contents = await readPart(part);
            await breathe();
            await verifyPart(part, contents, this.context.device.sha256);
        }
    }
}
