import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { RowStatus } from '@/household/row-status';
import { useIsNarrow } from '@/theme/use-is-narrow';

type RowCaptionProps = {
  /** Separated by a dot, or on a line each on a narrow screen. */
  parts: readonly [string, string];
  collection: 'expenses' | 'settlements' | 'expenseSeries';
  id: string;
};

/** The `subtitle` of a row, followed by its sync status. */
export function RowCaption({
  parts: [firstPart, secondPart],
  ...rowReference
}: RowCaptionProps): ReactElement {
  const { t } = useTranslation('money');
  const isNarrow = useIsNarrow();

  return (
    <>
      <AppText
        variant="caption"
        style={isNarrow ? styles.fullLine : styles.part}
      >
        {isNarrow ? firstPart : t('withSeparator', { text: firstPart })}
      </AppText>
      <AppText variant="caption" style={styles.part}>
        {secondPart}
      </AppText>
      <RowStatus {...rowReference} />
    </>
  );
}

const styles = StyleSheet.create({
  part: { flexShrink: 1 },
  fullLine: { width: '100%' },
});
