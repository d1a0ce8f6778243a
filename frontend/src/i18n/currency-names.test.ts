import { CURRENCY_CODES } from '@/domain/currency';

import { CURRENCY_NAMES } from './en/currency-names';

it('names exactly the currencies that a home may use', () => {
  expect(Object.keys(CURRENCY_NAMES)).toEqual(CURRENCY_CODES);
});
