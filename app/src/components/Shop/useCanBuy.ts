import { useServices } from '../../providers/services';

/** Here, or from a desktop by way of the user's phone. */
export function useCanBuy(): boolean {
    const { billing, desktop } = useServices().device;
    return billing.connected || !!desktop;
}
