import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompactAmountField } from '@/components/amount-field';
import { CheckIndicator } from '@/components/checkbox';
import { ListRow } from '@/components/list-row';
import { RowValue } from '@/components/row-value';
import { MemberAvatar } from '@/household/member-avatar';
import { useShortMemberName } from '@/household/use-short-member-name';
import { useHome, useMembers } from '@/state/hooks/use-home';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsNarrow } from '@/theme/use-is-narrow';

import { useHomeCurrency } from '../use-home-currency';
import { useMemberPhrases } from '../use-member-phrases';
import {
  getWeightText,
  type ResolvedSplit,
  type SplitDraft,
} from './split-draft';

type ParticipantProps = {
  userId: string;
  draft: SplitDraft;
  split: ResolvedSplit;
  onChange: (draft: SplitDraft) => void;
};

/** The participant's amount or weight in a custom split. */
function ParticipantInput({
  userId,
  draft,
  split: { validationError },
  onChange,
}: ParticipantProps): ReactElement {
  const { t } = useTranslation('money');
  const { currency } = useHome();
  const name = useMemberPhrases().getInlineName(userId);
  const isInvalid =
    validationError !== null &&
    'userId' in validationError &&
    validationError.userId === userId;

  function changeText(
    field: 'amountTexts' | 'weightTexts',
    text: string,
  ): void {
    onChange({ ...draft, [field]: { ...draft[field], [userId]: text } });
  }

  return draft.method === 'weights' ? (
    <CompactAmountField
      label={t('split.weightOf', { name })}
      currency={currency}
      inputMode="numeric"
      placeholder=""
      isInvalid={isInvalid}
      value={getWeightText(draft, userId)}
      onChangeText={(text) => changeText('weightTexts', text)}
    />
  ) : (
    <CompactAmountField
      label={t('split.amountOf', { name })}
      currency={currency}
      isInvalid={isInvalid}
      value={draft.amountTexts[userId] ?? ''}
      onChangeText={(text) => changeText('amountTexts', text)}
    />
  );
}

export function ParticipantRow(props: ParticipantProps): ReactElement {
  const { userId, draft, split, onChange } = props;
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { sortByJoinOrder } = useMembers();
  const { formatAmount } = useHomeCurrency();
  const getMemberName = useShortMemberName();
  const share = split.shares.find((candidate) => candidate.userId === userId);
  const shareText = share && formatAmount(share.shareMinor);
  const isIncluded = share !== undefined;
  const hasAvatar = draft.method === 'equal' || !isNarrow;

  function toggleParticipant(): void {
    const userIds = isIncluded
      ? draft.userIds.filter((id) => id !== userId)
      : sortByJoinOrder([...draft.userIds, userId]);
    onChange({ ...draft, userIds });
  }

  return (
    <ListRow
      role="checkbox"
      isChecked={isIncluded}
      title={getMemberName(userId)}
      titleColor={isIncluded ? undefined : 'onSurfaceVariant'}
      subtitle={draft.method === 'weights' && shareText}
      leading={
        <View style={styles.leading}>
          <CheckIndicator shape="square" isChecked={isIncluded} />
          {hasAvatar && <MemberAvatar userId={userId} />}
        </View>
      }
      trailing={
        draft.method === 'equal' && shareText && <RowValue value={shareText} />
      }
      trailingControl={
        draft.method !== 'equal' &&
        isIncluded && <ParticipantInput {...props} />
      }
      onPress={toggleParticipant}
    />
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
