import { PRODUCT_ID_PATTERN, type Landmark, type Scale } from '@hachure/core';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { LonLat } from '../geometry/frame';

export function wholeNumber(least: number, most: number) {
    return (text: string): number => {
        const value = Number(text);
        if (Number.isInteger(value) && value >= least && value <= most) return value;
        throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
    };
}

export function scale(text: string): Scale {
    const value = Number(text.replace(/^1:|[, ]/g, '').replace(/k$/i, '000'));
    if (value === 25000 || value === 50000) return value;
    throw new InvalidArgumentError('Give 25000 or 50000.');
}

export function productId(text: string): string {
    if (PRODUCT_ID_PATTERN.test(text)) return text;
    throw new InvalidArgumentError('Use lower case, digits and dots, as in gb.25k.ny20.');
}

export function someText(text: string): string {
    if (text.trim()) return text.trim();
    throw new InvalidArgumentError('It cannot be empty.');
}

export function position(text: string): LonLat {
    const [lat = NaN, lon = NaN] = text.split(',').map(Number);
    if (Math.abs(lat) <= 85 && Math.abs(lon) <= 180) return [lon, lat];
    throw new InvalidArgumentError('Give a latitude and a longitude, as in 54.45,-3.21.');
}

/** Adds one more `NAME@LAT,LON` to those given so far. */
export function summits(text: string, earlier: Landmark[] = []): Landmark[] {
    const [name = '', at = ''] = text.split('@');
    const [lon, lat] = position(at);
    return [...earlier, { name: someText(name), kind: 'summit', lat, lon }];
}

export function outOption(): Option {
    return new Option('--out <folder>', 'where to write').makeOptionMandatory();
}

/** Adds the options that name the data from which a sheet is drawn or enriched. */
export function withSourceOptions(command: Command): Command {
    return command
        .requiredOption('--vectors <mbtiles>', 'vector tiles in the OpenMapTiles schema')
        .requiredOption('--terrain <geotiff>', 'heights in metres')
        .option('--hills <csv>', 'the Database of British and Irish Hills, for second names')
        .option(
            '--terrain-credit <text>',
            'default: Ordnance Survey in Britain, SRTM in France',
            someText,
        );
}

export function editionOption(): Option {
    return new Option('--edition <number>', 'raise it each time a map is published again')
        .argParser(wholeNumber(1, 1_000_000))
        .default(1);
}
