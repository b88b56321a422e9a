import {
    PUSH_MAX_WRITES,
    type PushResults,
    type ServerCopy,
    type Write,
    type WriteResult,
} from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ApiException } from '../http/ApiException';
import { writeIdRule, writeSchema } from './interfaces/sync.dto';
import { type Change, isOverQuota, RecordRepository } from './record.repository';
import { fitReply, type PlannedReply, totalBytes } from './reply';

const CONFLICT_COPIES_MAX_BYTES = 1_000_000;

/** A conflict, before the server's copy has been read. */
interface Conflict {
    write_id: string;
    change: Change;
}
type Outcome = WriteResult | Conflict;

const withWriteId = z.object({ write_id: writeIdRule });

function writesIn(body: unknown): z.infer<typeof withWriteId>[] {
    const { writes } = Object(body);
    if (Array.isArray(writes) && writes.length > PUSH_MAX_WRITES)
        throw new ApiException('too_large', `A push takes at most ${PUSH_MAX_WRITES} writes.`);
    if (Array.isArray(writes) && writes.every((write) => withWriteId.validate(write)))
        return writes;
    const message = 'Send a list of writes, each with a write_id';
    throw new ApiException('invalid', message, { writes: message });
}

function firstFault({ issues: [issue] }: z.ZodError): string {
    return `${issue!.message} (${z.core.toDotPath(issue!.path)})`;
}

function conflictResult({ write_id, change }: Conflict, copies: ServerCopy[]): WriteResult {
    const server = copies.find(({ version }) => version === change.version.toISOString());
    if (server) return { write_id, status: 'conflict', server };
    const message = 'This was changed on another device. Sync again to compare the two.';
    return { write_id, status: 'refused', message, retry: true };
}

@Injectable()
export class PushService {
    constructor(private readonly records: RecordRepository) {}

    async push(userId: string, body: unknown, runId?: string): Promise<PlannedReply<PushResults>> {
        return this.planReply(userId, await this.applyAll(userId, writesIn(body), runId ?? null));
    }

    /** Each write is checked and stored by itself, so that a bad one holds up no other. */
    private async applyAll(userId: string, writes: { write_id: string }[], runId: string | null) {
        const outcomes: Outcome[] = [];
        for (const sent of writes) {
            const { data: write, error } = writeSchema.safeParse(sent);
            try {
                outcomes.push(
                    write
                        ? await this.applyWrite(userId, write, runId)
                        : {
                              write_id: sent.write_id,
                              status: 'refused',
                              message: firstFault(error),
                          },
                );
            } catch (failure) {
                // Deletions further down the list must still go through.
                if (!isOverQuota(failure)) throw failure;
            }
        }
        if (outcomes.length === writes.length) return outcomes;
        throw new ApiException(
            'storage_full',
            'Your account is full. Delete some tracks, then sync again.',
        );
    }

    private async applyWrite(userId: string, write: Write, runId: string | null): Promise<Outcome> {
        const { write_id } = write;
        const version =
            (await this.records.replace(userId, write, runId)) ??
            (await this.records.add(userId, write, runId));
        if (version) return { write_id, status: 'stored', version };

        const change = await this.records.latestChange(userId, write);
        if (!change) throw new Error('A record was removed while it was being written');
        // The same write_id means a repeat of a write whose reply was lost.
        return change.write_id === write_id
            ? { write_id, status: 'stored', version: change.version.toISOString() }
            : { write_id, change };
    }

    private planReply(userId: string, outcomes: Outcome[]): PlannedReply<PushResults> {
        const included = fitReply(
            outcomes.flatMap((outcome) => ('change' in outcome ? outcome.change : [])),
            CONFLICT_COPIES_MAX_BYTES,
        );
        return {
            sizeBytes: totalBytes(included),
            read: async () => {
                const copies = await this.records.read(userId, included);
                const resultOf = (outcome: Outcome) =>
                    'change' in outcome ? conflictResult(outcome, copies) : outcome;
                return { results: outcomes.map(resultOf) };
            },
        };
    }
}
