import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { useScrollProps } from './use-scroll-props';
import type { ScrollOptions } from './use-scroll-props';

/** The scrolling content of a screen, with the screen padding and a gap between children. */
export function ScrollBody({
  children,
  ...options
}: PropsWithChildren<ScrollOptions>): ReactElement {
  const styles = useStyles();
  const scrollProps = useScrollProps(options);

  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        styles.content,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md },
}));
