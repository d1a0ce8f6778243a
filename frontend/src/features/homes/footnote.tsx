import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { createStylesHook } from '@/theme/create-styles-hook';

/** A caption that explains the card above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  const styles = useStyles();

  return (
    <AppText variant="caption" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  footnote: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg },
}));
