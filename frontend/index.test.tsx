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

const mockAppleButton = <Text>Sign in with Apple</Text>;

it('starts on Welcome with the device services and no test logins', async () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://hallway.invalid',
    EXPO_PUBLIC_TERMS_URL: 'https://hallway.invalid/terms',
    EXPO_PUBLIC_PRIVACY_URL: 'https://hallway.invalid/privacy',
  });
  jest.requireActual('./index');
  const [rootComponent] =
    jest.mocked(registerRootComponent).mock.lastCall ?? [];

  render(createElement(rootComponent ?? 'View'));

  expect(
    await screen.findByRole(
      'heading',
      { name: 'Hallway' },
      { timeout: 30_000 },
    ),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Sign in with Apple')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Test login/ })).toBeNull();
});
