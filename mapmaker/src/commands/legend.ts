import { Command } from 'commander';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { SECTIONS } from '../legend/sections';
import { paintSwatch } from '../legend/swatch';
import { toSharp } from '../package/tileImages';
import { outOption } from './options';

/** Keeps the picture within 2,048 pixels each way, which any phone can hold as one texture. */
const COLUMNS = 4;

async function writeLegend({ out }: { out: string }): Promise<void> {
    const pictures: Promise<Buffer>[] = [];
    const sections = Object.entries(SECTIONS).map(([title, swatches]) => ({
        title,
        entries: Object.entries(swatches).map(([label, swatch]) => {
            const index = pictures.push(toSharp(paintSwatch(swatch)).png().toBuffer()) - 1;
            return { label, row: Math.floor(index / COLUMNS), column: index % COLUMNS };
        }),
    }));
    const sprite = sharp(await Promise.all(pictures), { join: { across: COLUMNS } });
    await mkdir(out, { recursive: true });
    await sprite.removeAlpha().png({ compressionLevel: 9 }).toFile(join(out, 'legend.png'));
    await writeFile(join(out, 'legend.json'), `${JSON.stringify(sections, null, 4)}\n`);
    console.log(`legend.png and legend.json, ${pictures.length} symbols`);
}

export const legendCommand = new Command('legend')
    .description("draw the swatches for the app's legend")
    .addOption(outOption())
    .action(writeLegend);
