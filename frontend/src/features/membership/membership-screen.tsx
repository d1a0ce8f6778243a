import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { SkeletonList } from '@/components/skeleton-list';
import { ConnectionNotice } from '@/household/connection-notice';
import { useServices } from '@/services/services-context';

import { AccessCard } from './access-card';
import { CheckoutFooter } from './checkout-footer';
import { PlanPicker } from './plan-picker';
import { StoreLinks } from './store-links';
import { StudentRow } from './student-row';
import { SubscriptionSection } from './subscription-section';
import { useMembership } from './use-membership';
import { usePlanSelection } from './use-plan-selection';

/** Also opens from the Home picker, where no home is open. */
export function MembershipScreen(): ReactElement {
  const { t } = useTranslation('membership');
  const { billing } = useServices();
  const { data: membership, error, isFetching, refetch } = useMembership();
  const productsQuery = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
  });
  const selection = usePlanSelection(membership);
  const product = productsQuery.data?.find(
    ({ plan, period }) =>
      plan === selection.plan && period === selection.period,
  );

  async function reloadMembership(): Promise<void> {
    await Promise.all([refetch(), productsQuery.refetch()]);
  }

  return (
    <Screen
      title={t('title')}
      leading="back"
      footer={
        membership &&
        product && <CheckoutFooter product={product} selection={selection} />
      }
    >
      <ScrollBody onRefresh={reloadMembership}>
        <ConnectionNotice message={t('needsConnection')} />
        <AccessCard membership={membership} />
        {membership && (
          <>
            <SubscriptionSection membership={membership} />
            <PlanPicker productsQuery={productsQuery} selection={selection} />
            <StudentRow membership={membership} />
            <StoreLinks />
          </>
        )}
        {!membership &&
          (isFetching ? (
            <SkeletonList rowCount={3} />
          ) : (
            <ErrorState error={error} onRetry={() => void reloadMembership()} />
          ))}
      </ScrollBody>
    </Screen>
  );
}
