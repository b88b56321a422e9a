// The browser forgives what a phone does not, such as text outside <Text>. This renders the screens
// on React Native's own components, with the real logic beneath them.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { fakePhones } from '../../test/support/fakePhones';
import { writeNoiseSheet } from '../../test/support/packages';
import { newRoute, newTrack, newWaypoint } from '../../test/support/walks';
import { App } from './App';

jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
// FlashList draws nothing until it has measured native views.
jest.mock('@shopify/flash-list', () => ({
    FlashList: jest.requireActual('react-native').FlatList,
}));

const { api, newPhone, scratch } = fakePhones();
let phone;
// React Native's views have this, but its stand-ins for Jest do not.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 50, height: 50 });
const Through = ({ children }) => children;
const mapView = { Surface: Through, Marker: Through, Line: Through, Area: Through };

function looseText(node): string[] {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : (node.children ?? []).flatMap(looseText);
}

/** Nothing here lays views out, so each frame is told its size until the text has appeared. */
async function findText(text: string | RegExp) {
    const layout = { width: 1180, height: 820 };
    await phone.until(async () => {
        await act(async () => {
            for (const frame of screen.UNSAFE_root.findAll(({ type }) => type.name === 'Measured'))
                fireEvent(frame.children[0], 'layout', { nativeEvent: { layout } });
        });
        return screen.queryAllByText(text).length > 0;
    });
}

test('every screen of the menu, and the pages beneath them, render natively', async () => {
    api.publish((await writeNoiseSheet(`${scratch()}/sheet.zip`)).manifest);
    phone = await newPhone();
    await phone.signUp();
    await phone.app.library.add([
        newRoute('Corridor'),
        newTrack('Gable', 200, Date.now()),
        newWaypoint('Cairn'),
    ]);
    await phone.app.recorder.start();
    render(<App services={phone.app} mapView={mapView} />);
    await findText('Find Place');

    const walk = [
        ['Map', 'Elapsed'],
        ['Find Place', 'Cairn'],
        ['Routes & Tracks', 'Corridor'],
        ['Corridor', 'Maps for this route'],
        ['Edit', 'Save'],
        ['Routes & Tracks', 'Corridor'],
        ['Corridor', 'Test Fells'],
        ['Test Fells', 'Where it lies'],
        ['My Maps', 'No maps yet'],
        ['Shop', /^Tap a sheet/],
        ['Compass & GPS', 'Heading from GPS movement'],
        ['Statistics', 'Distance, km'],
        ['Legend', 'Bridleway'],
        ['Account', 'Sync now'],
        ['Settings', 'GPS interval'],
        ['About', 'Data credits'],
    ];
    for (const [tapped, shown] of walk) {
        fireEvent.press(screen.getAllByText(tapped)[0]);
        await findText(shown).catch(() => screen.getByText(shown));
        expect([screen.toJSON()].flat().flatMap(looseText)).toEqual([]);
    }
    expect(await phone.app.log.read()).toBe('');
}, 900_000);
