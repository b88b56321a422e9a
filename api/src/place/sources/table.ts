import { parse } from 'csv-parse';
import { unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { gunzipSync } from 'node:zlib';
import { z } from 'zod';

const CHUNK_BYTES = 65_536;
const TABLE_IN_ZIP = /^(?!.*(readme|(^|\/)doc\/|__macosx)).*\.(csv|txt)$/i;
const TABBED = /\.(txt|tsv)(\.gz)?$/i;

export const decimal = z
    .string()
    .regex(/^-?\d+(\.\d+)?(e-\d+)?$/i, 'is not a number like 54.45')
    .transform(Number);
export const latitude = decimal.refine((deg) => Math.abs(deg) <= 90, 'is not a latitude');
export const longitude = decimal.refine((deg) => Math.abs(deg) <= 180, 'is not a longitude');
export const wording = z
    .string()
    .refine((text) => !text.includes('\uFFFD'), 'is not UTF-8: save the file as UTF-8');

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

async function* rowsOf<Row>(name: string, bytes: Uint8Array, { row, unheaded }: TableFormat<Row>) {
    const isTabbed = TABBED.test(name);
    const records: AsyncIterable<{ record: string[]; info: { lines: number } }> = Readable.from(
        chunksOf(bytes),
    ).pipe(
        parse({
            ...(isTabbed && { delimiter: '\t', quote: false }),
            record_delimiter: ['\r\n', '\n', '\r'],
            bom: true,
            info: true,
            relax_column_count: true,
            skip_records_with_empty_values: true,
        }),
    );
    const needed = Object.keys(row.shape);
    let columns: string[] | undefined;
    for await (const { record, info } of records) {
        const fail = (fault: string) => new Error(`line ${info.lines} ${fault}`);
        if (!columns) {
            columns = record.map((heading) => heading.trim().toLowerCase());
            const missing = needed.filter((heading) => !columns!.includes(heading));
            if (missing.length === 0) continue;
            if (record.length !== unheaded?.length) {
                throw fail(
                    `should head the columns ${missing.join(', ')}, with ${isTabbed ? 'tabs' : 'commas'} between`,
                );
            }
            columns = unheaded;
        }
        if (record.length !== columns.length)
            throw fail(`has ${record.length} columns, not ${columns.length}`);

        const cells = Object.fromEntries(
            needed.map((heading) => [heading, record[columns!.indexOf(heading)]!.trim()]),
        );
        const { data, error } = row.safeParse(cells, { reportInput: true });
        const issue = error?.issues[0];
        if (issue)
            throw fail(`has the ${issue.path.join()} "${issue.input}", which ${issue.message}`);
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
                yield* rowsOf(name, bytes, format);
            }
        } catch (error) {
            throw new Error(`Cannot import ${where}: ${(error as Error).message}.`);
        }
    }
}
