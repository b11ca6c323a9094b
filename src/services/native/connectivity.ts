import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls a Google address. This must run before any listener is added.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });

  return {
    // `isInternetReachable` is null until the first check ends; requests need not wait for it.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
    refresh: () => void NetInfo.refresh(),
  };
}
