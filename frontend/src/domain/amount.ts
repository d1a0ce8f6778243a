import { getCurrencyExponent } from './currency';
import { LIMITS } from './limits';

export type AmountError =
  | 'empty'
  | 'invalid'
  | 'negative'
  | 'ambiguous'
  | 'tooManyDecimals'
  | 'tooLarge';

type ParsedAmount =
  { ok: true; amountMinor: number } | { ok: false; error: AmountError };

export interface AmountFormat {
  /** ISO 4217 code of the home. */
  currency: string;
  /** The device's decimal mark. It decides only inputs such as `1,250`. */
  decimalSeparator: string;
}

const MAX_INPUT_LENGTH = 64;
const CURRENCY_SYMBOL = /^[A-Z]{0,2}\p{Sc}|\p{Sc}$/u;
// Groups of three digits, or the Indian grouping (1,25,000), with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;

/** Converts typed text to minor units with string operations only. Zero is valid. */
export function parseAmount(text: string, format: AmountFormat): ParsedAmount {
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: 'tooLarge' };
  const numberText = normalizeNumberText(text, format.currency);
  if (numberText === '') return { ok: false, error: 'empty' };
  if (/^[-−]/.test(numberText)) return { ok: false, error: 'negative' };

  const exponent = getCurrencyExponent(format.currency);
  if (isGroupedInteger(numberText, format.decimalSeparator)) {
    // With three decimals, `1,250` is a valid amount in both readings.
    if (exponent >= 3 && /^\d+[.,]\d+$/.test(numberText)) {
      return { ok: false, error: 'ambiguous' };
    }
    return toMinorUnits(numberText, '', exponent);
  }

  const [, integerText = '', decimalMark = '.', fractionText = ''] =
    /^(.*)([.,])(\d*)$/.exec(numberText) ?? ['', numberText];
  const isValidInteger =
    /^\d*$/.test(integerText) ||
    (GROUPED_INTEGER.test(integerText) && !integerText.includes(decimalMark));
  if (!isValidInteger || integerText + fractionText === '') {
    return { ok: false, error: 'invalid' };
  }
  return toMinorUnits(integerText, fractionText, exponent);
}

/** Returns the ungrouped text that pre-fills an amount field and that `parseAmount` reads back. */
export function formatAmountInput(
  amountMinor: number,
  format: AmountFormat,
): string {
  const exponent = getCurrencyExponent(format.currency);
  if (exponent === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return `${digits.slice(0, -exponent)}${format.decimalSeparator}${digits.slice(-exponent)}`;
}

function normalizeNumberText(text: string, currency: string): string {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .trim()
    .replace(CURRENCY_SYMBOL, '')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'");
}

function isGroupedInteger(text: string, decimalSeparator: string): boolean {
  const separator = GROUPED_INTEGER.exec(text)?.[1];
  if (separator === undefined) return false;
  const deviceMark = decimalSeparator === ',' ? ',' : '.';
  return separator !== deviceMark || text.split(separator).length > 2;
}

function toMinorUnits(
  integerText: string,
  fractionText: string,
  exponent: number,
): ParsedAmount {
  if (fractionText.length > exponent) {
    return { ok: false, error: 'tooManyDecimals' };
  }
  const amountMinor = Number(
    integerText.replace(/\D/g, '') + fractionText.padEnd(exponent, '0'),
  );
  return amountMinor > LIMITS.amountMinor
    ? { ok: false, error: 'tooLarge' }
    : { ok: true, amountMinor };
}
