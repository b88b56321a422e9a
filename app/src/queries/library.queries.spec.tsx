import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { fakePhones } from '../../../test/support/fakePhones';
import { newTrack, newWaypoint } from '../../../test/support/walks';
import { QueryState } from '../components/Common/QueryState';
import { ThemeProvider } from '../providers/ThemeProvider';
import { useRecordQuery, useWaypointsQuery } from './library.queries';

jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 30_000 });

const { newPhone } = fakePhones();
let phone, trackId, itemsDrawn;

function Probe() {
    const item = useRecordQuery(trackId).currentData?.item;
    const waypoints = useWaypointsQuery();
    if (item) itemsDrawn.add(item);
    if (!waypoints.data) return <QueryState query={waypoints} what="your waypoints" />;
    return (
        <Text>{`${item?.record.name ?? 'No track'}, ${waypoints.data.sound.length} waypoints`}</Text>
    );
}
const show = () =>
    render(
        <Provider store={phone.app.store}>
            <ThemeProvider>
                <Probe />
            </ThemeProvider>
        </Provider>,
    );

beforeEach(async () => {
    phone = await newPhone();
    await phone.signUp();
    [trackId] = await phone.app.library.add([newTrack('Gable', 50), newWaypoint('Cairn')]);
    itemsDrawn = new Set();
});

test('a shown track is read again when it changes, and not when another record does', async () => {
    const open = jest.spyOn(phone.app.library, 'open');
    show();
    await screen.findByText('Gable, 1 waypoints');
    await act(() => phone.app.library.add([newWaypoint('Stile'), newTrack('Pillar', 5)]));
    await screen.findByText('Gable, 2 waypoints');
    expect([open.mock.calls.length, itemsDrawn.size]).toEqual([1, 1]);
    expect(Object.isFrozen([...itemsDrawn][0].record.segments[0])).toBe(false);

    await act(() => phone.app.library.rename(trackId, 'Great Gable'));
    await screen.findByText('Great Gable, 2 waypoints');
});

test("an account's records leave the screen with it", async () => {
    show();
    await screen.findByText('Gable, 1 waypoints');
    await act(() => phone.signUp());
    expect(await screen.findByText('No track, 0 waypoints')).toBeOnTheScreen();
});

test('a failed read says so, and can be tried again', async () => {
    jest.spyOn(phone.app.recordLists, 'waypoints').mockRejectedValueOnce(
        new TypeError('No reason'),
    );
    show();
    await screen.findByText('Could not open your waypoints');
    expect(screen.getByText(/unknown reason/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await screen.findByText('Gable, 1 waypoints');
});
