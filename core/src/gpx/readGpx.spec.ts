import { GPX_MAX_BYTES, GpxError, readGpx, readGpxInSlices } from '..';

const gpx = (body) => `<gpx version="1.1">${body}</gpx>`;
const read = (body) => readGpx(Buffer.from(gpx(body)));
const readFix = (values) =>
    read(`<trk><trkseg><trkpt lat="1" lon="2">${values}</trkpt></trkseg></trk>`);
const firstFix = ({ tracks }) => tracks[0].segments[0][0];

function faultOf(file) {
    try {
        return readGpx(typeof file === 'string' ? Buffer.from(file) : file);
    } catch (error) {
        expect(error).toBeInstanceOf(GpxError);
        return error.fault;
    }
}

describe('readGpx', () => {
    it('reports what the file holds, and nothing from its extensions', () => {
        expect(
            read(`
                <metadata><name>Lakes</name><author><name>The club</name></author></metadata>
                <wpt lon='-3.2' lat='54.4'><name> Cairn </name></wpt>
                <!-- <wpt lat="0" lon="0"/> -->
                <rte><rtept lat="1" lon="2"><ele>0</ele><name>Stile</name></rtept></rte>
                <trk><trkseg/><trkseg><trkpt lat="3" lon="4">
                    <ele>-2.5</ele><time>1970-01-01T00:00:01Z</time><speed>1.5</speed>
                    <extensions><ele>99</ele><x:time>5</x:time></extensions>
                </trkpt></trkseg><name>Ridge</name></trk>`),
        ).toEqual({
            name: 'Lakes',
            waypoints: [{ name: 'Cairn', lat: 54.4, lon: -3.2 }],
            routes: [
                {
                    name: null,
                    points: [{ lat: 1, lon: 2, ele: 0 }],
                    stops: [{ index: 0, lat: 1, lon: 2, leg: 'straight', name: 'Stile' }],
                },
            ],
            tracks: [
                {
                    name: 'Ridge',
                    segments: [
                        [],
                        [{ lat: 3, lon: 4, ele: -2.5, t: 1000, acc_m: null, speed_ms: 1.5 }],
                    ],
                },
            ],
            unreadableValues: 0,
        });
    });

    it('takes a namespace prefix, decimal commas and a missing trkseg', () => {
        const file = `<g:gpx><g:trk><g:trkpt lat="45,5" lon="6,5"><g:ele>1,5</g:ele></g:trkpt></g:trk></g:gpx>`;
        expect(firstFix(readGpx(Buffer.from(file)))).toMatchObject({
            lat: 45.5,
            lon: 6.5,
            ele: 1.5,
        });
    });

    it.each([
        ['Fish &amp; chips', 'Fish & chips'],
        ['Fish & chips', 'Fish & chips'],
        ['<![CDATA[<B&amp;B>]]> &lt;3', '<B&amp;B> <3'],
        ['Cr&#234;te &#x1F97E;&#129406;', 'Crête 🥾🥾'],
        ['Two\r\nlines', 'Two\nlines'],
    ])('reads the name %j, and carries on', (xml, name) => {
        const { routes } = read(`<rte><name>${xml}</name></rte><rte/>`);
        expect(routes.map((route) => route.name)).toEqual([name, null]);
    });

    it.each([
        '2026-06-01T09:30:00Z',
        '2026-06-01T09:30:00.0000000Z',
        '2026-06-01T09:30:00',
        '2026-06-01T11:30:00+02:00',
        '2026-06-01T08:00:00-0130',
        '\n2026-06-01 09:30 UTC\n',
    ])('reads the time %j', (time) => {
        expect(firstFix(readFix(`<time>${time}</time>`)).t).toBe(Date.UTC(2026, 5, 1, 9, 30));
    });

    it.each([
        ['<ele/><time> </time>', 0],
        ['<ele>NaN</ele><time>01/02/2026</time>', 2],
    ])('guesses nothing from %s', (values, unreadable) => {
        expect(firstFix(readFix(values))).toMatchObject({ ele: null, t: null });
        expect(readFix(values).unreadableValues).toBe(unreadable);
    });

    const declared = (encoding) =>
        `<?xml version="1.0" encoding="${encoding}"?>\r\n${gpx('\r<rte><name>Crête</name></rte>')}`;

    it.each([
        ['a byte order mark', Buffer.from(`\ufeff${declared('UTF-8')}`)],
        ['blank lines first', Buffer.from(`\n\n${declared('UTF-8')}`)],
        ['UTF-16', Buffer.from(`\ufeff${declared('UTF-8')}`, 'utf16le')],
        ['big-endian UTF-16', Buffer.from(`\ufeff${declared('UTF-16')}`, 'utf16le').swap16()],
        ['UTF-8 declared as UTF-16', Buffer.from(declared('utf-16'))],
        ['Latin-1', Buffer.from(declared('ISO-8859-1'), 'latin1')],
        ['Windows-1252', Buffer.from(declared('windows-1252'), 'latin1')],
    ])('reads a file with %s', (_, bytes) => expect(readGpx(bytes).routes[0].name).toBe('Crête'));

    it.each([
        ['an empty file', '', 'blank'],
        ['a zip', Buffer.from([0x50, 0x4b, 3, 4, 0xff]), 'not_gpx'],
        ['KML', '<?xml version="1.0"?><kml/>', 'not_gpx'],
        ['a sign-in page', '<!DOCTYPE html><html><br></html>', 'not_gpx'],
        ['crossed tags', gpx('<trk></rte>'), 'damaged'],
        ['a latitude past the pole', gpx('<wpt lat="91" lon="0"/>'), 'bad_position'],
        ['a blank longitude', gpx('<wpt lat="54" lon=""/>'), 'bad_position'],
        ['Latin-1 declared as UTF-8', Buffer.from(declared('UTF-8'), 'latin1'), 'encoding'],
        ['an unknown encoding', declared('EBCDIC'), 'encoding'],
        ['a file over 50 MB', new Uint8Array(GPX_MAX_BYTES + 1), 'too_big'],
    ])('refuses %s', (_, file, fault) => expect(faultOf(file)).toBe(fault));

    it('refuses a file wherever it is cut short', () => {
        const file = gpx('<rte><name><![CDATA[A]]></name><!-- b --><rtept lat="1" lon="2"/></rte>');
        for (let length = 1; length < file.length; length++) {
            expect(faultOf(file.slice(0, length))).toBe('cut_short');
        }
    });
});

describe('readGpxInSlices', () => {
    const name = '🥾é'.repeat(20);
    const bytes = Buffer.from(gpx(`<wpt lat="1" lon="2"><name>${name}</name></wpt>`.repeat(5000)));

    it('pauses as it goes, and loses nothing that a slice cuts in two', async () => {
        const shares = [];
        const { waypoints } = await readGpxInSlices(bytes, async (share) => shares.push(share));
        expect(waypoints).toEqual(Array(5000).fill({ name, lat: 1, lon: 2 }));
        expect(shares.length).toBeGreaterThan(10);
        expect(shares).toEqual(shares.filter((share) => share < 1).sort());
    });

    it('stops when a pause is rejected', async () => {
        await expect(
            readGpxInSlices(bytes, () => Promise.reject(new Error('Left'))),
        ).rejects.toThrow('Left');
    });
});
