import { useAccess, useHome, useMembers } from '@/state/hooks/use-home';
import { usePreference } from '@/state/hooks/use-preference';

import {
  findJoinOffers,
  getOfferKey,
  type JoinOffer,
  type SharedRow,
} from './join-offers';

const KEY_SEPARATOR = ',';

export interface JoinOffers<Row extends SharedRow> {
  offers: JoinOffer<Row>[];
  /** The members whom any of `offers` names, in join order. */
  joinedUserIds: string[];
  /** Hides the offers on this device. */
  dismissOffers: (offers: readonly JoinOffer<Row>[]) => void;
}

/** Returns the offers to add new members to those of `rows` that the user may edit. */
export function useJoinOffers<Row extends SharedRow>(
  rows: readonly Row[],
  getParticipantIds: (row: Row) => readonly string[],
): JoinOffers<Row> {
  const { current, canEdit, sortByJoinOrder } = useMembers();
  const { isReadOnly } = useAccess();
  const [storedKeys, setStoredKeys] = usePreference<string>(
    `joinOffers.answeredKeys.${useHome().id}`,
    '',
  );
  const answeredKeys = storedKeys.split(KEY_SEPARATOR).filter(Boolean);
  const editableRows = rows.filter(
    ({ createdBy }) => !isReadOnly && canEdit(createdBy),
  );
  const offers = findJoinOffers(
    editableRows,
    getParticipantIds,
    current,
    answeredKeys,
  );

  return {
    offers,
    joinedUserIds: sortByJoinOrder(offers.flatMap(({ userIds }) => userIds)),
    dismissOffers(dismissedOffers) {
      const newKeys = dismissedOffers.flatMap(({ row, userIds }) =>
        current
          .filter(({ userId }) => userIds.includes(userId))
          .map((member) => getOfferKey(row.id, member)),
      );
      setStoredKeys([...answeredKeys, ...newKeys].join(KEY_SEPARATOR));
    },
  };
}
