import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { FieldGroup } from '@/components/picker-field';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { formatAmountInput } from '@/domain/amount';
import type { Debt } from '@/domain/debts';
import { RowEditorScreen } from '@/household/row-editor-screen';
import { useMemberOptions } from '@/household/use-member-options';
import { useBalances, useMembers } from '@/state/hooks/use-home';

import { parseAmountOrZero } from '../amount-schema';
import { NetRow } from '../balances/net-row';
import { useNetBalance } from '../balances/use-net-balance';
import { FormAmountField } from '../form-amount-field';
import { useHomeCurrency } from '../use-home-currency';
import { isParty, selectParty, suggestAmount, type Parties } from './parties';
import { PartyAvatars } from './party-avatars';
import { createSettlementSchema } from './settlement-schema';
import { useRecordSettlement } from './use-record-settlement';

type SettlementFormProps = {
  initialParties: Parties;
  /** Defaults to the amount that is suggested for the parties. */
  initialAmountMinor?: number;
};

export function SettlementForm({
  initialParties,
  initialAmountMinor,
}: SettlementFormProps): ReactElement {
  const { t, i18n } = useTranslation('money');
  const navigation = useNavigation();
  const { all, myId, isAdmin } = useMembers();
  const { debts } = useBalances();
  const { amountFormat } = useHomeCurrency();
  const getNetBalance = useNetBalance();
  const { isRecorded, recordSettlement } = useRecordSettlement();

  function getAmountText(amountMinor: number): string {
    return amountMinor > 0 ? formatAmountInput(amountMinor, amountFormat) : '';
  }

  const initialAmount = getAmountText(
    initialAmountMinor ?? suggestAmount(initialParties, debts, getNetBalance),
  );
  const { control, handleSubmit, reset, setValue } = useForm({
    defaultValues: { parties: initialParties, amount: initialAmount },
    resolver: zodResolver(createSettlementSchema(i18n.t, amountFormat)),
  });
  const [parties, amount] = useWatch({ control, name: ['parties', 'amount'] });
  const { dirtyFields } = useFormState({ control });
  const isAmountEdited = dirtyFields.amount === true;
  const memberOptions = useMemberOptions(
    all
      .filter(
        ({ userId, isFormer }) =>
          !isFormer || getNetBalance(userId) !== 0 || isParty(parties, userId),
      )
      .map(({ userId }) => userId),
  );

  function changeParty(side: keyof Parties, userId: string): void {
    const requiredUserId = isAdmin ? undefined : myId;
    const newParties = selectParty(parties, side, userId, requiredUserId);
    if (isAmountEdited) {
      setValue('parties', newParties);
    } else {
      const suggestedMinor = suggestAmount(newParties, debts, getNetBalance);
      reset({ parties: newParties, amount: getAmountText(suggestedMinor) });
    }
  }

  async function submitPayment(payment: Debt): Promise<void> {
    if (await recordSettlement(payment)) navigation.goBack();
  }

  // While the screen closes, the balances already include the payment.
  const amountMinor = isRecorded ? 0 : parseAmountOrZero(amount, amountFormat);
  return (
    <RowEditorScreen
      title={t('settleUp')}
      submitLabel={t('settlement.submit')}
      hasChanges={isAmountEdited}
      onSubmit={handleSubmit(submitPayment)}
    >
      <PartyAvatars parties={parties} />
      <FormAmountField
        control={control}
        name="amount"
        autoFocus={initialAmount === ''}
        returnKeyType="done"
      />
      <FieldGroup>
        <SelectField
          label={t('settlement.from')}
          options={memberOptions}
          value={parties.fromUserId}
          onChange={(userId) => changeParty('fromUserId', userId)}
        />
        <SelectField
          label={t('settlement.to')}
          options={memberOptions}
          value={parties.toUserId}
          onChange={(userId) => changeParty('toUserId', userId)}
        />
      </FieldGroup>
      <Section title={t('settlement.outcome')}>
        <RowGroup>
          <NetRow
            userId={parties.fromUserId}
            netMinor={getNetBalance(parties.fromUserId) + amountMinor}
          />
          <NetRow
            userId={parties.toUserId}
            netMinor={getNetBalance(parties.toUserId) - amountMinor}
          />
        </RowGroup>
      </Section>
      <AppText variant="caption" align="center">
        {t('settlement.note')}
      </AppText>
    </RowEditorScreen>
  );
}
