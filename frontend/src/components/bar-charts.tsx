import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/create-styles-hook';

import { AppText } from './app-text';
import { Touchable } from './touchable';

const COLUMN_HEIGHT = 120;

type ChartBar = {
  key: string;
  label: string;
  value: number;
  /** The formatted `value`, which is also its text alternative. */
  valueText: string;
  /** An avatar or icon tile before a horizontal bar. */
  leading?: ReactNode;
};

function getBarFraction({ value }: ChartBar, fullValue: number): number {
  return value > 0 ? value / fullValue : 0;
}

/** Each bar fills its share of the sum. */
export function HorizontalBarChart({
  bars,
}: {
  bars: readonly ChartBar[];
}): ReactElement {
  const styles = useStyles();
  const totalValue = bars.reduce((sum, { value }) => sum + value, 0);

  return (
    <View role="list" style={styles.rows}>
      {bars.map((bar) => (
        <View key={bar.key} accessible role="listitem" style={styles.row}>
          {bar.leading}
          <View style={styles.rowBody}>
            <View style={styles.rowLabels}>
              <AppText variant="label" style={styles.rowLabel}>
                {bar.label}
              </AppText>
              <AppText variant="label" weight="bold" isTabular>
                {bar.valueText}
              </AppText>
            </View>
            <View style={styles.track}>
              <View
                style={[
                  styles.rowBar,
                  { width: `${getBarFraction(bar, totalValue) * 100}%` },
                ]}
              />
            </View>
          </View>
        </View>
      ))}
    </View>
  );
}

type VerticalBarChartProps = {
  label: string;
  /** At most six, which keeps each column a full touch target on a narrow screen. */
  bars: readonly ChartBar[];
  selectedKey: string;
  onSelect: (key: string) => void;
};

/** Selectable columns. The caller shows the value of the selected one beside the chart. */
export function VerticalBarChart({
  label,
  bars,
  selectedKey,
  onSelect,
}: VerticalBarChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxValue = Math.max(...bars.map(({ value }) => value));

  return (
    <View role="radiogroup" aria-label={label} style={styles.columns}>
      {bars.map((bar) => {
        const isSelected = bar.key === selectedKey;
        return (
          <Touchable
            key={bar.key}
            role="radio"
            aria-label={t('field.labelWithValue', {
              label: bar.label,
              value: bar.valueText,
            })}
            aria-checked={isSelected}
            onPress={() => onSelect(bar.key)}
            style={styles.column}
          >
            <View style={styles.columnSlot}>
              <View
                style={[
                  styles.columnBar,
                  isSelected && styles.selectedBar,
                  { height: getBarFraction(bar, maxValue) * COLUMN_HEIGHT },
                ]}
              />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {bar.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, radius }) => ({
  rows: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowBody: { flex: 1, gap: spacing.xs },
  rowLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  rowLabel: { flexShrink: 1 },
  track: {
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceVariant,
  },
  rowBar: {
    height: '100%',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: spacing.sm },
  columnSlot: {
    height: COLUMN_HEIGHT,
    width: '64%',
    maxWidth: 44,
    justifyContent: 'flex-end',
  },
  columnBar: {
    minHeight: 4,
    borderRadius: radius.badge,
    backgroundColor: colors.primary,
    opacity: 0.35,
  },
  selectedBar: { opacity: 1 },
}));
