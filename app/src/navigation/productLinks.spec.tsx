import { renderHook, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { watchLinks } from '../native/links';
import { ServicesContext } from '../providers/services';
import { productLink, useProductLinks } from './productLinks';

const mockGo = { page: jest.fn() };
jest.mock('./useGo', () => ({ useGo: () => mockGo }));

test("a product's link opens its page, at launch or later, and no other link does", async () => {
    Linking.getInitialURL.mockResolvedValue(productLink('gb.25k.ny10'));
    renderHook(useProductLinks, {
        wrapper: (props) => <ServicesContext value={{ device: { watchLinks } }} {...props} />,
    });
    await waitFor(() => expect(mockGo.page).toHaveBeenCalled());

    const [, onLink] = Linking.addEventListener.mock.lastCall;
    const others = ['hachure://shop/', 'hachure://shop/../account', 'content://files/walk.gpx'];
    for (const url of [...others, 'hachure://shop/gb.25k.lakes']) onLink({ url });
    expect(mockGo.page.mock.calls).toEqual([
        ['Product', { id: 'gb.25k.ny10' }],
        ['Product', { id: 'gb.25k.lakes' }],
    ]);
});
