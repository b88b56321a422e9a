import {
    GpxError,
    type GpxSource,
    gpxSourcesIn,
    type ImportPlan,
    planImportSteps,
    readGpxInSlices,
    type RecordKind,
    runStepsAsync,
} from '@hachure/core';
import type { OpenFile } from '../../ports/Files';
import { importChanged, type ImportRow, NO_IMPORT } from '../../reducer/import.reducer';
import { noticeShown } from '../../reducer/notice.reducer';
import { createMutex } from '../../concurrency/mutex';
import type { Session } from '../account/Session';
import type { Context } from '../Context';
import { UNITS } from '../format/units';
import { yieldToUi } from '../../concurrency/yieldToUi';
import { Duplicates } from './Duplicates';
import { describeAdded, ImportReport } from './importReport';
import { chosenItems, rowsOf } from './importRows';
import type { Library } from './Library';

/** Past this much GPX, plans are dropped and read again to be added, so any archive fits in memory. */
const KEPT_MAX_BYTES = 50_000_000;

/** One GPX file that has been read, and not yet added. */
interface Pending {
    source: GpxSource;
    plan: ImportPlan | null;
    waypoints: ImportPlan['waypoints'];
    /** Where its rows start and end among all the import's. */
    rows: [number, number];
}

class Cancelled extends Error {}

/** Reads GPX files, shows in the store what they hold, and adds what the user chooses. */
export class GpxImporter {
    private readonly mutex = createMutex();
    private files: OpenFile[] = [];
    private pending: Pending[] = [];
    private added: { kind: RecordKind; name: string }[] = [];
    private cancelled = false;

    constructor(
        private readonly context: Context,
        private readonly session: Session,
        private readonly library: Library,
    ) {}

    /** Takes over open files, in place of any import before them. How it went is in the store. */
    open(files: OpenFile[]): Promise<void> {
        const { store, errorMessage } = this.context;
        return this.replaceFiles(files, async () => {
            store.dispatch(importChanged({ ...NO_IMPORT, phase: 'reading' }));
            try {
                store.dispatch(importChanged({ ...(await this.readAll()), phase: 'choosing' }));
            } catch (error) {
                if (!(error instanceof Cancelled))
                    store.dispatch(
                        importChanged({ phase: 'choosing', failure: errorMessage(error) }),
                    );
            }
        });
    }

    /** Adds each file whole or not at all. After a failure it carries on from the file that failed. */
    add(): Promise<void> {
        const { store } = this.context;
        return this.mutex(async () => {
            const { rows } = store.getState().import;
            store.dispatch(importChanged({ phase: 'adding', shareDone: 0 }));
            try {
                while (this.pending[0] && !this.cancelled) {
                    await this.addFile(this.pending[0], rows);
                    this.showProgress(this.pending.shift()!.rows[1] / rows.length);
                }
            } finally {
                store.dispatch(importChanged({ phase: 'choosing' }));
                if (this.added.length > 0)
                    store.dispatch(noticeShown(describeAdded(this.added.splice(0))));
            }
        });
    }

    /** Stops any reading or adding, and closes the files. */
    close(): Promise<void> {
        return this.replaceFiles(
            [],
            async () => void this.context.store.dispatch(importChanged(NO_IMPORT)),
        );
    }

    private replaceFiles(files: OpenFile[], then: () => Promise<void>): Promise<void> {
        this.cancelled = true;
        return this.mutex(async () => {
            await Promise.allSettled(this.files.map((file) => file.close()));
            [this.files, this.pending, this.cancelled] = [files, [], false];
            await then();
        });
    }

    private async readAll() {
        const { database, store } = this.context;
        const units = UNITS[store.getState().settings.units];
        const duplicates = new Duplicates(database, this.session.userId);
        const report = new ImportReport();
        const rows: ImportRow[] = [];
        const sources: GpxSource[] = [];
        const noteRefusal = (name: string, error: unknown) => {
            const isAlone = this.files.length === 1 && sources.length <= 1;
            if (!(error instanceof GpxError) || isAlone) throw error;
            report.addRefusal(name, error.message);
        };
        for (const file of this.files) {
            await gpxSourcesIn(file).then(
                (found) => sources.push(...found),
                (error) => noteRefusal(file.name, error),
            );
        }
        let readBytes = 0;
        for (const [index, source] of sources.entries()) {
            try {
                const { contents, plan, sizeBytes } = await read(source, (share) => {
                    if (this.cancelled) throw new Cancelled();
                    this.showProgress((index + share) / sources.length);
                });
                const found = await rowsOf(plan, duplicates, units);
                readBytes += sizeBytes;
                this.pending.push({
                    source,
                    plan: readBytes <= KEPT_MAX_BYTES ? plan : null,
                    waypoints: found.waypoints,
                    rows: [rows.length, rows.length + found.rows.length],
                });
                for (const row of found.rows)
                    rows.push({
                        ...row,
                        id: String(rows.length),
                        choice: row.duplicate ? null : row.kinds[0],
                    });
                report.addFile(contents, plan);
            } catch (error) {
                noteRefusal(source.name, error);
            }
        }
        return { rows, report: report.sentences() };
    }

    private async addFile({ source, plan, waypoints, rows: range }: Pending, rows: ImportRow[]) {
        const choices = rows.slice(...range).map(({ choice }) => choice);
        if (!choices.some(Boolean)) return;
        const items = await chosenItems(
            { ...(plan ?? (await read(source)).plan), waypoints },
            choices,
        );
        await this.library.add(items);
        for (const { kind, record } of items) this.added.push({ kind, name: record.name });
    }

    private showProgress(share: number): void {
        const { store } = this.context;
        if (share > store.getState().import.shareDone + 0.02)
            store.dispatch(importChanged({ shareDone: share }));
    }
}

/** Reads and plans one file in slices, calling `onSlice` with the share read before each pause. */
async function read(source: GpxSource, onSlice?: (share: number) => void) {
    const pause = async (share: number) => {
        onSlice?.(share);
        await yieldToUi();
    };
    await pause(0);
    const bytes = await source.read(() => pause(0));
    const contents = await readGpxInSlices(bytes, pause);
    const plan = await runStepsAsync(planImportSteps(contents, source.name), () => pause(1));
    return { contents, plan, sizeBytes: bytes.length };
}
