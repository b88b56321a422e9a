import type { PullPage } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { RecordRepository } from './record.repository';
import { fitReply, type PlannedReply, totalBytes } from './reply';

const PAGE_MAX_RECORDS = 500;
/** A phone holds several pages until it collects garbage, so their size sets its peak memory. */
const PAGE_MAX_BYTES = 250_000;

@Injectable()
export class PullService {
    constructor(private readonly records: RecordRepository) {}

    /** What the same run pushed is left out, but the cursor still passes it. */
    async pull(
        userId: string,
        since: string | null,
        runId?: string,
    ): Promise<PlannedReply<PullPage>> {
        const waiting = await this.records.changesAfter(userId, since, PAGE_MAX_RECORDS + 1);
        const page = fitReply(
            waiting
                .slice(0, PAGE_MAX_RECORDS)
                .map((change) => (change.run_id === runId ? { ...change, size_bytes: 0 } : change)),
            PAGE_MAX_BYTES,
        );
        const wanted = page.filter(({ run_id }) => run_id !== runId);
        return {
            sizeBytes: totalBytes(wanted),
            read: async () => {
                const changes = await this.records.read(userId, wanted);
                // A record rewritten since it was listed is missing, and now lies past the cursor.
                const more = page.length < waiting.length || changes.length < wanted.length;
                const cursor = page.at(-1)?.version.toISOString() ?? since;
                const newest_version = more ? await this.records.newestVersion(userId) : undefined;
                return { changes, cursor, more, newest_version };
            },
        };
    }
}
