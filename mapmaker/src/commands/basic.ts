import { Command, Option } from 'commander';
import { mkdir } from 'node:fs/promises';
import { drawLayer } from '../basic/drawLayer';
import { BASIC_LAYERS } from '../basic/layers';
import { readAtlas } from '../basic/sources/Atlas';
import { editionOption, outOption } from './options';
import { progressOf, summaryOf } from './report';

export const basicCommand = new Command('basic')
    .description('draw the basic map that ships inside the app')
    .argument('<sources>', 'the folder in which the source packages are unpacked')
    .addOption(outOption())
    .addOption(editionOption())
    .addOption(
        new Option('--only <files...>', 'draw just these packages').choices(
            BASIC_LAYERS.map(({ file }) => file),
        ),
    )
    .action(async (sources: string, options: { out: string; edition: number; only?: string[] }) => {
        const atlas = await readAtlas(sources);
        await mkdir(options.out, { recursive: true });
        for (const layer of BASIC_LAYERS) {
            if (options.only && !options.only.includes(layer.file)) continue;
            console.log(summaryOf(await drawLayer(atlas, layer, options, progressOf(layer.file))));
        }
    });
