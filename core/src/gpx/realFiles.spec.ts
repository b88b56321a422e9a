import { readFileSync } from 'node:fs';
import { dataPath, describeWithData } from '../../../test/support/sharedData';
import { planImport, readGpx, trackFigures, writeGpx } from '..';

describeWithData('GPX files from real programs', () => {
    const read = (name) => readGpx(readFileSync(dataPath('reference/gpx', `${name}.gpx`)));
    const table = readFileSync(dataPath('reference/gpx/README.md'), 'utf8')
        .split('\n')
        .filter((row) => /\| \d+ \/ \d+ \/ \d+ \|/.test(row))
        .map((row) =>
            row
                .split('|')
                .slice(1, 6)
                .map((cell) => cell.trim()),
        );

    function summarise({ waypoints, routes, tracks }) {
        const segments = tracks.flatMap((track) => track.segments);
        const counts = [waypoints, routes.flatMap(({ points }) => points), segments.flat()];
        const { distance_m, ascent_m, moving_s } = trackFigures(segments);
        return [
            counts.map(({ length }) => length).join(' / '),
            ...[distance_m, ascent_m, moving_s].map(Math.round),
        ];
    }

    it.each(table)(
        '%s has the listed figures, before and after export',
        (name, counts, ...figures) => {
            const expected = [counts, ...figures.map(Number)];
            expect(summarise(read(name))).toEqual(expected);
            expect(summarise(readGpx(Buffer.from(writeGpx(read(name)))))).toEqual(expected);
        },
    );

    it.each([
        ['osmaps-derwentwater', 1, 0, 0],
        ['gpsbabel-hike-multitrack', 1, 2, 2],
        ['garmin-basecamp-mixed', 2, 0, 3],
        ['opengpxtracker-empty-segment', 0, 1, 1],
    ])('%s adds %i routes, %i tracks and %i waypoints', (name, ...counts) => {
        const { routes, tracks, waypoints } = planImport(read(name), name);
        expect([routes.length, tracks.length, waypoints.length]).toEqual(counts);
    });
});
