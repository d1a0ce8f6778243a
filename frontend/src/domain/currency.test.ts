import exponents from '../../../testdata/currency-exponents.json';
import { CURRENCY_CODES, getCurrencyExponent } from './currency';

it('has the currencies and exponents of the shared table', () => {
  const table = Object.fromEntries(
    CURRENCY_CODES.map((code) => [code, getCurrencyExponent(code)]),
  );

  expect(table).toEqual(exponents);
});
