import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import type { PlainDate } from '@/domain/dates';

import { createI18n } from './create-i18n';
import { createDateFormatters } from './date-formatters';
import { formatNameList } from './format-name-list';
import { createMoneyFormatters } from './money-formatters';
import { FormattersContext } from './use-formatters';
import type { Formatters } from './use-formatters';

const MONDAY = 1;

export function I18nProvider({
  today,
  children,
}: PropsWithChildren<{ today: PlainDate }>): ReactElement {
  const [i18n] = useState(createI18n);
  const [{ languageTag, decimalSeparator }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();

  const formatters = useMemo<Formatters>(() => {
    const { t } = i18n;
    return {
      ...createMoneyFormatters(languageTag, decimalSeparator ?? '.'),
      ...createDateFormatters({
        languageTag,
        uses24HourClock: uses24hourClock,
        t,
        today,
      }),
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? MONDAY : firstWeekday - 1,
      formatNameList: (names) => formatNameList(names, t),
    };
  }, [
    i18n,
    languageTag,
    decimalSeparator,
    uses24hourClock,
    firstWeekday,
    today,
  ]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
