import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/screen';

/** The frame that every step of the import shares. */
export function ImportStep({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  const { t } = useTranslation('money');

  return (
    <Screen title={t('import.title')} leading="close" footer={footer}>
      {children}
    </Screen>
  );
}
