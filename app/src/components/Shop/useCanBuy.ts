import { useServices } from '../../providers/services';

/** True if billing is connected, or on a desktop, which sends the buyer to their phone. */
export function useCanBuy(): boolean {
    const { billing, desktop } = useServices().device;
    return billing.connected || !!desktop;
}
