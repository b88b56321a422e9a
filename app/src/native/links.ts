import { Linking } from 'react-native';
import type { Device } from '../ports/Device';

const listeners = new Set<(link: string) => void>();
let missedLink: string | null = null;

// If iOS launched the app in the background, a link that opens it comes before any screen listens.
Linking.addEventListener('url', ({ url }) => {
    if (listeners.size === 0) missedLink = url;
    listeners.forEach((listener) => listener(url));
});

export const watchLinks: Device['watchLinks'] = (listener) => {
    const missed = missedLink;
    listeners.add(listener);
    void Linking.getInitialURL().then((initial) => {
        missedLink = null;
        const link = missed ?? initial;
        if (link) listener(link);
    });
    return () => void listeners.delete(listener);
};
