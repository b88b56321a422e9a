import { gzipSync, zipSync } from 'fflate';
import { gpxText, trk } from '../../../test/support/gpxText';
import { wander } from '../../../test/support/walks';
import { GPX_MAX_BYTES, gpxSourcesIn, readGpx } from '..';

const gpx = Buffer.from(gpxText(trk('Round', wander(3000, 0))));

/** Each file's name, with its count of points or why it was refused. */
async function unpack(name, bytes) {
    const file = {
        name,
        sizeBytes: bytes.length,
        read: async (at, length) => bytes.subarray(at, at + length),
    };
    const outcome = (source) =>
        source
            .read(async () => undefined)
            .then((read) => readGpx(read).tracks[0].segments[0].length)
            .catch(({ message }) => message)
            .then((result) => `${source.name}: ${result}`);
    return gpxSourcesIn(file).then(
        (sources) => Promise.all(sources.map(outcome)),
        ({ message }) => [message],
    );
}

it('reads plain and gzipped files, whatever they are called', async () => {
    expect([await unpack('a.gz', gpx), await unpack('b.gpx', gzipSync(gpx))]).toEqual([
        ['a.gz: 3000'],
        ['b.gpx: 3000'],
    ]);
});

it('reads every GPX in a zip, names the other formats, and passes over the rest', async () => {
    const zip = zipSync({
        'Crête.GPX': gpx,
        'activities/1.gpx.gz': [gzipSync(gpx), { level: 0 }],
        'activities/2.fit.gz': gpx,
        'cut.gpx': gpx.subarray(0, 500),
        '__MACOSX/._Crête.GPX': gpx,
        'photo.jpg': gpx,
    });
    expect(await unpack('all.zip', zip)).toEqual([
        'Crête.GPX: 3000',
        '1.gpx.gz: 3000',
        expect.stringMatching(/^2.fit.gz: This is a FIT file/),
        expect.stringMatching(/^cut.gpx: .*cut short/),
    ]);
});

it.each([
    ['KML', Buffer.from('<?xml version="1.0"?>\n<kml xmlns="x"><Document/></kml>')],
    ['KMZ', zipSync({ 'doc.kml': gpx })],
    ['TCX', Buffer.from('<TrainingCenterDatabase xmlns="x"/>')],
    ['FIT', Buffer.from('\x0e\x10\xd9\x07\xe2\x82\xac\x00.FIT\x91\x33', 'latin1')],
    ['GeoJSON', Buffer.from('{\n "type": "FeatureCollection", "features": [] }')],
])('names %s, and says how to get GPX', async (format, bytes) => {
    const [message] = await unpack(format === 'KMZ' ? 'walk.kmz' : 'walk.gpx', bytes);
    expect(message).toMatch(new RegExp(`This is a ${format} file.*(Export GPX|Convert it to GPX)`));
});

it.each([
    ['a gzip that is cut short', () => gzipSync(gpx).subarray(0, 9000), 'damaged or cut short'],
    [
        'a zip that is cut short',
        () => zipSync({ 'a.gpx': gpx }).subarray(0, 9000),
        'damaged or cut short',
    ],
    ['a zip of something else', () => zipSync({ 'manifest.json': gpx }), 'holds no GPX'],
    [
        'a small file that unpacks past the limit',
        () => gzipSync(new Uint8Array(GPX_MAX_BYTES + 1)),
        'over 50 MB',
    ],
])('refuses %s', async (_, bytes, message) => {
    expect(await unpack('walk', bytes())).toEqual([expect.stringContaining(message)]);
});
