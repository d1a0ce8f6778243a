import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';
import { subscribeToForeground } from './foreground';

export function createDeviceConnectivity(apiUrl: string): Connectivity {
  // NetInfo probes a Google host by default, which says nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  // iOS reports no change to a suspended app, and a probe that was cut off reads as offline.
  subscribeToForeground(() => void NetInfo.refresh());

  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    onForeground: subscribeToForeground,
  };
}
