import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { FieldError } from '@/components/field-error';
import { ProgressBar } from '@/components/progress-bar';
import { LIMITS } from '@/domain/limits';
import { sumShares } from '@/domain/split';
import { useMemberName } from '@/household/use-member-name';
import { useHome } from '@/state/hooks/use-home';
import { createStylesHook } from '@/theme/create-styles-hook';

import { useHomeCurrency } from '../use-home-currency';
import type { ResolvedSplit, SplitDraft } from './split-draft';

function RemainderBadge({
  remainingMinor,
}: {
  remainingMinor: number;
}): ReactElement {
  const { t } = useTranslation('money');
  const amount = useHomeCurrency().formatAmount(Math.abs(remainingMinor));

  if (remainingMinor === 0) {
    return (
      <Badge isLarge tone="success" icon="check" label={t('split.complete')} />
    );
  }
  return remainingMinor > 0 ? (
    <Badge isLarge tone="warning" label={t('split.remaining', { amount })} />
  ) : (
    <Badge isLarge tone="error" label={t('split.over', { amount })} />
  );
}

type RemainderCounterProps = { amountMinor: number; assignedMinor: number };

function RemainderCounter({
  amountMinor,
  assignedMinor,
}: RemainderCounterProps): ReactElement {
  const { t } = useTranslation('money');
  const styles = useStyles();
  const { formatAmount } = useHomeCurrency();

  return (
    <View style={styles.counter}>
      <View accessible role="status" aria-live="polite" style={styles.line}>
        <AppText variant="caption" isTabular>
          {t('split.assigned', {
            assigned: formatAmount(assignedMinor),
            total: formatAmount(amountMinor),
          })}
        </AppText>
        <RemainderBadge remainingMinor={amountMinor - assignedMinor} />
      </View>
      <ProgressBar
        label={t('split.progress')}
        progress={assignedMinor / amountMinor}
        variant={assignedMinor > amountMinor ? 'error' : 'primary'}
      />
    </View>
  );
}

type SplitStatusProps = {
  method: SplitDraft['method'];
  amountMinor: number;
  split: ResolvedSplit;
};

/** Stays above Save and explains why it is disabled. */
export function SplitStatus({
  method,
  amountMinor,
  split: { shares, validationError },
}: SplitStatusProps): ReactElement | null {
  const { t } = useTranslation('money');
  const { currency } = useHome();
  const getMemberName = useMemberName();

  switch (validationError?.kind) {
    case 'noParticipants':
      return <FieldError isCentered message={t('split.noParticipants')} />;
    case 'invalidWeight':
      return (
        <FieldError
          isCentered
          message={t('split.invalidWeight', { maximum: LIMITS.splitWeight })}
        />
      );
    case 'invalidAmount':
      return (
        <FieldError
          isCentered
          message={t('split.invalidAmount', {
            name: getMemberName(validationError.userId),
            reason: t(`amount.${validationError.error}`, { currency }),
          })}
        />
      );
    default:
      return method === 'amounts' && amountMinor > 0 ? (
        <RemainderCounter
          amountMinor={amountMinor}
          assignedMinor={sumShares(shares)}
        />
      ) : null;
  }
}

const useStyles = createStylesHook(({ spacing }) => ({
  counter: { gap: spacing.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
