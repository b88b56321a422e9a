import type { GpsPoint } from '@hachure/core';
import { NO_LINE, recordingChanged } from '../../reducer/recording.reducer';
import {
    clearRecording,
    readPoints,
    type Recording,
    type RecordingStep,
    rewindRecording,
    segmentsOf,
    writeSteps,
} from '../../storage/recording';
import type { Context } from '../Context';
import { drawLine, extendLine } from './liveLine';

const PAGE_STEPS = 500;

/** Writes each change of the recording to SQLite, and then shows it. */
export class RecordingWriter {
    /** Changes that the database does not have yet, oldest first. */
    private backlog: RecordingStep[] = [];

    constructor(private readonly context: Context) {}

    /** A failed write does not reject: the step waits in memory, and is tried with the next. */
    async commit(step: RecordingStep): Promise<void> {
        const { store, reserve, errorMessage } = this.context;
        this.backlog.push(step);
        const writeFailure = await reserve
            .use(() => this.writeBacklog())
            .then(
                () => null,
                (error) => store.getState().recording.writeFailure ?? errorMessage(error),
            );
        let { line } = store.getState().recording;
        let segment = store.getState().recording.current?.segment;
        for (const row of step.rows) {
            line = extendLine(line, row, row.segment !== segment);
            segment = row.segment;
        }
        store.dispatch(recordingChanged({ current: step.recording, line, writeFailure }));
    }

    /** Drops every segment after this recording's last. */
    async rewindTo(recording: Recording): Promise<void> {
        const { store, reserve, database } = this.context;
        await reserve.use(async () => {
            await this.writeBacklog();
            await database.transaction((sql) => rewindRecording(sql, recording));
        });
        const line = await drawLine(await this.segments());
        store.dispatch(recordingChanged({ current: recording, line }));
    }

    /** What is stored, then what waits to be, and then the points of `last`. */
    async segments(last?: RecordingStep): Promise<GpsPoint[][]> {
        const written = await readPoints(this.context.database);
        const waiting = this.backlog.flatMap(({ rows }) => rows);
        return segmentsOf(written.concat(waiting, last?.rows ?? []));
    }

    async erase(): Promise<void> {
        await this.context.reserve.use(() => this.context.database.transaction(clearRecording));
        this.reset();
    }

    /** For when the database no longer holds the recording. */
    reset(): void {
        this.backlog = [];
        this.context.store.dispatch(
            recordingChanged({ current: null, line: NO_LINE, writeFailure: null }),
        );
    }

    /** Tries the oldest step alone first, so that a failure costs the same however many wait. */
    private async writeBacklog(): Promise<void> {
        for (let count = 1; this.backlog.length > 0; count = PAGE_STEPS) {
            const page = this.backlog.slice(0, count);
            await this.context.database.transaction((sql) => writeSteps(sql, page));
            this.backlog.splice(0, page.length);
        }
    }
}
