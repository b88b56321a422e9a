import { Command } from 'commander';
import { mkdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { type EnrichOptions, enrichPackage } from '../enrich/enrichPackage';
import { openSources, type SourcePaths } from '../sources/Sources';
import { editionOption, withSourceOptions } from './options';
import { summaryOf } from './report';

async function enrich(paths: string[], options: SourcePaths & EnrichOptions & { out?: string }) {
    const { out } = options;
    const sources = await openSources(options);
    if (out) await mkdir(out, { recursive: true });
    for (const path of paths) {
        const toPath = out ? join(out, basename(path)) : path;
        console.log(summaryOf(await enrichPackage(path, toPath, sources, options)));
    }
}

export const enrichCommand = withSourceOptions(new Command('enrich'))
    .description('add names, heights and paths to sheets, whoever drew them')
    .argument('<packages...>', 'zip files')
    .option('--out <folder>', 'where to write (default: over each package)')
    .addOption(editionOption().default(undefined))
    .action(enrich);
