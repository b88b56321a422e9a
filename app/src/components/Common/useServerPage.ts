import { Linking } from 'react-native';
import type { ServerPage } from '../../ports/Api';
import { useServices } from '../../providers/services';

const LABELS = { privacy: 'Privacy policy', 'delete-account': 'Request deletion on the web' };

/** Props for a button that opens one of the server's pages in the browser. */
export function useServerPage(page: ServerPage) {
    const { device, reportFailure } = useServices();
    const onPress = () => reportFailure(Linking.openURL(device.api.pageUrl(page)));
    return { label: LABELS[page], icon: 'open-in-new', onPress } as const;
}
