import type { Country } from '@hachure/core';
import { Command, Option } from 'commander';
import { mkdir } from 'node:fs/promises';
import { codeOf, outlineOf, parseExtent } from '../grid/extent';
import { gridNamed } from '../grid/Grid';
import { InputError } from '../InputError';
import { type PackOptions, packSheet } from '../pack/packSheet';
import { readOutline } from '../pack/readOutline';
import { openTileSource } from '../pack/tileSources';
import { editionOption, outOption, productId, scale, someText } from './options';
import { progressOf, summaryOf } from './report';

type Ground = Pick<PackOptions, 'outline' | 'code' | 'country'>;

interface Options extends Omit<PackOptions, keyof Ground> {
    sheet?: string;
    outline?: string;
    country?: Country;
}

async function groundOf({ sheet, outline, country }: Options): Promise<Ground> {
    if (sheet) {
        const extent = parseExtent(sheet);
        return {
            outline: outlineOf(extent),
            code: codeOf(extent),
            country: gridNamed(extent.grid).country,
        };
    }
    if (outline && country) return { outline: await readOutline(outline), code: '', country };
    throw new InputError('Say where the sheet is: with --sheet, or with --outline and --country.');
}

export const packCommand = new Command('pack')
    .description('make a sheet from finished raster tiles, such as licensed mapping')
    .argument('<tiles>', 'raster MBTiles, or a folder of {z}/{x}/{y} pictures')
    .addOption(
        new Option('--sheet <squares>', 'clip to 10 km squares: NY20, or NY10:NY21').conflicts([
            'outline',
            'country',
        ]),
    )
    .option('--outline <geojson>', 'or clip to this polygon')
    .addOption(new Option('--country <code>', 'goes with --outline').choices(['GB', 'FR']))
    .requiredOption('--id <id>', 'the product id', productId)
    .requiredOption('--name <name>', 'the name in the shop', someText)
    .requiredOption('--scale <scale>', '25000 or 50000', scale)
    .requiredOption('--attribution <text>', 'the credit that the licence asks for', someText)
    .addOption(outOption())
    .addOption(editionOption())
    .action(async (tiles: string, options: Options) => {
        const order = { ...options, ...(await groundOf(options)) };
        const source = await openTileSource(tiles);
        await mkdir(order.out, { recursive: true });
        console.log(summaryOf(await packSheet(source, order, progressOf(order.id))));
    });
