import { z } from 'zod';
import { PackageError } from './PackageError';

/** The format that is written. Every earlier one is still read. */
export const PACKAGE_FORMAT = 2;
export const MANIFEST_FILE = 'manifest.json';
export const MANIFEST_MAX_BYTES = 16_000_000;
/** A phone holds a part in memory while it checks it. */
const PART_MAX_BYTES = 64_000_000;
/** Lower case, digits and dots, which both app stores accept. */
export const PRODUCT_ID_PATTERN = /^[a-z0-9]+(\.[a-z0-9]+)*$/;

/** What a walker expects of a map, and the data that a sheet was drawn from may not have. */
export const SOURCE_GAPS = ['rights_of_way', 'crags', 'walls'] as const;
const KNOWN_PART_KIND = /^(preview|names|tiles|heights|paths|places)(\/|$)/;
const KNOWN_PART_ID = /^(preview|names|(tiles\/\d+|heights|paths|places)\/\d+\/\d+)$/;

const lon = z.number().min(-180).max(180);
const lat = z.number().min(-90).max(90);
const zoom = z.int().min(0).max(18);

const part = z.object({
    id: z.string().refine((id) => KNOWN_PART_ID.test(id) || !KNOWN_PART_KIND.test(id)),
    offset_bytes: z.int().min(0),
    length_bytes: z.int().min(1).max(PART_MAX_BYTES),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
});

const landmark = z.object({
    name: z.string().min(1),
    /** Such as Snowdon, for Yr Wyddfa. */
    other_names: z.array(z.string().min(1)).optional(),
    kind: z.enum(['summit', 'pass', 'water', 'settlement']),
    lat,
    lon,
    height_m: z.number().optional(),
});

const anyMap = z.object({
    format: z.literal([1, PACKAGE_FORMAT]),
    id: z.string().max(100).regex(PRODUCT_ID_PATTERN),
    name: z.string().min(1),
    /** The edition. */
    version: z.int().min(1),
    bbox: z.tuple([lon, lat, lon, lat]),
    outline: z.array(z.tuple([lon, lat])).min(3),
    min_zoom: zoom,
    max_zoom: zoom,
    tile_size_px: z.literal([256, 512]),
    attribution: z.string(),
    /** The sum of the parts' lengths: what a download moves. */
    size_bytes: z.int().min(1),
    parts: z.array(part).min(1),
});

export const sheetManifestSchema = anyMap.extend({
    kind: z.literal('sheet'),
    /** What a paper sheet would have in its corner, such as NY20. May be empty. */
    code: z.string(),
    country: z.enum(['GB', 'FR']),
    scale: z.literal([25000, 50000]),
    landmarks: z.array(landmark),
    /** Absent where nobody knows: in format 1, and for mapping that was drawn elsewhere. */
    lacks: z.array(z.enum(SOURCE_GAPS)).optional(),
});

export const basicManifestSchema = anyMap.extend({ kind: z.literal('basic') });

const manifest = z
    .discriminatedUnion('kind', [sheetManifestSchema, basicManifestSchema])
    .refine((map) => map.min_zoom <= map.max_zoom, 'min_zoom is above max_zoom')
    .refine((map) => map.parts.every(followsOn), 'the parts do not follow one another')
    .refine((map) => map.size_bytes === totalBytes(map.parts), 'size_bytes is not the sum of parts')
    .refine(
        (map) => new Set(map.parts.map(({ id }) => id)).size === map.parts.length,
        'a part is listed twice',
    );

export type Part = z.infer<typeof part>;
export type Landmark = z.infer<typeof landmark>;
export type SheetManifest = z.infer<typeof sheetManifestSchema>;
export type BasicManifest = z.infer<typeof basicManifestSchema>;
export type Manifest = SheetManifest | BasicManifest;
export type Country = SheetManifest['country'];
export type Scale = SheetManifest['scale'];
export type SourceGap = (typeof SOURCE_GAPS)[number];

function followsOn({ offset_bytes }: Part, index: number, parts: Part[]): boolean {
    const before = parts[index - 1];
    return offset_bytes >= (before ? before.offset_bytes + before.length_bytes : 0);
}

export function totalBytes(parts: { length_bytes: number }[]): number {
    return parts.reduce((sum, { length_bytes }) => sum + length_bytes, 0);
}

export function carries({ parts }: Manifest, kind: 'names' | 'heights' | 'paths'): boolean {
    return parts.some(({ id }) => id.split('/')[0] === kind);
}

/** Leaves out kinds of part that a later release added, so that nothing fetches or counts them. */
export function parseManifest(json: unknown): Manifest {
    if (z.object({ format: z.number().gt(PACKAGE_FORMAT) }).safeParse(json).success) {
        throw new PackageError('newer_format');
    }
    const parsed = manifest.safeParse(json);
    if (!parsed.success) throw new PackageError('corrupt', z.prettifyError(parsed.error));
    const parts = parsed.data.parts.filter(({ id }) => KNOWN_PART_KIND.test(id));
    return { ...parsed.data, parts, size_bytes: totalBytes(parts) };
}
