import type { GpsPoint } from '@hachure/core';
import type { Fix } from '../../ports/Sensors';
import { recordingChanged } from '../../reducer/recording.reducer';
import type { Sql } from '../../storage/Database';
import { createMutex } from '../../concurrency/mutex';
import {
    cappedTrackDocument,
    clearRecording,
    readRecording,
    type Recording,
    type RecordingStep,
} from '../../storage/recording';
import type { Context } from '../Context';
import type { Library } from '../library/Library';
import { toTrackPoint } from './fixes';
import { drawLine } from './liveLine';
import type { LocationService } from './LocationService';
import * as steps from './recordingSteps';
import { RecordingWriter } from './RecordingWriter';
import { suggestTrackName } from './trackName';
import { tracksOf } from './tracksOf';

/** Records a track. Fixes go straight to SQLite, and none of it needs a screen. */
export class Recorder {
    private readonly mutex = createMutex();
    private readonly writer: RecordingWriter;
    private loaded = false;
    private cappedId?: string;

    constructor(
        private readonly context: Context,
        private readonly library: Library,
        private readonly location: LocationService,
    ) {
        this.writer = new RecordingWriter(context);
    }

    load(): Promise<void> {
        return this.exclusively(async () => undefined);
    }

    start(): Promise<void> {
        this.cappedId = undefined;
        return this.control((current, nowMs) =>
            current ? null : { recording: steps.newRecording(nowMs), rows: [] },
        );
    }

    async pause(): Promise<void> {
        await this.catchUp();
        await this.control((current, nowMs) => current && steps.afterPause(current, nowMs));
    }

    resume(): Promise<void> {
        return this.control((current, nowMs) =>
            current?.state === 'paused' ? steps.afterResume(current, nowMs) : null,
        );
    }

    /** Answers an interruption: the walk goes on. */
    carryOn(): Promise<void> {
        return this.control((current, nowMs) => current && steps.afterCarryOn(current, nowMs));
    }

    /** Answers an interruption: drops whatever was recorded after it, and pauses. */
    endAtInterruption(): Promise<void> {
        return this.exclusively(async (current, nowMs) => {
            if (!current?.interruption) return;
            const { segment, tally } = current.interruption;
            const paused = steps.afterPause(current, nowMs).recording;
            await this.writer.rewindTo({ ...paused, segment, tally, interruption: null });
        });
    }

    /** Gives the saved track's id. If the time limit saved it meanwhile, this renames it. */
    async save(name: string): Promise<string | undefined> {
        await this.catchUp();
        return this.exclusively(async (current) => {
            if (current) return this.finish(current, name);
            if (this.cappedId) await this.library.rename(this.cappedId, name);
            await this.dismissCapNotice();
            return this.cappedId;
        });
    }

    discard(): Promise<void> {
        return this.exclusively(() => this.writer.erase());
    }

    addFixes(fixes: Fix[]): Promise<void> {
        return this.exclusively(async (current, nowMs) => {
            if (!current) return;
            const intervalS = this.context.store.getState().settings.gps_interval_s;
            const batch: RecordingStep = { recording: current, rows: [] };
            for (const fix of [...fixes].sort((a, b) => a.t - b.t)) {
                const step = steps.afterFix(batch.recording, toTrackPoint(fix), {
                    nowMs,
                    intervalS,
                });
                batch.recording = step.recording;
                batch.rows.push(...step.rows);
            }
            if (batch.rows.length > 0 || batch.recording.filter.held !== current.filter.held)
                await this.writer.commit(batch);
            else this.show({ current: batch.recording });
        });
    }

    /** Applies what the passing of time alone brings: the time limit, or an interruption. */
    checkClock(): Promise<void> {
        return this.exclusively(async (current, nowMs) => {
            if (!current) return;
            if (nowMs >= steps.endsAtMs(current)) return this.cap(current);
            const step = steps.afterSilence(current, nowMs);
            if (step) await this.writer.commit(step);
        });
    }

    /** The whole walk, up to the newest fix. */
    segments(): Promise<GpsPoint[][]> {
        return this.exclusively(async (current, nowMs) =>
            current ? this.writer.segments(steps.afterPause(current, nowMs)) : [],
        );
    }

    /** Draws the walk that an earlier run of the app recorded. */
    redraw(): Promise<void> {
        return this.exclusively(async (current) => {
            if (current) this.show({ line: await drawLine(await this.writer.segments()) });
        });
    }

    async dismissCapNotice(): Promise<void> {
        this.show({ cappedTrack: null });
        await cappedTrackDocument(this.context.database).write(null);
    }

    private exclusively<Result>(
        work: (current: Recording | null, nowMs: number) => Promise<Result>,
    ): Promise<Result> {
        const { database, device, store } = this.context;
        return this.mutex(async () => {
            if (!this.loaded)
                this.show({
                    current: await readRecording(database),
                    cappedTrack: await cappedTrackDocument(database).read(),
                });
            this.loaded = true;
            return work(store.getState().recording.current, device.clock.nowMs());
        });
    }

    private control(change: (current: Recording | null, nowMs: number) => RecordingStep | null) {
        return this.exclusively(async (current, nowMs) => {
            const step = change(current, nowMs);
            if (step) await this.writer.commit(step);
        });
    }

    /** Android sends the recorder one fix an interval, while the screen gets one a second. */
    private catchUp(): Promise<void> {
        return this.addFixes(this.location.latestFix ? [this.location.latestFix] : []);
    }

    private async cap(current: Recording): Promise<void> {
        if (current.segment === 0) return this.writer.erase();
        const name = suggestTrackName(current.started_at_ms);
        const notify = (sql: Sql) => cappedTrackDocument(sql).write(name);
        this.cappedId = await this.finish(current, name, notify);
        this.show({ cappedTrack: name });
    }

    private async finish(
        current: Recording,
        name: string,
        alongside?: (sql: Sql) => Promise<void>,
    ) {
        const last = steps.afterPause(current, this.context.device.clock.nowMs());
        const tracks = tracksOf(last.recording, await this.writer.segments(last), name);
        const [id] = await this.context.reserve.use(() =>
            this.library.add(tracks, (sql) => clearRecording(sql).then(() => alongside?.(sql))),
        );
        this.writer.reset();
        return id;
    }

    private show(changes: Parameters<typeof recordingChanged>[0]): void {
        this.context.store.dispatch(recordingChanged(changes));
    }
}
