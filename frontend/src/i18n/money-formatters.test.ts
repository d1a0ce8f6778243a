import fc from 'fast-check';

import { createMoneyFormatters } from './money-formatters';

const english = createMoneyFormatters('en-US', '.');
const german = createMoneyFormatters('de-DE', ',');

afterEach(() => jest.restoreAllMocks());

describe('formatMoney', () => {
  it.each([
    [191220, 'EUR', '€1,912.20'],
    [33334, 'VND', '₫33,334'],
    [334, 'KWD', 'KWD\u00a00.334'],
    [150050, 'HUF', 'HUF\u00a01,500.50'],
  ])(
    'formats %d minor units of %s with the ISO 4217 exponent',
    (amountMinor, currency, expected) => {
      expect(english.formatMoney(amountMinor, currency)).toBe(expected);
    },
  );

  it('follows the separators and symbol position of the locale', () => {
    expect(german.formatMoney(191220, 'EUR')).toBe('1.912,20\u00a0€');
  });

  it('constructs one Intl.NumberFormat for all amounts in a currency', () => {
    const constructFormat = jest.spyOn(Intl, 'NumberFormat');
    const { formatMoney } = createMoneyFormatters('en-US', '.');

    formatMoney(100, 'EUR');
    formatMoney(200, 'EUR');

    expect(constructFormat).toHaveBeenCalledTimes(1);
  });

  it('shows negative zero without a sign', () => {
    expect(english.formatMoney(-0, 'EUR')).toBe('€0.00');
  });

  it('preserves every digit of totals below 10^15 minor units', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 10 ** 15 - 1 }),
        fc.constantFrom('EUR', 'KWD'),
        (amountMinor, currency) => {
          const digits = english
            .formatMoney(amountMinor, currency)
            .replace(/\D/g, '');

          expect(Number(digits)).toBe(amountMinor);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

it.each([
  [1000, '+€10.00'],
  [-1000, '-€10.00'],
  [0, '€0.00'],
])('formats the signed amount %d as %s', (amountMinor, expected) => {
  expect(english.formatSignedMoney(amountMinor, 'EUR')).toBe(expected);
});

it('formats a plain amount with the decimal separator of the device', () => {
  expect(german.formatPlainAmount(125000, 'EUR')).toBe('1250,00');
});

it.each([
  ['en-US', 'EUR', '€'],
  ['en-US', 'JPY', '¥'],
  ['de-DE', 'EUR', '€'],
  ['da-DK', 'DKK', 'kr.'],
  ['ar-EG', 'EUR', '€'],
])('extracts the symbol in %s for %s', (languageTag, currency, expected) => {
  expect(
    createMoneyFormatters(languageTag, '.').getCurrencySymbol(currency),
  ).toBe(expected);
});
