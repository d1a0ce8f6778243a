import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { RowStatus } from '@/household/row-status';

type RowCaptionProps = {
  /** A narrow row wraps between the parts rather than inside one. */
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

  return (
    <>
      <AppText variant="caption" style={styles.part}>
        {t('withSeparator', { text: firstPart })}
      </AppText>
      <AppText variant="caption" style={styles.part}>
        {secondPart}
      </AppText>
      <RowStatus {...rowReference} />
    </>
  );
}

const styles = StyleSheet.create({ part: { flexShrink: 1 } });
