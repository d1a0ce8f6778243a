import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';
import { MissingRowScreen } from '@/household/missing-row-screen';
import { useFormatters } from '@/i18n/use-formatters';
import type { ScreenProps } from '@/navigation/params';
import { useRow } from '@/state/hooks/use-rows';

import { PartyAvatars } from '../settlement/party-avatars';
import { getSettlementDate } from '../settlement/settlement-date';
import { useMemberPhrases } from '../use-member-phrases';
import { DetailBody } from './detail-body';
import { HistorySection } from './history-section';

export function SettlementDetailScreen({
  route,
}: ScreenProps<'SettlementDetail'>): ReactElement {
  const { t } = useTranslation('money');
  const { formatNamedDate } = useFormatters();
  const { describePayment } = useMemberPhrases();
  const settlement = useRow('settlements', route.params.settlementId);

  if (!settlement) return <MissingRowScreen title={t('settlement.title')} />;
  const { createdBy, createdAt, deletedBy, deletedAt } = settlement;
  return (
    <Screen title={t('settlement.title')} leading="back">
      <DetailBody
        collection="settlements"
        row={settlement}
        graphic={<PartyAvatars parties={settlement} />}
        title={describePayment(settlement)}
        caption={formatNamedDate(getSettlementDate(settlement))}
      >
        <HistorySection
          events={[
            { kind: 'recorded', userId: createdBy, at: createdAt },
            { kind: 'deleted', userId: deletedBy, at: deletedAt },
          ]}
        />
      </DetailBody>
    </Screen>
  );
}
