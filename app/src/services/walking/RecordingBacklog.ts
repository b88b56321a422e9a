import { type PointRow, type RecordingStep, writeSteps } from '../../storage/recording';
import type { Database } from '../../storage/Database';

const PAGE_STEPS = 500;

/** Changes to the recording that the database does not have yet, oldest first. */
export class RecordingBacklog {
    private steps: RecordingStep[] = [];

    constructor(private readonly database: Database) {}

    get rows(): PointRow[] {
        return this.steps.flatMap(({ rows }) => rows);
    }

    add(step: RecordingStep): void {
        this.steps.push(step);
    }

    clear(): void {
        this.steps = [];
    }

    /** Tries the oldest step alone first, so that a failure costs the same however many wait. */
    async write(): Promise<void> {
        for (let count = 1; this.steps.length > 0; count = PAGE_STEPS) {
            const page = this.steps.slice(0, count);
            await this.database.transaction((sql) => writeSteps(sql, page));
            this.steps.splice(0, page.length);
        }
    }
}
