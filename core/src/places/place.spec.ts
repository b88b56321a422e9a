import { distinctPlaces } from './place';

test("a village's station and car park are listed beside it, but not its copy from another source", () => {
    const edale = (kind) => ({ name: 'Edale', kind, lat: 53.366, lon: -1.816 });
    const places = ['village', 'hamlet', 'station', 'parking'].map(edale);
    expect(distinctPlaces(places, 10).map(({ kind }) => kind)).toEqual([
        'village',
        'station',
        'parking',
    ]);
});
