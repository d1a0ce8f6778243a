import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { createStylesHook } from '@/theme/create-styles-hook';

type DetailHeadingProps = { title: string; notes: string };

/** The title and the notes at the top of a chore or an event. */
export function DetailHeading({
  title,
  notes,
}: DetailHeadingProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} variant="headline">
        {title}
      </AppText>
      {notes !== '' && (
        <AppText selectable color="onSurfaceVariant">
          {notes}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
