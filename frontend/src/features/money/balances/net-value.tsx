import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { RowValue } from '@/components/row-value';
import { useMembers } from '@/state/hooks/use-home';

import { useHomeCurrency } from '../use-home-currency';

type NetValueProps = { userId: string | null; netMinor: number };

/** A member's net balance for the `trailing` slot of a row. */
export function NetValue({ userId, netMinor }: NetValueProps): ReactElement {
  const { t } = useTranslation('money');
  const { formatSignedAmount } = useHomeCurrency();
  const isMe = useMembers().myId === userId;

  if (netMinor === 0) {
    return <Badge label={t('settled')} tone="success" icon="check" />;
  }
  const value = formatSignedAmount(netMinor);
  return netMinor > 0 ? (
    <RowValue
      value={value}
      color="success"
      caption={t(isMe ? 'balances.youAreOwed' : 'balances.isOwed')}
    />
  ) : (
    <RowValue
      value={value}
      color="error"
      caption={t(isMe ? 'balances.youOwe' : 'balances.owes')}
    />
  );
}
