import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { TextField } from './text-field';

it('counts an emoji as one character', () => {
  renderWithProviders(<TextField label="Name" value="🍋🍋🍋🍋" limit={5} />);

  expect(screen.getByText('4 / 5')).toBeOnTheScreen();
});

it('hides the counter far below the limit', () => {
  renderWithProviders(<TextField label="Name" value="Milk" limit={60} />);

  expect(screen.queryByText('4 / 60')).not.toBeOnTheScreen();
});
