import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Chip, ChipRow } from '@/components/chip';
import { RowGroup } from '@/components/row-group';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { sumShares } from '@/domain/split';
import { useMembers } from '@/state/hooks/use-home';

import { useHomeCurrency } from '../use-home-currency';
import { DefaultSplitControl } from './default-split-control';
import { ParticipantRow } from './participant-row';
import {
  fillAmounts,
  fillRestEqually,
  isAmountBlank,
  type ResolvedSplit,
  type SplitDraft,
} from './split-draft';

type SplitFieldsProps = {
  memberIds: readonly string[];
  amountMinor: number;
  draft: SplitDraft;
  split: ResolvedSplit;
  onChange: (draft: SplitDraft) => void;
};

function CustomSplitTools({
  amountMinor,
  draft,
  split,
  onChange,
}: SplitFieldsProps): ReactElement {
  const { t } = useTranslation('money');
  const { amountFormat } = useHomeCurrency();
  const usesWeights = draft.method === 'weights';
  const canSplitRest =
    split.validationError?.kind === 'mismatch' &&
    sumShares(split.shares) < amountMinor &&
    draft.userIds.some((userId) => isAmountBlank(draft, userId));

  function toggleWeights(): void {
    onChange(
      usesWeights
        ? fillAmounts(draft, split.shares, amountFormat)
        : { ...draft, method: 'weights' },
    );
  }

  return (
    <>
      <ChipRow layout="scroll">
        <Chip
          icon="chart-pie-outline"
          label={t('split.byShares')}
          isSelected={usesWeights}
          onPress={toggleWeights}
        />
        {canSplitRest && (
          <Chip
            icon="equal"
            label={t('split.splitRest')}
            onPress={() =>
              onChange(fillRestEqually(draft, amountMinor, amountFormat))
            }
          />
        )}
      </ChipRow>
      {usesWeights && (
        <AppText variant="caption">{t('split.weightsHint')}</AppText>
      )}
    </>
  );
}

export function SplitFields(props: SplitFieldsProps): ReactElement {
  const { memberIds, draft, split, onChange } = props;
  const { t } = useTranslation('money');
  const { sortByJoinOrder } = useMembers();
  // A participant who leaves the home during the edit still has a share, and so needs a row.
  const listedUserIds = sortByJoinOrder([...memberIds, ...draft.userIds]);

  return (
    <>
      <SegmentedSwitch
        label={t('split.label')}
        options={[
          { value: 'equal', label: t('split.equal') },
          { value: 'custom', label: t('split.custom') },
        ]}
        value={split.splitMode}
        onChange={(splitMode) => {
          if (splitMode === split.splitMode) return;
          const method = splitMode === 'equal' ? 'equal' : 'amounts';
          onChange({ ...draft, method });
        }}
      />
      {split.splitMode === 'custom' && <CustomSplitTools {...props} />}
      <RowGroup>
        {listedUserIds.map((userId) => (
          <ParticipantRow
            key={userId}
            userId={userId}
            draft={draft}
            split={split}
            onChange={onChange}
          />
        ))}
      </RowGroup>
      <DefaultSplitControl draft={draft} />
    </>
  );
}
