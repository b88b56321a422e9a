import type { ZodType } from 'zod';
import type { Log } from '../ports/Log';

/** Stored JSON as its schema describes it. What is damaged is logged, and reads as null. */
export function parseStored<Value>(log: Log, schema: ZodType<Value>, json: string): Value | null {
    try {
        const value: unknown = JSON.parse(json);
        if (value === null) return null;
        const { data, error } = schema.safeParse(value);
        if (!error) return data;
        const { path, code } = error.issues[0]!;
        throw new Error(`${code} at ${path.join(' ')}`);
    } catch (error) {
        log.error('Reading stored JSON', error);
        return null;
    }
}
