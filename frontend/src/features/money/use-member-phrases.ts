import { useTranslation } from 'react-i18next';

import { useShortMemberName } from '@/household/use-short-member-name';
import { useMembers } from '@/state/hooks/use-home';

import type { Parties } from './settlement/parties';

interface MemberPhrases {
  /** Returns a name for the middle of a sentence, where the user is a lowercase "you". */
  getInlineName: (userId: string | null) => string;
  describeDebt: (parties: Parties) => string;
  describePayment: (parties: Parties) => string;
}

export function useMemberPhrases(): MemberPhrases {
  const { t } = useTranslation('money');
  const { myId } = useMembers();
  const getMemberName = useShortMemberName();

  function getInlineName(userId: string | null): string {
    return userId === myId ? t('youInSentence') : getMemberName(userId);
  }

  function getNames(parties: Parties): { from: string; to: string } {
    return {
      from: getMemberName(parties.fromUserId),
      to: getInlineName(parties.toUserId),
    };
  }

  return {
    getInlineName,
    describeDebt: (parties) =>
      t(
        parties.fromUserId === myId ? 'debts.youOwe' : 'debts.owes',
        getNames(parties),
      ),
    describePayment: (parties) => t('payment', getNames(parties)),
  };
}
