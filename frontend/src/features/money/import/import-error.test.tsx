import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';

import { renderWithProviders } from '../../../../test/render-with-providers';
import { ImportError } from './import-error';

it.each([
  ['ninety', 'Line 4 has a value that can’t be read: “ninety”.'],
  ['', 'Line 4 has no date or no currency.'],
])(
  'explains an invalid row with the value %j',
  async (value, expectedMessage) => {
    const error = new ApiError({
      code: 'import_invalid_row',
      message: 'line 4 is invalid',
      params: { line: '4', value },
    });

    renderWithProviders(<ImportError error={error} />);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  },
);
