import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useToast } from '@/components/use-toast';
import { splitEqually } from '@/domain/split';
import { useRowActions } from '@/household/use-row-actions';
import { useFormatters } from '@/i18n/use-formatters';
import { useMembers } from '@/state/hooks/use-home';
import { createStylesHook } from '@/theme/create-styles-hook';

import { useMemberPhrases } from '../use-member-phrases';
import type { JoinOffer } from './join-offers';

type JoinOfferCardProps = { offer: JoinOffer; onDismiss: () => void };

export function JoinOfferCard({
  offer: { series, userIds },
  onDismiss,
}: JoinOfferCardProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const styles = useStyles();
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
    <Card>
      <AppText variant="row">
        {t('series.offerTitle', { names, title })}
      </AppText>
      <AppText variant="caption">
        {splitMode === 'custom'
          ? t('series.offerCustom')
          : t('series.offerEqual', {
              date: formatDate(series.nextRunOn, 'short'),
              count: participantIds.length,
            })}
      </AppText>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="text"
          label={t('series.decline')}
          onPress={onDismiss}
        />
        <Button
          isCompact
          variant="tonal"
          label={t('common:add')}
          onPress={() => void addParticipants()}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
}));
