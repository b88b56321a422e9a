import {
    cardLegs,
    distanceM,
    lineDistanceM,
    pointsAlong,
    ROUTE_MAX_POINTS,
    routeFigures,
    stopsOf,
} from '@hachure/core';
import { islandPackage, islandPosition as at } from '../../../../dev/server/madeUpIsland';
import { buyAndSideLoad } from '../../../../test/support/buyAndSideLoad';
import { fakePhones } from '../../../../test/support/fakePhones';
import { newRoute, wander } from '../../../../test/support/walks';
import { draftStarted, selectPlan, selectUnsavedDraft } from '../../reducer/draft.reducer';
import { settingsChanged } from '../../reducer/settings.reducer';
import { routeCardText, timeAllowedMs } from './routeCardText';

const { api, newPhone } = fakePhones();
let phone, zipPath;

const draft = () => phone.state.draft.current;
const stops = () => selectPlan(phone.state).map(({ name, leg }) => `${leg} ${name}`);
const setMode = (leg_mode) => phone.app.store.dispatch(settingsChanged({ leg_mode }));

async function edit(action, ...args) {
    phone.app.planner[action](...args);
    await phone.app.planner.settled();
}
async function tap(...sites) {
    for (const site of sites) phone.app.planner.add(at(site), 50);
    await phone.app.planner.settled();
}
async function reopen(id) {
    const { record } = (await phone.app.library.open(id)).item;
    phone.app.store.dispatch(draftStarted(record));
    return record;
}
async function saveAndReopen() {
    await phone.app.drafts.save('Round');
    return reopen(phone.state.map.saved.shown.route);
}
async function cardOf(route) {
    const line = await phone.app.terrain.heightsAlong(route.points);
    const hazards = await phone.app.terrain.hazardsAlong(route.points);
    return {
        name: route.name,
        travel: 'walk',
        legs: cardLegs(route, line),
        figures: routeFigures(line),
        hazards,
    };
}
const openImported = async (points) =>
    reopen((await phone.app.library.add([newRoute('Imported', points)]))[0]);

beforeAll(async () => void (zipPath = await islandPackage()), 300_000);
beforeEach(async () => {
    phone = await newPhone();
    phone.app.store.dispatch(draftStarted(null));
});

describe('with no maps', () => {
    test('legs are straight, and it says why', async () => {
        await tap('village', 'tarn', 'summit');
        expect(draft().points).toHaveLength(3);
        expect(phone.state.draft.note).toEqual({ stop: 2, reason: 'no_data' });
    });

    test('an imported route keeps the ascent that is known, marked as partial where it is', async () => {
        const line = pointsAlong([at('village'), at('summit')], 20);
        await openImported(
            line.map((point, index) => ({ ...point, ele: (1065 * index) / (line.length - 1) })),
        );
        await edit('move', 50, { ...line[50], lat: line[50].lat + 0.0001 });
        expect(await saveAndReopen()).toMatchObject({
            ascent_m: expect.closeTo(1065),
            ascent_partial: false,
        });
        await tap('hamlet');
        expect(await saveAndReopen()).toMatchObject({
            ascent_m: expect.closeTo(1065),
            ascent_partial: true,
        });
    });

    test('a route of 2,000 points is thinned to take another', async () => {
        await openImported(wander(2000, 0));
        await tap('village');
        expect(draft().points.length).toBeLessThanOrEqual(ROUTE_MAX_POINTS);
        expect(distanceM(draft().points.at(-1), at('village'))).toBeLessThan(1);
    });

    test('a double tap removes one stop', async () => {
        await tap('village', 'tarn', 'summit');
        phone.app.planner.remove(1);
        await edit('remove', 1);
        expect(draft().points).toHaveLength(2);
    });

    test('the route card says what is not known', async () => {
        await tap('village', 'summit');
        const text = routeCardText(
            await cardOf(await saveAndReopen()),
            { startMs: 0, backMs: 0 },
            phone.state.settings,
        );
        expect(text).toMatch(
            /Not all of the climb is known.*\n2\.8.km was not checked for hazards/,
        );
    });
});

