import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';

import { renderWithProviders } from '../../test/render-with-providers';
import { Sheet } from './sheet';

function MemberSheet(): ReactElement {
  const [name, setName] = useState<string | null>('Jonas');
  return (
    <Sheet
      isVisible={name !== null}
      title={name ?? ''}
      onClose={() => setName(null)}
    />
  );
}

it('keeps its last content until it has slid out', async () => {
  renderWithProviders(<MemberSheet />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
  await waitForElementToBeRemoved(() => screen.queryByText('Jonas'));
});
