import type { Device } from '../ports/Device';
import { isDiskFull } from '../storage/diskErrors';
import { createMutex } from '../concurrency/mutex';
import { yieldToUi } from '../concurrency/yieldToUi';

const FOLDER = 'reserve';
/** It is given up a file at a time, since another app may take whatever is freed. */
const FILE_BYTES = 1_000_000;

/** Space held in blank files, so that on a full disk the user can still launch, save and delete. */
export class DiskReserve {
    private readonly mutex = createMutex();

    constructor(
        private readonly device: Pick<Device, 'files' | 'reserveBytes'>,
        private readonly onUsed: () => void,
    ) {}

    /** Makes up whatever is missing, once the disk has room for it twice over. */
    fill(): Promise<void> {
        return this.mutex(() => this.writeMissing());
    }

    private async writeMissing(): Promise<void> {
        const { files, reserveBytes } = this.device;
        const held = await files.list(FOLDER);
        const names = Array.from({ length: reserveBytes / FILE_BYTES }, (_, index) => `${index}`);
        const missing = names.filter((name) => !held.includes(name));
        if (missing.length === 0 || (await files.space()).freeBytes < 2 * reserveBytes) return;

        const blank = new Uint8Array(FILE_BYTES);
        await files.makeFolder(FOLDER);
        for (const name of missing) {
            await yieldToUi();
            await files.write(`${FOLDER}/${name}`, blank);
        }
    }

    /** Runs `work`. Each time the disk is too full for it, frees twice as much and runs it again. */
    async use<Result>(work: () => Promise<Result>): Promise<Result> {
        const { files } = this.device;
        for (let count = 1; ; count *= 2) {
            try {
                return await work();
            } catch (error) {
                const held = isDiskFull(error) ? await files.list(FOLDER) : [];
                if (held.length === 0) throw error;
                for (const name of held.slice(0, count)) await files.remove(`${FOLDER}/${name}`);
                this.onUsed();
            }
        }
    }
}
