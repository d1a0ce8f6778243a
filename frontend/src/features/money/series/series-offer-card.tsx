import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExpenseSeries } from '@/api/types';
import { useToast } from '@/components/use-toast';
import { splitEqually } from '@/domain/split';
import { JoinOfferCard } from '@/household/join-offer-card';
import type { JoinOffer } from '@/household/join-offers';
import { useRowActions } from '@/household/use-row-actions';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';

import { useMemberPhrases } from '../use-member-phrases';

type SeriesOfferCardProps = {
  offer: JoinOffer<ExpenseSeries>;
  onDismiss: () => void;
};

export function SeriesOfferCard({
  offer: { row: series, userIds },
  onDismiss,
}: SeriesOfferCardProps): ReactElement {
  const { t } = useTranslation('money');
  const navigation = useNavigation();
  const toast = useToast();
  const { formatDate, formatNameList } = useFormatters();
  const { sortByJoinOrder } = useMembers();
  const { getInlineName } = useMemberPhrases();
  const { tryEnqueue } = useRowActions();

  const { id, title, amountMinor, splitMode } = series;
  const names = formatNameList(userIds.map(getInlineName));
  const participantIds = sortByJoinOrder([
    ...series.shares.map(({ userId }) => userId),
    ...userIds,
  ]);

  async function addParticipants(): Promise<void> {
    if (splitMode === 'custom') {
      navigation.navigate('SeriesEditor', {
        seriesId: id,
        addedUserIds: userIds,
      });
      return;
    }
    const shares = splitEqually(amountMinor, participantIds);
    const body = { amountMinor, splitMode, shares };
    if (await tryEnqueue({ type: 'updateExpenseSeries', id, body })) {
      onDismiss();
      toast.showMessage(t('series.addedToast', { names, title }));
    }
  }

  return (
    <JoinOfferCard
      title={t('series.offerTitle', { names, title })}
      message={
        splitMode === 'custom'
          ? t('series.offerCustom')
          : t('series.offerEqual', {
              date: formatDate(series.nextRunOn, 'short'),
              count: participantIds.length,
            })
      }
      onAccept={() => void addParticipants()}
      onDismiss={onDismiss}
    />
  );
}
