import { formatAmountInput } from '@/domain/amount';
import { getCurrencyExponent } from '@/domain/currency';

export type MoneyFormatters = {
  /** The device's decimal mark, for `parseAmount`. */
  decimalSeparator: string;
  /** `€1,912.20` */
  formatMoney: (amountMinor: number, currency: string) => string;
  /** `+€10.00`, `-€10.00` or `€0.00` */
  formatSignedMoney: (amountMinor: number, currency: string) => string;
  /** `1912.20`: the text of an amount field. */
  formatPlainAmount: (amountMinor: number, currency: string) => string;
  /** `10,000` */
  formatNumber: (value: number) => string;
  getCurrencySymbol: (currency: string) => string;
};

export function createMoneyFormatters(
  languageTag: string,
  decimalSeparator: string,
): MoneyFormatters {
  let numberFormat: Intl.NumberFormat | undefined;
  const currencyFormats = new Map<string, Intl.NumberFormat>();

  function getCurrencyFormat(currency: string): Intl.NumberFormat {
    const exponent = getCurrencyExponent(currency);
    const format =
      currencyFormats.get(currency) ??
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: exponent,
        maximumFractionDigits: exponent,
      });
    currencyFormats.set(currency, format);
    return format;
  }

  function formatMoney(amountMinor: number, currency: string): string {
    // A double keeps 15 significant digits, so the quotient rounds back to the exact minor units
    // for totals of up to 1,000 maximum amounts. Adding 0 turns -0 into 0.
    return getCurrencyFormat(currency).format(
      amountMinor / 10 ** getCurrencyExponent(currency) + 0,
    );
  }

  function formatNumber(value: number): string {
    numberFormat ??= new Intl.NumberFormat(languageTag);
    return numberFormat.format(value);
  }

  return {
    decimalSeparator,
    formatMoney,
    formatSignedMoney: (amountMinor, currency) =>
      `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency)}`,
    formatPlainAmount: (amountMinor, currency) =>
      formatAmountInput(amountMinor, { currency, decimalSeparator }),
    formatNumber,
    // Hermes on iOS has no formatToParts, so the symbol is what remains without the number.
    getCurrencySymbol: (currency) =>
      formatMoney(0, currency)
        .replace(/\p{Nd}(.*\p{Nd})?/u, '')
        .replace(/\p{Cf}/gu, '')
        .trim(),
  };
}
