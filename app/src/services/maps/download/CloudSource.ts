import {
    type PackageFile,
    type Part,
    type SheetManifest,
    splitPart,
    totalBytes,
} from '@hachure/core';
import { createMutex } from '../../../concurrency/mutex';
import type { Session } from '../../account/Session';
import { bearer } from '../../api/httpApi';
import type { Context } from '../../Context';
import { type PartRequest, type PartSource, Stopped } from '../Installer';
import { downloadRange } from './downloadRange';
import type { ByteRange, KeptRanges } from './KeptRanges';
import { chargeMobileData } from './mobileData';
import type { RequestPacer } from './RequestPacer';

/** A fast mobile link can die at any moment, and take the requests in flight with it. */
const MOBILE_RANGE_MAX_BYTES = 200_000;

/** A sheet's parts from the server, in short ranges that are kept until their part is installed. */
export class CloudSource implements PartSource {
    /** Parts queue for the link, so that the one that is wanted most has all of it. */
    private readonly inOrder = createMutex();
    private readonly failures: unknown[] = [];

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        readonly manifest: SheetManifest,
        private readonly kept: KeptRanges,
        private readonly pacer: RequestPacer,
    ) {}

    keptBytes(part: Part): number {
        return totalBytes(this.kept.of(part));
    }

    async readPart(part: Part, request: PartRequest): Promise<PackageFile[]> {
        await Promise.all(await this.inOrder(() => this.requestMissing(part, request)));
        if (this.kept.missingFrom(part).length > 0) throw this.failures[0] ?? new Stopped();
        return splitPart(await this.kept.join(part));
    }

    discard(part: Part): Promise<void> {
        return this.kept.remove(part);
    }

    /** Resolves once the last request has begun. None begins after any has failed. */
    private async requestMissing(part: Part, request: PartRequest): Promise<Promise<unknown>[]> {
        const requests: Promise<unknown>[] = [];
        for (const gap of this.kept.missingFrom(part)) {
            const endBytes = gap.offset_bytes + gap.length_bytes;
            for (let { offset_bytes } = gap; offset_bytes < endBytes;) {
                await this.pacer.freeSlot();
                if (this.failures.length > 0 || request.signal.aborted) return requests;
                const length_bytes = Math.min(
                    endBytes - offset_bytes,
                    this.pacer.rangeBytes,
                    this.isOnMobileData() ? MOBILE_RANGE_MAX_BYTES : Infinity,
                );
                const fetched = this.fetch(part, { offset_bytes, length_bytes }, request);
                requests.push(
                    this.pacer.occupy(fetched.catch((error) => this.failures.push(error))),
                );
                offset_bytes += length_bytes;
            }
        }
        return requests;
    }

    private async fetch(part: Part, range: ByteRange, request: PartRequest): Promise<void> {
        const { device } = this.context;
        const toPath = `${request.scratchFolder}/range.${range.offset_bytes}`;
        const inPackage = { ...range, offset_bytes: part.offset_bytes + range.offset_bytes };
        let receivedBytes = 0;
        let firstByteAtMs: number | undefined;
        const download = (token: string) =>
            downloadRange(device, inPackage, {
                url: device.api.urlOf(this.manifest, 'download'),
                headers: bearer(token),
                toPath,
                signal: request.signal,
                onProgress(bytes) {
                    receivedBytes = bytes;
                    firstByteAtMs ??= device.clock.nowMs();
                },
            });

        const settle = this.isOnMobileData()
            ? await chargeMobileData(this.context, this.manifest.id, range.length_bytes)
            : undefined;
        await this.session.call('unasked', download).catch(async (error) => {
            await settle?.(receivedBytes);
            throw error;
        });
        const nowMs = device.clock.nowMs();
        this.pacer.succeeded(range.length_bytes, nowMs - (firstByteAtMs ?? nowMs));
        await this.kept.add(part, range, toPath);
        request.onProgress(this.keptBytes(part));
    }

    private isOnMobileData(): boolean {
        return this.context.store.getState().device.connection === 'mobile';
    }
}
