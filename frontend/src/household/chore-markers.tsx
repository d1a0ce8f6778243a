import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Chore } from '@/api/types';
import { DifficultyDots } from '@/components/difficulty-dots';
import { Icon } from '@/components/icon';

import { RowStatus } from './row-status';

const ICON_SIZE = 14;

/** The difficulty, repeat, photo and sync markers that end the subtitle of a chore. */
export function ChoreMarkers({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation('chores');

  return (
    <>
      <DifficultyDots difficulty={chore.difficulty} />
      {chore.repeatRule !== 'none' && (
        <Icon name="repeat" size={ICON_SIZE} label={t('row.repeats')} />
      )}
      {chore.photoRequired && (
        <Icon
          name="camera-outline"
          size={ICON_SIZE}
          label={t('row.needsPhoto')}
        />
      )}
      <RowStatus collection="chores" id={chore.id} />
    </>
  );
}
