import { useMemo } from 'react';

import type { AmountFormat } from '@/domain/amount';
import { useFormatters } from '@/i18n/use-formatters';
import { useHome } from '@/state/hooks/use-home';

interface HomeCurrency {
  amountFormat: AmountFormat;
  formatAmount: (amountMinor: number) => string;
  formatSignedAmount: (amountMinor: number) => string;
}

/** Returns the money formatters, bound to the open home's currency. */
export function useHomeCurrency(): HomeCurrency {
  const { currency } = useHome();
  const { decimalSeparator, formatMoney, formatSignedMoney } = useFormatters();

  return useMemo(
    () => ({
      amountFormat: { currency, decimalSeparator },
      formatAmount: (amountMinor) => formatMoney(amountMinor, currency),
      formatSignedAmount: (amountMinor) =>
        formatSignedMoney(amountMinor, currency),
    }),
    [currency, decimalSeparator, formatMoney, formatSignedMoney],
  );
}
