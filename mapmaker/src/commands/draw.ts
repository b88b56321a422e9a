import { type Landmark, openPackage, type Scale } from '@hachure/core';
import { Command, Option } from 'commander';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import {
    codeOf,
    type Extent,
    parseExtent,
    productIdOf,
    SHEET_SIDE_M,
    squaresIn,
} from '../grid/extent';
import { gridNamed } from '../grid/Grid';
import { InputError } from '../InputError';
import { withSourceCredits } from '../package/credits';
import { inOrder } from '../package/inOrder';
import { withPackageFile } from '../package/withPackageFile';
import { drawSheet, type SheetOptions } from '../sheet/drawSheet';
import { type RenderPool, withRenderPool } from '../sheet/renderPool';
import { ZOOMS } from '../sheet/style/look';
import { openSources, type SourcePaths } from '../sources/Sources';
import {
    editionOption,
    outOption,
    position,
    productId,
    scale,
    someText,
    summits,
    wholeNumber,
    withSourceOptions,
} from './options';
import { progressOf, summaryOf } from './report';

interface Options
    extends
        SourcePaths,
        Pick<
            SheetOptions,
            'out' | 'edition' | 'enrich' | 'heights' | 'id' | 'name' | 'maxZoom' | 'previewAt'
        > {
    sheet?: string;
    region?: string;
    scale: Scale;
    summit?: Landmark[];
    terrainCredit?: string;
    resume?: boolean;
    threads: number;
}

/** One sheet has jobs enough for about this many threads. */
const THREADS_A_SHEET = 4;

function extentsFor({ sheet, region, scale, id }: Options): Extent[] {
    const text = sheet ?? region;
    if (text === undefined) throw new InputError('Say what to draw, with --sheet or --region.');
    const squares = squaresIn(parseExtent(text), SHEET_SIDE_M[scale]);
    if (squares.length === 0) throw new InputError(`${text} lies outside its own UTM zone.`);
    if (region) return squares;
    if (squares.length > 1 && !id) {
        throw new InputError('A sheet of several squares needs an --id of its own.');
    }
    const { eastM, northM } = squares.at(-1)!;
    return [{ ...squares[0]!, eastM, northM }];
}

/** The folder may also hold an earlier edition, or a proof with fewer zooms. */
async function isDrawn(path: string, { edition, maxZoom, scale }: Options): Promise<boolean> {
    if (!existsSync(path)) return false;
    const { manifest } = await withPackageFile(path, openPackage);
    return manifest.version === edition && manifest.max_zoom === (maxZoom ?? ZOOMS[scale][1]);
}

/** Says whether there was anything to draw. */
async function drawOne(
    renderPool: RenderPool,
    options: Options,
    extent: Extent,
    title: string,
): Promise<boolean> {
    const file = `${productIdOf(extent, options.scale)}.zip`;
    if (options.resume && (await isDrawn(join(options.out, file), options))) return true;
    const found = await renderPool.checkSources(extent);
    if ('problem' in found) {
        if (options.sheet) throw new InputError(`Cannot draw ${title}: ${found.problem}.`);
        console.error(`Skipped ${title}: ${found.problem}.`);
        return false;
    }
    const { country } = gridNamed(extent.grid);
    const sheet = {
        ...options,
        ...found,
        landmarks: [...found.landmarks, ...(options.summit ?? [])],
        extent,
        attribution: withSourceCredits('', country, options.terrainCredit, options.hills),
    };
    await mkdir(options.out, { recursive: true });
    console.log(summaryOf(await drawSheet(renderPool, sheet, progressOf(title))));
    return true;
}

async function draw(options: Options): Promise<void> {
    const [minZoom, maxZoom] = ZOOMS[options.scale];
    if (options.maxZoom && (options.maxZoom < minZoom || options.maxZoom > maxZoom)) {
        throw new InputError(`At this scale, --max-zoom runs from ${minZoom} to ${maxZoom}.`);
    }
    const extents = extentsFor(options);
    // Opened here first, so that a wrong file is reported once and not by every thread.
    await openSources(options);

    await withRenderPool(options, options.threads, async (renderPool) => {
        const jobs = extents.map((extent, index) => () => {
            const place = options.region ? ` (${index + 1} of ${extents.length})` : '';
            return drawOne(renderPool, options, extent, codeOf(extent) + place);
        });
        let count = 0;
        const atOnce = 1 + Math.ceil(options.threads / THREADS_A_SHEET);
        for await (const isDrawn of inOrder(jobs, atOnce)) count += Number(isDrawn);
        if (count === 0) throw new InputError(`The data covers no sheet in ${options.region}.`);
    });
}

export const drawCommand = withSourceOptions(new Command('draw'))
    .description('draw sheets from vector tiles and terrain')
    .option('--sheet <squares>', 'one sheet: NY20, 32TLR38, or corner to corner, NY10:NY21')
    .addOption(
        new Option('--region <squares>', 'every sheet from corner to corner: HL02:TW50').conflicts([
            'sheet',
            'id',
            'name',
            'previewAt',
            'summit',
        ]),
    )
    .addOption(
        new Option('--resume', 'keep the sheets of a region that are already drawn').conflicts(
            'sheet',
        ),
    )
    .option('--scale <scale>', '25000 or 50000', scale, 25000)
    .addOption(outOption())
    .addOption(editionOption())
    .option('--id <id>', 'the product id (default: from the country, scale and square)', productId)
    .option('--name <name>', 'the name in the shop (default: from the landmarks)', someText)
    .option(
        '--preview-at <lat,lon>',
        'the middle of the previews (default: the first landmark)',
        position,
    )
    .option('--summit <name@lat,lon>', 'a landmark that the data lacks (may be repeated)', summits)
    .option('--no-enrich', 'pictures and landmarks only: no names, heights or paths')
    .option('--no-heights', 'leave out the heights from which routes get their ascent')
    .option('--max-zoom <zoom>', 'stop early, for a quick proof', wholeNumber(9, 15))
    .option(
        '--threads <count>',
        'how many draw at once',
        wholeNumber(1, 256),
        availableParallelism(),
    )
    .action(draw);
