import { useMutation } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';

import { ApiError } from '@/api/api-error';
import type { Purchase } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useIsDeviceOffline } from '@/state/hooks/use-sync-status';

import { useRecordPurchase } from './use-record-purchase';

const MAX_RETRY_COUNT = 5;

/**
 * Records renewals, approvals and interrupted purchases. One that fails stays unfinished, so the
 * store reports it to the next subscription: on reconnection, foreground or restart.
 */
export function PurchaseListener(): null {
  const { billing, connectivity } = useServices();
  const isOffline = useIsDeviceOffline();
  const [foregroundCount, countForeground] = useReducer(
    (count) => count + 1,
    0,
  );
  const recordPurchase = useRecordPurchase();
  const { mutate } = useMutation({
    mutationFn: (purchase: Purchase) => recordPurchase(purchase),
    retry: (retryCount, error) =>
      retryCount < MAX_RETRY_COUNT &&
      error instanceof ApiError &&
      error.isRetryable,
  });

  useEffect(() => connectivity.onForeground(countForeground), [connectivity]);

  useEffect(() => {
    if (isOffline) return;
    return billing.onEntitlementChange((purchase) => mutate(purchase));
  }, [billing, foregroundCount, isOffline, mutate]);

  return null;
}
