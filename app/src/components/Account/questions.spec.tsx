import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { fakePhones } from '../../../../test/support/fakePhones';
import { newRoute } from '../../../../test/support/walks';
import { ServicesContext } from '../../providers/services';
import { PromptContext } from '../Prompts/PromptProvider';
import { useSync } from '../Sync/useSync';
import { useSignIn } from './useSignIn';

jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('../../navigation/useGo', () => ({ useGo: () => ({}) }));

const { newPhone } = fakePhones();
let phone;
beforeEach(async () => (phone = await newPhone()));

/** The user gives this answer to any question. Null is closing it with Back. */
function answering(answer: boolean | null, useHook) {
    const wrapper = ({ children }) => (
        <Provider store={phone.app.store}>
            <ServicesContext value={phone.app}>
                <PromptContext value={async () => answer}>{children}</PromptContext>
            </ServicesContext>
        </Provider>
    );
    return renderHook(useHook, { wrapper }).result.current;
}

test.each([
    [null, 'Synced, except for 1 route that you have not attached.'],
    [true, 'Synced: 1\u00a0sent.'],
])(
    'Route Sync asks an unanswered attach question again, and on %s says "%s"',
    async (answer, text) => {
        await phone.app.library.add([newRoute('As a guest')]);
        await phone.signUp();
        await act(answering(answer, useSync).onPress);
        expect(phone.state.notice.text).toBe(text);
    },
);

test("signing in as another goes no further unless the user agrees to stop the first's recording", async () => {
    await phone.signUp();
    await phone.app.recorder.start();
    const request = jest.fn();
    await answering(false, useSignIn)('another@example.com', request);
    expect([request.mock.calls, phone.state.recording.current.state]).toEqual([[], 'recording']);
});
