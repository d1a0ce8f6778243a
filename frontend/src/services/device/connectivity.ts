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

  return {
    onChange: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
    onForeground: subscribeToForeground,
  };
}
