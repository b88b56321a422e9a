import {
    addNetworkStateListener,
    getNetworkStateAsync,
    type NetworkState,
    NetworkStateType,
} from 'expo-network';
import type { Connection, Network } from '../ports/Device';

/** Whatever is not known to be free, such as a VPN or a Bluetooth tether, counts as mobile data. */
function connectionOf({ isConnected, type }: NetworkState): Connection {
    if (!isConnected) return 'offline';
    return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'mobile';
}

export const network: Network = {
    current: async () => connectionOf(await getNetworkStateAsync()),
    watch(listener) {
        const subscription = addNetworkStateListener((state) => listener(connectionOf(state)));
        return () => subscription.remove();
    },
};
