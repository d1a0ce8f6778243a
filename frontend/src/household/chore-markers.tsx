import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Chore } from '@/api/types';
import { DifficultyDots } from '@/components/difficulty-dots';
import { Icon } from '@/components/icon';
import { createStylesHook } from '@/theme/create-styles-hook';

import { RowStatus } from './row-status';

const ICON_SIZE = 14;

/** The difficulty, repeat, photo and sync markers that end the subtitle of a chore. */
export function ChoreMarkers({ chore }: { chore: Chore }): ReactElement {
  const { t } = useTranslation('chores');
  const styles = useStyles();

  return (
    <>
      <View style={styles.icons}>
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
      </View>
      <RowStatus collection="chores" id={chore.id} />
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
