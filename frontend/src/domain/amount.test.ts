import fc from 'fast-check';

import { formatAmountInput, parseAmount } from './amount';
import { LIMITS } from './limits';

describe.each(['.', ','])(
  'parseAmount on a device with the decimal mark "%s"',
  (decimalSeparator) => {
    it.each([
      ['12,40', 1240],
      ['12.4', 1240],
      ['1.250,00', 125000],
      ['1,250.00', 125000],
      ['1 250,00', 125000],
      ['1\u202f250,00', 125000],
      ['1’250.00', 125000],
      ['1,25,000.50', 12500050],
      ['1.250.000', 125000000],
      ['€19.99', 1999],
      [' 19,99 € ', 1999],
      ['eur 19.99', 1999],
      ['.5', 50],
      ['12,', 1200],
      ['0', 0],
      ['１２．４', 1240],
      ['١٢٫٤', 1240],
    ])('reads "%s" as %d', (text, amountMinor) => {
      expect(parseAmount(text, { currency: 'EUR', decimalSeparator })).toEqual({
        ok: true,
        amountMinor,
      });
    });

    it.each([
      ['', 'empty'],
      [' € ', 'empty'],
      ['-5', 'negative'],
      ['.', 'invalid'],
      ['5k', 'invalid'],
      ['1e5', 'invalid'],
      ['12 40', 'invalid'],
      ['1.2.3', 'invalid'],
      ['1,250,00', 'invalid'],
      ['0.125', 'tooManyDecimals'],
      ['10000000000.01', 'tooLarge'],
    ])('refuses "%s" as %s', (text, error) => {
      expect(parseAmount(text, { currency: 'EUR', decimalSeparator })).toEqual({
        ok: false,
        error,
      });
    });
  },
);

describe('parseAmount with one separator before three digits', () => {
  it.each([
    ['1,250', 'EUR', '.', { ok: true, amountMinor: 125000 }],
    ['1,250', 'EUR', ',', { ok: false, error: 'tooManyDecimals' }],
    ['100.000', 'VND', ',', { ok: true, amountMinor: 100000 }],
    ['1.000', 'KWD', '.', { ok: true, amountMinor: 1000 }],
    ['1,000', 'KWD', '.', { ok: false, error: 'ambiguous' }],
  ])(
    'resolves "%s" in %s by the device mark "%s"',
    (text, currency, decimalSeparator, expected) => {
      expect(parseAmount(text, { currency, decimalSeparator })).toEqual(
        expected,
      );
    },
  );
});

describe('formatAmountInput', () => {
  it('pads an amount below one major unit', () => {
    expect(
      formatAmountInput(5, { currency: 'KWD', decimalSeparator: ',' }),
    ).toBe('0,005');
  });

  it('returns text that parses to the same amount', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: LIMITS.amountMinor }),
        fc.record({
          currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
          decimalSeparator: fc.constantFrom('.', ',', '٫'),
        }),
        (amountMinor, format) => {
          const text = formatAmountInput(amountMinor, format);

          expect(parseAmount(text, format)).toEqual({ ok: true, amountMinor });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