describe('on a sheet with paths', () => {
    beforeEach(async () => {
        await buyAndSideLoad(phone, api, zipPath);
        phone.app.store.dispatch(draftStarted(null));
    });

    test('stops snap to paths and take the names of places, and all comes back after saving', async () => {
        await tap([-1900, -930], 'pass');
        setMode('straight');
        await tap('crag', [900, 0], 'summit');
        setMode('walk');
        await edit('revisit', 0);
        await edit('rename', 3, 'Lunch');
        const planned = [
            'straight Makebelieve',
            'walk Pretend Hause',
            'straight Unreal Crag',
            'straight Lunch',
            'straight Fiction Pike',
            'walk Makebelieve',
        ];
        expect(stops()).toEqual(planned);
        const { points } = await saveAndReopen();
        expect(stops()).toEqual(planned);
        expect(points.at(-1)).toEqual(points[0]);
        expect(distanceM(points[0], at([-1900, -930]))).toBeGreaterThan(10);
    });

    test('every edit is undone and redone, after a kill too, and then nothing is unsaved', async () => {
        await tap('village', 'pass');
        await saveAndReopen();
        const line = () => [draft().points, draft().stops];
        const history = [line()];
        for (const step of [
            ['add', at('summit')],
            ['insertBefore', 1, at('tarn')],
            ['move', 0, at('farm')],
            ['setLeg', 2, 'straight'],
            ['rename', 1, 'Tea'],
            ['remove', 2],
            ['reverse'],
            ['returnSameWay'],
        ]) {
            await edit(...step);
            expect(line()).not.toEqual(history.at(-1));
            history.push(line());
        }
        await phone.app.database.all('SELECT 1');
        await phone.restart();
        for (const before of history.toReversed().slice(1)) {
            await edit('undo');
            expect(line()).toEqual(before);
        }
        expect(selectUnsavedDraft(phone.state)).toBeNull();
        for (const after of history.slice(1)) {
            await edit('redo');
            expect(line()).toEqual(after);
        }
    });

    test('a moved stop keeps a name that the user gave, but not that of the place it left', async () => {
        await tap('village', 'pass');
        await edit('move', 1, at('knott'));
        await edit('rename', 0, 'Car');
        await edit('move', 0, at('farm'));
        expect(stops()).toEqual(['straight Car', 'walk Sample Knott']);
    });

    test('a start that was given exactly stays where it is', async () => {
        await edit('add', at([-1900, -930]));
        await tap('pass');
        expect(distanceM(draft().points[0], at([-1900, -930]))).toBeLessThan(0.1);
    });

    test('a long way round is pointed out, and can be made straight', async () => {
        await tap('knott', 'bay');
        expect(phone.state.draft.note).toEqual({ stop: 1, reason: 'detour' });
        await edit('setLeg', 1, 'straight');
        expect(draft().points).toHaveLength(2);
    });

    test.each([
        ['cycle', true],
        ['walk', false],
    ])('turning a %s leg round asks the paths afresh: %s', async (mode, isAsked) => {
        setMode(mode);
        await tap('village', 'hamlet');
        const cellsNear = jest.spyOn(phone.app.terrain.ground.paths, 'cellsNear');
        await edit('reverse');
        expect(cellsNear.mock.calls.length > 0).toBe(isAsked);
        expect(distanceM(draft().points[0], at('hamlet'))).toBeLessThan(50);
        expect(draft().points.length).toBeGreaterThan(10);
    });

    test('a stop away from the paths is reached straight, and that is said', async () => {
        await tap('village', 'pass');
        expect(phone.state.draft.note).toBeNull();
        phone.app.planner.move(1, { ...at('pass'), lat: at('pass').lat - 0.001 }, 10);
        await phone.app.planner.settled();
        expect(phone.state.draft.note).toEqual({ stop: 1, reason: 'off_path' });
    });

    test('a straight leg between two paths counts the hill between them', async () => {
        await tap('shoulder', 'pass');
        await edit('setLeg', 1, 'straight');
        const { points, ascent_m } = await saveAndReopen();
        expect(ascent_m).toBeGreaterThan(points[1].ele - points[0].ele + 100);
    });

    test('a long route stays within the limit, with its stops and its length', async () => {
        await tap('village', 'pass', 'hamlet');
        const outM = lineDistanceM(draft().points);
        for (let round = 0; round < 4; round++) await edit('returnSameWay');
        const route = await saveAndReopen();
        expect(route.points.length).toBeLessThanOrEqual(ROUTE_MAX_POINTS);
        expect(stopsOf(route).filter(({ leg }) => leg === 'walk')).toHaveLength(32);
        expect(route.distance_m / outM / 16).toBeCloseTo(1);
    });

    test('a roughly traced route over a scramble is warned of, and one round it is not', async () => {
        const hazardsBy = async (site) => {
            phone.app.store.dispatch(draftStarted(null));
            await tap('tarn', site, 'summit');
            const traced = draft().points.map(({ lat, lon }) => ({ lat: lat + 0.0001, lon }));
            return (await phone.app.terrain.hazardsAlong(traced)).stretches;
        };
        expect(await hazardsBy([-25, 275])).toMatchObject([
            { kind: 'scramble', name: 'Phantom Edge' },
        ]);
        expect(await hazardsBy('pass')).toEqual([]);
    });

    test("the route card's legs add up to the route, and its text says when to worry", async () => {
        await tap('village', 'summit', 'hamlet');
        const route = await saveAndReopen();
        const card = await cardOf(route);
        const { legs } = card;
        expect(legs[0].distance_m + legs[1].distance_m).toBeCloseTo(route.distance_m);
        expect(legs[0].ascent_m + legs[1].ascent_m).toBeCloseTo(route.ascent_m);

        const { settings } = phone.state;
        const startMs = +new Date(2027, 4, 1, 9);
        const backMs = startMs + timeAllowedMs(card, settings);
        const text = routeCardText(card, { startMs, backMs }, settings).replaceAll('\u00a0', ' ');
        expect(text.split('\n').slice(0, 8)).toEqual([
            'Route card: Round',
            'Starting: 09:00 on Saturday 1 May',
            'Due back: 12:45 on Saturday 1 May',
            '6.3 km · 593 m up · 2 h 15 walking',
            '',
            '1. Makebelieve, SC 93100 94099',
            '    061° · 3.8 km · 593 m up · 1 h 45',
            '2. Fiction Pike, SC 95599 95399',
        ]);
    });
});
