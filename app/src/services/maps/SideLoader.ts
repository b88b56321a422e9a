import {
    openPackage,
    PackageError,
    type Sheet,
    type SheetManifest,
    sheetOf,
    type OpenPackage,
    type RandomAccess,
    verifyPart,
} from '@hachure/core';
import { selectUserId } from '../../reducer/account.reducer';
import type { InstalledMap } from '../../storage/installedMaps';
import type { Context } from '../Context';
import { UserError } from '../errors';
import type { Entitlements } from '../shop/Entitlements';
import { withYields, yieldToUi } from '../../concurrency/yieldToUi';
import type { SheetChecks } from './checks/SheetChecks';
import type { InstalledMaps } from './InstalledMaps';
import { type Installer, Stopped } from './Installer';
import type { MapLocks } from './MapLocks';
import { isUnderWay, stoppedState } from './mapStatus';
import type { SheetInstaller } from './SheetInstaller';
import { requireSpace } from './space';

const NOT_OWNED = 'This map is not on your account';

type SheetPackage = Pick<OpenPackage, 'readPart'> & { manifest: SheetManifest };

/** Installs a package from a file that the user picks. It needs no network. */
export class SideLoader {
    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly locks: MapLocks,
        private readonly sheetInstaller: SheetInstaller,
        private readonly checks: SheetChecks,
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
        if (manifest.kind !== 'sheet')
            throw new UserError(
                NOT_OWNED,
                'It is part of the basic map, which comes with Hachure.',
            );
        await this.requireOwned(manifest);
        await this.locks.preempt(manifest.id, (signal) =>
            this.install({ manifest, readPart }, signal),
        );
        return sheetOf(manifest);
    }

    private async requireOwned({ id, name }: SheetManifest): Promise<void> {
        const answer = await this.entitlements.check(id);
        if (answer === 'owned') return;
        if (selectUserId(this.context.store.getState()) === null)
            throw new UserError(
                NOT_OWNED,
                `Sign in to the account that bought ${name}, then import it again.`,
            );
        throw new UserError(
            NOT_OWNED,
            answer === 'unreachable'
                ? `If you bought ${name} on another device, this one needs to connect once to learn of it. After that you can import it with no signal.`
                : `Buy ${name} in the shop, or sign in to the account that bought it.`,
        );
    }

    private async install(source: SheetPackage, signal: AbortSignal): Promise<void> {
        const { manifest } = source;
        const before = this.installedMaps.get(manifest.id);
        if (before && manifest.version < before.version) {
            throw new UserError(
                'This is an older edition',
                `The file holds edition ${manifest.version} of ${manifest.name}, and you already have edition ${before.version}.`,
            );
        }
        await requireSpace(this.context, [manifest]);
        await this.installedMaps.request([sheetOf(manifest)], {
            state: 'downloading',
            source: 'sideload',
            mobile_data_agreed: false,
        });
        try {
            if (before) await this.verifyFirst(source, signal);
            await this.sheetInstaller.install(source, signal);
        } catch (error) {
            if (before) await this.restore(before, error instanceof PackageError);
            else await this.sheetInstaller.erase(manifest.id);
            throw error;
        }
    }

    /** Reads all that would be written, first, so that a bad file changes no tile of a good map. */
    private async verifyFirst({ manifest, readPart }: SheetPackage, signal: AbortSignal) {
        // With no signal, importing the same file again is the only way to repair a map.
        await this.checks.inspect(manifest.id, 'full');
        const needed = await this.installer.partsNeeded(manifest);
        // If no part is needed, verify them all, or a corrupt file would be reported as imported.
        for (const part of needed.length > 0 ? needed : manifest.parts) {
            if (signal.aborted) throw new Stopped();
            const contents = await readPart(part);
            await yieldToUi();
            await verifyPart(part, contents, this.context.device.sha256);
        }
    }

    /** After a failed import, resets the record's state but keeps its `damaged` and `bytes_done`. */
    private restore(before: InstalledMap, wroteNothing: boolean): Promise<void> {
        const { source, paused, mobile_data_agreed, problem, wanted_version, size_bytes } = before;
        return this.installedMaps.changeAll([before.product_id], (now) => {
            if (now.state === 'deleting') return {};
            const map = {
                ...now,
                source,
                paused,
                mobile_data_agreed,
                problem,
                ...(wroteNothing && { wanted_version, size_bytes }),
            };
            return { ...map, state: isUnderWay(before) ? 'queued' : stoppedState(map) };
        });
    }
}
