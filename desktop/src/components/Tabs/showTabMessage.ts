import { Asset } from 'expo-asset';
import mark from '../../../../app/assets/images/mark.png';

const MESSAGES = {
    elsewhere: {
        title: 'Hachure is open in another tab',
        detail: 'It works in one tab at a time. Your work has moved there with it.',
        action: 'Use it here',
    },
    failed: {
        title: 'Hachure could not start',
        detail: 'It needs a recent browser, a secure address, and leave to store data.',
        action: 'Try again',
    },
};

const element = (tag: string, properties: object) =>
    Object.assign(document.createElement(tag), properties);

/** Fills a tab in which the app is not running. Resolves when its button is pressed. */
export function showTabMessage(which: keyof typeof MESSAGES): Promise<void> {
    const { title, detail, action } = MESSAGES[which];
    const page = document.body.appendChild(element('main', { className: 'tab-message' }));
    return new Promise((resolve) =>
        page.append(
            element('img', { src: Asset.fromModule(mark).uri, alt: '', width: 160 }),
            element('h1', { textContent: title }),
            element('p', { textContent: detail }),
            element('button', { textContent: action, onclick: () => resolve(page.remove()) }),
        ),
    );
}
