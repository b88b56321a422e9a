import { PUSH_MAX_WRITES, type Write, type WriteResult } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { ApiException } from '../http/ApiException';
import { writeIdRule, writeSchema } from './interfaces/sync.dto';
import { RecordRepository } from './record.repository';

const withWriteId = z.object({ write_id: writeIdRule });

function hasWriteId(write: unknown): write is z.infer<typeof withWriteId> {
    return withWriteId.safeParse(write).success;
}

function firstFault({ issues: [issue] }: z.ZodError): string {
    return `${issue!.message} (${z.core.toDotPath(issue!.path)})`;
}

@Injectable()
export class PushService {
    constructor(private readonly records: RecordRepository) {}

    /** Each write is checked and stored by itself, so that a bad one holds up no other. */
    async push(userId: string, writes: unknown): Promise<WriteResult[]> {
        if (Array.isArray(writes) && writes.length > PUSH_MAX_WRITES) {
            throw new ApiException('too_large', `A push takes at most ${PUSH_MAX_WRITES} writes.`);
        }
        if (!Array.isArray(writes) || !writes.every(hasWriteId)) {
            const message = 'Send a list of writes, each with a write_id';
            throw new ApiException('invalid', message, { writes: message });
        }
        const results: WriteResult[] = [];
        for (const sent of writes) {
            const { data: write, error } = writeSchema.safeParse(sent);
            results.push(
                write
                    ? await this.store(userId, write)
                    : { write_id: sent.write_id, status: 'refused', message: firstFault(error) },
            );
        }
        return results;
    }

    private async store(userId: string, write: Write): Promise<WriteResult> {
        const { kind, record, write_id } = write;
        const version =
            (await this.records.replace(userId, write)) ?? (await this.records.add(userId, write));
        if (version) return { write_id, status: 'stored', version };

        const [server] = await this.records.read(userId, kind, { id: record.id });
        if (!server) throw new Error('A record was removed while it was being written');
        // The same write_id means a repeat of a write whose reply was lost.
        if (server.write_id === write_id)
            return { write_id, status: 'stored', version: server.version };
        return { write_id, status: 'conflict', server };
    }
}
