import type { Purchase } from '@/services/billing';
import { useServices } from '@/services/services-context';
import { usePreference } from '@/state/hooks/use-preference';
import { useApi } from '@/state/hooks/use-session';

import { isWholeHomeProduct } from './products';
import { useStoreMembership } from './use-membership';

/**
 * The home chosen for a Whole Home purchase that the server has not stored yet. It is kept on the
 * device, because a pending purchase can be approved days later.
 */
export function useHomeIdToCover(): [
  homeId: string | null,
  setHomeId: (homeId: string | null) => void,
] {
  return usePreference<string | null>('membership.homeIdToCover', null);
}

type RecordPurchase = (
  purchase: Purchase,
  /** Defaults to the stored choice. */
  chosenHomeId?: string | null,
) => Promise<void>;

/** Returns a function that stores a purchase on the server and only then finishes it. */
export function useRecordPurchase(): RecordPurchase {
  const api = useApi();
  const { billing, crashReporter } = useServices();
  const storeMembership = useStoreMembership();
  const [homeIdToCover, setHomeIdToCover] = useHomeIdToCover();

  return async (purchase, chosenHomeId = homeIdToCover) => {
    const { productId, store, receipt } = purchase;
    const homeId = isWholeHomeProduct(productId) ? chosenHomeId : null;
    const membership = await api.sendRequest((client) =>
      client.POST('/billing/purchases', {
        body: { store, receipt, homeId: homeId ?? undefined },
      }),
    );
    // A renewal must not undo a later move of the coverage.
    if (homeId) setHomeIdToCover(null);
    storeMembership(membership);
    // The membership is active either way, and the store reports an unfinished purchase again.
    await billing.finish(purchase).catch(crashReporter.reportError);
  };
}
