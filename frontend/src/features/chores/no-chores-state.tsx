import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Chip, ChipRow } from '@/components/chip';
import { EmptyState } from '@/components/empty-state';
import { useWriteGuard } from '@/household/use-write-guard';
import type { ChorePrefill } from '@/navigation/chores-params';

const CHORE_TEMPLATES = [
  { key: 'bins', difficulty: 1, repeatRule: 'weekly' },
  { key: 'bathroom', difficulty: 3, repeatRule: 'weekly' },
  { key: 'vacuum', difficulty: 2, repeatRule: 'weekly' },
  { key: 'dishes', difficulty: 1, repeatRule: 'daily' },
  { key: 'fridge', difficulty: 2, repeatRule: 'monthly' },
] as const;

export function NoChoresState(): ReactElement {
  const { t } = useTranslation('chores');
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();

  function openEditor(prefill?: ChorePrefill): void {
    guardWrite(() => navigation.navigate('ChoreEditor', { prefill }));
  }

  return (
    <EmptyState
      illustration="chores"
      title={t('list.empty.none.title')}
      message={t('list.empty.none.message')}
      action={{ label: t('add'), icon: 'plus', onPress: () => openEditor() }}
    >
      <AppText variant="caption" align="center">
        {t('list.starterHint')}
      </AppText>
      <ChipRow layout="center">
        {CHORE_TEMPLATES.map(({ key, ...fields }) => (
          <Chip
            key={key}
            icon="plus"
            label={t(`starters.${key}`)}
            onPress={() =>
              openEditor({ ...fields, title: t(`starters.${key}`) })
            }
          />
        ))}
      </ChipRow>
    </EmptyState>
  );
}
