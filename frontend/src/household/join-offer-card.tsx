import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { createStylesHook } from '@/theme/create-styles-hook';

type JoinOfferCardProps = {
  title: string;
  message: string;
  onAccept: () => void;
  onDismiss: () => void;
};

/** Asks whether to add new members to a series or to rotations. */
export function JoinOfferCard({
  title,
  message,
  onAccept,
  onDismiss,
}: JoinOfferCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();

  return (
    <Card>
      <AppText variant="row">{title}</AppText>
      <AppText variant="caption">{message}</AppText>
      <View style={styles.actions}>
        <Button
          isCompact
          variant="text"
          label={t('declineOffer')}
          onPress={onDismiss}
        />
        <Button
          isCompact
          variant="tonal"
          label={t('common:add')}
          onPress={onAccept}
        />
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
}));
