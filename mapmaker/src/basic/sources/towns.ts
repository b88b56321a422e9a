import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import type { LonLat } from '../../geometry/frame';
import { reading } from '../../InputError';

export interface Settlement {
    name: string;
    at: LonLat;
    isCapital?: boolean;
    /** Its population, counted for more if it is a seat of government. */
    importance: number;
}

export interface Town extends Settlement {
    population: number;
    heightM: number | null;
}

// prettier-ignore
const COLUMNS = [
    'id', 'name', 'ascii', 'aliases', 'lat', 'lon', 'class', 'code', 'country', 'countries',
    'admin1', 'admin2', 'admin3', 'admin4', 'population', 'height', 'dem', 'timeZone', 'changed',
] as const;
type Row = Record<(typeof COLUMNS)[number], string>;

/** By GeoNames' feature code. Those not listed are quarters of cities, or are abandoned. */
const WEIGHTS: Record<string, number> = {
    PPLC: 6,
    PPLA: 2.5,
    PPLA2: 1.4,
    PPLA3: 1.2,
    PPLA4: 1,
    PPLA5: 1,
    PPLG: 1,
    PPL: 1,
};

/** Districts, and small places that GeoNames gives their whole district's population. */
const NOT_TOWNS =
    /^(Saint Peters|Fylde|Rossendale|City of Westminster|(Paris|Lyon|Marseille) \d.*)$/;
/** Cities that are counted without the suburbs where most of their people live. */
const CONURBATIONS = ['Manchester', 'Newcastle upon Tyne'];
/** Small towns that walkers look for first. */
const WALKING_CENTRES = [
    'Fort William',
    'Aviemore',
    'Keswick',
    'Ambleside',
    'Llanberis',
    'Chamonix-Mont-Blanc',
];
const UNKNOWN_HEIGHT = '-9999';
/** GeoNames has these few in Irish, and the rest of Ireland in English. */
const ENGLISH_NAMES: Record<string, string> = {
    'An Muileann gCearr': 'Mullingar',
    'An Ros': 'Rush',
    'Cill Airne': 'Killarney',
    'Cluain Meala': 'Clonmel',
    'Droichead Nua': 'Newbridge',
    Gaillimh: 'Galway',
    Leifear: 'Lifford',
    'Trá Mhór': 'Tramore',
};

function importanceOf({ name, code, country, population }: Row): number {
    const weighted = Number(population) * WEIGHTS[code]!;
    if (country !== 'GB' && country !== 'FR') return weighted;
    if (WALKING_CENTRES.includes(name)) return Math.max(weighted, 70_000);
    return CONURBATIONS.includes(name) ? weighted * 2.5 : weighted;
}

/** GeoNames' places of 500 people or more, in order of importance. */
export async function readTowns(path: string): Promise<Town[]> {
    const rows = await reading(path, 'a GeoNames table', async () =>
        parse<Row>(await readFile(path), {
            delimiter: '\t',
            quote: false,
            columns: [...COLUMNS],
        }),
    );
    return rows
        .filter(({ code, name }) => WEIGHTS[code] && !NOT_TOWNS.test(name))
        .map((row): Town => ({
            name: ENGLISH_NAMES[row.name] ?? row.name,
            at: [Number(row.lon), Number(row.lat)],
            population: Number(row.population),
            heightM: row.dem === UNKNOWN_HEIGHT ? null : Number(row.dem),
            isCapital: row.code === 'PPLC',
            importance: importanceOf(row),
        }))
        .sort((a, b) => b.importance - a.importance);
}
