import { toPlainDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/use-formatters';

/** Returns a function that formats an instant as the device's date, such as "3 Jan 2028". */
export function useFormatExpiry(): (expiresAt: string) => string {
  const { formatDate } = useFormatters();
  return (expiresAt) => formatDate(toPlainDate(new Date(expiresAt)), 'short');
}
