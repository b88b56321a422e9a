import { UNITS } from './units';

test.each([
    ['metric', '11.5 km, 400 m, 978 m, 5.0 km/h'],
    ['mixed', '7.1 mi, 400 m, 978 m, 3.1 mph'],
    ['imperial', '7.1 mi, 437 yd, 3,209 ft, 3.1 mph'],
])('%s units give %s', (name, text) => {
    const { distance, height, speed } = UNITS[name];
    const figures = [distance(11_500), distance(400), height(978), speed(5 / 3.6)];
    expect(figures.join(', ').replace(/\s/g, ' ')).toBe(text);
});
