import { Command } from 'commander';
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
    .action(async (sources: string, options: { out: string; edition: number }) => {
        const atlas = await readAtlas(sources);
        await mkdir(options.out, { recursive: true });
        for (const layer of BASIC_LAYERS) {
            console.log(summaryOf(await drawLayer(atlas, layer, options, progressOf(layer.file))));
        }
    });
