import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/use-toast';
import type { Product, Purchase } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { useUser } from '@/state/hooks/use-session';

import { useHomeIdToCover, useRecordPurchase } from './use-record-purchase';

export interface Order {
  product: Product;
  /** The home that a Whole Home product will cover, and null for other products. */
  homeId: string | null;
}

/** Why an order has not become an entitlement. */
export type CheckoutIssue = { order: Order } & (
  | { status: 'pending' | 'refused' | 'unavailable' }
  /** The store charged, and the server has not stored the purchase. */
  | { status: 'unrecorded'; purchase: Purchase; error: unknown }
);

interface Checkout {
  isBusy: boolean;
  issue: CheckoutIssue | null;
  placeOrder: (order: Order) => void;
  retryRecording: (order: Order, purchase: Purchase) => void;
}

export function useCheckout(): Checkout {
  const { t } = useTranslation('membership');
  const toast = useToast();
  const { billing, haptics } = useServices();
  const { id: userId } = useUser();
  const recordPurchase = useRecordPurchase();
  const [previousHomeId, setHomeIdToCover] = useHomeIdToCover();
  const [issue, setIssue] = useState<CheckoutIssue | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onMutate: () => setIssue(null),
    onError: toast.showError,
  });

  async function recordOrder(order: Order, purchase: Purchase): Promise<void> {
    try {
      await recordPurchase(purchase, order.homeId);
    } catch (error) {
      setIssue({ status: 'unrecorded', order, purchase, error });
      return;
    }
    haptics.playSuccess();
    // The App Store answers a downgrade with the subscription that is still running.
    toast.showMessage(
      purchase.productId === order.product.id
        ? t('purchase.done', { plan: t(`kinds.${order.product.plan}`) })
        : t('purchase.deferred'),
    );
  }

  async function purchaseOrder(order: Order): Promise<void> {
    // Stored first, because the system can end the app while the store sheet is open.
    if (order.homeId) setHomeIdToCover(order.homeId);
    const result = await billing.purchase(order.product.id, userId);
    if (result.status === 'purchased') {
      return recordOrder(order, result.purchase);
    }

    if (result.status !== 'pending') setHomeIdToCover(previousHomeId);
    if (result.status === 'cancelled') {
      toast.showMessage(t('purchase.cancelled'));
    } else {
      setIssue({ status: result.status, order });
    }
  }

  return {
    isBusy: isPending,
    issue,
    placeOrder: (order) => mutate(() => purchaseOrder(order)),
    retryRecording: (order, purchase) =>
      mutate(() => recordOrder(order, purchase)),
  };
}
