import { createContext, useContext } from 'react';

import type { DateFormatters } from './date-formatters';
import type { MoneyFormatters } from './money-formatters';

export type Formatters = DateFormatters &
  MoneyFormatters & {
    /** 0 for Sunday to 6 for Saturday. */
    firstWeekday: number;
    formatNameList: (names: readonly string[]) => string;
  };

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the formatters for the device's locale. The object changes with the locale and at midnight. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (formatters === null) {
    throw new Error('useFormatters requires an I18nProvider ancestor');
  }
  return formatters;
}
