import { AppState } from 'react-native';
import type { Device } from '../ports/Device';

export const watchForeground: Device['watchForeground'] = (listener) => {
    // iOS is "inactive" behind its own dialogs, when the app is still in plain view.
    const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
    );
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
};
