import { EMPTY_TALLY, tallyFigures, tallyGap } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import { NO_LINE, recordingChanged } from '../../reducer/recording.reducer';
import type { Sql } from '../../storage/Database';
import { Document } from '../../storage/Document';
import {
    appendPoint,
    clearRecording,
    readSegments,
    type Recording,
    recordingDocument,
} from '../../storage/recording';
import { createMutex } from '../../storage/mutex';
import { yieldToUi } from '../yieldToUi';
import type { Context } from '../Context';
import type { Library } from '../library/Library';
import { admit, endsAtMs, RESTART_GAP_MS, SIGNAL_GAP_MS } from './intake';
import { extendLine } from './liveLine';
import { suggestTrackName } from './trackName';

const cappedDocument = (sql: Sql) => new Document<string>(sql, 'capped_track');

/** Records a track. Every fix goes straight to SQLite, and none of it needs a screen. */
export class Recorder {
    private readonly mutex = createMutex();
    private loaded = false;
    private hasStored = false;
    private lastFix?: Fix;
    private unwritten: Fix[] = [];

    constructor(
        private readonly context: Context,
        private readonly library: Library,
    ) {}

    start(): Promise<void> {
        return this.exclusively(async (current, nowMs) => {
            const interval_s = this.context.store.getState().settings.gps_interval_s;
            const begun = { started_at_ms: nowMs, changed_at_ms: nowMs, elapsed_ms: 0 };
            if (!current)
                await this.update({
                    ...begun,
                    state: 'recording',
                    interval_s,
                    segment: 0,
                    tally: EMPTY_TALLY,
                });
        });
    }

    pause(): Promise<void> {
        return this.exclusively(async (current, nowMs) => {
            if (current?.state !== 'recording') return;
            const elapsed_ms = current.elapsed_ms + Math.max(0, nowMs - current.changed_at_ms);
            await this.update({
                ...current,
                state: 'paused',
                changed_at_ms: nowMs,
                elapsed_ms,
                tally: tallyGap(current.tally),
            });
        });
    }

    resume(): Promise<void> {
        return this.exclusively(async (current, nowMs) => {
            if (current?.state === 'paused')
                await this.update({ ...current, state: 'recording', changed_at_ms: nowMs });
        });
    }

    setInterval(interval_s: number): Promise<void> {
        return this.exclusively(
            async (current) => void (current && (await this.update({ ...current, interval_s }))),
        );
    }

    /** Gives the saved track's id. */
    save(name: string): Promise<string | undefined> {
        return this.exclusively(async (current) =>
            current ? this.finish(current, name) : undefined,
        );
    }

    discard(): Promise<void> {
        return this.exclusively(async () => {
            await this.context.database.transaction(clearRecording);
            this.show({ current: null, line: NO_LINE });
        });
    }

    /** Never throws: fixes that cannot be written are held, and tried again with the next. */
    async addFixes(fixes: Fix[]): Promise<void> {
        this.unwritten.push(...fixes);
        await this.exclusively(async (current) => {
            // The system outlives a killed app's wishes, and would keep the GPS on for ever.
            if (fixes.length > 0 && current?.state !== 'recording')
                await this.context.device.gps.stopBackground();
        }).catch(() => this.show({ cannotWrite: true }));
    }

    /** Draws the walk that an earlier run of the app recorded. */
    redraw(): Promise<void> {
        return this.exclusively(async () => {
            let line = NO_LINE;
            for (const segment of await readSegments(this.context.database)) {
                for (const [index, point] of segment.entries()) {
                    line = extendLine(line, point, index === 0);
                    if (index % 500 === 499) await yieldToUi();
                }
            }
            this.show({ line });
        });
    }

    async dismissCapNotice(): Promise<void> {
        this.show({ cappedTrack: null });
        await cappedDocument(this.context.database).write(null);
    }

    /** One thing at a time, each after the fixes that came before it and the time limit's check. */
    private exclusively<Result>(
        work: (current: Recording | null, nowMs: number) => Promise<Result>,
    ): Promise<Result> {
        const { database, device } = this.context;
        return this.mutex(async () => {
            if (!this.loaded)
                this.show({
                    current: await recordingDocument(database).read(),
                    cappedTrack: await cappedDocument(database).read(),
                });
            this.loaded = true;
            await this.writeFixes();
            const nowMs = device.clock.nowMs();
            if (this.state.current && nowMs >= endsAtMs(this.state.current))
                await this.cap(this.state.current);
            return work(this.state.current, nowMs);
        });
    }

    private async writeFixes(): Promise<void> {
        const fixes = [...this.unwritten].sort((a, b) => a.t - b.t);
        let { current, line } = this.state;
        const steps: NonNullable<ReturnType<typeof admit>>[] = [];
        for (const [index, fix] of fixes.entries()) {
            const gapMs = steps.length > 0 || this.hasStored ? SIGNAL_GAP_MS : RESTART_GAP_MS;
            const step =
                current &&
                admit(current, fix, { gapMs, previous: fixes[index - 1] ?? this.lastFix });
            if (!step) continue;
            line = extendLine(line, step.point, step.recording.segment !== current?.segment);
            current = step.recording;
            steps.push(step);
        }
        if (steps.length > 0) {
            await this.context.database.transaction(async (sql) => {
                for (const { recording, point } of steps)
                    await appendPoint(sql, recording.segment, point);
                await recordingDocument(sql).write(current);
            });
            this.hasStored = true;
            this.show({ current, line, cannotWrite: false });
        }
        this.lastFix = this.unwritten.splice(0, fixes.length).at(-1) ?? this.lastFix;
    }

    private async cap(recording: Recording): Promise<void> {
        const name = suggestTrackName(recording.started_at_ms);
        await this.finish(recording, name, (sql) => cappedDocument(sql).write(name));
        this.show({ cappedTrack: name });
    }

    private async finish(
        recording: Recording,
        name: string,
        alongside?: (sql: Sql) => Promise<void>,
    ) {
        const segments = await readSegments(this.context.database);
        const started_at = new Date(recording.started_at_ms).toISOString();
        const ended_at = new Date(
            segments.at(-1)?.at(-1)?.t ?? recording.changed_at_ms,
        ).toISOString();
        const record = { name, started_at, ended_at, segments, ...tallyFigures(recording.tally) };
        const [id] = await this.library.add([{ kind: 'track', record }], (sql) =>
            clearRecording(sql).then(() => alongside?.(sql)),
        );
        this.show({ current: null, line: NO_LINE });
        return id;
    }

    private async update(current: Recording): Promise<void> {
        await recordingDocument(this.context.database).write(current);
        this.show({ current });
    }

    private get state() {
        return this.context.store.getState().recording;
    }

    private show(changes: Parameters<typeof recordingChanged>[0]): void {
        this.context.store.dispatch(recordingChanged(changes));
    }
}
