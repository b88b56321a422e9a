import type { OperatorContext } from '@hachure/api';
import type { Price, SheetManifest } from '@hachure/core';
import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { publishAsEdition, withSheet } from './editions';
import { enrichedSample } from './enrichedSample';

export interface Sample {
    id: string;
    name: string;
}

function priceOf({ country, scale }: SheetManifest): Price {
    if (country === 'FR') return { amount_minor: 249, currency: 'EUR' };
    return { amount_minor: scale === 50000 ? 299 : 199, currency: 'GBP' };
}

export function publishAtSamplePrice(operator: OperatorContext, zipPath: string) {
    return withSheet(zipPath, (manifest) => operator.publisher.publish(zipPath, priceOf(manifest)));
}

/** Publishes a sheet that is new. One that has changed, or whose copy is gone, becomes a next edition. */
export async function ensurePublished(
    operator: OperatorContext,
    zipPath: string,
    { hasChanged = false } = {},
) {
    const [current] = await withSheet(zipPath, ({ id }) => operator.catalogue.list([id]));
    if (!current) await publishAtSamplePrice(operator, zipPath);
    else if (hasChanged || !(await operator.packages.isPresent(current)))
        await publishAsEdition(operator, zipPath, current.version + 1);
}

/** A stamp in `dataDir` tells a sample that was redrawn from the one that was published. */
export async function publishSamples(
    operator: OperatorContext,
    samplesDir: string,
    dataDir: string,
    openDataDir?: string,
) {
    const files = existsSync(samplesDir) ? await readdir(samplesDir) : [];
    const samples: Sample[] = [];
    for (const file of files.filter((name) => name.endsWith('.zip')).sort()) {
        const plainPath = join(samplesDir, file);
        const zipPath = openDataDir ? await enrichedSample(plainPath, openDataDir) : plainPath;
        const manifest = await withSheet(zipPath, async (manifest) => manifest);
        const stamp = hash('sha256', JSON.stringify(manifest));
        const stampPath = join(dataDir, `${manifest.id}.published`);
        const isStamped = existsSync(stampPath) && (await readFile(stampPath, 'utf8')) === stamp;

        await ensurePublished(operator, zipPath, { hasChanged: !isStamped });
        await writeFile(stampPath, stamp);
        samples.push({ id: manifest.id, name: manifest.name });
    }
    return samples;
}
