import { account } from './en/account';
import { announcements } from './en/announcements';
import { calendar } from './en/calendar';
import { chores } from './en/chores';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { errors } from './en/errors';
import { homes } from './en/homes';
import { membership } from './en/membership';
import { money } from './en/money';
import { shopping } from './en/shopping';
import { sync } from './en/sync';

export const ENGLISH_RESOURCES = {
  account,
  announcements,
  calendar,
  chores,
  common,
  dashboard,
  errors,
  homes,
  membership,
  money,
  shopping,
  sync,
} as const;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}
