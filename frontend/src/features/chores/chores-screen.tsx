import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipSelect } from '@/components/chip';
import { Fab } from '@/components/fab';
import { Screen } from '@/components/screen';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { HomeContent } from '@/household/home-content';
import { HomeStatus } from '@/household/home-status';
import { useWriteGuard } from '@/household/use-write-guard';
import { usePreference } from '@/state/hooks/use-preference';
import { useRows } from '@/state/hooks/use-rows';

import type { ChoreScope } from './chore-list-props';
import { CompletionList } from './completion-list';
import { PendingList } from './pending-list';
import { RotationOfferCard } from './rotation-offer-card';

const STATUSES = ['pending', 'completed'] as const;
const SCOPES = ['mine', 'all'] as const;

export function ChoresScreen(): ReactElement {
  const { t } = useTranslation(['chores', 'common']);
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const hasChores = useRows('chores').length > 0;
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('pending');
  const [scope, setScope] = usePreference<ChoreScope>('chores.scope', 'all');

  const header = (
    <>
      <HomeStatus />
      <RotationOfferCard />
      <SegmentedSwitch
        label={t('list.status.label')}
        options={STATUSES.map((value) => ({
          value,
          label: t(`list.status.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      {(hasChores || status === 'completed') && (
        <ChipSelect
          label={t('list.scope.label')}
          options={SCOPES.map((value) => ({
            value,
            label: t(`list.scope.${value}`),
          }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('common:tabs.chores')}
      leading={{
        icon: 'umbrella-beach-outline',
        label: t('away.title'),
        onPress: () => navigation.navigate('Absences'),
      }}
      actions={[
        {
          icon: 'chart-box-outline',
          label: t('workload.title'),
          onPress: () => navigation.navigate('Workload'),
        },
      ]}
    >
      <HomeContent>
        {status === 'pending' ? (
          <PendingList header={header} scope={scope} />
        ) : (
          <CompletionList header={header} scope={scope} />
        )}
        {hasChores && (
          <Fab
            label={t('add')}
            onPress={() => guardWrite(() => navigation.navigate('ChoreEditor'))}
          />
        )}
      </HomeContent>
    </Screen>
  );
}
