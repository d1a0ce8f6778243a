import { useAccess, useHome, useMembers } from '@/state/hooks/use-home';
import { usePreference } from '@/state/hooks/use-preference';

import { findJoinOffers, getOfferKey, type JoinOffer } from './join-offers';
import { useSortedSeries } from './use-sorted-series';

const KEY_SEPARATOR = ',';

interface JoinOffers {
  offers: JoinOffer[];
  /** Hides the offer on this device. */
  dismissOffer: (offer: JoinOffer) => void;
}

/** Returns the offers for the active series that the user may edit. */
export function useJoinOffers(): JoinOffers {
  const { current, canEdit } = useMembers();
  const { isReadOnly } = useAccess();
  const { active } = useSortedSeries();
  const [storedKeys, setStoredKeys] = usePreference<string>(
    `money.answeredJoinOffers.${useHome().id}`,
    '',
  );
  const answeredKeys = storedKeys.split(KEY_SEPARATOR).filter(Boolean);
  const editableSeries = active.filter(
    ({ createdBy }) => !isReadOnly && canEdit(createdBy),
  );

  return {
    offers: findJoinOffers(editableSeries, current, answeredKeys),
    dismissOffer: ({ series, userIds }) =>
      setStoredKeys(
        [
          ...answeredKeys,
          ...userIds.map((userId) => getOfferKey(series.id, userId)),
        ].join(KEY_SEPARATOR),
      ),
  };
}
