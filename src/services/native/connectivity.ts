import NetInfo from '@react-native-community/netinfo';

import { ServerMonitor } from '../ServerMonitor';
import type { Connectivity } from '../types';

/**
 * NetInfo reports only whether there is a network. Its own reachability check does not suit: each
 * `refresh` resets a failed result to unknown, and on Android the system's result replaces it.
 */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls a Google address. This must run before any listener is added.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let monitor: ServerMonitor | undefined;

  return {
    subscribe(listener) {
      const newMonitor = new ServerMonitor(`${apiUrl}/health`, listener);
      monitor = newMonitor;
      const unsubscribe = NetInfo.addEventListener(({ isConnected, type }) =>
        newMonitor.setNetwork(isConnected === false ? null : type),
      );
      return () => {
        unsubscribe();
        newMonitor.stop();
      };
    },
    refresh() {
      // iOS does not report the changes that happen while the app is suspended.
      void NetInfo.refresh();
      monitor?.checkServer();
    },
  };
}
