import type { PullPage, ServerCopy } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { Between } from 'typeorm';
import { type Change, RecordRepository } from './record.repository';

const PAGE_MAX_RECORDS = 500;
/** Of points. A record that is larger still has a page to itself. */
const PAGE_MAX_BYTES = 1_000_000;

function fitPage(changes: Change[]): Change[] {
    let totalBytes = 0;
    return changes.slice(0, PAGE_MAX_RECORDS).filter(({ size_bytes }, index) => {
        totalBytes += size_bytes;
        return index === 0 || totalBytes <= PAGE_MAX_BYTES;
    });
}

@Injectable()
export class PullService {
    constructor(private readonly records: RecordRepository) {}

    async pull(userId: string, since: string | null): Promise<PullPage> {
        const waiting = await this.records.changesAfter(userId, since, PAGE_MAX_RECORDS + 1);
        if (waiting.length === 0) return { changes: [], cursor: since, more: false };

        const page = fitPage(waiting);
        const cursor = page.at(-1)!.version.toISOString();
        const version = Between(page[0]!.version.toISOString(), cursor);
        const changes: ServerCopy[] = [];
        for (const kind of new Set(page.map((change) => change.kind))) {
            changes.push(...(await this.records.read(userId, kind, { version })));
        }
        changes.sort((a, b) => (a.version < b.version ? -1 : 1));
        // A record rewritten since it was listed is missing here, and now lies past the cursor.
        return { changes, cursor, more: changes.length < waiting.length };
    }
}
