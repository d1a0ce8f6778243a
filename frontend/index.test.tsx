import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Text } from 'react-native';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationButton: () => mockAppleButton,
  AppleAuthenticationButtonStyle: {},
  AppleAuthenticationButtonType: {},
  isAvailableAsync: async () => true,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('@vvo/tzdb', () => mockLoadDeferredModule('tzdb'));
jest.mock('react-native-qrcode-svg', () => mockLoadDeferredModule('qrcode'));
jest.mock('@/i18n/en/currency-names', () =>
  mockLoadDeferredModule('currency-names'),
);

const mockAppleButton = <Text>Sign in with Apple</Text>;
const mockLoadDeferredModule = jest.fn();

beforeEach(async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://hallway.invalid',
    EXPO_PUBLIC_TERMS_URL: 'https://hallway.invalid/terms',
    EXPO_PUBLIC_PRIVACY_URL: 'https://hallway.invalid/privacy',
  });
  jest.requireActual('./index');
  const [rootComponent] =
    jest.mocked(registerRootComponent).mock.lastCall ?? [];
  render(createElement(rootComponent ?? 'View'));
  await screen.findByText('Sign in with Apple', {}, { timeout: 30_000 });
});

it('starts on Welcome with the device services', () => {
  expect(screen.getByRole('heading', { name: 'Hallway' })).toBeOnTheScreen();
});

it('offers no test login', () => {
  expect(screen.queryByRole('button', { name: /Test login/ })).toBeNull();
});

it('loads no time zones, currency names or QR encoder at start-up', () => {
  expect(mockLoadDeferredModule).not.toHaveBeenCalled();
});
