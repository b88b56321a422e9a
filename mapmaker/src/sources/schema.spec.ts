import { areaKind, nameOf, namesOf, spotKind, wayKind } from './schema';

it.each([
    [{ class: 'track', subclass: 'bridleway' }, 'bridleway'],
    [{ class: 'path', subclass: 'bridleway' }, 'bridleway'],
    [{ class: 'path', subclass: 'footway' }, 'path'],
    [{ class: 'minor', subclass: 'residential' }, 'street'],
    [{ class: 'trunk', brunnel: 'tunnel' }, 'primary'],
    [{ class: 'rail', service: 'siding' }, undefined],
    [{ class: 'abandoned' }, undefined],
    [{ class: 'minor_construction' }, undefined],
])('draws the way %j as %s', (tags, kind) => {
    expect(wayKind('transportation', tags)).toBe(kind);
});

it('tells tidal mud from marsh, and railway stations from lift stations', () => {
    expect(areaKind('landcover', { class: 'wetland', subclass: 'tidalflat' })).toBe('sand');
    expect(areaKind('landcover', { class: 'wetland', subclass: 'bog' })).toBe('marsh');
    expect(spotKind('poi', { class: 'railway', subclass: 'station' })).toBe('station');
    expect(spotKind('poi', { class: 'aerialway', subclass: 'station' })).toBe('liftStation');
});

it.each([
    ['Mont Blanc - Monte Bianco', 'Mont Blanc'],
    ['Mont Maudit / Monte Maudit', 'Mont Maudit'],
    ['Great Slack (Seathwaite Fell)', 'Great Slack'],
    ['Chalet - Refuge de Nant Borrant', 'Chalet - Refuge de Nant Borrant'],
    ['Chamonix-Mont-Blanc', 'Chamonix-Mont-Blanc'],
])('letters "%s" as "%s"', (name, lettered) => {
    expect(nameOf({ 'name:latin': name })).toBe(lettered);
});

it('keeps second names, each once, but not a qualifier in brackets', () => {
    const tags = { name: 'Yr Wyddfa (summit)', 'name:en': 'Snowdon', alt_name: 'Snowdon;Y Wyddfa' };
    expect(namesOf(tags)).toEqual({ name: 'Yr Wyddfa', otherNames: ['Snowdon', 'Y Wyddfa'] });
});

it.each([
    ['mountain_peak', { class: 'saddle' }, 'pass'],
    ['place', { class: 'locality', name: 'Esk Hause' }, 'pass'],
    ['poi', { class: 'tourism', subclass: 'information', name: 'Col du Brévent' }, 'pass'],
    ['poi', { class: 'aerialway', subclass: 'station', name: 'Col de Balme' }, 'liftStation'],
    ['place', { class: 'hamlet', name: 'Scots Gap' }, 'hamlet'],
])('takes the %s %j for a %s', (layer, tags, kind) => {
    expect(spotKind(layer, tags)).toBe(kind);
});
