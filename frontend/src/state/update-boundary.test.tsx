import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useObservable } from './hooks/use-observable';
import { Observable } from './observable';
import { UpdateBoundary } from './update-boundary';

function Label({ text }: { text: Observable<string> }): ReactElement {
  return <Text>{useObservable(text)}</Text>;
}

it('does not re-render its children while it is paused', () => {
  const text = new Observable('old');
  render(
    <UpdateBoundary isPaused>
      <Label text={text} />
    </UpdateBoundary>,
  );

  act(() => text.set('new'));

  expect(screen.getByText('old')).toBeOnTheScreen();
});

it('shows the latest value when the pause ends', () => {
  const text = new Observable('old');
  const label = <Label text={text} />;
  render(<UpdateBoundary isPaused>{label}</UpdateBoundary>);
  act(() => text.set('new'));

  screen.rerender(<UpdateBoundary isPaused={false}>{label}</UpdateBoundary>);

  expect(screen.getByText('new')).toBeOnTheScreen();
});
