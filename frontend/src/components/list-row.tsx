import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { AccessibilityProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useIsLargeText } from '@/theme/use-is-large-text';

import { AppText } from './app-text';
import { Icon } from './icon';

/** `trailing` wraps to a second line when it would leave less than this width for the text. */
const MIN_TEXT_WIDTH = 96;

export type RowAccessibilityActions = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

export type ListRowProps = RowAccessibilityActions & {
  title: string;
  titleColor?: ColorName;
  /** Muted text that continues the title, such as a quantity. */
  titleSuffix?: string;
  /** An icon or badge after the title. */
  titleAccessory?: ReactNode;
  isStruckThrough?: boolean;
  /** A caption, or elements that are laid out as one wrapping line. */
  subtitle?: ReactNode;
  /** `leading` and `trailing` are inside the pressable area and must not be interactive. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `leadingControl` and `trailingControl` are siblings of the pressable area. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
  /** Keeps an icon-sized `trailingControl` beside the text, where large text moves others below it. */
  isControlInline?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  /** Defaults to the text content of the row. */
  accessibilityLabel?: string;
};

function RowText({
  title,
  titleColor,
  titleSuffix,
  titleAccessory,
  isStruckThrough = false,
  subtitle,
}: ListRowProps): ReactElement {
  const styles = useStyles();

  return (
    <>
      <View style={styles.titleLine}>
        <AppText
          variant="row"
          color={isStruckThrough ? 'onSurfaceVariant' : titleColor}
          style={[styles.title, isStruckThrough && styles.struckThrough]}
        >
          {title}
          {titleSuffix ? (
            <AppText color="onSurfaceVariant"> {titleSuffix}</AppText>
          ) : null}
        </AppText>
        {titleAccessory}
      </View>
      {subtitle ? (
        <View style={styles.subtitleLine}>
          {typeof subtitle === 'string' ? (
            <AppText variant="caption" style={styles.title}>
              {subtitle}
            </AppText>
          ) : (
            subtitle
          )}
        </View>
      ) : null}
    </>
  );
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    leading,
    trailing,
    leadingControl,
    trailingControl,
    hasChevron,
    onPress,
  } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked = isLargeText && !props.isControlInline;
  const { fontScale } = useWindowDimensions();
  const [isPressed, setIsPressed] = useState(false);

  const mainStyle = [
    styles.main,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && !isStacked && styles.beforeControl,
  ];
  const actionProps = {
    accessibilityActions: props.accessibilityActions,
    onAccessibilityAction: props.onAccessibilityAction,
  };
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <RowText {...props} />
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {hasChevron && <Icon name="chevron-right" size={22} />}
    </>
  );

  return (
    <View style={[!isStacked && styles.line, isPressed && styles.pressed]}>
      <View style={[styles.line, !isStacked && styles.fill]}>
        {leadingControl ? (
          <View style={styles.leadingControl}>{leadingControl}</View>
        ) : null}
        {onPress ? (
          <Pressable
            {...actionProps}
            role={props.role ?? 'button'}
            aria-label={props.accessibilityLabel}
            aria-checked={props.isChecked}
            disabled={props.isDisabled}
            onPress={() => onPress()}
            onLongPress={props.onLongPress}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            style={mainStyle}
          >
            {content}
          </Pressable>
        ) : (
          <View
            {...actionProps}
            accessible
            role="group"
            aria-label={props.accessibilityLabel}
            style={mainStyle}
          >
            {content}
          </View>
        )}
      </View>
      {trailingControl ? (
        <View
          style={[styles.trailingControl, isStacked && styles.stackedControl]}
        >
          {trailingControl}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, size }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  pressed: { backgroundColor: colors.pressed },
  main: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
  },
  afterControl: { paddingLeft: spacing.xs },
  beforeControl: { paddingRight: spacing.sm },
  fill: { flex: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  subtitleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  trailing: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  leadingControl: { paddingLeft: spacing.sm - 1 },
  trailingControl: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.lg,
  },
  stackedControl: { justifyContent: 'flex-end', paddingBottom: spacing.sm },
}));
