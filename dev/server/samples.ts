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

/** Publishes what is new. A sample that was redrawn, or whose copy is gone, becomes a next edition. */
export async function publishSamples(
    operator: OperatorContext,
    samplesDir: string,
    dataDir: string,
    openDataDir?: string,
) {
    const files = existsSync(samplesDir) ? await readdir(samplesDir) : [];
    const published = await operator.catalogue.list();
    const samples: Sample[] = [];
    for (const file of files.filter((name) => name.endsWith('.zip')).sort()) {
        const plainPath = join(samplesDir, file);
        const zipPath = openDataDir ? await enrichedSample(plainPath, openDataDir) : plainPath;
        const manifest = await withSheet(zipPath, async (manifest) => manifest);
        const current = published.find(({ id }) => id === manifest.id);
        const stamp = hash('sha256', JSON.stringify(manifest));
        const stampPath = join(dataDir, `${manifest.id}.published`);
        const isStamped = existsSync(stampPath) && (await readFile(stampPath, 'utf8')) === stamp;

        if (!current) await publishAtSamplePrice(operator, zipPath);
        else if (!isStamped || !(await operator.packages.isPresent(current))) {
            await publishAsEdition(operator, zipPath, current.version + 1);
        }
        await writeFile(stampPath, stamp);
        samples.push({ id: manifest.id, name: manifest.name });
    }
    return samples;
}
