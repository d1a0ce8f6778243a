import { CURRENCY_CODES } from '@/domain/currency';

import { currencyNames } from './en/currency-names';

it('names exactly the currencies that a home may use', () => {
  expect(Object.keys(currencyNames)).toEqual(CURRENCY_CODES);
});
