import { foldLines } from './searchKey';

/**
 * The ways in which a key can match a name, the closest first. For Cairn Gorm Summit:
 * - `whole`: "cairngorm summit". Spaces do not count.
 * - `firstWords`: "cairn gorm"
 * - `start`: "cairngo". Spaces do not count.
 * - `words`: "gor sum". Each word begins one of the name's, in order.
 */
export const NAME_MATCHES = ['whole', 'firstWords', 'start', 'words'] as const;

export type NameMatch = (typeof NAME_MATCHES)[number];

/** The row of each line that holds all the pieces, in order. */
function rowsWith(lines: string, pieces: string[]): number[] {
    const rows: number[] = [];
    for (let from = 0; ;) {
        const first = lines.indexOf(pieces[0]!, from);
        let last = first;
        for (let index = 1; index < pieces.length && last >= 0; index++)
            last = lines.indexOf(pieces[index]!, last + 1);
        if (last < 0) return rows;

        const tab = lines.indexOf('\t', first);
        if (last < tab) {
            from = lines.indexOf('\n', tab);
            const row = Number(lines.slice(tab, from));
            if (row !== rows.at(-1)) rows.push(row);
        } else {
            // No line before the one with the last piece can hold them all.
            from = lines.lastIndexOf('\n', last);
        }
    }
}

/**
 * Finds rows by any of their names. The keys are held as one string, a line each, so that the
 * search runs inside the engine's `indexOf`: a loop over them would be too slow without a JIT.
 */
export class NameIndex {
    /** Each line is a space, a key, a tab and its row's number. */
    private readonly spaced: string;
    private readonly unspaced: string;
    /** No name starts so. It spares the search for each further letter that is typed. */
    private absentStart?: string;

    constructor(namesByRow: string[][]) {
        let lines = '\n';
        namesByRow.forEach((names, row) => {
            for (const name of names) lines += ` ${name.replace(/[\t\n]/g, ' ')}\t${row}\n`;
        });
        this.spaced = foldLines(lines);
        this.unspaced = this.spaced.replace(/ /g, '');
    }

    /** In rising order. `key` comes from `searchKey` or `queryKeys`. */
    rowsMatching(key: string, match: NameMatch): number[] {
        if (!key) return [];
        if (match === 'words') return rowsWith(this.spaced, ` ${key}`.split(/(?= )/));

        const start = `\n${key.replaceAll(' ', '')}`;
        if (!this.hasStart(start)) return [];
        if (match === 'firstWords') return rowsWith(this.spaced, [`\n ${key} `]);
        return rowsWith(this.unspaced, [match === 'whole' ? `${start}\t` : start]);
    }

    private hasStart(start: string): boolean {
        if (this.absentStart && start.startsWith(this.absentStart)) return false;
        const isPresent = this.unspaced.includes(start);
        if (!isPresent) this.absentStart = start;
        return isPresent;
    }
}

/** The closest way in which a key matches any of one thing's names. */
export function matchOf(key: string, names: string[]): NameMatch | undefined {
    const index = new NameIndex([names]);
    return NAME_MATCHES.find((match) => index.rowsMatching(key, match).length > 0);
}
