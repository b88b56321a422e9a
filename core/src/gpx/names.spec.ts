import { gpxFileName } from '..';

describe('gpxFileName', () => {
    it.each([
        ["Crête de l'Aigle", "Crête de l'Aigle.gpx"],
        ['Walk 1/6: up & down?', 'Walk 1 6 up & down.gpx'],
        ['../..\\notes', 'notes.gpx'],
        ['100% #2\n\0', '100 2.gpx'],
        ['Nearly there...', 'Nearly there.gpx'],
        ['Aux', 'Aux_.gpx'],
        ['Aux sources', 'Aux sources.gpx'],
        ['???', 'Hachure.gpx'],
        [`a${'🥾'.repeat(90)}`, `a${'🥾'.repeat(29)}.gpx`],
    ])('turns %j into %j', (name, fileName) => expect(gpxFileName(name)).toBe(fileName));
});
