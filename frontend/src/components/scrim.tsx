import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

/** Dims its parent behind a sheet or a dialog, each of which has a button for screen readers. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={styles.scrim}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
