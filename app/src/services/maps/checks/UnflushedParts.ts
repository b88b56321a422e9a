import { type Camera, gapM, partExtent } from '@hachure/core';
import { checkingChanged, type Extent, uncheckedChanged } from '../../../reducer/installs.reducer';
import type { PartRecord, PartRecords } from '../../../storage/PartRecords';
import type { Context } from '../../Context';
import { isBasicId } from '../folders';
import type { Inspector } from '../Inspector';
import type { InstalledMaps } from '../InstalledMaps';
import { byRank, RANK_PENALTY_M } from '../partOrder';
import { mayRequest } from '../tileSourceOf';

interface Unchecked {
    id: string;
    record: PartRecord;
    extent: Extent | null;
    check?: Promise<void>;
}

function rank({ extent }: Unchecked, camera: Camera): number {
    if (!extent) return Number.MAX_VALUE;
    return (
        gapM(extent.bbox, camera.centre) +
        (mayRequest(extent.zoom, camera.zoom) ? 0 : RANK_PENALTY_M)
    );
}

/**
 * The parts that an earlier run wrote in its last minutes, which a flat battery may have
 * truncated. Each is read back once, by whoever needs it first, and is not drawn until then.
 */
export class UnflushedParts {
    private readonly byPackage = new Map<string, Set<Unchecked>>();

    constructor(
        private readonly context: Context,
        private readonly installedMaps: InstalledMaps,
        private readonly records: PartRecords,
        private readonly inspector: Inspector,
    ) {}

    async load(): Promise<void> {
        for (const id of await this.records.maybeUnflushedProducts()) {
            const state = this.installedMaps.get(id)?.state;
            if (!isBasicId(id) && (!state || state === 'deleting')) continue;
            const records = await this.records.maybeUnflushed(id);
            this.byPackage.set(
                id,
                new Set(records.map((record) => ({ id, record, extent: partExtent(record) }))),
            );
            this.publish(id);
        }
    }

    /** What is in view comes first. */
    async readBackAll(signal?: AbortSignal): Promise<void> {
        for (const part of this.inViewFirst([...this.byPackage.keys()]))
            if (!signal?.aborted) await (part.check ??= this.check(part));
    }

    /** Await this before changing any of a sheet's files. */
    async readBack(id: string): Promise<void> {
        for (const part of this.inViewFirst([id])) await (part.check ??= this.check(part));
    }

    private inViewFirst(ids: string[]) {
        const parts = ids.flatMap((id) => [...(this.byPackage.get(id) ?? [])]);
        return byRank(parts, rank, () => this.context.store.getState().map.saved.restingCamera);
    }

    private async check(part: Unchecked): Promise<void> {
        const { id, record } = part;
        try {
            if ((await this.inspector.readBack(id, record)) === 'damaged')
                await this.installedMaps.changeAll([id], (map) => ({ damaged: map.version > 0 }));
        } catch (error) {
            // It is drawn all the same: a walker is better served by the map than by a blank.
            this.context.log.error('Reading back a part', error);
        }
        this.byPackage.get(id)!.delete(part);
        this.publish(id);
    }

    private publish(id: string): void {
        const left = [...this.byPackage.get(id)!];
        const { dispatch } = this.context.store;
        dispatch(uncheckedChanged({ id, unchecked: left.flatMap(({ extent }) => extent ?? []) }));
        dispatch(checkingChanged({ id, checking: left.length > 0 }));
    }
}
