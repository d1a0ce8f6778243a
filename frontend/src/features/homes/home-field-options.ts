import { rawTimeZones } from '@vvo/tzdb';
import type { TFunction } from 'i18next';

import type { Option } from '@/components/option';
import { CURRENCY_CODES } from '@/domain/currency';
import { CURRENCY_NAMES } from '@/i18n/en/currency-names';

import { getTimeZoneCity } from './time-zone-city';

export const CURRENCY_OPTIONS: Option<string>[] = CURRENCY_CODES.map(
  (code) => ({
    value: code,
    label: CURRENCY_NAMES[code] ?? code,
    description: code,
  }),
);

/** Always includes `currentTimeZone`: a device can report an alias, such as Asia/Calcutta. */
export function listTimeZoneOptions(
  currentTimeZone: string,
  t: TFunction<'homes'>,
): Option<string>[] {
  const options = rawTimeZones.map(({ name, countryName, mainCities }) => ({
    value: name,
    label: getTimeZoneCity(name),
    description: t('fields.timeZoneDescription', {
      country: countryName,
      cities: mainCities.join(', '),
    }),
  }));
  if (options.some(({ value }) => value === currentTimeZone)) return options;
  return [
    { value: currentTimeZone, label: getTimeZoneCity(currentTimeZone) },
    ...options,
  ];
}
