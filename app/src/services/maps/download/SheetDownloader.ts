import { PackageError } from '@hachure/core';
import { ApiError, isApiError } from '../../../ports/Api';
import { isDiskFull } from '../../../storage/diskErrors';
import type { MapProblem } from '../../../storage/installedMaps';
import type { Session } from '../../account/Session';
import type { Context } from '../../Context';
import type { Entitlements } from '../../shop/Entitlements';
import type { SheetChecks } from '../checks/SheetChecks';
import type { InstalledMaps } from '../InstalledMaps';
import type { SheetInstaller } from '../SheetInstaller';
import { hasSpaceFor } from '../space';
import { CloudSource } from './CloudSource';
import { KeptRanges } from './KeptRanges';
import { chargeRetry, MobileDataSpent } from './mobileData';
import { RequestPacer } from './RequestPacer';
import { waitToRetry } from './waitToRetry';

/** The waits between tries that get nowhere. Any progress starts the list again. */
const RETRY_DELAYS_MS = [250, 500, 500, 1000, 2000, 5000, 15_000];
/** A refusal this soon after a tap is the answer to that tap. */
const ASKED_WITHIN_MS = 2000;

export type Outcome = 'done' | 'stopped' | MapProblem;

/** Whether another try, with nothing else changed, might succeed. */
export function isTransient(outcome: Outcome | null): boolean {
    return outcome === 'connection' || outcome === 'server' || outcome === 'corrupt';
}

function problemOf(error: unknown): MapProblem {
    if (error instanceof MobileDataSpent) return 'mobile_data_spent';
    if (isApiError(error, 'not_owned', 'not_found')) return 'not_owned';
    if (isApiError(error, 'map_unavailable')) return 'unavailable';
    if (error instanceof ApiError) return error.code === 'unreachable' ? 'connection' : 'server';
    if (error instanceof PackageError)
        return error.fault === 'newer_format' ? error.fault : 'corrupt';
    return isDiskFull(error) ? 'no_space' : 'unknown';
}

/** Downloads one sheet, for as long as its tries make progress. The caller holds the sheet's lock. */
export class SheetDownloader {
    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly entitlements: Entitlements,
        private readonly installedMaps: InstalledMaps,
        private readonly sheetInstaller: SheetInstaller,
        private readonly checks: SheetChecks,
    ) {}

    download(id: string, signal: AbortSignal): Promise<Outcome> {
        return this.outcomeOf(this.downloadWithRetries(id, signal), signal);
    }

    private async downloadWithRetries(id: string, signal: AbortSignal): Promise<Outcome> {
        await this.installedMaps.change(id, { state: 'downloading', problem: null });
        await this.checks.inspect(id, 'lengths');
        const pacer = new RequestPacer();
        const heldBytes = () => this.installedMaps.get(id)!.bytes_done;

        for (let triesWithoutProgress = 0; !signal.aborted; triesWithoutProgress++) {
            const beforeBytes = heldBytes();
            const outcome = await this.outcomeOf(this.tryOnce(id, pacer, signal), signal);
            if (outcome !== 'done') await this.sheetInstaller.recount(id);
            // It may have been refunded, with the rest of its collection.
            if (outcome === 'not_owned') await this.entitlements.refresh('unasked');
            if (!isTransient(outcome)) return outcome;

            if (heldBytes() > beforeBytes) triesWithoutProgress = 0;
            const delayMs = RETRY_DELAYS_MS[triesWithoutProgress];
            if (delayMs === undefined) return outcome;
            pacer.failed();
            await chargeRetry(this.context, this.installedMaps.get(id)!);
            await waitToRetry(this.context, delayMs, signal);
        }
        return 'stopped';
    }

    /** Each try asks for the manifest afresh, so a new edition is picked up part of the way through. */
    private async tryOnce(id: string, pacer: RequestPacer, signal: AbortSignal): Promise<Outcome> {
        const { api, clock, files } = this.context.device;
        const map = this.installedMaps.get(id)!;
        if (!(await hasSpaceFor(this.context, map))) return 'no_space';

        const justAsked = !map.damaged && clock.nowMs() - map.queued_at_ms < ASKED_WITHIN_MS;
        const manifest = await this.session.call(justAsked ? 'asked' : 'unasked', (token) =>
            api.manifest(token, id, signal),
        );
        const kept = await KeptRanges.open(files, id);
        const source = new CloudSource(this.context, this.session, manifest, kept, pacer);
        await this.sheetInstaller.install(source, signal);
        return 'done';
    }

    private outcomeOf(work: Promise<Outcome>, signal: AbortSignal): Promise<Outcome> {
        return work.catch((error) => {
            if (signal.aborted) return 'stopped';
            const problem = problemOf(error);
            if (problem === 'unknown') this.context.log.error('Downloading a map', error);
            return problem;
        });
    }
}
