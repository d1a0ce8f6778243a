import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';

import { CoveredHomeRow } from './covered-home-row';
import { findActiveEntitlement, SUBSCRIPTION_KINDS } from './entitlements';
import { useFormatExpiry } from './use-format-expiry';

/** Renders nothing without an active subscription. */
export function SubscriptionSection({
  membership,
}: {
  membership: Membership;
}): ReactElement | null {
  const { t } = useTranslation('membership');
  const toast = useToast();
  const { billing } = useServices();
  const formatExpiry = useFormatExpiry();
  const subscription = findActiveEntitlement(membership, SUBSCRIPTION_KINDS);

  if (!subscription) return null;
  const status = subscription.willRenew === false ? 'ends' : 'renews';
  return (
    <RowGroup>
      {findActiveEntitlement(membership, ['wholeHome']) && (
        <CoveredHomeRow coveredHomeId={membership.coveredHomeId} />
      )}
      <ListRow
        title={t('subscription.manage')}
        subtitle={t(`subscription.${status}`, {
          plan: t(`kinds.${subscription.kind}`),
          date: formatExpiry(subscription.expiresAt),
        })}
        leading={<IconTile icon="credit-card-outline" />}
        hasChevron
        onPress={() =>
          void billing.openSubscriptionManagement().catch(toast.showError)
        }
      />
    </RowGroup>
  );
}
