import { Command } from 'commander';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SECTIONS } from '../legend/sections';
import { paintSwatch, SWATCH } from '../legend/swatch';
import { toSharp } from '../package/tileImages';
import { outOption } from './options';

async function writeLegend({ out }: { out: string }): Promise<void> {
    const rows: Uint8Array[] = [];
    const index = Object.entries(SECTIONS).map(([title, swatches]) => ({
        title,
        entries: Object.entries(swatches).map(([label, swatch]) => ({
            label,
            row: rows.push(new Uint8Array(paintSwatch(swatch).pixels)) - 1,
        })),
    }));
    const sprite = toSharp({
        pixels: new Uint8ClampedArray(Buffer.concat(rows)),
        width: SWATCH.widthPx,
        height: SWATCH.heightPx * rows.length,
    });
    await mkdir(out, { recursive: true });
    await sprite.removeAlpha().png({ compressionLevel: 9 }).toFile(join(out, 'legend.png'));
    await writeFile(join(out, 'legend.json'), `${JSON.stringify(index, null, 4)}\n`);
    console.log(`legend.png and legend.json, ${rows.length} symbols`);
}

export const legendCommand = new Command('legend')
    .description("draw the swatches for the app's legend")
    .addOption(outOption())
    .action(writeLegend);
