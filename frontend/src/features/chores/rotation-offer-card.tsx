import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/use-toast';
import { JoinOfferCard } from '@/household/join-offer-card';
import { useJoinOffers } from '@/household/use-join-offers';
import { useMemberName } from '@/household/use-member-name';
import { useRowActions } from '@/household/use-row-actions';
import { useFormatters } from '@/i18n/use-formatters';
import { useRows } from '@/state/hooks/use-rows';

/** Offers to append new members to every rotation that was set up before they joined. */
export function RotationOfferCard(): ReactElement | null {
  const { t } = useTranslation('chores');
  const { formatNameList } = useFormatters();
  const getMemberName = useMemberName();
  const { tryEnqueue } = useRowActions();
  const toast = useToast();
  const { offers, joinedUserIds, dismissOffers } = useJoinOffers(
    useRows('chores').filter(({ rotation }) => rotation.length > 0),
    ({ rotation }) => rotation,
  );

  if (!offers[0]) return null;

  async function extendRotations(): Promise<void> {
    const writes = offers.map(({ row, userIds }) => ({
      type: 'updateChore' as const,
      id: row.id,
      body: {
        rotation: [...row.rotation, ...userIds],
        rotationIndex: row.rotationIndex,
        assigneeId: row.assigneeId,
      },
    }));
    if (await tryEnqueue(writes)) {
      dismissOffers(offers);
      toast.showMessage(t('joinOffer.added', { count: offers.length }));
    }
  }

  return (
    <JoinOfferCard
      title={t('joinOffer.title', {
        names: formatNameList(joinedUserIds.map(getMemberName)),
      })}
      message={t('joinOffer.question', {
        count: offers.length,
        title: offers[0].row.title,
      })}
      onAccept={() => void extendRotations()}
      onDismiss={() => dismissOffers(offers)}
    />
  );
}
