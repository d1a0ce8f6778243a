import { useState } from 'react';

import type { Home, Membership } from '@/api/types';
import {
  type BillingPeriod,
  type Plan,
  PRODUCT_CATALOG,
} from '@/services/billing';
import { useHomes } from '@/state/hooks/use-homes';
import { useUser } from '@/state/hooks/use-session';

import { findActiveEntitlement, SUBSCRIPTION_KINDS } from './entitlements';

interface PlanChoices {
  plan?: Plan;
  period?: BillingPeriod;
  homeId?: string;
}

export interface PlanSelection {
  plan: Plan;
  period: BillingPeriod;
  /** The home that Whole Home would cover. Undefined while the user has no home. */
  home: Home | undefined;
  /** Whether another member's coverage of `home` is active. */
  hasOtherPayer: boolean;
  /** The product of the user's active subscription. */
  ownedProduct: (typeof PRODUCT_CATALOG)[number] | undefined;
  /** Whether the user's subscription ends at its expiry. */
  isEnding: boolean;
  updateChoices: (choices: PlanChoices) => void;
}

/** The user's choices, over defaults that follow their subscription and the open home. */
export function usePlanSelection(
  membership: Membership | undefined,
): PlanSelection {
  const { homes, selectedHomeId } = useHomes();
  const { id: userId } = useUser();
  const [choices, setChoices] = useState<PlanChoices>({});

  const subscription =
    membership && findActiveEntitlement(membership, SUBSCRIPTION_KINDS);
  const ownedProduct = PRODUCT_CATALOG.find(
    ({ id }) => id === subscription?.productId,
  );
  const coveredHomeId =
    ownedProduct?.plan === 'wholeHome' ? membership?.coveredHomeId : null;
  const homeId = coveredHomeId ?? choices.homeId ?? selectedHomeId;
  const home = homes.find(({ id }) => id === homeId) ?? homes[0];
  // A home keeps its payer after the coverage lapses.
  const isLapsed = home && membership?.lapsedHomeIds?.includes(home.id);
  const payerId = isLapsed ? null : (home?.coveredByUserId ?? null);
  const hasOtherPayer = payerId !== null && payerId !== userId;
  const suggestedPlan = home && !hasOtherPayer ? 'wholeHome' : 'housemate';

  return {
    plan: choices.plan ?? ownedProduct?.plan ?? suggestedPlan,
    period: choices.period ?? ownedProduct?.period ?? 'annual',
    home,
    hasOtherPayer,
    ownedProduct,
    isEnding: subscription?.willRenew === false,
    updateChoices: (newChoices) => setChoices({ ...choices, ...newChoices }),
  };
}
