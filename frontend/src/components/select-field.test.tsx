import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/render-with-providers';
import { SelectField } from './select-field';

const OPTIONS = [
  { value: 'EUR', label: 'Euro' },
  { value: 'ISK', label: 'Icelandic króna' },
];

async function openSheet(onChange = jest.fn()): Promise<void> {
  renderWithProviders(
    <SelectField
      label="Currency"
      searchLabel="Search"
      options={OPTIONS}
      value="EUR"
      onChange={onChange}
    />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Currency, Euro' }));
}

it('reports the selected option', async () => {
  const onChange = jest.fn();
  await openSheet(onChange);

  await userEvent.press(
    await screen.findByRole('radio', { name: 'Icelandic króna' }),
  );

  expect(onChange).toHaveBeenCalledWith('ISK');
});

it('filters the options regardless of accents', async () => {
  await openSheet();

  await userEvent.paste(screen.getByLabelText('Search'), 'krona');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Icelandic króna');
});
