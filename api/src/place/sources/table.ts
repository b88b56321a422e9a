import { type Info, parse } from 'csv-parse';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';
import type { z } from 'zod';

const CHUNK_BYTES = 65_536;
const TABLE_IN_ZIP = /^(?!.*(readme|(^|\/)doc\/|__macosx)).*\.(csv|txt)$/i;

export interface TableFormat<Row> {
    /** Checks the columns that are needed, by their headings in lower case. */
    row: z.ZodType<Row> & { shape: object };
    /** All the columns in order, if the publisher's own files have no heading row. */
    unheaded?: string[];
}

/** A download as it comes: a table, one that is gzipped, or a zip of them. */
async function* tablesIn(path: string): AsyncGenerator<{ name: string; bytes: Uint8Array }> {
    const file = await readFile(path);
    if (!/\.zip$/i.test(path))
        return yield { name: path, bytes: /\.gz$/i.test(path) ? gunzipSync(file) : file };
    const tables = unzipSync(file, { filter: ({ name }) => TABLE_IN_ZIP.test(name) });
    for (const [name, bytes] of Object.entries(tables)) yield { name, bytes };
}

/** Given everything at once, the parser would hold every record at once. */
function* chunksOf(bytes: Uint8Array): Generator<Uint8Array> {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES)
        yield bytes.subarray(at, at + CHUNK_BYTES);
}

function recordsOf(bytes: Uint8Array): AsyncIterable<{ record: string[]; info: Info }> {
    // No format's first column can hold any of these, so the first one met is the separator.
    const [delimiter] = /[,;\t]/.exec(strFromU8(bytes.subarray(0, CHUNK_BYTES))) ?? [','];
    return Readable.from(chunksOf(bytes)).pipe(
        parse({
            delimiter,
            record_delimiter: ['\r\n', '\n', '\r'],
            bom: true,
            info: true,
            relax_quotes: true,
            relax_column_count: true,
            skip_records_with_empty_values: true,
        }),
    );
}

async function* rowsOf<Row>(bytes: Uint8Array, { row, unheaded }: TableFormat<Row>) {
    const needed = Object.keys(row.shape);
    let columns: string[] = [];
    for await (const { record, info } of recordsOf(bytes)) {
        const fault = (words: string) => new Error(`line ${info.lines} ${words}`);
        if (columns.length === 0) {
            columns = record.map((heading) => heading.trim().toLowerCase());
            const missing = needed.filter((heading) => !columns.includes(heading)).join(', ');
            if (!missing) continue;
            if (record.length !== unheaded?.length) {
                const otherwise = unheaded
                    ? `, and is not a row of ${unheaded.length} columns`
                    : '';
                throw fault(`has no heading for ${missing}${otherwise}`);
            }
            columns = unheaded;
        }
        if (record.length !== columns.length) {
            throw fault(`has ${record.length} columns, not ${columns.length}`);
        }

        const cells = needed.map((heading) => [heading, record[columns.indexOf(heading)]!.trim()]);
        const { data, error } = row.safeParse(Object.fromEntries(cells), { reportInput: true });
        const issue = error?.issues[0];
        if (issue)
            throw fault(`has the ${issue.path.join()} "${issue.input}", which ${issue.message}`);
        yield data!;
    }
}

/** The rows of these files. A fault names its file and line. */
export async function* readRows<Row>(
    paths: string[],
    format: TableFormat<Row>,
): AsyncGenerator<Row> {
    for (const path of paths) {
        let where = path;
        try {
            for await (const { name, bytes } of tablesIn(path)) {
                where = name;
                yield* rowsOf(bytes, format);
            }
        } catch (error) {
            throw new Error(`Cannot import ${where}: ${(error as Error).message}.`);
        }
    }
}
