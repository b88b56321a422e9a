import {
    carries,
    GroundHeights,
    hazardsAlong,
    hazardTotals,
    type NoPath,
    PATH_LEG_MAX_M,
    PATH_REACH_M,
    pathLeg,
    PathNetwork,
    routeFigures,
} from '@hachure/core';
import { Command } from 'commander';
import type { LonLat } from '../geometry/frame';
import { InputError } from '../InputError';
import { readSheetFiles } from '../package/sheetFiles';
import { position } from './options';

const REASONS: Record<NoPath, string> = {
    no_data: 'Both ends must lie on a sheet that carries paths. Add them with "enrich".',
    too_far: `The ends must be at most ${PATH_LEG_MAX_M / 1000} km apart.`,
    no_path_near: `No route: an end is over ${PATH_REACH_M} m from any path, so the line is straight.`,
    not_connected: 'No route: no path joins the two ends, so the line is straight.',
};

async function route(packages: string[], options: { from: LonLat; to: LonLat; cycle?: boolean }) {
    const sheets = [];
    for (const path of packages) sheets.push(await readSheetFiles(path));
    const ground = {
        paths: new PathNetwork(sheets.filter((sheet) => carries(sheet, 'paths'))),
        heights: new GroundHeights(sheets),
    };
    const endAt = ([lon, lat]: LonLat) => ({ lat, lon, ele: null, snapM: PATH_REACH_M });
    const [from, to] = [endAt(options.from), endAt(options.to)];
    const leg = await pathLeg(ground, { from, to, travel: options.cycle ? 'cycle' : 'walk' });
    if (leg === 'no_data' || leg === 'too_far') throw new InputError(REASONS[leg]);

    const followsPaths = typeof leg !== 'string';
    const points = followsPaths ? leg.points : [from, to];
    const figures = routeFigures(await ground.heights.along(points));
    const hazards = hazardTotals((await hazardsAlong(ground, points)).stretches);
    const report = {
        distance_m: Math.round(figures.distance_m),
        ascent_m: figures.ascent_m && Math.round(figures.ascent_m),
        descent_m: figures.descent_m && Math.round(figures.descent_m),
        follows_paths: followsPaths,
        warnings: [
            ...(followsPaths ? [] : [REASONS[leg]]),
            ...hazards.map(({ title, length_m }) => `${title}, for ${Math.round(length_m)} m.`),
            ...(figures.ascent_partial ? ['Part of the line has no heights.'] : []),
        ],
    };
    console.log(JSON.stringify(report, null, 2));
}

export const routeCommand = new Command('route')
    .description("plan one leg with the app's router, and print its figures and warnings as JSON")
    .argument('<packages...>', 'zip files of the sheets that it may cross')
    .requiredOption('--from <lat,lon>', 'where it starts', position)
    .requiredOption('--to <lat,lon>', 'where it ends', position)
    .option('--cycle', 'by bicycle, instead of on foot')
    .action(route);
