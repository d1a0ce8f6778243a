import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';
import { useTheme } from '@/theme/use-theme';

import type { Action } from './action';
import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

export type SectionHeaderProps = {
  title: string;
  tone?: 'error';
  action?: Pick<Action, 'label' | 'onPress'>;
  /** A note at the end of the header, such as a total. */
  trailing?: ReactNode;
  /** Makes the title a button that expands and collapses the section. */
  collapse?: { isExpanded: boolean; onToggle: () => void };
};

export function SectionHeader({
  title,
  tone,
  action,
  trailing,
  collapse,
}: SectionHeaderProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const titleText = (
    <AppText
      role="heading"
      aria-level={2}
      variant="section"
      color={tone}
      style={styles.title}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[styles.header, isLargeText && styles.largeHeader]}>
      {collapse ? (
        <Touchable
          aria-label={title}
          aria-expanded={collapse.isExpanded}
          onPress={collapse.onToggle}
          style={styles.toggle}
        >
          {titleText}
          <Icon
            name={collapse.isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={colors.onSurface}
          />
        </Touchable>
      ) : (
        titleText
      )}
      {typeof trailing === 'string' ? (
        <AppText variant="label" color="onSurfaceVariant">
          {trailing}
        </AppText>
      ) : (
        trailing
      )}
      {action && (
        <Touchable onPress={action.onPress}>
          <AppText variant="label" color="primary" align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** A header with its content, spaced for use in `ScrollBody` and `EditorScreen`. */
export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing, size }) => ({
  // The height of the header already contains the gap to the previous sibling.
  section: { marginTop: -spacing.md },
  content: { gap: spacing.md },
  header: {
    minHeight: size.touchTarget + spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  largeHeader: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  title: { flexShrink: 1 },
  toggle: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
