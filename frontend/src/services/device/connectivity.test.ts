import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './connectivity';
import { subscribeToForeground } from './foreground';

jest.mock('./foreground', () => ({ subscribeToForeground: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

it("probes the server's health route", () => {
  createDeviceConnectivity('https://api.invalid');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.invalid/healthz' }),
  );
});

it('probes again on a return to the foreground', () => {
  createDeviceConnectivity('https://api.invalid');

  jest.mocked(subscribeToForeground).mock.lastCall?.[0]();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports $expected for isConnected $isConnected and isInternetReachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createDeviceConnectivity('https://api.invalid').onChange(listener);

    jest
      .mocked(NetInfo.addEventListener)
      .mock.lastCall?.[0](state as NetInfoState);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
