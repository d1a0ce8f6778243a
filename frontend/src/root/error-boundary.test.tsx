import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { ErrorBoundary } from './error-boundary';

const renderError = new Error('render failed');

function renderFailingChild(): {
  reportError: jest.Mock;
  stopThrowing: () => void;
} {
  const reportError = jest.fn();
  let shouldThrow = true;

  function Child(): ReactElement {
    if (shouldThrow) {
      throw renderError;
    }
    return <Text>Content</Text>;
  }

  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  renderWithProviders(
    <ErrorBoundary crashReporter={{ reportError }}>
      <Child />
    </ErrorBoundary>,
  );
  return { reportError, stopThrowing: () => (shouldThrow = false) };
}

it('reports a render error', () => {
  const { reportError } = renderFailingChild();

  expect(reportError).toHaveBeenCalledWith(renderError);
});

it('renders its children again after "Try again"', () => {
  const { stopThrowing } = renderFailingChild();
  stopThrowing();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
